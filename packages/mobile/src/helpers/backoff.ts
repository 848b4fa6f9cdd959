// How long to wait after a run of failures.
const FIRST_RETRY_MS = 1000;

/** Spread out, so that a restarted server does not meet every device at once. */
export const backoffMs = (
  failures: number,
  longestMs: number,
  firstMs = FIRST_RETRY_MS
) =>
  Math.min(firstMs * 2 ** (failures - 1), longestMs) * (1 - Math.random() / 4);
