// What has happened to a task: its changes and its visits.
import { z } from 'zod';
import { TASK_STATES } from '../../rules/taskStates';
import { idSchema, instantSchema } from '../fields';
import { visitFactsSchema } from './visits';
import { taskFieldsSchema } from './tasks';

export const taskEventSchema = z.object({
  /** For a driver's step, the id of its action. */
  id: idSchema,
  taskId: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  fromState: z.enum(TASK_STATES),
  toState: z.enum(TASK_STATES),
  at: instantSchema,
  receivedAt: instantSchema,
  /** Kept in history and figures without having moved the state. */
  recorded: z.boolean(),
  reason: z.string().nullable(),
  signerName: z.string().nullable(),
  /** Deleted when the driver's location points expire. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  metresFromPin: z.int().nullable(),
});

/** One change to a task: its creation, an edit, an assignment or a step. */
export const historyEntrySchema = taskEventSchema.extend({
  created: z.boolean(),
  /** What made the change in that member's name, if they did not make it themselves. */
  via: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('key'), name: z.string() }),
      z.object({
        kind: z.enum([
          'auto_dispatch',
          'standing_order',
          'client_list',
          'client',
        ]),
      }),
    ])
    .nullable(),
  /** By the name of each field that it changed. `document` gives the name of a file, and `photo` the id of one that was removed. */
  changes: z.record(
    z.string(),
    z.object({ from: z.unknown(), to: z.unknown() })
  ),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const visitSchema = taskFieldsSchema
  .pick({
    title: true,
    type: true,
    reference: true,
    clientId: true,
    clientName: true,
    address: true,
    lat: true,
    lng: true,
    date: true,
    windowStart: true,
    windowEnd: true,
    secondWindowStart: true,
    secondWindowEnd: true,
  })
  .extend(visitFactsSchema.shape);
export type Visit = z.infer<typeof visitSchema>;
