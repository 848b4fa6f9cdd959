// The days on which the firm is closed, and what becomes of their standing orders.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { daysBetween } from '../../time';
import { endpoint } from '../endpoint';
import {
  dateSchema,
  idSchema,
  text,
  versionSchema,
  wholeNumber,
} from '../fields';

export const MAX_CLOSURE_DAYS = 366;
export const MAX_AFFECTED_LISTED = 200;

/** Monday is 1. */
export const weekdayListSchema = z
  .array(
    wholeNumber(1, 7),
    withError('Give a list of weekdays, with 1 for Monday')
  )
  .max(7, { ...withError('Give each weekday once'), abort: true })
  .overwrite(days => [...new Set(days)].sort());

/** Both days are included. */
export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    ...withError('The last day cannot come before the first'),
  });
export type Period = z.infer<typeof periodSchema>;

/** Its orders are skipped, or move to the open day before or after. */
const closureRuleSchema = z.enum(
  ['skip', 'before', 'after'],
  withError('Choose skip, before or after')
);
export type ClosureRule = z.infer<typeof closureRuleSchema>;

export const closureSchema = periodSchema
  .safeExtend({ name: text(80).default(''), orders: closureRuleSchema })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_CLOSURE_DAYS, {
    path: ['to'],
    ...withError('Close for at most a year at a time'),
  });
export type Closure = z.infer<typeof closureSchema>;

const closedDaysSchema = z.object({
  version: versionSchema,
  /** Closed in every week. */
  weekdays: weekdayListSchema.refine(
    days => days.length < 7,
    withError('Leave at least one weekday open')
  ),
  weekdayOrders: closureRuleSchema,
  closures: z
    .array(closureSchema)
    .max(200, withError('List at most 200 closures')),
});
export type ClosedDays = z.infer<typeof closedDaysSchema>;

/** The unstarted tasks that a change would cancel or move. Only the earliest are listed. */
export const affectedTasksSchema = z.object({
  cancelled: z.int(),
  moved: z.int(),
  tasks: z.array(
    z.object({
      id: idSchema,
      title: z.string(),
      clientName: z.string().nullable(),
      driverId: idSchema.nullable(),
      date: dateSchema,
      /** Null for one that would be cancelled. */
      movesTo: dateSchema.nullable(),
    })
  ),
});
export type AffectedTasks = z.infer<typeof affectedTasksSchema>;

export const closedDaysApi = {
  get: endpoint({
    method: 'get',
    path: '/closed-days',
    summary: 'Read the days on which the firm is closed',
    access: 'dispatcher',
    response: closedDaysSchema,
  }),
  preview: endpoint({
    method: 'post',
    path: '/closed-days/preview',
    readOnly: true,
    summary: 'List the tasks that these closed days would cancel or move',
    access: 'dispatcher',
    body: closedDaysSchema,
    response: affectedTasksSchema,
  }),
  set: endpoint({
    method: 'put',
    path: '/closed-days',
    summary:
      "Set the closed days, and skip or move their standing orders' tasks; a stale version gets 409",
    access: 'dispatcher',
    body: closedDaysSchema,
    response: closedDaysSchema,
  }),
};
