// Finds tail swaps, which move whole runs of stops between routes as no insertion can.
import { NONE } from '../../model/jobs';
import { excess } from '../../model/problem';
import type { Unit } from '../../model/units';
import type { Van } from '../../model/vans';
import { below, fraction } from '../random';
import { swapTails } from '../state/moves';
import type { Search } from '../search';
import { addedBySwap } from '../state/overloads';
import { UNROUTED, type Solution } from '../state/solution';
import { travelTime, warpOfJoin } from '../state/timetable';

const NEIGHBOURS_TRIED = 12;

/** How often trips are offered to any van, idle ones included. */
const ANY_VAN_CHANCE = 0.3;

/** Whether `van` may take over all that follows `from`, which must part no pair. */
function mayTakeTail({ model, next }: Solution, van: Van, from: number) {
  const { dropOf, pickupOf } = model.jobs;
  let openPairs = 0;
  for (let node = next[from]!; node < model.firstEnd; node = next[node]!) {
    if (node < model.stopCount ? van.barred[node] : van.reload === undefined)
      return false;
    if (dropOf[node] !== NONE) openPairs++;
    if (pickupOf[node] !== NONE && --openPairs < 0) return false;
  }
  return true;
}

function amountAfter(
  { model, next }: Solution,
  { amount }: Unit,
  from: number
) {
  let total = 0;
  for (let node = next[from]!; node < model.firstEnd; node = next[node]!) {
    total += amount[node]!;
  }
  return total;
}

function addedOverload(solution: Solution, a: number, b: number) {
  const { model, loads, routeOf, overload } = solution;
  const routeA = routeOf[a]!;
  const routeB = routeOf[b]!;
  if (!model.isLoadOneSum) return addedBySwap(loads, routeA, a, routeB, b);

  let added = -overload[routeA]! - overload[routeB]!;
  for (const { unit, total } of loads.units) {
    const moved =
      amountAfter(solution, unit, b) - amountAfter(solution, unit, a);
    added +=
      unit.weight * excess(total[routeA]! + moved, unit.capacity[routeA]!);
    added +=
      unit.weight * excess(total[routeB]! - moved, unit.capacity[routeB]!);
  }
  return added;
}

/**
 * Whether swapping what follows `a` and `b` is allowed, and adds no more than `allowance` in faults.
 * The faults are a forecast. The swap itself is always priced exactly.
 */
export function maySwapTails(
  search: Search,
  a: number,
  b: number,
  allowance: number
) {
  const { model, solution, penalties } = search;
  const { next, routeOf, timetable, warp, overload } = solution;
  const routeA = routeOf[a]!;
  const routeB = routeOf[b]!;
  if (routeA === routeB || routeA === UNROUTED || routeB === UNROUTED)
    return false;

  const vanA = model.vans[routeA]!;
  const vanB = model.vans[routeB]!;
  const newWarp =
    warpOfJoin(
      timetable,
      vanA,
      a,
      next[b]!,
      travelTime(model, vanA, a, next[b]!)
    ) +
    warpOfJoin(
      timetable,
      vanB,
      b,
      next[a]!,
      travelTime(model, vanB, b, next[a]!)
    );
  const left =
    allowance - penalties.warp * (newWarp - warp[routeA]! - warp[routeB]!);
  return (
    left + penalties.overload * (overload[routeA]! + overload[routeB]!) >= 0 &&
    (!model.limitsSwaps ||
      (mayTakeTail(solution, vanB, a) && mayTakeTail(solution, vanA, b))) &&
    penalties.overload * addedOverload(solution, a, b) <= left
  );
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

/** The reload or head that begins the trip of a random stop. */
function randomTripStart({ model, solution, sweep, random }: Search) {
  let node = sweep[below(random, sweep.length)]!;
  if (solution.routeOf[node] === UNROUTED) return node;
  while (node < model.stopCount) node = solution.previous[node]!;
  return node;
}

/**
 * Has two vans swap the rest of their days where each begins a trip. At one depot that costs
 * nothing, and moves their spare time, room and skills to where a job may need them.
 * Says whether it did.
 */
export function swapTrips(search: Search, allowance: number) {
  const { model, solution, random } = search;
  const a = randomTripStart(search);
  const b =
    fraction(random) < ANY_VAN_CHANCE
      ? model.vans[below(random, model.vans.length)]!.head
      : randomTripStart(search);
  const changesNothing =
    Math.min(a, b) >= model.firstEnd &&
    model.vans[solution.routeOf[a]!]!.kind ===
      model.vans[solution.routeOf[b]!]!.kind;
  if (changesNothing || !maySwapTails(search, a, b, allowance)) return false;
  swapTails(solution, a, b);
  return true;
}
