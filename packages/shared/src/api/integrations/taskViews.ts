// What a shop's key and a webhook may see of a task. A field that is not listed here reaches neither.
import { z } from 'zod';
import { actionApi } from '../driving/actions';
import type { Endpoint } from '../endpoint';
import { exportApi } from '../reports/exports';
import { documentSchema, fileApi, proofSchema } from '../work/files';
import { outcomeSchema } from '../work/outcomes';
import { searchApi } from '../work/search';
import { taskApi } from '../work/taskCalls';
import { taskFieldsSchema, taskSchema } from '../work/tasks';
import { trackingApi } from '../work/tracking';

/** The fields that a shop may set. */
export const shopFieldsSchema = taskFieldsSchema.pick({
  title: true,
  type: true,
  address: true,
  lat: true,
  lng: true,
  pinSource: true,
  date: true,
  windowStart: true,
  windowEnd: true,
  secondWindowStart: true,
  secondWindowEnd: true,
  readyAt: true,
  durationMin: true,
  load: true,
  weight: true,
  skills: true,
  priority: true,
  pickupId: true,
  notes: true,
  reference: true,
  clientName: true,
  clientPhone: true,
  clientEmail: true,
  items: true,
  amountDue: true,
  signatureRequired: true,
  photoRequired: true,
  scanRequired: true,
  metadata: true,
});

export const shopTaskSchema = taskSchema
  .pick({
    id: true,
    state: true,
    stateAt: true,
    signatureKey: true,
    signerName: true,
    failReason: true,
    flags: true,
    retryOfId: true,
    retriedAsId: true,
    senderId: true,
    senderName: true,
    version: true,
    createdAt: true,
    updatedAt: true,
  })
  .extend({
    ...shopFieldsSchema.shape,
    ...shopFieldsSchema
      .pick({ clientName: true, clientPhone: true, clientEmail: true })
      .partial().shape,
    outcome: outcomeSchema
      .pick({
        items: true,
        takenBack: true,
        amountDue: true,
        amountCollected: true,
        paymentMethod: true,
        note: true,
      })
      .nullable(),
  });

/** A shop does not see these on a task that the office has linked to one of its own clients. */
export const CLIENT_DETAILS = ['clientName', 'clientPhone', 'clientEmail'];

export const shopWebhookTaskSchema = shopTaskSchema.omit({ clientPhone: true });

export const webhookTaskSchema = shopWebhookTaskSchema.extend(
  taskSchema.pick({
    orgId: true,
    clientId: true,
    driverId: true,
    locked: true,
    checklistId: true,
    outcome: true,
    reviewed: true,
  }).shape
);

const { events, expectedAt } = taskApi.get.response.shape;
const storedFile = {
  id: true,
  taskId: true,
  mime: true,
  sizeBytes: true,
  storageKey: true,
  createdAt: true,
} as const;
const shopDocumentSchema = documentSchema.pick({
  ...storedFile,
  fileName: true,
});

const shopDetailSchema = shopTaskSchema.extend({
  expectedAt,
  events: z.array(
    events.element.pick({
      fromState: true,
      toState: true,
      at: true,
      recorded: true,
    })
  ),
  documents: z.array(shopDocumentSchema),
  proofs: z.array(
    proofSchema.pick({ ...storedFile, kind: true, takenAt: true })
  ),
});

/** The only calls that a shop's key may make, each with what it gets of a JSON answer. */
export const SHOP_CALLS = new Map<Endpoint, z.ZodType | null>([
  [taskApi.create, shopTaskSchema],
  [
    taskApi.createPair,
    z.object({ pickup: shopTaskSchema, drop: shopTaskSchema }),
  ],
  [searchApi.find, z.object({ tasks: z.array(shopTaskSchema) })],
  [taskApi.get, shopDetailSchema],
  [taskApi.update, shopTaskSchema],
  [
    actionApi.send,
    actionApi.send.response
      .pick({ results: true })
      .extend({ tasks: z.array(shopTaskSchema) }),
  ],
  [fileApi.attach, shopDocumentSchema],
  [fileApi.detach, null],
  [fileApi.download, null],
  [exportApi.proof, null],
  [trackingApi.createLink, trackingApi.createLink.response],
]);
