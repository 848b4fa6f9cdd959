// A driver's route for a day, and moving tasks within and between routes.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema, instantSchema, versionSchema } from '../fields';
import { ofKnownFields } from './taskCalls';
import { taskFieldsSchema, taskSchema } from './tasks';

export const MAX_ROUTE_STOPS = 500;
export const MAX_MOVED_TASKS = 2000;

/** The drive that ends at a task. */
const legSchema = z.object({
  taskId: idSchema,
  distanceM: z.int(),
  durationS: z.int(),
  /** No road reaches the stop, so the leg is a straight line. */
  offRoad: z.boolean(),
});
export type RouteLeg = z.infer<typeof legSchema>;

/** The drive back to the start place for a reload, or on to the end place. */
const returnLegSchema = legSchema
  .pick({ distanceM: true, durationS: true })
  .extend({ kind: z.enum(['reload', 'end']), fromTaskId: idSchema.nullable() });

const stepSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('task'), taskId: idSchema }),
  /** Where the scheduler put it when the route was last measured. */
  z.object({ kind: z.literal('break') }),
  /** Reloads are made in their order, so those that are done come first. */
  z.object({ kind: z.literal('reload'), doneAt: instantSchema.optional() }),
]);
export type RouteStep = z.infer<typeof stepSchema>;

export const routeSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  date: dateSchema,
  /** Every task of that driver and day, closed ones too, in order. */
  taskIds: z.array(idSchema),
  /** The same tasks, with the break and reloads among them. */
  steps: z.array(stepSchema),
  /** Rises when the tasks or reloads, or their order, change. */
  version: versionSchema,
  /** False for the moment after a change, while the figures below catch up. */
  measured: z.boolean(),
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  legs: z.array(legSchema),
  returnLegs: z.array(returnLegSchema),
  /** The figures are straight-line estimates, for want of a map area. */
  estimated: z.boolean(),
  optimisedAt: instantSchema.nullable(),
  /** The time of the day's first Start. */
  departedAt: instantSchema.nullable(),
});
export type Route = z.infer<typeof routeSchema>;

const versionedSchema = z.object({ id: idSchema, version: versionSchema });

const driverDaySchema = routeSchema.pick({ driverId: true, date: true });

/** Refuse with 409 if any of these routes has changed. One that does not exist yet has version 0. */
export const routeVersionsSchema = z
  .array(
    z.union([
      versionedSchema,
      driverDaySchema.extend({ version: versionSchema }),
    ])
  )
  .max(500);
export type RouteVersions = z.infer<typeof routeVersionsSchema>;

export const moveSchema = z.object({
  /** They keep this order. */
  tasks: z.array(versionedSchema).min(1).max(MAX_MOVED_TASKS),
  /** Null moves them to Unassigned. */
  driverId: idSchema.nullable(),
  /** A new day. Windows keep their wall-clock times. */
  date: dateSchema.optional(),
  /**
   * The task that they go in front of, or null for the route's end. Left out,
   * a task with a window goes where it is on time, and any other at the end.
   * Several that are on that route already go to its end.
   */
  beforeTaskId: idSchema.nullish(),
  /** Where a reload comes just before that place, they go in front of it too. */
  beforeReload: z.boolean().optional(),
});
export type Move = z.infer<typeof moveSchema>;

/** The parts are applied in this order. */
const boardChangeSchema = z
  .object({
    /** Undoing a move also names the other half of each pair. */
    edits: z
      .array(
        versionedSchema.extend({
          fields: ofKnownFields(taskFieldsSchema.partial()),
        })
      )
      .max(2 * MAX_MOVED_TASKS),
    moves: z.array(moveSchema).max(MAX_MOVED_TASKS),
    /** Whole orders, which also add and remove reloads. A task that one leaves out is placed as by a move. */
    orders: z
      .array(
        driverDaySchema.extend({
          steps: z.array(stepSchema).max(2 * MAX_MOVED_TASKS),
        })
      )
      .max(500),
    routes: routeVersionsSchema,
  })
  .partial()
  .refine(
    ({ edits, moves, orders }) =>
      [edits, moves, orders].some(part => part?.length),
    { path: ['moves'], ...withError('Give at least one move, edit or order') }
  );
export type BoardChange = z.infer<typeof boardChangeSchema>;

export const routeApi = {
  move: endpoint({
    method: 'post',
    path: '/moves',
    summary: 'Assign, reorder, re-date or edit tasks: all of it, or none',
    access: 'dispatcher',
    body: boardChangeSchema,
    response: z.object({
      tasks: z.array(taskSchema),
      routes: z.array(routeSchema),
    }),
  }),
};
