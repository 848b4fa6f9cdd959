// Ruin: takes strings of consecutive stops out of a few routes that pass one spot.
import { excess } from '../model/problem';
import { tune } from '../tune';
import { removeBetween, swapTails } from './moves';
import { below, fraction } from './random';
import type { Search } from './search';
import { UNROUTED, type Solution } from './solution';
import { warpOfJoin } from './timetable';

const MEAN_REMOVED = tune('REM', 10);
const LONGEST_STRING = tune('LEN', 10);
const SPLIT_CHANCE = tune('SPLIT', 0.5);
const SPLIT_GROWTH = tune('GROW', 0.5);
const TAIL_SWAP_CHANCE = tune('TAIL', 0.3);
const MOST_RETRIED = 4;
const NO_GAP = -1;

/** Removes the free ones of up to `count` stops after `from`. Gives the node before the gap. */
function removeAfter(search: Search, from: number, count: number) {
  const { model, solution, pending } = search;
  let kept = from;
  let stop = solution.next[from]!;
  for (let left = count; left > 0 && stop < model.stopCount; left--) {
    if (model.isLocked[stop]) {
      removeBetween(solution, kept, stop);
      kept = stop;
    } else pending[search.pendingCount++] = stop;
    stop = solution.next[stop]!;
  }
  removeBetween(solution, kept, stop);
  return kept;
}

/** Removes a string around `stop`, sometimes sparing its middle. Gives the node before the gap. */
function removeString(search: Search, stop: number, longest: number) {
  const { model, solution, random } = search;
  const { next, previous } = solution;
  const size = solution.size[solution.routeOf[stop]!]!;
  const length = 1 + below(random, Math.min(size, longest));
  let spared = 0;
  if (length > 1 && length < size && fraction(random) < SPLIT_CHANCE) {
    do spared++;
    while (length + spared < size && fraction(random) < SPLIT_GROWTH);
  }

  let behind = length + spared;
  let ahead = below(random, behind);
  for (let node = next[stop]!; ahead > 0 && node < model.stopCount; ahead--) {
    node = next[node]!;
    behind--;
  }
  let from = stop;
  for (; behind > 0 && from < model.stopCount; behind--) from = previous[from]!;
  if (spared === 0) return removeAfter(search, from, length);

  const firstPart = 1 + below(random, length - 1);
  from = removeAfter(search, from, firstPart);
  for (; spared > 0; spared--) from = next[from]!;
  return removeAfter(search, from, length - firstPart);
}

function loadAfter({ model, next }: Solution, from: number) {
  let load = 0;
  for (let stop = next[from]!; stop < model.stopCount; stop = next[stop]!) {
    load += model.load[stop]!;
  }
  return load;
}

function keepsTime(solution: Solution, from: number, to: number) {
  const route = solution.routeOf[from]!;
  const van = solution.model.vans[route]!;
  return (
    van.locked.length === 0 &&
    warpOfJoin(solution.timetable, van, from, to) <= solution.warp[route]!
  );
}

function hasRoom(solution: Solution, node: number, load: number) {
  const route = solution.routeOf[node]!;
  return !excess(
    solution.load[route]! + load,
    solution.model.vans[route]!.room
  );
}

/** A forecast, exact for vans of one kind. The swap itself is always priced exactly. */
function canSwapTails(solution: Solution, a: number, b: number) {
  const { next } = solution;
  if (!keepsTime(solution, a, next[b]!) || !keepsTime(solution, b, next[a]!))
    return false;
  const gain = loadAfter(solution, b) - loadAfter(solution, a);
  return hasRoom(solution, a, gain) && hasRoom(solution, b, -gain);
}

/** Gives a few of the stops that are left out another try. */
function retryAbsent(search: Search) {
  const { absent, pending, random } = search;
  search.pendingCount = Math.min(absent.length, MOST_RETRIED);
  const first = below(random, absent.length);
  for (let i = 0; i < search.pendingCount; i++) {
    pending[i] = absent[(first + i) % absent.length]!;
  }
  return search.pendingCount;
}

/** Fills `pending`, and says how many of those stops were already left out. */
export function ruin(search: Search) {
  const { model, solution, neighbours, random, routeMarks } = search;
  const retried = retryAbsent(search);
  const centre =
    retried > 0 && fraction(random) < 0.5
      ? search.pending[0]!
      : model.freeStops[below(random, model.freeStops.length)]!;

  const meanSize = model.stopCount / Math.max(1, search.usedRoutes);
  const longest = Math.min(LONGEST_STRING, meanSize);
  let strings = 1 + below(random, (4 * MEAN_REMOVED) / (1 + longest) - 1);
  let wantsSwap = fraction(random) < TAIL_SWAP_CHANCE;
  let lastGap = NO_GAP;
  const mark = ++search.mark;

  for (let rank = -1; rank < neighbours.count && strings > 0; rank++) {
    const stop =
      rank < 0 ? centre : neighbours.rows[centre * neighbours.count + rank]!;
    const route = solution.routeOf[stop]!;
    if (route === UNROUTED) continue;
    if (routeMarks[route] === mark && search.usedRoutes > 1) continue;
    routeMarks[route] = mark;
    strings--;

    const gap = removeString(search, stop, longest);
    if (
      wantsSwap &&
      lastGap !== NO_GAP &&
      search.usedRoutes > 1 &&
      canSwapTails(solution, lastGap, gap)
    ) {
      swapTails(solution, lastGap, gap);
      wantsSwap = false;
    }
    lastGap = gap;
  }
  return retried;
}
