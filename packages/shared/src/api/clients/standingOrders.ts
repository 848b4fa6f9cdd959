// Standing orders: work that repeats, and makes its own tasks ahead of time.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { WEEKDAYS } from '../../time';
import { endpoint } from '../endpoint';
import {
  clockTimeSchema,
  dateSchema,
  idParams,
  idSchema,
  versionSchema,
  wholeNumber,
} from '../fields';
import { taskFieldsSchema } from '../work/tasks';
import {
  affectedTasksSchema,
  periodSchema,
  weekdayListSchema,
} from './closedDays';

export const DAYS_AHEAD = 14;
export const MAX_STANDING_ORDERS = 20_000;
export const MAX_ORDERS_OF_CLIENT = 200;
export const MAX_WEEKS_APART = 52;

export const rhythmSchema = z.discriminatedUnion('kind', [
  /** On the weekdays of every nth week, counted from the week of `from`. */
  z.object({
    kind: z.literal('weeks'),
    every: wholeNumber(1, MAX_WEEKS_APART),
  }),
  /** On that day of each month, or on the last day of a shorter one. */
  z.object({ kind: z.literal('month_day'), day: wholeNumber(1, 31) }),
  /** On the nth of each of the weekdays in a month. 5 is the last. */
  z.object({ kind: z.literal('month_week'), week: wholeNumber(1, 5) }),
]);
export type Rhythm = z.infer<typeof rhythmSchema>;

export const recurrenceSchema = z.object({
  weekdays: weekdayListSchema,
  rhythm: rhythmSchema,
  from: dateSchema,
  /** Its last day. */
  until: dateSchema.nullable(),
  pauses: z.array(periodSchema).max(50, withError('List at most 50 pauses')),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;

const clockTime = clockTimeSchema.nullable();

/** A time that is earlier than the one before it lies on the next day. */
const clockWindowsSchema = z.object({
  windowStart: clockTime,
  windowEnd: clockTime,
  secondWindowStart: clockTime,
  secondWindowEnd: clockTime,
});

/** A task's fields, with clock times. A place, duration or contact detail that is null or left out is the client's. */
const repeatedStopSchema = taskFieldsSchema
  .pick({
    notes: true,
    clientName: true,
    clientPhone: true,
    clientEmail: true,
    items: true,
    amountDue: true,
    signatureRequired: true,
    photoRequired: true,
    scanRequired: true,
    checklistId: true,
    outsideHours: true,
  })
  .extend({
    ...clockWindowsSchema.shape,
    readyAt: clockTime,
    durationMin: taskFieldsSchema.shape.durationMin,
    place: taskFieldsSchema
      .pick({ address: true, lat: true, lng: true, pinSource: true })
      .partial({ pinSource: true })
      .nullable(),
    clientId: idSchema.nullable(),
  })
  .partial()
  .extend({ title: taskFieldsSchema.shape.title });
export type RepeatedStop = z.infer<typeof repeatedStopSchema>;

const jobSchema = taskFieldsSchema
  .pick({ load: true, weight: true, skills: true, priority: true })
  .partial();

/** Any of its window's times replaces all of the order's own. */
export const weekdayTermsSchema = clockWindowsSchema
  .partial()
  .extend(jobSchema.pick({ load: true, weight: true }).shape);
export type WeekdayTerms = z.infer<typeof weekdayTermsSchema>;

export const orderTermsSchema = repeatedStopSchema.extend({
  ...jobSchema.shape,
  ...recurrenceSchema.shape,
  clientId: idSchema,
  type: taskFieldsSchema.shape.type,
  /** What differs on each weekday. */
  byWeekday: z.partialRecord(z.enum(WEEKDAYS), weekdayTermsSchema),
  /** Makes each of its tasks the drop of a pair. It needs a client or a place. */
  pickup: repeatedStopSchema
    .extend({ daysBefore: wholeNumber(0, 7).optional() })
    .nullable(),
});
export type OrderTerms = z.infer<typeof orderTermsSchema>;

export const standingOrderSchema = orderTermsSchema.extend({
  id: idSchema,
  version: versionSchema,
});
export type StandingOrder = z.infer<typeof standingOrderSchema>;

/** The fields of a task that a standing order gives it. */
export const REPEATED_FIELDS = taskFieldsSchema
  .keyof()
  .options.filter(
    name =>
      name in orderTermsSchema.shape ||
      ['date', 'address', 'lat', 'lng'].includes(name)
  );

const changesSchema = orderTermsSchema.partial();
const ofOrder = { access: 'dispatcher', params: idParams } as const;

export const standingOrderApi = {
  create: endpoint({
    method: 'post',
    path: '/standing-orders',
    summary:
      'Create a standing order with its first tasks; sending the same id again changes nothing',
    access: 'dispatcher',
    body: changesSchema
      .required({ clientId: true, title: true, type: true, from: true })
      .extend({ id: idSchema }),
    response: standingOrderSchema,
    status: 201,
  }),
  get: endpoint({
    ...ofOrder,
    method: 'get',
    path: '/standing-orders/:id',
    summary: 'Read a standing order',
    response: standingOrderSchema,
  }),
  preview: endpoint({
    ...ofOrder,
    method: 'post',
    path: '/standing-orders/:id/preview',
    readOnly: true,
    summary:
      'List the tasks that a change to a standing order would cancel or move',
    body: changesSchema,
    response: affectedTasksSchema,
  }),
  update: endpoint({
    ...ofOrder,
    method: 'patch',
    path: '/standing-orders/:id',
    summary:
      'Change, pause or end a standing order, and its unstarted tasks with it; a stale version gets 409',
    body: changesSchema.extend({ version: versionSchema }),
    response: standingOrderSchema,
  }),
  repeatTask: endpoint({
    ...ofOrder,
    method: 'post',
    path: '/tasks/:id/repeat',
    summary:
      'Make a task or its pair repeat; one without a client is saved as a client too',
    body: changesSchema
      .pick({ weekdays: true, rhythm: true, from: true, until: true })
      .extend({ id: idSchema }),
    response: standingOrderSchema,
    status: 201,
  }),
  keepFromNowOn: endpoint({
    ...ofOrder,
    method: 'post',
    path: '/tasks/:id/from-now-on',
    summary:
      "Give a task's standing order, and its later tasks, these fields as the task now has them",
    body: z.object({ fields: z.array(taskFieldsSchema.keyof()).max(100) }),
    response: standingOrderSchema,
  }),
};
