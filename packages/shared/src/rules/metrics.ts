// A task's driving time, loading time and distance, from its history and its driver's points.
import type { Point } from '../api/fields';
import { haversineM } from '../geo';
import { toMillis, type Instant } from '../time';
import { isOpen, type TaskState } from './taskStates';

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

export interface HistoryEntry {
  memberId: string;
  byDriver: boolean;
  toState: TaskState;
  recorded: boolean;
  at: Instant;
}

/** A stretch that one driver spent in one state. */
export interface Spell<Entry> {
  start: Entry;
  fromMs: number;
  /** Null while it lasts. */
  untilMs: number | null;
}

/** The driver's own next step knows best, even if the task was taken from them before it. */
function endOfSpell(
  history: HistoryEntry[],
  start: HistoryEntry,
  index: number
) {
  const later = history.slice(index + 1);
  const ownNext = later.find(
    entry => entry.byDriver && entry.memberId === start.memberId
  );
  const startedAgain = ownNext?.toState === 'en_route';
  if (!start.recorded) {
    const carriedOn = ownNext?.recorded || ownNext?.toState === 'completed';
    return carriedOn && !startedAgain
      ? ownNext
      : later.find(entry => !entry.recorded);
  }
  if (ownNext) return startedAgain ? undefined : ownNext;
  return history.find(
    entry =>
      !entry.byDriver &&
      !isOpen(entry.toState) &&
      toMillis(entry.at) >= toMillis(start.at)
  );
}

/** `history` is in order of receipt. */
export function spellsIn<Entry extends HistoryEntry>(
  state: TaskState,
  history: Entry[]
): Spell<Entry>[] {
  return history.flatMap((start, index) => {
    if (start.toState !== state) return [];
    const end = endOfSpell(history, start, index);
    if (!end && start.recorded) return [];
    const fromMs = toMillis(start.at);
    return {
      start,
      fromMs,
      untilMs: end ? Math.max(fromMs, toMillis(end.at)) : null,
    };
  });
}

export const secondsIn = (state: TaskState, history: HistoryEntry[]) =>
  sumOfKnown(
    spellsIn(state, history).map(({ fromMs, untilMs }) =>
      untilMs === null ? null : (untilMs - fromMs) / 1000
    )
  );

/** When the driver who has the task first reached it. */
export const arrivalOf = <
  Entry extends Pick<HistoryEntry, 'toState' | 'memberId'>,
>(
  history: Entry[],
  driverId: string | null
) =>
  history.find(
    entry => entry.toState === 'arrived' && entry.memberId === driverId
  );

/** Early counts as on time. Null without an arrival or a window's end. */
export const wasOnTime = (
  arrivedAt: Instant | null,
  windowEnd: Instant | null
) =>
  arrivedAt === null || windowEnd === null
    ? null
    : toMillis(arrivedAt) <= toMillis(windowEnd);
