// Finds tail swaps, which move whole runs of stops between routes as no insertion can.
import { excess } from '../../model/problem';
import { swapTails } from '../state/moves';
import type { Search } from '../search';
import { overloadOf, UNROUTED, type Solution } from '../state/solution';
import { warpOfJoin } from '../state/timetable';

const NEIGHBOURS_TRIED = 12;

function loadAfter({ model, next }: Solution, from: number) {
  let load = 0;
  for (let stop = next[from]!; stop < model.stopCount; stop = next[stop]!) {
    load += model.load[stop]!;
  }
  return load;
}

/**
 * Whether swapping what follows `a` and `b` adds no more than `allowance` in faults.
 * A forecast that is exact for vans of one kind. The swap itself is always priced exactly.
 */
export function maySwapTails(
  search: Search,
  a: number,
  b: number,
  allowance: number
) {
  const { model, solution, prices } = search;
  const { next, routeOf, timetable, warp, load } = solution;
  const routeA = routeOf[a]!;
  const routeB = routeOf[b]!;
  const vanA = model.vans[routeA]!;
  const vanB = model.vans[routeB]!;
  if (routeA === routeB || vanA.locked.length + vanB.locked.length > 0)
    return false;

  const newWarp =
    warpOfJoin(timetable, vanA, a, next[b]!) +
    warpOfJoin(timetable, vanB, b, next[a]!);
  const overload = overloadOf(solution, routeA) + overloadOf(solution, routeB);
  const left =
    allowance -
    prices.warp * (newWarp - warp[routeA]! - warp[routeB]!) +
    prices.overload * overload;
  if (left < 0) return false;

  const moved = loadAfter(solution, b) - loadAfter(solution, a);
  const newOverload =
    excess(load[routeA]! + moved, vanA.room) +
    excess(load[routeB]! - moved, vanB.room);
  return prices.overload * newOverload <= left;
}

/** Makes the first affordable swap that sends `stop` on to a neighbour. Says whether it did. */
export function crossOver(search: Search, stop: number, allowance: number) {
  const { model, solution, neighbours } = search;
  const { next, previous, routeOf, legCost } = solution;
  const { place, placeCount } = model;
  const route = routeOf[stop]!;
  if (route === UNROUTED) return false;

  const { costs, costsInto } = model.vans[route]!.roads;
  const out = place[stop]! * placeCount;
  const into = place[next[stop]!]! * placeCount;
  const count = Math.min(neighbours.count, NEIGHBOURS_TRIED);
  for (let rank = 0; rank < count; rank++) {
    const neighbour = neighbours.rows[stop * neighbours.count + rank]!;
    if (routeOf[neighbour] === route || routeOf[neighbour] === UNROUTED)
      continue;
    const other = previous[neighbour]!;
    const added =
      costs[out + place[neighbour]!]! + costsInto[into + place[other]!]!;
    const left = allowance - added + legCost[stop]! + legCost[other]!;
    if (left > 0 && maySwapTails(search, stop, other, left)) {
      swapTails(solution, stop, other);
      return true;
    }
  }
  return false;
}
