// Figures over a range of days: their totals, each day's share, and the tasks behind them.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { TASK_STATES } from '../../rules/taskStates';
import { VISIT_STATES } from '../../rules/visits';
import { daysBetween } from '../../time';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema, instantSchema, numeral, text } from '../fields';
import { MOST_STARS } from '../messages/ratings';
import { taskSchema } from '../work/tasks';
import { figuresSchema } from '../work/visits';

export const MAX_ANALYTICS_DAYS = 366;

/** A task counts for its present date and driver, and a visit for its own. */
export const analyticsFilterSchema = z
  .object({ from: dateSchema, to: dateSchema, driverId: idSchema.optional() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    ...withError('The last day cannot come before the first'),
  })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_ANALYTICS_DAYS, {
    path: ['to'],
    ...withError('Choose at most {max} days', { max: MAX_ANALYTICS_DAYS }),
  });
export type AnalyticsFilter = z.infer<typeof analyticsFilterSchema>;

const figures = figuresSchema.shape;

export const totalsSchema = z.object({
  ...figures,
  doorSeconds: z.int().nullable(),
  tasks: z.int(),
  visits: z.int(),
  completed: z.int(),
  failed: z.int(),
  /** Arrivals by the end of their window, and after it. Visits without one are in neither. */
  onTime: z.int(),
  late: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

const dayTotalsSchema = totalsSchema.extend({ date: dateSchema });
export type DayTotals = z.infer<typeof dayTotalsSchema>;

export const delayBandSchema = z.enum([
  'early',
  'as_planned',
  'over_15',
  'over_30',
  'over_60',
]);
export type DelayBand = z.infer<typeof delayBandSchema>;

/** The seconds after the planned arrival at which each band begins. */
export const DELAY_BANDS: Record<DelayBand, number> = {
  early: -Infinity,
  as_planned: -15 * 60,
  over_15: 15 * 60 + 1,
  over_30: 30 * 60 + 1,
  over_60: 60 * 60 + 1,
};

/** The visits behind a figure: those that meet all that is given. */
export const visitSelectionSchema = analyticsFilterSchema.safeExtend({
  /** `timed` arrivals had a window, and `tracked` visits have a distance. */
  only: z
    .enum([
      'completed',
      'failed',
      'timed',
      'driven',
      'loaded',
      'tracked',
      'at_door',
      'planned',
      'rated',
    ])
    .optional(),
  reason: text(2000).optional(),
  stars: numeral(MOST_STARS).optional(),
  delay: delayBandSchema.optional(),
  clientId: idSchema.optional(),
  /** For someone who is not in the list of clients. */
  clientName: text(2000).optional(),
});
export type VisitSelection = z.infer<typeof visitSelectionSchema>;

/** In the order in which they sort. */
export const LISTED_STATES = [...new Set([...TASK_STATES, ...VISIT_STATES])];

/** One visit to the task `id`, or the task itself while it waits or once it is cancelled. */
const taskFiguresSchema = taskSchema
  .pick({
    id: true,
    title: true,
    address: true,
    date: true,
    driverId: true,
    windowStart: true,
    windowEnd: true,
  })
  .extend({
    ...figures,
    visitNumber: z.int().nullable(),
    state: z.enum(LISTED_STATES),
    /** A completion or failure that the totals leave out, as it was not the task's outcome. */
    recorded: z.boolean(),
    driverName: z.string().nullable(),
    arrivedAt: instantSchema.nullable(),
    onTime: z.boolean().nullable(),
    failReason: z.string().nullable(),
    rating: z.object({ stars: z.int(), comment: z.string() }).nullable(),
    /** From Arrived to Complete, less any wait for the window. */
    doorSeconds: z.int().nullable(),
    /** These three are as they stood when the van set out. */
    plannedArrivalAt: instantSchema.nullable(),
    plannedDriveSeconds: z.int().nullable(),
    plannedDoorSeconds: z.int().nullable(),
    /** How long after the planned arrival the van came, or less than 0 if before. */
    delaySeconds: z.int().nullable(),
  });
export type TaskFigures = z.infer<typeof taskFiguresSchema>;

/** Tasks with nothing in the sorted column come last either way. */
export const taskOrderSchema = z.object({
  sort: z
    .enum([
      'date',
      'title',
      'driverName',
      'state',
      'onTime',
      'driveSeconds',
      'loadSeconds',
      'distanceM',
      'doorSeconds',
      'delaySeconds',
    ])
    .default('date'),
  direction: z.enum(['ascending', 'descending']).default('descending'),
});
export type TaskOrder = z.infer<typeof taskOrderSchema>;

const taskPageQuerySchema = visitSelectionSchema.safeExtend({
  ...taskOrderSchema.shape,
  page: numeral(1_000_000).default(1),
  pageSize: numeral(1000).default(25),
});
export type TaskPageQuery = z.infer<typeof taskPageQuerySchema>;

export const analyticsApi = {
  totals: endpoint({
    method: 'get',
    path: '/analytics',
    summary: 'Sum the figures of up to a year, in all and for every day',
    access: 'dispatcher',
    query: analyticsFilterSchema,
    response: z.object({
      totals: totalsSchema,
      days: z.array(dayTotalsSchema),
      /** Everyone who has ever made a visit, whatever their role now. */
      driverIds: z.array(idSchema),
      /** Whether any visit of the range has a rating, a plan or a client. */
      has: z.object({
        ratings: z.boolean(),
        plans: z.boolean(),
        clients: z.boolean(),
      }),
    }),
  }),
  tasks: endpoint({
    method: 'get',
    path: '/analytics/tasks',
    summary:
      'List a page of visits with their figures, and of tasks that wait or were cancelled',
    access: 'dispatcher',
    query: taskPageQuerySchema,
    response: z.object({ tasks: z.array(taskFiguresSchema), total: z.int() }),
  }),
};
