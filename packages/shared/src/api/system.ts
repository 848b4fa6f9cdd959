// What the server says about itself.
import { z } from 'zod';
import { endpoint } from './endpoint';

export const systemApi = {
  health: endpoint({
    method: 'get',
    path: '/health',
    summary: 'Answers 200 while the server can reach its database',
    access: 'public',
    response: z.object({
      product: z.literal('vanward'),
      status: z.literal('ok'),
    }),
  }),
  openApi: endpoint({
    method: 'get',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI document',
    access: 'public',
    response: z.looseObject({ openapi: z.string() }),
  }),
};
