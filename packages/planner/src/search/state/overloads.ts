// What a change to a route would add to its overload. A reload can take some away.
import { NONE } from '../../model/jobs';
import { excess } from '../../model/problem';
import {
  refreshSegments,
  tripOverload,
  type Loads,
  type UnitLoads,
} from './loads';
import { NO_RELOAD, RELOAD_BEFORE, type ReloadSide } from './placement';
import { later as most } from './timetable';

/** The peak of a trip made of what comes before leg `first`, and after leg `last`. */
const peakOfJoin = (
  { before, after }: UnitLoads,
  first: number,
  last: number
) =>
  most(
    before.peak[first]! + after.delivery[last]!,
    after.peak[last]! + before.pickup[first]!
  );

function overloadOfJoin(
  loads: Loads,
  sums: UnitLoads,
  route: number,
  first: number,
  last: number
) {
  const delivery = sums.before.delivery[first]! + sums.after.delivery[last]!;
  return tripOverload(
    sums.unit,
    route,
    loads.isInFirstTrip[first]!,
    peakOfJoin(sums, first, last),
    delivery
  );
}

/** What the job adds if the route's load is one sum. If nothing, it fits anywhere in any route. */
export function addedToSum({ units }: Loads, route: number, job: number) {
  let added = 0;
  for (let i = 0; i < units.length; i++) {
    const { unit, total } = units[i]!;
    const room = unit.sureRoom[route]!;
    added +=
      unit.weight *
      (excess(total[route]! + unit.amount[job]!, room) -
        excess(total[route]!, room));
  }
  return added;
}

/** For a stop's own delivery and pickup in leg `from`, with or without a reload. `NONE` is a reload alone. */
export function addedInLeg(
  loads: Loads,
  route: number,
  from: number,
  stop: number,
  reload: ReloadSide
) {
  refreshSegments(loads, route);
  const isFirst = loads.isInFirstTrip[from]!;
  let added = 0;
  for (let i = 0; i < loads.units.length; i++) {
    const sums = loads.units[i]!;
    const { unit, before, after } = sums;
    const delivery = stop === NONE ? 0 : unit.delivery[stop]!;
    const pickup = stop === NONE ? 0 : unit.pickup[stop]!;
    const earlier = before.delivery[from]!;
    const toCome = after.delivery[from]!;
    const peakBefore = before.peak[from]!;
    const peakAfter = after.peak[from]!;
    added -= overloadOfJoin(loads, sums, route, from, from);
    if (reload === NO_RELOAD) {
      const peak = most(
        peakBefore + delivery + toCome,
        peakAfter + pickup + before.pickup[from]!
      );
      added += tripOverload(
        unit,
        route,
        isFirst,
        peak,
        earlier + delivery + toCome
      );
    } else if (reload === RELOAD_BEFORE) {
      const peak = most(
        sums.carried[from]! + delivery + toCome,
        peakAfter + pickup
      );
      added +=
        tripOverload(unit, route, isFirst, peakBefore, earlier) +
        tripOverload(unit, route, 0, peak, delivery + toCome);
    } else {
      const peak = most(
        peakBefore + delivery,
        sums.carried[from]! + before.pickup[from]! + pickup
      );
      added +=
        tripOverload(unit, route, isFirst, peak, earlier + delivery) +
        tripOverload(unit, route, 0, peakAfter, toCome);
    }
  }
  return added;
}

/** For a pair's load on one leg of its ride. The most over its legs is the least that it adds. */
export function addedByRide(
  loads: Loads,
  route: number,
  leg: number,
  pickup: number
) {
  refreshSegments(loads, route);
  let added = 0;
  for (let i = 0; i < loads.units.length; i++) {
    const sums = loads.units[i]!;
    const { unit, carried, before, after } = sums;
    const load =
      carried[leg]! +
      before.pickup[leg]! +
      after.delivery[leg]! +
      unit.amount[pickup]!;
    added +=
      unit.weight *
      excess(load, most(unit.capacity[route]!, peakOfJoin(sums, leg, leg)));
  }
  return added;
}

/** For a swap of what follows legs `a` and `b`, on neither of which anything is carried. */
export function addedBySwap(
  loads: Loads,
  routeA: number,
  a: number,
  routeB: number,
  b: number
) {
  refreshSegments(loads, routeA);
  refreshSegments(loads, routeB);
  let added = 0;
  for (let i = 0; i < loads.units.length; i++) {
    const sums = loads.units[i]!;
    added +=
      overloadOfJoin(loads, sums, routeA, a, b) +
      overloadOfJoin(loads, sums, routeB, b, a) -
      overloadOfJoin(loads, sums, routeA, a, a) -
      overloadOfJoin(loads, sums, routeB, b, b);
  }
  return added;
}

/** The overload of a route that is written out, for loads that are carried from trip to trip. */
export function overloadOfTrial(
  { model }: Loads,
  route: number,
  nodes: Int32Array,
  count: number
) {
  let overload = 0;
  for (const unit of model.units) {
    let aboard = 0;
    let delivery = 0;
    let peak = 0;
    for (let i = count - 2; i >= 0; i--) {
      const node = nodes[i]!;
      if (node < model.stopCount) {
        aboard -= unit.carried[node]!;
        delivery += unit.delivery[node]!;
        peak = most(aboard + delivery, peak + unit.pickup[node]!);
      } else {
        overload += tripOverload(unit, route, 0, peak, delivery);
        delivery = 0;
        peak = aboard;
      }
    }
    overload += tripOverload(
      unit,
      route,
      1,
      peak + unit.collected[route]!,
      delivery
    );
  }
  return overload;
}
