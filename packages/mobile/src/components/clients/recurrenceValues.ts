// When a standing order repeats, as a form holds it.
import {
  dayOfMonth,
  recurrenceSchema,
  rhythmSchema,
  weekOfMonth,
  type Recurrence,
  type Rhythm,
} from '@vanward/shared';
import { z } from 'zod';

/** Each kind of rhythm keeps its own number while another is tried. */
const rhythmValuesSchema = z
  .custom<
    { kind: Rhythm['kind'] } & Record<'every' | 'day' | 'week', number | null>
  >()
  .transform((values): unknown => values)
  .pipe(rhythmSchema);

export const recurrenceValuesSchema = recurrenceSchema
  .omit({ pauses: true })
  .extend({ rhythm: rhythmValuesSchema });
export type RecurrenceValues = z.input<typeof recurrenceValuesSchema>;

export const recurrenceValues = (
  from: string,
  order?: Partial<Recurrence>
): RecurrenceValues => ({
  from,
  until: order?.until ?? null,
  weekdays: order?.weekdays ?? [],
  rhythm: {
    kind: 'weeks',
    every: 1,
    day: dayOfMonth(from),
    week: weekOfMonth(from),
    ...order?.rhythm,
  },
});
