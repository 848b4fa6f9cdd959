// A standing order as its form holds it.
import {
  addDays,
  orderTermsSchema,
  taskFieldsSchema,
  termsOnWeekday,
  WEEKDAYS,
  weekdayTermsSchema,
  type Client,
  type OrderTerms,
  type StandingOrder,
  type WeekdayTerms,
} from '@vanward/shared';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  recurrenceValues,
  recurrenceValuesSchema,
} from '../../../../components/clients/recurrenceValues';
import { isEqual, mergeLists } from '../../../../helpers/differences';

const dayValuesSchema = weekdayTermsSchema.extend({
  load: taskFieldsSchema.shape.load.nullable().transform(load => load ?? 0),
});

/** Checking gives the order's own terms, so that what has changed can be sent as it is. */
export const orderFormSchema = orderTermsSchema
  .pick({ title: true, type: true, notes: true, durationMin: true })
  .extend({
    ...recurrenceValuesSchema.shape,
    usual: dayValuesSchema,
    differs: z.boolean(),
    /** From Monday. */
    days: z.array(dayValuesSchema),
  })
  .transform(({ usual, differs, days, ...terms }) => ({
    ...terms,
    ...usual,
    byWeekday: Object.fromEntries(
      differs && terms.rhythm.kind !== 'month_day'
        ? terms.weekdays.map(day => [day, days[day - 1]!])
        : []
    ) as OrderTerms['byWeekday'],
  }));

type OrderValues = z.input<typeof orderFormSchema>;
export type CheckedOrder = z.output<typeof orderFormSchema>;
export type OrderControl = Control<OrderValues, unknown, CheckedOrder>;

/** The form shows only the first window, and carries a second one along. */
const dayValues = ({
  windowStart = null,
  windowEnd = null,
  secondWindowStart = null,
  secondWindowEnd = null,
  load = 0,
}: WeekdayTerms = {}) => ({
  windowStart,
  windowEnd,
  secondWindowStart,
  secondWindowEnd,
  load,
});

export const orderValues = (
  client: Client,
  today: string,
  order?: StandingOrder
): OrderValues => ({
  ...recurrenceValues(order?.from ?? addDays(today, 1), order),
  title: order?.title ?? client.name,
  type: order?.type ?? 'delivery',
  notes: order?.notes ?? '',
  durationMin: order?.durationMin ?? null,
  usual: dayValues(order),
  differs: !!order?.weekdays.some(day => day in order.byWeekday),
  days: WEEKDAYS.map(day => ({
    ...order?.byWeekday[day],
    ...dayValues(order && termsOnWeekday(order, day)),
  })),
});

/** The weekdays and their terms are each saved whole, so a colleague's changes to other days are joined in. */
export function mergeWeekdays(
  changes: Partial<CheckedOrder>,
  opened: OrderValues,
  present: OrderValues
): Partial<CheckedOrder> {
  const [was, now] = [
    orderFormSchema.parse(opened),
    orderFormSchema.parse(present),
  ];
  const { weekdays, byWeekday } = changes;
  return {
    ...changes,
    ...(weekdays && {
      weekdays: mergeLists(was.weekdays, weekdays, now.weekdays).sort(),
    }),
    ...(byWeekday && {
      byWeekday: Object.fromEntries(
        WEEKDAYS.flatMap(day => {
          const isEdited = !isEqual(was.byWeekday[day], byWeekday[day]);
          const terms = (isEdited ? byWeekday : now.byWeekday)[day];
          return terms ? [[day, terms]] : [];
        })
      ),
    }),
  };
}
