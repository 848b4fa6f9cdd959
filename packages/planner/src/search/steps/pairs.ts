// Finds the cheapest places in one route for a pickup and its drop.
import { NONE } from '../../model/jobs';
import type { Model } from '../../model/model';
import { excess } from '../../model/problem';
import type { Van } from '../../model/vans';
import type { Search } from '../search';
import type { NodeList } from '../state/nodeList';
import { addedByRide, addedToSum } from '../state/overloads';
import { measureDetours, takeMostPromising } from '../state/pairDetours';
import { NO_RELOAD, type Placement } from '../state/placement';
import { UNROUTED } from '../state/solution';
import { latestDepartureWith } from '../state/span';
import {
  advance,
  earliestStart,
  later,
  sooner,
  travelTime,
  warpOfInsertion,
  warpOfJoin,
} from '../state/timetable';
import {
  candidateFor,
  dayPenalty,
  isDayPriced,
  judgeByTrial,
  strayPenalty,
  takeIfCheaper,
  workPenalty,
  type Offer,
} from './offer';

/** A pair is tried in the routes of this many neighbours of each of its stops. */
const NEIGHBOURS_TRIED = 8;

/** The timetable's row for a van that has made the pickup, as it drives on. */
const rideRow = ({ solution }: Search) => solution.timetable.spareRow + 2;

function workBetween(
  model: Model,
  van: Van,
  from: number,
  stop: number,
  to: number
) {
  return (
    travelTime(model, van, from, stop) +
    model.service[stop]! +
    travelTime(model, van, stop, to)
  );
}

function timePenalty(
  search: Search,
  van: Van,
  { job, after, dropAfter }: Placement,
  warp: number
) {
  const { model, solution } = search;
  const { next, legTime, timetable } = solution;
  const drop = model.jobs.dropOf[job]!;
  const to = next[dropAfter === job ? after : dropAfter]!;
  const added =
    workBetween(model, van, after, job, next[after]!) -
    legTime[after]! +
    workBetween(model, van, dropAfter, drop, to) -
    travelTime(model, van, dropAfter, to);
  const atDrop =
    timetable.earliest.time[rideRow(search)]! +
    travelTime(model, van, dropAfter, drop);
  const arrival =
    earliestStart(model, drop, atDrop) +
    model.service[drop]! +
    travelTime(model, van, drop, to);
  return dayPenalty(
    search,
    added,
    warp,
    to,
    arrival,
    latestDepartureWith(solution, van, after, job)
  );
}

/** Adds the penalties for time to `price`, given the route's warp with the pair in it. */
function judge(
  search: Search,
  offer: Offer,
  placement: Placement,
  price: number,
  warp: number
) {
  const { model, solution, penalties } = search;
  const { job } = offer;
  const route = solution.routeOf[placement.after]!;
  const van = model.vans[route]!;
  let time = penalties.warp * excess(warp, solution.warp[route]!);
  if (price + time < offer.price && isDayPriced(search, van))
    time = timePenalty(search, van, placement, warp);
  if (price + time >= offer.price) return;

  const release = later(
    model.release[job]!,
    model.release[model.jobs.dropOf[job]!]!
  );
  if (release > -Infinity || (offer.isThorough && van.maxDuration < Infinity))
    judgeByTrial(search, offer, placement, price);
  else takeIfCheaper(search, offer, placement, price + time);
}

/** Drives on from a pickup in leg `from`, and tries the drop in each leg on the way. */
function tryDrops(search: Search, offer: Offer, from: number, strays: number) {
  const { model, solution, penalties, detours } = search;
  const { timetable, loads, next, legTime } = solution;
  const row = rideRow(search);
  const pickup = offer.job;
  const drop = model.jobs.dropOf[pickup]!;
  const route = solution.routeOf[from]!;
  const van = model.vans[route]!;
  let to = next[from]!;
  const work =
    workBetween(model, van, from, pickup, to) -
    legTime[from]! +
    model.service[drop]!;
  let floor = workPenalty(search, route, work);
  if (strays + detours.cheapestPair[from]! + floor >= offer.price) return;

  let travel = travelTime(model, van, pickup, to);
  advance(
    timetable,
    van,
    from,
    pickup,
    travelTime(model, van, from, pickup),
    row
  );
  floor +=
    penalties.warp *
    excess(warpOfJoin(timetable, van, row, to, travel), solution.warp[route]!);
  if (strays + detours.cheapestPair[from]! + floor >= offer.price) return;

  const mayOverload = addedToSum(loads, route, pickup) > 0;
  const apart = strays + detours.pickup[from]!;
  for (let at = pickup, price = strays + detours.both[from]!, overload = 0; ;) {
    if (mayOverload) {
      const added = addedByRide(
        loads,
        route,
        at === pickup ? from : at,
        pickup
      );
      overload = later(overload, penalties.overload * added);
    }
    if (price + overload + floor < offer.price) {
      const warp = warpOfInsertion(timetable, van, at, drop, to, row);
      judge(
        search,
        offer,
        candidateFor(offer, from, at, NO_RELOAD),
        price + overload,
        warp
      );
    }
    if (apart + overload + floor + detours.cheapestDrop[to]! >= offer.price)
      return;
    advance(timetable, van, row, to, travel, row);
    at = to;
    to = next[at]!;
    travel = legTime[at]!;
    price = apart + detours.drop[at]!;
  }
}

function tryRoute(search: Search, offer: Offer, route: number) {
  const { model, solution, penalties, detours } = search;
  const van = model.vans[route]!;
  const pickup = offer.job;
  search.isRouteTried[route] = 1;
  if (van.barred[pickup]) return;

  const drop = model.jobs.dropOf[pickup]!;
  const strays =
    strayPenalty(search, pickup, route) + strayPenalty(search, drop, route);
  const floor =
    strays +
    workPenalty(search, route, model.service[pickup]! + model.service[drop]!);
  if (floor >= offer.price) return;
  measureDetours(
    detours,
    solution,
    van,
    pickup,
    penalties.warp,
    offer.price - floor
  );
  for (;;) {
    const from = takeMostPromising(detours, offer.price - floor);
    if (from === NONE) return;
    tryDrops(search, offer, from, strays);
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
