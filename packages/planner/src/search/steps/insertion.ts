// Finds the cheapest place in the routes for one stop.
import { excess, TOLERANCE } from '../../model/problem';
import type { Roads } from '../../model/roads';
import type { NodeList } from '../state/nodeList';
import { fraction } from '../random';
import type { Search } from '../search';
import { addedSpan } from '../state/span';
import { travelTime, warpOfInsertion } from '../state/timetable';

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

/** Adds the other prices to the detour, and takes the place if it is still the cheapest. */
function consider(
  search: Search,
  offer: Offer,
  roads: Roads,
  from: number,
  detour: number
) {
  const { model, solution, prices } = search;
  const { stop } = offer;
  const route = solution.routeOf[from]!;
  const van = model.vans[route]!;
  const load = solution.load[route]!;
  const overload =
    excess(load + model.load[stop]!, van.room) - excess(load, van.room);
  let price = detour + prices.overload * overload;
  if (price >= offer.price || van.roads !== roads) return;

  const to = solution.next[from]!;
  if (prices.unevenness > 0) {
    const there = travelTime(model, van, from, stop);
    const onward = model.service[stop]! + travelTime(model, van, stop, to);
    const work = there + onward - solution.legTime[from]!;
    price += prices.unevenness * work * (2 * solution.work[route]! + work);
    if (price >= offer.price) return;
    const arrival = solution.timetable.earliest.time[from]! + there;
    const start = Math.max(arrival, model.opens[stop]!);
    price += prices.span * addedSpan(solution, to, start + onward);
    if (price >= offer.price) return;
  }
  const warp = warpOfInsertion(solution.timetable, van, from, stop, to);
  price += prices.warp * excess(warp, solution.warp[route]!);
  if (price >= offer.price || fraction(search.random) < offer.blinkChance)
    return;
  offer.price = price;
  offer.after = from;
}

/** The search's hottest loop. Nearly every leg loses on its detour or on the stop's own window. */
export function tryLegs(
  search: Search,
  offer: Offer,
  { nodes, count }: NodeList
) {
  const { model, solution } = search;
  const { next, legCost } = solution;
  const { place } = model;
  const earliest = solution.timetable.earliest.time;
  const latest = solution.timetable.latest.time;
  const warpPrice = search.prices.warp;
  const { stop } = offer;
  const row = place[stop]! * model.placeCount;
  const closes = model.closes[stop]! + TOLERANCE;
  const served = model.opens[stop]! + model.service[stop]! - TOLERANCE;

  for (let profile = 0; profile < model.roads.length; profile++) {
    const roads = model.roads[profile]!;
    const { costs, costsInto } = roads;
    for (let i = 0; i < count; i++) {
      const from = nodes[i]!;
      const to = next[from]!;
      const detour =
        costsInto[row + place[from]!]! +
        costs[row + place[to]!]! -
        legCost[from]!;
      const margin = offer.price - detour;
      if (
        margin > 0 &&
        margin > warpPrice * (earliest[from]! - closes) &&
        margin > warpPrice * (served - latest[to]!)
      ) {
        consider(search, offer, roads, from, detour);
      }
    }
  }
}
