// How long ago something happened, in words.
import {
  plural,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toMillis,
  type Instant,
} from '@vanward/shared';

export function formatAge(instant: Instant, now: number) {
  const age = now - toMillis(instant);
  if (age < MINUTE_MS) return 'just now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  if (age < DAY_MS) return `${Math.floor(age / HOUR_MS)} h ago`;
  return plural(Math.floor(age / DAY_MS), {
    one: '1 day ago',
    other: count => `${count} days ago`,
  });
}
