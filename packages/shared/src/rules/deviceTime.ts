// Times by a phone's clock, which may be wrong.
import { toIso, toMillis, type Instant } from '../time';

/** A phone that has lost the time counts on from 1970, 2000 or the like. */
const EARLIEST_MS = toMillis('2020-01-01T00:00:00Z');

/** The nearest moment to `at` that is neither in the future nor before `notBefore`. */
export const believableTime = (
  at: Instant,
  now: Date,
  notBefore?: Instant | null
) =>
  new Date(
    Math.min(
      now.getTime(),
      Math.max(toMillis(at), toMillis(notBefore ?? EARLIEST_MS))
    )
  );

export const isUnset = (at: Instant) => toMillis(at) < EARLIEST_MS;

/** For a time with no others beside it: an unset clock gives the time of receipt. */
export const believableLoneTime = (at: Instant, now: Date) =>
  isUnset(at) ? now : believableTime(at, now);

/** An unset clock still ticks, so a run of its times keeps its gaps, and ends at the next true time or now. */
export function withClockSet<Entry extends { at: string }>(
  inOrder: Entry[],
  now: Date
) {
  let nextTrueMs = now.getTime();
  let behindMs: number | undefined;
  return inOrder
    .toReversed()
    .map(entry => {
      if (isUnset(entry.at)) {
        behindMs ??= nextTrueMs - toMillis(entry.at);
        const atMs = Math.min(toMillis(entry.at) + behindMs, nextTrueMs);
        return { ...entry, at: toIso(atMs) };
      }
      nextTrueMs = believableTime(entry.at, now).getTime();
      behindMs = undefined;
      return entry;
    })
    .reverse();
}
