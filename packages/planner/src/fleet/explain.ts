// Why each stop was left out, and the smallest change that would fit it.
import type { Model } from '../model/model';
import { excess } from '../model/problem';
import { END_OF_TIME } from '../model/roads';
import { insertAfter, solutionFrom } from '../search/state/moves';
import { undoChanges, type Solution } from '../search/state/solution';
import {
  advance,
  finishingTimes,
  travelTime,
  warpOfInsertion,
} from '../search/state/timetable';

export type Cause = 'window' | 'too-heavy' | 'no-road' | 'no-hours';

/** With all three changes the stop fits, and the rest of the plan stands. Most need only one. */
export interface Remedy {
  vehicle: number;
  /** The index that the stop would take in the route. */
  position: number;
  /** Seconds by which the stop's window must close later. */
  extraWindow: number;
  /** Seconds by which the vehicle's hours must end later. A break that they rule out stays out. */
  extraHours: number;
  extraCapacity: number;
}

export interface Unplanned {
  stop: number;
  cause: Cause;
  /** Null where no vehicle has a road to the stop. */
  remedy: Remedy | null;
}

/** The same routes twice. In `lenient`, no day ends and no left-out stop's window closes. */
interface Views {
  strict: Solution;
  lenient: Solution;
}

function warpWith(solution: Solution, from: number, stop: number) {
  const van = solution.model.vans[solution.routeOf[from]!]!;
  return excess(
    warpOfInsertion(solution.timetable, van, from, stop, solution.next[from]!),
    0
  );
}

/** A quick test that rules out most places of a full day without looking up a road. */
function lacksTimeToServe(
  { model, timetable, next }: Solution,
  from: number,
  stop: number
) {
  const start = Math.max(timetable.earliest.time[from]!, model.opens[stop]!);
  const latest = timetable.latest.time[next[from]!]!;
  return excess(start + model.service[stop]!, latest) > 0;
}

/** Of the places that make no other stop late, the one that is nearest to valid. */
function gentlestPlace(
  { strict, lenient }: Views,
  route: number,
  stop: number
) {
  const { head, tail } = strict.model.vans[route]!;
  let best;
  for (
    let from = head, position = 0;
    from !== tail;
    from = strict.next[from]!, position++
  ) {
    if (lacksTimeToServe(lenient, from, stop)) continue;
    const warp = warpWith(strict, from, stop);
    if (best && warp >= best.warp) continue;
    if (warpWith(lenient, from, stop) === 0) best = { from, position, warp };
  }
  return best;
}

function remedyIn(views: Views, route: number, stop: number): Remedy | null {
  const place = gentlestPlace(views, route, stop);
  if (!place) return null;
  const { lenient } = views;
  const { vans, closes, service, load } = views.strict.model;
  const van = vans[route]!;
  const finishing = finishingTimes(lenient.timetable, van);

  // The stop is served before the break if the rest of the route allows, and else after it.
  const travel = travelTime(lenient.model, van, place.from, stop);
  advance(lenient.timetable, van, place.from, stop, travel);
  const [beforeBreak, afterBreak] = [lenient.timetable.earliest, finishing].map(
    ({ time }) => Math.max(closes[stop]!, time[stop]! - service[stop]!)
  );
  lenient.model.closes[stop] = beforeBreak!;
  if (warpWith(lenient, place.from, stop) > 0)
    lenient.model.closes[stop] = afterBreak!;

  insertAfter(lenient, place.from, stop);
  const remedy = {
    vehicle: van.vehicle,
    position: place.position,
    extraWindow: excess(lenient.model.closes[stop]!, closes[stop]!),
    extraHours: excess(finishing.time[van.tail]!, closes[van.tail]!),
    extraCapacity: excess(views.strict.load[route]! + load[stop]!, van.room),
  };
  undoChanges(lenient);
  lenient.model.closes[stop] = END_OF_TIME;
  return remedy;
}

const changesIn = (remedy: Remedy) =>
  Math.sign(remedy.extraWindow) +
  Math.sign(remedy.extraHours) +
  Math.sign(remedy.extraCapacity);

/** Time is easier to find than a bigger van. */
const smallestFirst = (a: Remedy, b: Remedy) =>
  changesIn(a) - changesIn(b) ||
  a.extraCapacity - b.extraCapacity ||
  a.extraWindow + a.extraHours - b.extraWindow - b.extraHours;

function causeOf(model: Model, stop: number, remedy: Remedy | null): Cause {
  const { vans, opens, closes } = model;
  if (!remedy) return vans.length > 0 ? 'no-road' : 'no-hours';
  if (remedy.extraCapacity > 0) return 'too-heavy';
  const opensAfterHours = vans.every(van => opens[stop]! > closes[van.tail]!);
  return remedy.extraWindow > 0 || opensAfterHours ? 'window' : 'no-hours';
}

export function explain(
  model: Model,
  routes: number[][],
  absent: number[]
): Unplanned[] {
  if (absent.length === 0) return [];
  const closes = model.closes.slice();
  for (const node of [...absent, ...model.vans.map(van => van.tail)]) {
    closes[node] = END_OF_TIME;
  }
  const views = {
    strict: solutionFrom(model, routes),
    lenient: solutionFrom({ ...model, closes }, routes),
  };
  // Near stops in turn find their roads still in the cache.
  const byPlace = absent.toSorted((a, b) => model.place[a]! - model.place[b]!);
  const unplanned = byPlace.map(stop => {
    const [remedy = null] = routes
      .flatMap((_, route) => remedyIn(views, route, stop) ?? [])
      .sort(smallestFirst);
    return { stop, cause: causeOf(model, stop, remedy), remedy };
  });
  return unplanned.sort((a, b) => a.stop - b.stop);
}
