// Reads a time of day as people type it: 9, 930, 9.30, 14 h 30, 14.30 Uhr or 2:30 pm.
import { clockTimeSchema, hasTwelveHourClock } from '@vanward/shared';

const TYPED_TIME =
  /^(\d{1,2})\s?(?:[:.,h]|uhr)?\s?(\d{2})?\s*(?:([ap])\.?\s?m?\.?|uhr|hr?s?\.?)?$/;

/** On a 12-hour clock, a bare "2:30" may be night or afternoon. From 8 to 12 is the working day on both clocks. */
const NEEDS_AM_OR_PM = /^[1-7]$/;

/** Gives HH:mm, or nothing for text that is not plainly one time. */
export function readTypedTime(text: string) {
  const [, hours, minutes = '00', half] =
    TYPED_TIME.exec(text.trim().toLowerCase()) ?? [];
  if (!hours || (half && Number(hours) > 12)) return undefined;
  if (!half && hasTwelveHourClock() && NEEDS_AM_OR_PM.test(hours))
    return undefined;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : hours;
  return clockTimeSchema.safeParse(
    `${String(hour).padStart(2, '0')}:${minutes}`
  ).data;
}
