// Finds the cheapest places in one route for a pickup and its drop.
import { NONE } from '../../model/jobs';
import { excess, TOLERANCE } from '../../model/problem';
import type { Van } from '../../model/vans';
import type { Search } from '../search';
import type { NodeList } from '../state/nodeList';
import { addedToSum } from '../state/overloads';
import { NO_RELOAD } from '../state/placement';
import { UNROUTED } from '../state/solution';
import {
  advance,
  later,
  sooner,
  travelTime,
  warpOfInsertion,
  warpOfJoin,
} from '../state/timetable';
import {
  candidateFor,
  judgeByTrial,
  overloadPenaltyByTrial,
  strayPenalty,
  takeIfCheaper,
  type Offer,
} from './offer';

/** A pair is tried in the routes of this many neighbours of each of its stops. */
const NEIGHBOURS_TRIED = 8;

/**
 * Drives on from a pickup in leg `from`, and tries the drop in each leg on the way. `apart` is the
 * price of the pickup alone, and `together` that of both stops in this one leg.
 */
function tryDrops(
  search: Search,
  offer: Offer,
  van: Van,
  from: number,
  apart: number,
  together: number
) {
  const { model, solution, penalties, dropDetour, cheapestDrop } = search;
  const { timetable, next, legTime } = solution;
  const row = timetable.spareRow + 2;
  const pickup = offer.job;
  const drop = model.jobs.dropOf[pickup]!;
  const route = solution.routeOf[from]!;
  const warpBefore = solution.warp[route]!;
  let to = next[from]!;
  let travel = travelTime(model, van, pickup, to);
  advance(
    timetable,
    van,
    from,
    pickup,
    travelTime(model, van, from, pickup),
    row
  );
  const floor =
    penalties.warp *
    excess(warpOfJoin(timetable, van, row, to, travel), warpBefore);

  for (let at = pickup, price = together; ;) {
    if (price + floor < offer.price) {
      const warp = warpOfInsertion(timetable, van, at, drop, to, row);
      const lateness = penalties.warp * excess(warp, warpBefore);
      if (
        price + lateness < offer.price &&
        !judgeDrop(search, offer, from, at, price, lateness)
      )
        return;
    }
    if (apart + floor + cheapestDrop[to]! >= offer.price) return;
    advance(timetable, van, row, to, travel, row);
    at = to;
    to = next[at]!;
    travel = legTime[at]!;
    price = apart + dropDetour[at]!;
  }
}

/** Says whether a later drop is worth trying, which it is not if the load is already too much. */
function judgeDrop(
  search: Search,
  offer: Offer,
  from: number,
  dropAfter: number,
  price: number,
  lateness: number
) {
  const { model, solution, penalties } = search;
  const route = solution.routeOf[from]!;
  const placement = candidateFor(offer, from, dropAfter, NO_RELOAD);
  const overload =
    addedToSum(solution.loads, route, offer.job) > 0
      ? overloadPenaltyByTrial(search, placement)
      : 0;
  if (overload > 0 && overload >= offer.price) return false;

  if (
    model.hasReleases ||
    penalties.unevenness > 0 ||
    model.vans[route]!.maxDuration < Infinity
  )
    judgeByTrial(search, offer, placement, price + overload);
  else takeIfCheaper(search, offer, placement, price + overload + lateness);
  return true;
}

/** Goes through the route backwards, so that the cheapest drop after each leg is known on reaching it. */
function tryRoute(search: Search, offer: Offer, route: number) {
  const { model, solution, dropDetour, cheapestDrop } = search;
  const van = model.vans[route]!;
  const pickup = offer.job;
  search.isRouteTried[route] = 1;
  if (van.barred[pickup]) return;

  const { place, placeCount, opens, closes, service } = model;
  const { previous, legCost } = solution;
  const { costs, costsInto } = van.roads;
  const earliest = solution.timetable.earliest.time;
  const latest = solution.timetable.latest.time;
  const warpPenalty = search.penalties.warp;
  const drop = model.jobs.dropOf[pickup]!;
  const pickupRow = place[pickup]! * placeCount;
  const dropRow = place[drop]! * placeCount;
  const ride = service[pickup]! + travelTime(model, van, pickup, drop);
  const pickupCloses =
    sooner(closes[pickup]!, closes[drop]! - ride) + TOLERANCE;
  const pickedUp = opens[pickup]! + service[pickup]! - TOLERANCE;
  const dropCloses = closes[drop]! + TOLERANCE;
  const dropped =
    later(opens[drop]!, opens[pickup]! + ride) + service[drop]! - TOLERANCE;
  const strays =
    strayPenalty(search, pickup, route) + strayPenalty(search, drop, route);

  for (let to = van.tail; to !== van.head; to = previous[to]!) {
    const from = previous[to]!;
    const cheapestLater = cheapestDrop[to]!;
    if (warpPenalty * (pickedUp - latest[to]!) >= offer.price) return;
    const dropLate = later(
      0,
      later(earliest[from]! - dropCloses, dropped - latest[to]!)
    );
    const fromDrop = costs[dropRow + place[to]!]! - legCost[from]!;
    dropDetour[from] = costsInto[dropRow + place[from]!]! + fromDrop;
    cheapestDrop[from] = sooner(
      cheapestLater,
      dropDetour[from]! + warpPenalty * dropLate
    );

    const pickupLate = warpPenalty * later(0, earliest[from]! - pickupCloses);
    if (pickupLate >= offer.price) continue;
    const toPickup = strays + costsInto[pickupRow + place[from]!]!;
    const apart = toPickup + costs[pickupRow + place[to]!]! - legCost[from]!;
    const together = toPickup + costs[pickupRow + place[drop]!]! + fromDrop;
    if (
      sooner(together + warpPenalty * dropLate, apart + cheapestLater) <
      offer.price
    )
      tryDrops(search, offer, van, from, apart, together);
  }
}

function tryRouteOf(search: Search, offer: Offer, node: number) {
  const route = search.solution.routeOf[node]!;
  if (route !== UNROUTED && !search.isRouteTried[route])
    tryRoute(search, offer, route);
}

export function tryPairInRoutesOf(
  search: Search,
  offer: Offer,
  { nodes, count }: NodeList
) {
  search.isRouteTried.fill(0);
  for (let i = 0; i < count; i++) tryRouteOf(search, offer, nodes[i]!);
}

function tryRoutesNear(search: Search, offer: Offer, stop: number) {
  const { model, neighbours } = search;
  const count = sooner(neighbours.count, NEIGHBOURS_TRIED);
  for (let rank = 0; rank < count; rank++) {
    tryRouteOf(search, offer, neighbours.rows[stop * neighbours.count + rank]!);
  }
  const preferred = model.preferredRoute[stop]!;
  if (preferred !== NONE)
    tryRouteOf(search, offer, model.vans[preferred]!.head);
}

/** Tries the routes that have just changed, those that pass near either stop, and the spare vans. */
export function tryPairNearby(search: Search, offer: Offer) {
  const { nodes, count } = search.spareLegs;
  tryPairInRoutesOf(search, offer, search.freshLegs);
  tryRoutesNear(search, offer, offer.job);
  tryRoutesNear(search, offer, search.model.jobs.dropOf[offer.job]!);
  for (let i = 0; i < count; i++) tryRouteOf(search, offer, nodes[i]!);
}
