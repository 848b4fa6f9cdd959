// Finds the cheapest place in the routes for one stop.
import { excess } from '../model/problem';
import { tune } from '../tune';
import { fraction } from './random';
import type { Search } from './search';
import { UNROUTED } from './solution';
import { advance, warpOfJoin } from './timetable';

const NEIGHBOURS_TRIED = tune('K', 20);

export const NOWHERE = -1;

/** The cheapest place so far for a stop. */
export interface Offer {
  stop: number;
  /** The node that it would follow. */
  after: number;
  price: number;
  /** The chance of overlooking a place, which keeps the search from repeating itself. */
  blinkChance: number;
}

function overloadPrice(
  { model, solution, prices }: Search,
  route: number,
  stop: number
) {
  const { room } = model.vans[route]!;
  const load = solution.load[route]!;
  return (
    prices.overload *
    (excess(load + model.load[stop]!, room) - excess(load, room))
  );
}

/** Adds what depends on time to `price`, and takes the place if it is still the cheapest. */
function priceInFull(
  search: Search,
  offer: Offer,
  route: number,
  from: number,
  price: number
) {
  const { model, solution, prices } = search;
  const { place, placeCount } = model;
  const { stop } = offer;
  const van = model.vans[route]!;
  const to = solution.next[from]!;

  advance(solution.timetable, van, from, stop);
  const warp = warpOfJoin(solution.timetable, van, stop, to);
  let total = price + prices.warp * excess(warp, solution.warp[route]!);
  if (prices.unevenness > 0) {
    const work =
      van.durations[place[from]! * placeCount + place[stop]!]! +
      model.service[stop]! +
      van.durations[place[stop]! * placeCount + place[to]!]! -
      solution.legTime[from]!;
    total += prices.unevenness * work * (2 * solution.work[route]! + work);
  }
  if (total >= offer.price || fraction(search.random) < offer.blinkChance)
    return;
  offer.price = total;
  offer.after = from;
}

/** Most places lose on the detour alone, so that is priced first. */
function tryAfter(
  search: Search,
  offer: Offer,
  route: number,
  from: number,
  surcharge: number
) {
  const { model, solution } = search;
  const { place, placeCount } = model;
  const { costs } = model.vans[route]!;
  const here = place[offer.stop]!;
  const price =
    surcharge +
    costs[place[from]! * placeCount + here]! +
    costs[here * placeCount + place[solution.next[from]!]!]! -
    solution.legCost[from]!;
  if (price < offer.price) priceInFull(search, offer, route, from, price);
}

/** Tries both sides of the stop's neighbours, and both ends of their routes. */
export function tryNearby(search: Search, offer: Offer) {
  const { model, neighbours, routeMarks, nodeMarks } = search;
  const { previous, routeOf } = search.solution;
  const mark = ++search.mark;
  const row = offer.stop * neighbours.count;
  let tried = 0;
  for (
    let rank = 0;
    rank < neighbours.count && tried < NEIGHBOURS_TRIED;
    rank++
  ) {
    const neighbour = neighbours.rows[row + rank]!;
    const route = routeOf[neighbour]!;
    if (route === UNROUTED) continue;
    tried++;
    const surcharge = overloadPrice(search, route, offer.stop);
    if (surcharge >= offer.price) continue;
    const { head, tail } = model.vans[route]!;
    const places = routeMarks[route] === mark ? 2 : 4;
    routeMarks[route] = mark;
    for (let i = 0; i < places; i++) {
      const from =
        i === 0
          ? neighbour
          : i === 1
            ? previous[neighbour]!
            : i === 2
              ? head
              : previous[tail]!;
      if (nodeMarks[from] === mark) continue;
      nodeMarks[from] = mark;
      tryAfter(search, offer, route, from, surcharge);
    }
  }
}

export function tryRoute(search: Search, offer: Offer, route: number) {
  const surcharge = overloadPrice(search, route, offer.stop);
  if (surcharge >= offer.price) return;
  const { head, tail } = search.model.vans[route]!;
  for (let from = head; from !== tail; from = search.solution.next[from]!) {
    tryAfter(search, offer, route, from, surcharge);
  }
}

export function tryEverywhere(search: Search, offer: Offer) {
  for (let route = 0; route < search.model.vans.length; route++) {
    tryRoute(search, offer, route);
  }
}
