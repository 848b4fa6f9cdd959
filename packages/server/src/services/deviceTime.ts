// Times by a phone's clock, which may be wrong.
import { toMillis, type Instant } from '@vanward/shared';

const EARLIEST = '2000-01-01T00:00:00Z';

/** The nearest moment to `at` that is neither in the future nor before `notBefore`. */
export const believableTime = (
  at: Instant,
  now: Date,
  notBefore?: Instant | null
) =>
  new Date(
    Math.min(
      now.getTime(),
      Math.max(toMillis(at), toMillis(notBefore ?? EARLIEST))
    )
  );
