// Reads a time of day as people type it: 9, 930, 9.30, 14h30 or 2:30 pm.
import { clockTimeSchema } from '@vanward/shared';

const TYPED_TIME = /^(\d{1,2})[:.,h ]?(\d{2})?\s*(?:([ap])\.?m?\.?)?$/;

/** Gives HH:mm, or nothing for text that is not plainly one time. */
export function readTypedTime(text: string) {
  const [, hours, minutes = '00', half] =
    TYPED_TIME.exec(text.trim().toLowerCase()) ?? [];
  if (!hours || (half && Number(hours) > 12)) return undefined;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : hours;
  return clockTimeSchema.safeParse(
    `${String(hour).padStart(2, '0')}:${minutes}`
  ).data;
}
