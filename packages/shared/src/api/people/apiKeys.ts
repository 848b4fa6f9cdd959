// Keys with which a firm's own software calls the API as a dispatcher.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, idSchema, instantSchema, requiredText } from '../fields';

export const apiKeyDraftSchema = z.object({
  name: requiredText(80, 'Say what the key is for'),
});

const apiKeySchema = apiKeyDraftSchema.extend({
  id: idSchema,
  /** The key's last characters, to tell keys apart. */
  hint: z.string(),
  /** The name of the admin who made it. */
  madeBy: z.string(),
  createdAt: instantSchema,
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const apiKeyApi = {
  list: endpoint({
    method: 'get',
    path: '/api-keys',
    summary: 'List the API keys',
    access: 'admin',
    response: z.object({ keys: z.array(apiKeySchema) }),
  }),
  create: endpoint({
    method: 'post',
    path: '/api-keys',
    summary: 'Make an API key; its secret is shown only this once',
    access: 'admin',
    body: apiKeyDraftSchema,
    response: apiKeySchema.extend({ secret: z.string() }),
    status: 201,
  }),
  revoke: endpoint({
    method: 'delete',
    path: '/api-keys/:id',
    summary: 'Revoke an API key',
    access: 'admin',
    params: idParams,
  }),
};
