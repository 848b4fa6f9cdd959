// Tries new reloads: beside a job that is being inserted, or alone in a route that has a fault.
import { NONE } from '../../model/jobs';
import type { Model } from '../../model/model';
import { excess } from '../../model/problem';
import type { Van } from '../../model/vans';
import type { Search } from '../search';
import { place } from '../state/moves';
import { append } from '../state/nodeList';
import { addedInLeg } from '../state/overloads';
import {
  RELOAD_AFTER,
  RELOAD_BEFORE,
  type ReloadSide,
} from '../state/placement';
import { hasFault } from '../state/solution';
import { advance, travelTime, warpOfInsertion } from '../state/timetable';
import { openingFor, trialReload } from '../state/trial';
import {
  candidateFor,
  judgeByTrial,
  Offer,
  overloadPenaltyByTrial,
  strayPenalty,
} from './offer';

function costOf(
  { place, placeCount }: Model,
  van: Van,
  from: number,
  to: number
) {
  return van.roads.costs[place[from]! * placeCount + place[to]!]!;
}

/** Whether a reload just after `from` would end a trip that has begun. */
const mayReloadAfter = (model: Model, van: Van, from: number) =>
  from < model.stopCount || (from === van.head && van.since !== undefined);

/** The route's warp with the stop and its reload, if no other trip's release changes. */
function warpWithReload(
  { model, solution }: Search,
  van: Van,
  stop: number,
  from: number,
  side: ReloadSide
) {
  const { timetable, next } = solution;
  const reload = trialReload(model, van);
  if (side === RELOAD_BEFORE)
    model.opens[reload] = openingFor(model, van, reload, model.release[stop]!);
  const first = side === RELOAD_BEFORE ? reload : stop;
  const second = side === RELOAD_BEFORE ? stop : reload;
  advance(
    timetable,
    van,
    from,
    first,
    travelTime(model, van, from, first),
    timetable.spareRow
  );
  return warpOfInsertion(
    timetable,
    van,
    first,
    second,
    next[from]!,
    timetable.spareRow
  );
}

/** A pair is tried with its drop just after its pickup. */
function trySide(search: Search, offer: Offer, from: number, side: ReloadSide) {
  const { model, solution, penalties } = search;
  const { job } = offer;
  const route = solution.routeOf[from]!;
  const van = model.vans[route]!;
  const to = solution.next[from]!;
  const reload = trialReload(model, van);
  const isPair = model.jobs.dropOf[job] !== NONE;
  const last = isPair ? model.jobs.dropOf[job]! : job;
  let price =
    side === RELOAD_BEFORE
      ? costOf(model, van, from, reload) +
        costOf(model, van, reload, job) +
        costOf(model, van, last, to)
      : costOf(model, van, from, job) +
        costOf(model, van, last, reload) +
        costOf(model, van, reload, to);
  price += strayPenalty(search, job, route) - solution.legCost[from]!;
  if (isPair)
    price += costOf(model, van, job, last) + strayPenalty(search, last, route);
  if (price >= offer.price) return;

  const placement = candidateFor(offer, from, isPair ? job : NONE, side);
  if (isPair || model.jobs.boundTo[job] !== NONE)
    price += overloadPenaltyByTrial(search, placement);
  else
    price +=
      penalties.overload * addedInLeg(solution.loads, route, from, job, side);
  if (price >= offer.price) return;

  // The stops before a new reload may leave sooner than they did, which only a trial shows.
  if (!isPair && offer.blinkChance > 0 && from < model.stopCount) {
    const warp = warpWithReload(search, van, job, from, side);
    if (
      price + penalties.warp * excess(warp, solution.warp[route]!) >=
      offer.price
    )
      return;
  }
  judgeByTrial(search, offer, placement, price);
}

/** Tries the job in leg `from` with a reload on either side of it, where that leaves no trip empty. */
export function tryWithReload(search: Search, offer: Offer, from: number) {
  const { model, solution } = search;
  const van = model.vans[solution.routeOf[from]!]!;
  if (mayReloadAfter(model, van, from))
    trySide(search, offer, from, RELOAD_BEFORE);
  if (solution.next[from]! < model.stopCount)
    trySide(search, offer, from, RELOAD_AFTER);
}

/** Tries the job with a reload in every leg, or only where it would have a trip to itself. */
export function tryReloads(
  search: Search,
  offer: Offer,
  where: 'anywhere' | 'own-trip'
) {
  const { model, solution } = search;
  const { next } = solution;
  for (const { head, tail, reload, barred } of model.vans) {
    if (reload === undefined || barred[offer.job]) continue;
    for (let from = head; from !== tail; from = next[from]!) {
      if (
        where === 'anywhere' ||
        from === head ||
        next[from]! >= model.stopCount
      )
        tryWithReload(search, offer, from);
    }
  }
}

/** Adds reloads to a route with a fault, for as long as each lowers its price. */
export function addReloads(search: Search, route: number) {
  const { model, solution, penalties } = search;
  const { next, legCost, loads } = solution;
  const van = model.vans[route]!;
  while (van.reload !== undefined && hasFault(solution, route)) {
    // A reload can also spare a trip the wait for a release, which is worth at most the route's warp.
    const relief = model.hasReleases
      ? penalties.warp * solution.warp[route]!
      : 0;
    const offer = new Offer(NONE, 0, 0);
    for (let from = van.head; from !== van.tail; from = next[from]!) {
      const to = next[from]!;
      if (to >= model.stopCount || !mayReloadAfter(model, van, from)) continue;
      const reload = trialReload(model, van);
      const detour =
        costOf(model, van, from, reload) +
        costOf(model, van, reload, to) -
        legCost[from]!;
      const overload = addedInLeg(loads, route, from, NONE, RELOAD_BEFORE);
      const placement = candidateFor(offer, from, NONE, RELOAD_BEFORE);
      judgeByTrial(
        search,
        offer,
        placement,
        detour + penalties.overload * overload,
        relief
      );
    }
    if (offer.after === NONE) return;
    place(solution, offer);
    append(search.freshLegs, offer.after);
    append(search.freshLegs, next[offer.after]!);
  }
}
