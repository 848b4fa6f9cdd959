// A driver's route for a day, and moving tasks within and between routes.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema, instantSchema, versionSchema } from '../fields';
import { taskSchema } from './tasks';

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

export const routeSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  date: dateSchema,
  /** Every task of that driver and day, closed ones too, in order. */
  taskIds: z.array(idSchema),
  /** Rises when `taskIds` changes. */
  version: versionSchema,
  /** False for the moment after a change, while the figures below catch up. */
  measured: z.boolean(),
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  legs: z.array(legSchema),
  /** The figures are straight-line estimates, for want of a map area. */
  estimated: z.boolean(),
  optimisedAt: instantSchema.nullable(),
});
export type Route = z.infer<typeof routeSchema>;

const versionedSchema = z.object({ id: idSchema, version: versionSchema });

const moveSchema = z.object({
  /** They keep this order. */
  tasks: z.array(versionedSchema).min(1).max(MAX_MOVED_TASKS),
  /** Null moves them to Unassigned. */
  driverId: idSchema.nullable(),
  /** A new day. Windows keep their wall-clock times. */
  date: dateSchema.optional(),
  /** The task that they go in front of; without one, the route's end. */
  beforeTaskId: idSchema.nullish(),
});
export type Move = z.infer<typeof moveSchema>;

export const routeApi = {
  move: endpoint({
    method: 'post',
    path: '/moves',
    summary: 'Assign, reorder or re-date tasks: every move in turn, or none',
    access: 'dispatcher',
    body: z.object({
      moves: z.array(moveSchema).min(1).max(MAX_MOVED_TASKS),
      /** Refuse with 409 if any of these routes has changed. */
      routes: z.array(versionedSchema).max(500).default([]),
    }),
    response: z.object({
      tasks: z.array(taskSchema),
      routes: z.array(routeSchema),
    }),
  }),
};
