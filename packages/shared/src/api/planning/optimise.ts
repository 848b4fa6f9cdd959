// Optimising one driver's route, and pricing a move before it is made.
import { z } from 'zod';
import { brokenLimitSchema, LIMIT_CODES } from '../../rules/limits';
import { endpoint } from '../endpoint';
import {
  dateSchema,
  idParams,
  idSchema,
  instantSchema,
  pointSchema,
} from '../fields';
import { routeApi, routeSchema, routeVersionsSchema } from '../work/routes';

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
  brokenLimits: z.array(brokenLimitSchema),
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
  /** A longer order that misses fewer windows, or else one that mends an overload, as by a reload. */
  alternative: orderSchema.nullable(),
  offRoadTaskIds: z.array(idSchema),
  route: routeSchema,
});
export type Optimisation = z.infer<typeof optimisationSchema>;

const movePriceSchema = z.object({
  /** Null for the end of the route. */
  beforeTaskId: idSchema.nullable(),
  /** They go in front of the reload that comes just before that place. */
  beforeReload: z.boolean(),
  /** Driving added to this driver's route; negative when it saves some. */
  addedS: z.int(),
  addedM: z.int(),
  /** Stops that this move would make late, the moved ones included. */
  lateTaskIds: z.array(idSchema),
  /** The limits that it would break, or break further. */
  brokenLimits: z.array(brokenLimitSchema),
});
export type MovePrice = z.infer<typeof movePriceSchema>;

const obstacleCodeSchema = z.enum([...LIMIT_CODES, 'goods_elsewhere']);

const driverOfferSchema = movePriceSchema.extend({
  driverId: idSchema,
  /** Why the task does not fit this driver, if it does not: in words, and by code. */
  obstacle: z.string().nullable(),
  obstacleCode: obstacleCodeSchema.nullable(),
  /** When the driver would be at the task, or at a pair's pickup and then its drop. */
  arrivals: z.array(instantSchema),
  /** Send this to `POST /moves` to take the offer, with a pair's other half and any reload that it needs. */
  change: routeApi.move.body,
});
export type DriverOffer = z.infer<typeof driverOfferSchema>;

const rankingSchema = z.object({
  /** The best comes first. */
  offers: z.array(driverOfferSchema),
  /** Why no driver can take it within their limits. Null if the first can. */
  nobody: z
    .object({
      code: obstacleCodeSchema.or(z.literal('no_drivers')),
      reason: z.string(),
    })
    .nullable(),
  estimated: z.boolean(),
});
export type DriverRanking = z.infer<typeof rankingSchema>;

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
      /** Prices the move within a plan that is not applied yet. */
      planId: idSchema.optional(),
    }),
    response: z.object({
      /** A place that the move would be refused has none. */
      prices: z.array(movePriceSchema),
      /** The price of a move that names no place. */
      unplaced: movePriceSchema.nullable(),
      estimated: z.boolean(),
    }),
  }),
  bestDriver: endpoint({
    method: 'get',
    path: '/tasks/:id/best-drivers',
    summary: 'Rank the drivers by the time that a task would add',
    access: 'dispatcher',
    params: idParams,
    response: rankingSchema,
  }),
};
