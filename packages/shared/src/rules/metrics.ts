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

interface PathEnd<F> {
  fix: F;
  atMs: number;
  length: number;
  previous?: PathEnd<F>;
}

/**
 * The fixes to believe, from fixes in time order: the most that can be joined
 * without a jump. Judging each by the last one kept would let one bad fix,
 * if it came first, condemn all the good ones after it.
 */
export function believablePath<F extends Fix>(fixes: F[]): F[] {
  const recent: PathEnd<F>[] = [];
  let longest: PathEnd<F> | undefined;
  for (const fix of fixes) {
    if (fix.accuracyM > MAX_ACCURACY_M) continue;
    const end: PathEnd<F> = { fix, atMs: toMillis(fix.at), length: 1 };
    for (const earlier of longest ? [...recent, longest] : []) {
      const reachM = (MAX_SPEED_MPS * (end.atMs - earlier.atMs)) / 1000;
      if (
        earlier.length >= end.length &&
        haversineM(earlier.fix, fix) <= reachM
      ) {
        end.length = earlier.length + 1;
        end.previous = earlier;
      }
    }
    if (recent.unshift(end) > MAX_SKIPPED_FIXES) recent.pop();
    if (end.length > (longest?.length ?? 0)) longest = end;
  }
  const path: F[] = [];
  for (let end = longest; end; end = end.previous) path.push(end.fix);
  return path.reverse();
}

/** Null, not 0, when there is nothing to add up. */
export function sumOfKnown(values: (number | null)[]) {
  const known = values.filter(value => value !== null);
  return known.length > 0
    ? Math.round(known.reduce((sum, value) => sum + value))
    : null;
}

export const distanceDrivenM = (fixes: Fix[]) =>
  sumOfKnown(
    believablePath(fixes).map((fix, index, path) => {
      const previous = path[index - 1];
      return previous ? haversineM(previous, fix) : null;
    })
  );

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
  if (ownNext && !startedAgain) return ownNext;
  if (!start.recorded) return later.find(entry => !entry.recorded);
  if (startedAgain) return undefined;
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
export const arrivalOf = <Entry extends HistoryEntry>(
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
