// Planning a whole day: a proposal that changes nothing, then applying or undoing it.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { brokenLimitSchema } from '../../rules/limits';
import { endpoint } from '../endpoint';
import { dateSchema, idParams, idSchema, instantSchema } from '../fields';
import {
  MAX_ROUTE_STOPS,
  moveSchema,
  routeApi,
  routeSchema,
  routeVersionsSchema,
} from '../work/routes';
import { adjustmentSchema } from './adjustments';

export const MAX_PLAN_STOPS = 2500;
export const MAX_PLAN_DRIVERS = 200;

const planRequestSchema = z.object({
  /** Choose one to ask `/progress/:id` while the answer is awaited. */
  id: idSchema.optional(),
  date: dateSchema,
  driverIds: z
    .array(idSchema, withError('Choose at least one driver'))
    .min(1, withError('Choose at least one driver'))
    .max(
      MAX_PLAN_DRIVERS,
      withError('Choose at most {max} drivers', { max: MAX_PLAN_DRIVERS })
    ),
  /** `open` also shares out anew what the chosen drivers hold, unless it is started or locked. */
  scope: z
    .enum(['unassigned', 'open'], withError('Choose unassigned or open'))
    .default('unassigned'),
  goal: z
    .enum(
      ['even_work', 'least_driving'],
      withError('Choose even_work or least_driving')
    )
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

export function addUpTotals(parts: PlanTotals[]): PlanTotals {
  const sum = (key: keyof PlanTotals) =>
    parts.reduce((total, part) => total + part[key], 0);
  return {
    stopCount: sum('stopCount'),
    distanceM: sum('distanceM'),
    durationS: sum('durationS'),
    lateCount: sum('lateCount'),
    lateS: sum('lateS'),
  };
}

const loadSchema = z.object({ load: z.number(), weight: z.number() });

const plannedStepSchema = z.object({
  kind: z.enum(['task', 'break', 'reload', 'end']),
  taskId: idSchema.nullable(),
  /** The drive that leads to it, and the wait after that. */
  driveS: z.int(),
  waitS: z.int(),
  startAt: instantSchema,
  endAt: instantSchema,
  lateS: z.int(),
  /** In the van after this step. */
  aboard: loadSchema,
});
export type PlannedStep = z.infer<typeof plannedStepSchema>;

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
  /** Each step that lies ahead, with the way to the end place. */
  schedule: z.array(plannedStepSchema),
  /** The most that is aboard at once, and the van's limits with the plan's adjustments. */
  peakLoad: loadSchema,
  capacity: z.int().nullable(),
  maxWeight: z.number().nullable(),
  /** The driver has the day off, and is given nothing. */
  off: z.boolean(),
  /** Only stops that must stay with the driver can break a limit. */
  brokenLimits: z.array(brokenLimitSchema),
  before: totalsSchema,
  after: totalsSchema,
});
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;

const causeSchema = z.enum([
  'too_heavy',
  'no_hours',
  'day_too_long',
  'window',
  'not_ready',
  'client_closed',
  'skills',
  'day_off',
  'no_goods',
  'route_full',
  'no_road',
]);
export type LeftOutCause = z.infer<typeof causeSchema>;

const unplannedSchema = z.object({
  taskId: idSchema,
  cause: causeSchema,
  reason: z.string(),
  /** The smallest change that would fit this one stop into the plan. What need not change is null. */
  remedy: z.object({
    message: z.string(),
    /** Null if no change would do. */
    driverId: idSchema.nullable(),
    windowEnd: instantSchema.nullable(),
    hoursEnd: instantSchema.nullable(),
    capacity: z.int().nullable(),
  }),
});
export type UnplannedStop = z.infer<typeof unplannedSchema>;

const leftOutGroupSchema = z.object({
  cause: causeSchema,
  /** Such as "137 crates too many". */
  title: z.string(),
  taskIds: z.array(idSchema),
  /** What asking for the remedy of all these tasks would do: how many it puts in, and what it changes. */
  remedy: z
    .object({ stopCount: z.int(), adjustments: z.array(adjustmentSchema) })
    .nullable(),
});
export type LeftOutGroup = z.infer<typeof leftOutGroupSchema>;

const proposalSchema = z.object({
  id: idSchema,
  date: dateSchema,
  /** One for each chosen driver. */
  routes: z.array(plannedRouteSchema),
  /** Applying leaves or puts these in Unassigned. */
  unplanned: z.array(unplannedSchema),
  /** The same stops, by cause. */
  leftOut: z.array(leftOutGroupSchema),
  /** What the remedies taken so far change on that day, once the plan is applied. */
  adjustments: z.array(adjustmentSchema),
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
  remedy: endpoint({
    method: 'post',
    path: '/plans/:id/remedy',
    readOnly: true,
    summary:
      'Propose the same plan with some left-out tasks put in, changing nothing',
    access: 'dispatcher',
    params: idParams,
    body: z.object({ taskIds: z.array(idSchema).min(1).max(MAX_PLAN_STOPS) }),
    response: proposalSchema,
  }),
  move: endpoint({
    method: 'post',
    path: '/plans/:id/moves',
    readOnly: true,
    summary: 'Propose the same plan with some stops moved, changing nothing',
    access: 'dispatcher',
    params: idParams,
    body: moveSchema.pick({ beforeTaskId: true, beforeReload: true }).extend({
      taskIds: z.array(idSchema).min(1).max(MAX_ROUTE_STOPS),
      driverId: idSchema,
    }),
    response: proposalSchema.pick({ id: true, changed: true }).extend({
      /** Only those that the move changes. */
      routes: z.array(plannedRouteSchema.omit({ before: true })),
    }),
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
