// Brings a changed route's timetable, warp and overload up to date.
import { excess } from '../../model/problem';
import type { Van } from '../../model/vans';
import { note } from './journal';
import { measureOverload } from './loads';
import type { Solution } from './solution';
import { isLeastExact, leastExcessDuration } from './span';
import {
  advance,
  depart,
  later,
  retreat,
  timeAtEnd,
  warpAtEnd,
} from './timetable';
import { excessDuration, mayBeTooLong, openingFor, writeOut } from './trial';

/** Carries a change between `first` and `last` forwards, for as long as it alters a time. */
function advanceFrom(
  solution: Solution,
  van: Van,
  first: number,
  last: number
) {
  const { timetable, next, legTime, changedEarliest } = solution;
  for (let from = first, isPast = false; from !== van.tail;) {
    const to = next[from]!;
    isPast ||= to === last;
    if (advance(timetable, van, from, to, legTime[from]!, to))
      note(changedEarliest, to);
    else if (isPast) return;
    from = to;
  }
}

/** The same, backwards. */
function retreatFrom(
  solution: Solution,
  van: Van,
  first: number,
  last: number
) {
  const { timetable, previous, legTime, changedLatest } = solution;
  for (let to = last, isPast = false; to !== van.head;) {
    const from = previous[to]!;
    isPast ||= from === first;
    if (retreat(timetable, van, from, to, legTime[from]!))
      note(changedLatest, from);
    else if (isPast) return;
    to = from;
  }
}

/** Opens the head and each reload as its trip is released. Says whether any changed. */
function reopenTrips(solution: Solution, van: Van) {
  const { model, previous } = solution;
  let hasChanged = false;
  let release = -Infinity;
  for (let node = van.tail; node !== van.head;) {
    node = previous[node]!;
    if (node < model.stopCount) {
      release = later(release, model.release[node]!);
      continue;
    }
    const opens = openingFor(model, van, node, release);
    release = -Infinity;
    if (opens === model.opens[node]) continue;
    hasChanged = true;
    model.opens[node] = opens;
    note(solution.changedNodes, node);
    if (node !== van.head) continue;
    depart(solution.timetable, van, node, opens);
    note(solution.changedEarliest, node);
  }
  return hasChanged;
}

function warpOf(solution: Solution, route: number, van: Van) {
  const { model, timetable, trial } = solution;
  const warp = excess(warpAtEnd(timetable, van, van.tail), 0);
  if (van.maxDuration === Infinity) return warp;
  const least = leastExcessDuration(
    van,
    solution.work[route]!,
    timetable.latest.time[van.head]!,
    timetable.earliest.time[van.tail]!
  );
  if (least > 0 || isLeastExact(model, van)) return warp + least;

  const end = timeAtEnd(timetable, van, van.tail);
  if (!mayBeTooLong(van, end)) return warp;
  writeOut(trial, van);
  return warp + excessDuration(trial, van, end, warp);
}

/** The route has changed between its nodes `first` and `last`. */
export function retime(
  solution: Solution,
  route: number,
  first: number,
  last: number
) {
  const { model } = solution;
  const van = model.vans[route]!;
  const isAllNew = model.hasReleases && reopenTrips(solution, van);
  const from = isAllNew ? van.head : first;
  const to = isAllNew ? van.tail : last;
  advanceFrom(solution, van, from, to);
  retreatFrom(solution, van, from, to);
  solution.warp[route] =
    solution.size[route] === 0 ? 0 : warpOf(solution, route, van);
  solution.overload[route] = measureOverload(solution.loads, route);
  note(solution.changedRoutes, route);
}
