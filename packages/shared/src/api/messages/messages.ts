// How many messages an organisation may still send, and a client's way to stop them.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { instantSchema, localeSchema, tokenParams } from '../fields';

export const allowanceSchema = z.object({
  perDay: z.int(),
  /** Less those that are waiting to go. */
  left: z.int(),
  refillsAt: instantSchema.nullable(),
  /** The server can send texts. */
  canText: z.boolean(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

const subscriptionSchema = z.object({
  organisationName: z.string(),
  /** The organisation's, if it has chosen one. */
  locale: localeSchema.nullable(),
  optedOut: z.boolean(),
});

const optOutOfMessage = {
  path: '/messages/:token/opt-out',
  access: 'public',
  params: tokenParams,
} as const;

export const messageApi = {
  allowance: endpoint({
    method: 'get',
    path: '/message-allowance',
    summary: 'Read how many more mails and texts your organisation may send',
    access: 'dispatcher',
    response: allowanceSchema,
  }),
  subscription: endpoint({
    method: 'get',
    path: '/messages/:token',
    summary: "Read whether a message's recipient has opted out",
    access: 'public',
    params: tokenParams,
    response: subscriptionSchema,
  }),
  optOutPage: endpoint({
    ...optOutOfMessage,
    method: 'get',
    summary: 'Go to the page on which a client opts out; this changes nothing',
    produces: 'text/html',
    status: 303,
  }),
  optOut: endpoint({
    ...optOutOfMessage,
    method: 'post',
    summary: "Send a message's recipient no more",
    response: subscriptionSchema,
  }),
  optIn: endpoint({
    ...optOutOfMessage,
    method: 'delete',
    summary: 'Take an opt-out back',
    response: subscriptionSchema,
  }),
};
