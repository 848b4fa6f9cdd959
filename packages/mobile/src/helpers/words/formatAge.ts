// How long ago something happened, in words.
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  t,
  toMillis,
  type Instant,
} from '@vanward/shared';

export function formatAge(instant: Instant, now: number) {
  const age = now - toMillis(instant);
  if (age < MINUTE_MS) return t('just now');
  if (age < HOUR_MS)
    return t('{minutes} min ago', { minutes: Math.floor(age / MINUTE_MS) });
  if (age < DAY_MS)
    return t('{hours} h ago', { hours: Math.floor(age / HOUR_MS) });
  return t('{days, plural, one {# day ago} other {# days ago}}', {
    days: Math.floor(age / DAY_MS),
  });
}
