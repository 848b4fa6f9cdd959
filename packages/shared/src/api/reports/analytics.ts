// Figures over a range of days: their totals, each day's share, and the tasks behind them.
import { z } from 'zod';
import { daysBetween } from '../../time';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema, instantSchema, wholeNumber } from '../fields';
import { taskMetricsSchema, taskSchema } from '../work/tasks';

export const MAX_ANALYTICS_DAYS = 366;

/** A task counts on its date and for its driver. */
export const analyticsFilterSchema = z
  .object({ from: dateSchema, to: dateSchema, driverId: idSchema.optional() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day cannot come before the first',
  })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_ANALYTICS_DAYS, {
    path: ['to'],
    error: `Choose at most ${MAX_ANALYTICS_DAYS} days`,
  });
export type AnalyticsFilter = z.infer<typeof analyticsFilterSchema>;

const figures = taskMetricsSchema.omit({ taskId: true }).shape;

const totalsSchema = z.object({
  ...figures,
  tasks: z.int(),
  completed: z.int(),
  failed: z.int(),
  /** Arrivals by the end of their window, and after it. Tasks without one are in neither. */
  onTime: z.int(),
  late: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

const dayTotalsSchema = totalsSchema.extend({ date: dateSchema });
export type DayTotals = z.infer<typeof dayTotalsSchema>;

const taskFiguresSchema = taskSchema
  .pick({
    id: true,
    title: true,
    address: true,
    date: true,
    driverId: true,
    state: true,
    windowStart: true,
    windowEnd: true,
  })
  .extend({
    ...figures,
    driverName: z.string().nullable(),
    arrivedAt: instantSchema.nullable(),
    onTime: z.boolean().nullable(),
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
    ])
    .default('date'),
  direction: z.enum(['ascending', 'descending']).default('descending'),
});
export type TaskOrder = z.infer<typeof taskOrderSchema>;

const numeral = (max: number) =>
  z.coerce.number<number>().pipe(wholeNumber(1, max));

const taskPageQuerySchema = analyticsFilterSchema.safeExtend({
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
    }),
  }),
  tasks: endpoint({
    method: 'get',
    path: '/analytics/tasks',
    summary: 'List a page of tasks with their figures',
    access: 'dispatcher',
    query: taskPageQuerySchema,
    response: z.object({ tasks: z.array(taskFiguresSchema), total: z.int() }),
  }),
};
