// The distance driven, from a driver's points, and whether they came in time.
import type { Point } from '../api/fields';
import { haversineM } from '../geo';
import { toMillis, type Instant } from '../time';

export const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 60;
/** The longest run of bad fixes that a path is joined up across. */
const MAX_SKIPPED_FIXES = 64;

export interface Fix extends Point {
  accuracyM: number;
  at: Instant;
}

/** The best path that ends at one fix. */
interface Path {
  fix: Fix;
  atMs: number;
  fixCount: number;
  metres: number;
  previous?: Path;
}

const isBetter = (path: Path, rival: Path) =>
  path.fixCount === rival.fixCount
    ? path.metres < rival.metres
    : path.fixCount > rival.fixCount;

function bestPathTo(fix: Fix, candidates: Path[]) {
  const atMs = toMillis(fix.at);
  let best: Path = { fix, atMs, fixCount: 1, metres: 0 };
  for (const previous of candidates) {
    const fixCount = previous.fixCount + 1;
    if (fixCount < best.fixCount) continue;
    const hopM = haversineM(previous.fix, fix);
    if (hopM > (MAX_SPEED_MPS * (atMs - previous.atMs)) / 1000) continue;
    const path = {
      fix,
      atMs,
      fixCount,
      metres: previous.metres + hopM,
      previous,
    };
    if (isBetter(path, best)) best = path;
  }
  return best;
}

/**
 * Joins as many fixes as can be joined without a jump. Judging each by the last
 * one kept would let a bad first fix condemn all the good ones after it.
 */
function bestPath(fixes: Fix[]) {
  const recent: Path[] = [];
  let best: Path | undefined;
  for (const fix of fixes) {
    if (fix.accuracyM > MAX_ACCURACY_M) continue;
    const path = bestPathTo(fix, best ? [best, ...recent] : []);
    if (recent.unshift(path) > MAX_SKIPPED_FIXES) recent.pop();
    if (!best || isBetter(path, best)) best = path;
  }
  return best;
}

/** The fixes to believe, from fixes in time order. */
export function believablePath(fixes: Fix[]) {
  const kept: Fix[] = [];
  for (let path = bestPath(fixes); path; path = path.previous)
    kept.push(path.fix);
  return kept.reverse();
}

/** Null with fewer than two believable fixes. */
export function distanceDrivenM(fixes: Fix[]) {
  const path = bestPath(fixes);
  return path?.previous ? Math.round(path.metres) : null;
}

/** Null, not 0, when there is nothing to add up. */
export function sumOfKnown(values: (number | null)[]) {
  const known = values.filter(value => value !== null);
  return known.length > 0
    ? Math.round(known.reduce((sum, value) => sum + value))
    : null;
}

/** Early counts as on time. Null without an arrival or a window's end. */
export const wasOnTime = (
  arrivedAt: Instant | null,
  windowEnd: Instant | null
) =>
  arrivedAt === null || windowEnd === null
    ? null
    : toMillis(arrivedAt) <= toMillis(windowEnd);
