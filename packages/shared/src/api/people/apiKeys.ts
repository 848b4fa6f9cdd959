// Keys with which a firm's own software, or a shop that sends it work, calls the API.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { endpoint } from '../endpoint';
import { idParams, idSchema, instantSchema, requiredText } from '../fields';

/** A key for `own_tasks` is a shop's: it finds only the tasks that its sender made. */
export const KEY_SCOPES = ['all', 'own_tasks'] as const;
export type KeyScope = (typeof KEY_SCOPES)[number];
const scopeSchema = z.enum(KEY_SCOPES, withError('Choose all or own_tasks'));

export const apiKeyDraftSchema = z.object({
  name: requiredText(80, withError('Say what the key is for')),
  scope: scopeSchema.default('all'),
  /** An earlier key's sender, whose tasks and references this key takes on. */
  senderId: idSchema.nullish(),
});

const senderSchema = z.object({
  id: idSchema,
  name: z.string(),
  scope: scopeSchema,
});
export type Sender = z.infer<typeof senderSchema>;

const apiKeySchema = apiKeyDraftSchema.extend({
  id: idSchema,
  scope: scopeSchema,
  senderId: idSchema,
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
  listSenders: endpoint({
    method: 'get',
    path: '/senders',
    summary: 'List the shops and other software that have sent tasks',
    access: 'dispatcher',
    response: z.object({ senders: z.array(senderSchema) }),
  }),
};
