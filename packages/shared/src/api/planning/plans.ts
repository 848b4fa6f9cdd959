// Planning a whole day: a proposal that changes nothing, then applying or undoing it.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { dateSchema, idParams, idSchema, instantSchema } from '../fields';
import { routeApi, routeSchema, routeVersionsSchema } from '../work/routes';

export const MAX_PLAN_STOPS = 2500;
export const MAX_PLAN_DRIVERS = 200;

const planRequestSchema = z.object({
  /** Choose one to ask `/progress/:id` while the answer is awaited. */
  id: idSchema.optional(),
  date: dateSchema,
  driverIds: z
    .array(idSchema, 'Choose at least one driver')
    .min(1, 'Choose at least one driver')
    .max(MAX_PLAN_DRIVERS, `Choose at most ${MAX_PLAN_DRIVERS} drivers`),
  /** `open` also shares out anew what the chosen drivers hold, unless it is started or locked. */
  scope: z
    .enum(['unassigned', 'open'], 'Choose unassigned or open')
    .default('unassigned'),
  goal: z
    .enum(['even_work', 'least_driving'], 'Choose even_work or least_driving')
    .default('even_work'),
});
export type PlanRequest = z.output<typeof planRequestSchema>;

/** For the whole day, stops already made included. */
const totalsSchema = z.object({
  stopCount: z.int(),
  distanceM: z.int(),
  /** Driving only. */
  durationS: z.int(),
  lateCount: z.int(),
  lateS: z.int(),
});
export type PlanTotals = z.infer<typeof totalsSchema>;

const plannedRouteSchema = z.object({
  driverId: idSchema,
  /** The route's whole list, started and closed tasks too. */
  taskIds: z.array(idSchema),
  ...routeSchema.pick({ steps: true, legs: true, returnLegs: true }).shape,
  polyline: z.string(),
  estimated: z.boolean(),
  /** For each stop not yet reached. */
  arrivals: z.array(
    z.object({ taskId: idSchema, at: instantSchema, lateS: z.int() })
  ),
  before: totalsSchema,
  after: totalsSchema,
});
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;

const unplannedSchema = z.object({
  taskId: idSchema,
  cause: z.enum(['window', 'too_heavy', 'no_road', 'no_hours']),
  reason: z.string(),
  /** The smallest change that would fit this one stop into the plan. What need not change is null. */
  remedy: z.object({
    message: z.string(),
    driverId: idSchema.nullable(),
    windowEnd: instantSchema.nullable(),
    hoursEnd: instantSchema.nullable(),
    capacity: z.int().nullable(),
  }),
});
export type UnplannedStop = z.infer<typeof unplannedSchema>;

const proposalSchema = z.object({
  id: idSchema,
  date: dateSchema,
  /** One for each chosen driver. */
  routes: z.array(plannedRouteSchema),
  /** Applying leaves or puts these in Unassigned. */
  unplanned: z.array(unplannedSchema),
  before: totalsSchema,
  after: totalsSchema,
  estimated: z.boolean(),
  /** False when applying it would move nothing. */
  changed: z.boolean(),
});
export type Proposal = z.infer<typeof proposalSchema>;

const guardSchema = z
  .object({ routes: routeVersionsSchema.optional() })
  .default({});

export const planApi = {
  propose: endpoint({
    method: 'post',
    path: '/plans',
    readOnly: true,
    summary: 'Propose routes for a day, changing nothing. Hang up to cancel',
    access: 'dispatcher',
    body: planRequestSchema,
    response: proposalSchema,
  }),
  apply: endpoint({
    method: 'post',
    path: '/plans/:id/apply',
    summary: 'Apply a proposal whole, unless the day has changed under it',
    access: 'dispatcher',
    params: idParams,
    body: guardSchema,
    response: routeApi.move.response,
  }),
  undo: endpoint({
    method: 'post',
    path: '/plans/:id/undo',
    summary: 'Put the routes back as they were before a plan was applied',
    access: 'dispatcher',
    params: idParams,
    body: guardSchema,
    response: routeApi.move.response,
  }),
};
