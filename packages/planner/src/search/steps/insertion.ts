// Finds the cheapest place in the routes for a job of one stop.
import { NONE } from '../../model/jobs';
import { excess, TOLERANCE } from '../../model/problem';
import type { Roads } from '../../model/roads';
import type { Van } from '../../model/vans';
import type { Search } from '../search';
import type { NodeList } from '../state/nodeList';
import { addedInLeg, addedToSum } from '../state/overloads';
import { NO_RELOAD } from '../state/placement';
import type { Solution } from '../state/solution';
import { addedSpan, excessOfPlainDayWith, hasPlainDay } from '../state/span';
import {
  earliestStart,
  overrun,
  travelTime,
  warpOfInsertion,
} from '../state/timetable';
import { openingFor } from '../state/trial';
import {
  candidateFor,
  judgeByTrial,
  overloadPenaltyByTrial,
  strayPenalty,
  takeIfCheaper,
  type Offer,
} from './offer';
import { tryWithReload } from './reloads';

function overloadPenalty(
  search: Search,
  offer: Offer,
  route: number,
  from: number
) {
  const { model, solution, penalties } = search;
  const { job } = offer;
  const added = addedToSum(solution.loads, route, job);
  if (added === 0 || model.isLoadOneSum) return penalties.overload * added;
  return model.jobs.boundTo[job] === NONE
    ? penalties.overload *
        addedInLeg(solution.loads, route, from, job, NO_RELOAD)
    : overloadPenaltyByTrial(
        search,
        candidateFor(offer, from, NONE, NO_RELOAD)
      );
}

/** The head or reload that begins the trip of leg `from`, if it would have to wait for the stop's goods. */
function startHeldBy(
  { model, previous, timetable }: Solution,
  van: Van,
  stop: number,
  from: number
) {
  let start = from;
  while (start < model.stopCount) start = previous[start]!;
  const opens = openingFor(model, van, start, model.release[stop]!);
  return opens + model.service[start]! > timetable.earliest.time[start]!
    ? start
    : NONE;
}

function unevennessPenalty(
  { model, solution, penalties }: Search,
  van: Van,
  stop: number,
  from: number,
  margin: number
) {
  const to = solution.next[from]!;
  const there = travelTime(model, van, from, stop);
  const onward = model.service[stop]! + travelTime(model, van, stop, to);
  const work = there + onward - solution.legTime[from]!;
  const workBefore = solution.work[solution.routeOf[from]!]!;
  const penalty = penalties.unevenness * work * (2 * workBefore + work);
  if (penalty >= margin) return penalty;
  const arrival = solution.timetable.earliest.time[from]! + there;
  const start = earliestStart(model, stop, arrival);
  return penalty + penalties.span * addedSpan(solution, to, start + onward);
}

/** Adds the penalties to the detour, the quickest first, and takes the place if it is still the cheapest. */
function consider(
  search: Search,
  offer: Offer,
  roads: Roads,
  from: number,
  detour: number
) {
  const { model, solution, penalties } = search;
  const { timetable } = solution;
  const stop = offer.job;
  const route = solution.routeOf[from]!;
  const van = model.vans[route]!;
  if (van.roads !== roads || van.barred[stop]) return;

  const overload = overloadPenalty(search, offer, route, from);
  const held = model.hasReleases
    ? startHeldBy(solution, van, stop, from)
    : NONE;
  if (van.reload !== undefined && (overload > 0 || held !== NONE))
    tryWithReload(search, offer, from);
  const price = detour + overload + strayPenalty(search, stop, route);
  if (price >= offer.price) return;

  let total = price;
  if (penalties.unevenness > 0) {
    total += unevennessPenalty(search, van, stop, from, offer.price - price);
    if (total >= offer.price) return;
  }
  if (held !== NONE) {
    const setsOutBy = timetable.latest.time[held]! + model.service[held]!;
    if (
      total +
        penalties.warp * overrun(model.release[stop]! - TOLERANCE, setsOutBy) >=
      offer.price
    )
      return;
  }
  const warp = warpOfInsertion(
    timetable,
    van,
    from,
    stop,
    solution.next[from]!,
    from
  );
  const warpBefore = solution.warp[route]!;
  if (total + penalties.warp * excess(warp, warpBefore) >= offer.price) return;

  const placement = candidateFor(offer, from, NONE, NO_RELOAD);
  const isDayLimited = van.maxDuration < Infinity;
  if (held !== NONE || (isDayLimited && !hasPlainDay(model, van)))
    return judgeByTrial(search, offer, placement, price);
  const tooLong = isDayLimited
    ? excessOfPlainDayWith(solution, van, from, stop)
    : 0;
  total += penalties.warp * excess(warp + tooLong, warpBefore);
  takeIfCheaper(search, offer, placement, total);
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
  const warpPenalty = search.penalties.warp;
  const stop = offer.job;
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
        margin > warpPenalty * (earliest[from]! - closes) &&
        margin > warpPenalty * (served - latest[to]!)
      ) {
        consider(search, offer, roads, from, detour);
      }
    }
  }
}
