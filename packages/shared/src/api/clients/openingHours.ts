// When a client is open, by weekday.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { WEEKDAYS } from '../../time';
import { clockTimeSchema } from '../fields';

/** An end at or before the start lies on the next day. */
const spanSchema = z.object({ start: clockTimeSchema, end: clockTimeSchema });
export type OpenSpan = z.infer<typeof spanSchema>;

export const openSpansSchema = z
  .array(spanSchema)
  .max(2, { ...withError('Give at most two spans for a day'), abort: true })
  .refine(
    ([first, second]) =>
      !second || (first!.start < first!.end && first!.end <= second.start),
    withError('The second span must start after the first has ended')
  );

/** Monday is 1. A weekday without hours is closed. */
export const openingHoursSchema = z
  .partialRecord(z.enum(WEEKDAYS), openSpansSchema)
  .refine(
    week => Object.values(week).some(spans => spans.length > 0),
    withError('Give hours for at least one day')
  );
export type OpeningHours = z.infer<typeof openingHoursSchema>;
