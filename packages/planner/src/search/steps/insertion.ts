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
import { latestDepartureWith } from '../state/span';
import { earliestStart, travelTime, warpOfInsertion } from '../state/timetable';
import { openingFor } from '../state/trial';
import {
  candidateFor,
  dayPenalty,
  isDayPriced,
  judgeByTrial,
  needsTrial,
  overloadPenaltyByTrial,
  strayPenalty,
  takeIfCheaper,
  workPenalty,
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

function addedWork(
  { model, next, legTime }: Solution,
  van: Van,
  stop: number,
  from: number
) {
  return (
    travelTime(model, van, from, stop) +
    model.service[stop]! +
    travelTime(model, van, stop, next[from]!) -
    legTime[from]!
  );
}

function timePenalty(
  search: Search,
  van: Van,
  stop: number,
  from: number,
  warp: number
) {
  const { model, solution } = search;
  const to = solution.next[from]!;
  const there = travelTime(model, van, from, stop);
  const onward = model.service[stop]! + travelTime(model, van, stop, to);
  const start = earliestStart(
    model,
    stop,
    solution.timetable.earliest.time[from]! + there
  );
  const departure =
    van.maxDuration < Infinity
      ? latestDepartureWith(solution, van, from, stop)
      : van.freeFrom;
  return dayPenalty(
    search,
    addedWork(solution, van, stop, from),
    warp,
    to,
    start + onward,
    departure
  );
}

/** Prices a place in full, given the route's warp with the stop there, and takes it if it is the cheapest. */
function judge(
  search: Search,
  offer: Offer,
  from: number,
  detour: number,
  warp: number
) {
  const { model, solution, penalties } = search;
  const stop = offer.job;
  const route = solution.routeOf[from]!;
  const van = model.vans[route]!;
  const time = isDayPriced(search, van)
    ? timePenalty(search, van, stop, from, warp)
    : penalties.warp * excess(warp, solution.warp[route]!);
  let price = detour + strayPenalty(search, stop, route);
  if (price + time >= offer.price) return;

  const overload = overloadPenalty(search, offer, route, from);
  const held = model.hasReleases
    ? startHeldBy(solution, van, stop, from)
    : NONE;
  if (van.reload !== undefined && (overload > 0 || held !== NONE))
    tryWithReload(search, offer, from);
  price += overload;
  const setsOutBy =
    held === NONE
      ? Infinity
      : solution.timetable.latest.time[held]! + model.service[held]!;
  if (
    price + time + penalties.warp * excess(model.release[stop]!, setsOutBy) >=
    offer.price
  )
    return;

  const placement = candidateFor(offer, from, NONE, NO_RELOAD);
  if (held !== NONE || needsTrial(search, offer, van))
    judgeByTrial(search, offer, placement, price);
  else takeIfCheaper(search, offer, placement, price + time);
}

/** Rules out most places by the penalties that are quickest to find, which for a plain day are all. */
function consider(
  search: Search,
  offer: Offer,
  roads: Roads,
  from: number,
  detour: number
) {
  const { model, solution, penalties } = search;
  const stop = offer.job;
  const route = solution.routeOf[from]!;
  const van = model.vans[route]!;
  if (van.roads !== roads || van.barred[stop]) return;

  const isPriced = isDayPriced(search, van);
  let least = detour;
  if (model.isLoadOneSum)
    least += penalties.overload * addedToSum(solution.loads, route, stop);
  if (isPriced)
    least += workPenalty(search, route, addedWork(solution, van, stop, from));
  if (least >= offer.price) return;
  const warp = warpOfInsertion(
    solution.timetable,
    van,
    from,
    stop,
    solution.next[from]!,
    from
  );
  least +=
    penalties.warp * excess(warp, solution.warp[route]!) +
    strayPenalty(search, stop, route);
  if (least >= offer.price) return;

  if (isPriced || model.hasReleases || !model.isLoadOneSum)
    judge(search, offer, from, detour, warp);
  else
    takeIfCheaper(
      search,
      offer,
      candidateFor(offer, from, NONE, NO_RELOAD),
      least
    );
}

/** The search's hottest loop. Nearly every leg loses on its detour or on the stop's own window. */
export function tryLegs(
  search: Search,
  offer: Offer,
  { nodes, count }: NodeList
) {
  const { model, solution } = search;
  const { next, legCost, legTime, routeOf, work } = solution;
  const { place, toll } = model;
  const earliest = solution.timetable.earliest.time;
  const latest = solution.timetable.latest.time;
  const { warp: warpPenalty, unevenness } = search.penalties;
  const stop = offer.job;
  let { price } = offer;
  const row = place[stop]! * model.placeCount;
  const closes = model.closes[stop]! + TOLERANCE;
  const service = model.service[stop]!;
  const served = model.opens[stop]! + service - TOLERANCE;

  for (let profile = 0; profile < model.roads.length; profile++) {
    const roads = model.roads[profile]!;
    const { costs, costsInto } = roads;
    // Where cost is time, the detour also tells how long the drives take.
    const pace = roads.isCostTime ? 1 : 0;
    const hasTolls = costs !== roads.durations;
    const workPrice = 2 * unevenness * pace;
    for (let i = 0; i < count; i++) {
      const from = nodes[i]!;
      const to = next[from]!;
      let there = costsInto[row + place[from]!]!;
      let onward = costs[row + place[to]!]!;
      const detour = there + onward - legCost[from]!;
      let margin = price - detour;
      if (!(margin > 0)) continue;
      if (hasTolls) {
        there -= toll[stop]!;
        onward -= toll[to]!;
      }
      if (workPrice > 0) {
        const added = there + service + onward - legTime[from]!;
        margin -= workPrice * work[routeOf[from]!]! * added;
      }
      if (
        margin > 0 &&
        margin > warpPenalty * (earliest[from]! + pace * there - closes) &&
        margin > warpPenalty * (served + pace * onward - latest[to]!)
      ) {
        consider(search, offer, roads, from, detour);
        price = offer.price;
      }
    }
  }
}
