// A visit: one driver's attempt at a task, which no later change to the task alters.
import { z } from 'zod';
import { VISIT_STATES } from '../../rules/visits';
import { dateSchema, idSchema, instantSchema } from '../fields';
import { outcomeSchema } from './outcomes';

/** Null where nothing was measured. */
export const figuresSchema = z.object({
  driveSeconds: z.int().nullable(),
  loadSeconds: z.int().nullable(),
  distanceM: z.int().nullable(),
});
export type Figures = z.infer<typeof figuresSchema>;

/** What happened on a visit. It also keeps some of the task's fields as they stood. */
export const visitFactsSchema = figuresSchema.extend({
  /** From 1 within its task, in the order in which the server heard of them. */
  number: z.int(),
  /** Null only where the office failed an unassigned task. */
  driverId: idSchema.nullable(),
  driverName: z.string().nullable(),
  state: z.enum(VISIT_STATES),
  /** Its ending is kept on record only, and does not count as the task's. */
  recorded: z.boolean(),
  /** A dispatcher entered its ending. */
  byOffice: z.boolean(),
  startedAt: instantSchema.nullable(),
  arrivedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** Null without a window's end or an arrival that the driver stood by. */
  onTime: z.boolean().nullable(),
  /** The id of the step that ended it. */
  endEventId: idSchema.nullable(),
  signerName: z.string().nullable(),
  failReason: z.string().nullable(),
  outcome: outcomeSchema.nullable(),
  /** Set once its completion is marked as a mistake, which also makes it `recorded`. */
  mistakeReason: z.string().nullable(),
  /** Its own signature and photos, among the task's `proofs`. */
  proofIds: z.array(idSchema),
});

/** What the board's timeline draws of a visit. */
export const visitTimesSchema = visitFactsSchema
  .pick({
    number: true,
    driverId: true,
    startedAt: true,
    arrivedAt: true,
    endedAt: true,
  })
  .extend({ taskId: idSchema, date: dateSchema });
export type VisitTimes = z.infer<typeof visitTimesSchema>;
