// Addresses that Vanward calls at each change of a task, and the log of those calls.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { endpoint } from '../endpoint';
import { idParams, idSchema, instantSchema, requiredText } from '../fields';

export const WEBHOOK_EVENTS = [
  'task.created',
  'task.updated',
  'task.assigned',
  'task.unassigned',
  'task.started',
  'task.arrived',
  'task.loading',
  'task.put_back',
  'task.completed',
  'task.failed',
  'task.cancelled',
  'task.mistake',
  'webhook.test',
] as const;
export type WebhookEvent = (typeof WEBHOOK_EVENTS)[number];

/** `refused` is any answer but a 2xx. */
export const DELIVERY_FAULTS = [
  'refused',
  'timed_out',
  'unreachable',
  'bad_certificate',
  'forbidden_address',
] as const;
export type DeliveryFault = (typeof DELIVERY_FAULTS)[number];

export const DELIVERIES_SHOWN = 50;

export const webhookDraftSchema = z.object({
  url: requiredText(2000, withError('Enter the address to call')),
  /** It then carries only what that API key may read, and ends with the key. */
  keyId: idSchema.nullish(),
});

const webhookSchema = z.object({
  id: idSchema,
  url: z.string(),
  keyId: idSchema.nullable(),
  keyName: z.string().nullable(),
  /** Since when every try has failed. */
  failingSince: instantSchema.nullable(),
  /** While it is paused, deliveries are kept and none is sent. */
  pausedAt: instantSchema.nullable(),
  undelivered: z.int(),
  createdAt: instantSchema,
});
export type Webhook = z.infer<typeof webhookSchema>;

const deliverySchema = z.object({
  /** The `webhook-id` header, which is the same at every try. */
  id: idSchema,
  type: z.enum(WEBHOOK_EVENTS),
  timestamp: instantSchema,
  data: z.record(z.string(), z.unknown()),
  tries: z.int(),
  triedAt: instantSchema.nullable(),
  /** The HTTP status and the fault of the latest try. */
  status: z.int().nullable(),
  fault: z.enum(DELIVERY_FAULTS).nullable(),
  delivered: z.boolean(),
  /** The time of the next try. Null once it is delivered or given up. */
  dueAt: instantSchema.nullable(),
});
export type WebhookDelivery = z.infer<typeof deliverySchema>;

export const webhookApi = {
  list: endpoint({
    method: 'get',
    path: '/webhooks',
    summary: 'List the webhooks',
    access: 'admin',
    response: z.object({ webhooks: z.array(webhookSchema) }),
  }),
  create: endpoint({
    method: 'post',
    path: '/webhooks',
    summary: 'Add a webhook; its signing secret is shown only this once',
    access: 'admin',
    body: webhookDraftSchema,
    response: webhookSchema.extend({ secret: z.string() }),
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/webhooks/:id',
    summary:
      'Pause a webhook, or resume it or change its address, which sends all that is undelivered',
    access: 'admin',
    params: idParams,
    body: webhookDraftSchema
      .pick({ url: true })
      .extend({ paused: z.boolean() })
      .partial(),
    response: webhookSchema,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/webhooks/:id',
    summary: 'Delete a webhook, with its log and whatever it has not sent',
    access: 'admin',
    params: idParams,
  }),
  test: endpoint({
    method: 'post',
    path: '/webhooks/:id/test',
    summary: 'Send one test delivery, and say how it went',
    access: 'admin',
    params: idParams,
    response: deliverySchema,
  }),
  listDeliveries: endpoint({
    method: 'get',
    path: '/webhooks/:id/deliveries',
    summary: `List a webhook's newest ${DELIVERIES_SHOWN} deliveries, or those before one`,
    access: 'admin',
    params: idParams,
    query: z.object({
      only: z.literal('undelivered').optional(),
      before: idSchema.optional(),
    }),
    response: z.object({
      deliveries: z.array(deliverySchema),
      more: z.boolean(),
    }),
  }),
  sendAgain: endpoint({
    method: 'post',
    path: '/webhooks/:id/deliveries/:deliveryId/resend',
    summary: 'Send a delivery again now, and say how it went',
    access: 'admin',
    params: idParams.extend({ deliveryId: idSchema }),
    response: deliverySchema,
  }),
};
