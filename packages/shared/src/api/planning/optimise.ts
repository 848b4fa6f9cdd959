// Optimising one driver's route, and pricing a move before it is made.
import { z } from 'zod';
import { LIMIT_CODES } from '../../rules/limits';
import { endpoint } from '../endpoint';
import { dateSchema, idParams, idSchema, pointSchema } from '../fields';
import { routeSchema, routeVersionsSchema } from '../work/routes';

export const OPTIMISE_MIN_TASKS = 2;
export const OPTIMISE_MAX_TASKS = 25;
export const MAX_PRICED_TASKS = 50;
export const MAX_PRICED_ROUTE_STOPS = 300;

const orderSchema = z.object({
  taskIds: z.array(idSchema),
  steps: routeSchema.shape.steps,
  distanceM: z.int(),
  durationS: z.int(),
  lateCount: z.int(),
});

const optimisationSchema = orderSchema.extend({
  polyline: z.string(),
  estimated: z.boolean(),
  /** The order was already the best, and stays. */
  alreadyBest: z.boolean(),
  /** Undo, like taking `alternative`, is a move that gives the route that order. */
  previousTaskIds: z.array(idSchema),
  previousSteps: routeSchema.shape.steps,
  previousDistanceM: z.int(),
  previousDurationS: z.int(),
  previousLateCount: z.int(),
  start: pointSchema.extend({
    kind: z.enum(['last_fix', 'start_place', 'first_task']),
    fixAgeS: z.int().nullable(),
  }),
  /** A longer order that misses fewer windows. */
  alternative: orderSchema.nullable(),
  offRoadTaskIds: z.array(idSchema),
  route: routeSchema,
});
export type Optimisation = z.infer<typeof optimisationSchema>;

const movePriceSchema = z.object({
  /** Null for the end of the route. */
  beforeTaskId: idSchema.nullable(),
  /** Driving added to this driver's route; negative when it saves some. */
  addedS: z.int(),
  addedM: z.int(),
  /** Stops that this move would make late, the moved ones included. */
  lateTaskIds: z.array(idSchema),
});
export type MovePrice = z.infer<typeof movePriceSchema>;

const driverOfferSchema = movePriceSchema.extend({
  driverId: idSchema,
  /** Why the task does not fit this driver, if it does not: in words, and by code. */
  obstacle: z.string().nullable(),
  obstacleCode: z.enum(LIMIT_CODES).nullable(),
});
export type DriverOffer = z.infer<typeof driverOfferSchema>;

const driverDaySchema = z.object({ driverId: idSchema, date: dateSchema });

export const optimiseApi = {
  optimise: endpoint({
    method: 'post',
    path: '/routes/optimise',
    summary: "Put a driver's open tasks for a day in the best order",
    access: 'dispatcher',
    body: driverDaySchema.extend({ routes: routeVersionsSchema.optional() }),
    response: optimisationSchema,
  }),
  price: endpoint({
    method: 'post',
    path: '/routes/prices',
    readOnly: true,
    summary: "Price putting some tasks at each open place in a driver's route",
    access: 'dispatcher',
    body: driverDaySchema.extend({
      taskIds: z.array(idSchema).min(1).max(MAX_PRICED_TASKS),
    }),
    response: z.object({
      prices: z.array(movePriceSchema),
      estimated: z.boolean(),
    }),
  }),
  bestDriver: endpoint({
    method: 'get',
    path: '/tasks/:id/best-drivers',
    summary: 'Rank the drivers by the time that a task would add',
    access: 'dispatcher',
    params: idParams,
    response: z.object({
      offers: z.array(driverOfferSchema),
      estimated: z.boolean(),
    }),
  }),
};
