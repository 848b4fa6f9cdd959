// The calls that create, read and change one task.
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { endpoint } from '../endpoint';
import {
  dateSchema,
  idParams,
  idSchema,
  instantSchema,
  versionSchema,
} from '../fields';
import { ratingSchema } from '../messages/ratings';
import { documentSchema, proofSchema } from './files';
import { figuresSchema } from './visits';
import {
  historyEntrySchema,
  taskEventSchema,
  visitSchema,
} from './taskHistory';
import {
  halfSchema,
  taskFieldsSchema,
  taskRequestSchema,
  taskSchema,
} from './tasks';

const clientEditsSchema = taskFieldsSchema
  .pick({
    address: true,
    lat: true,
    lng: true,
    pinSource: true,
    clientName: true,
    clientPhone: true,
    clientEmail: true,
  })
  .partial();
export type ClientEdits = z.infer<typeof clientEditsSchema>;

const taskDetailSchema = taskSchema.extend({
  /** A drop's pickup, or a pickup's drop. */
  otherHalf: taskSchema.nullable(),
  /** By the id of either half: what has changed in the client list since its work began. Only the office gets it. */
  clientEdits: z.record(z.string(), clientEditsSchema).optional(),
  /** The changes of state, in order of receipt. */
  events: z.array(taskEventSchema),
  /** Every change, in order of receipt. Empty for a driver. */
  history: z.array(historyEntrySchema),
  /** A driver gets only their own. */
  visits: z.array(visitSchema),
  documents: z.array(documentSchema),
  proofs: z.array(proofSchema),
  /** Null for a driver. */
  rating: ratingSchema.nullable(),
  /** Summed over all of its visits. */
  metrics: figuresSchema.extend({ taskId: idSchema }),
  /** The path driven, as one encoded polyline for each time en route. */
  paths: z.array(z.string()),
  /** When the driver should be there, or null if that cannot be said. Only API keys get it: the app works it out itself. */
  expectedAt: instantSchema.nullable().optional(),
});
export type TaskDetail = z.infer<typeof taskDetailSchema>;

/** Refuses a field that tasks do not have. What can only be read is passed over, so a task can be sent back whole. */
export function ofKnownFields<Shape extends z.ZodRawShape>({
  shape,
}: z.ZodObject<Shape>) {
  const strict = z.strictObject(shape, {
    error: ({ code }) =>
      code === 'unrecognized_keys' ? t('Tasks have no such field') : undefined,
  });
  const readOnly = new Set(
    Object.keys(taskDetailSchema.shape).filter(name => !(name in shape))
  );
  return z.preprocess(
    (given: z.input<typeof strict>) =>
      typeof given === 'object' && given && !Array.isArray(given)
        ? Object.fromEntries(
            Object.entries(given).filter(([name]) => !readOnly.has(name))
          )
        : given,
    strict
  );
}

/** The concerns that follow a dispatcher to today's board, because a client is kept waiting. */
export const OTHER_DAY_CONCERNS = [
  'unfinished',
  'failed',
  'day_off',
  'slot_untold',
] as const;
const attentionDaySchema = z.object({
  date: dateSchema,
  kinds: z.array(z.enum(OTHER_DAY_CONCERNS)),
});
export type AttentionDay = z.infer<typeof attentionDaySchema>;

export const taskApi = {
  create: endpoint({
    method: 'post',
    path: '/tasks',
    summary: 'Create a task; sending the same id again changes nothing',
    access: 'dispatcher',
    body: ofKnownFields(taskRequestSchema),
    response: taskSchema,
    status: 201,
  }),
  createPair: endpoint({
    method: 'post',
    path: '/tasks/pairs',
    summary:
      'Create a pickup and its drop together; sending the same ids again changes nothing',
    access: 'dispatcher',
    body: z.object({
      pickup: ofKnownFields(halfSchema),
      drop: ofKnownFields(halfSchema),
    }),
    response: z.object({ pickup: taskSchema, drop: taskSchema }),
    status: 201,
  }),
  listLeftActive: endpoint({
    method: 'get',
    path: '/attention/left-active',
    summary: 'List the tasks that are under way on a day other than today',
    access: 'dispatcher',
    response: z.object({ tasks: z.array(taskSchema) }),
  }),
  listAttentionDays: endpoint({
    method: 'get',
    path: '/attention/days',
    summary:
      'List the days of the last week with unfinished or failed tasks, and later days with a driver off or a client to tell again',
    access: 'dispatcher',
    response: z.object({ days: z.array(attentionDaySchema) }),
  }),
  listPoorlyRated: endpoint({
    method: 'get',
    path: '/attention/poor-ratings',
    summary:
      'List the tasks of the last 30 days whose poor ratings no one has dismissed',
    access: 'dispatcher',
    response: z.object({ tasks: z.array(taskSchema) }),
  }),
  get: endpoint({
    method: 'get',
    path: '/tasks/:id',
    summary:
      'Read a task with its history, visits, documents, proof and figures',
    access: 'member',
    params: idParams,
    response: taskDetailSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/tasks/:id',
    summary:
      'Change a task; a stale version gets 409, and a new address without coordinates is looked up',
    access: 'dispatcher',
    params: idParams,
    body: ofKnownFields(
      taskFieldsSchema.partial().extend({ version: versionSchema })
    ),
    response: taskSchema,
  }),
  review: endpoint({
    method: 'put',
    path: '/tasks/:id/review',
    summary:
      "Dismiss a task's failure or flags from Attention, or bring them back",
    access: 'dispatcher',
    params: idParams,
    body: z.object({ version: versionSchema, reviewed: z.boolean() }),
    response: taskSchema,
  }),
  retry: endpoint({
    method: 'post',
    path: '/tasks/:id/retry',
    summary:
      'Try a failed task again, or send the rest of a partial one, as a linked new task',
    access: 'dispatcher',
    params: idParams,
    body: z.object({
      id: idSchema,
      date: dateSchema,
      driverId: idSchema.nullish(),
      /** Without these, it keeps whichever of its windows are still to come on that date. */
      windowStart: instantSchema.nullish(),
      windowEnd: instantSchema.nullish(),
    }),
    response: taskSchema,
    status: 201,
  }),
};
