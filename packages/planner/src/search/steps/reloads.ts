// Tries new reloads: beside a job that is being inserted, or alone in a route that has a fault.
import { NONE } from '../../model/jobs';
import type { Model } from '../../model/model';
import { excess } from '../../model/problem';
import type { Van } from '../../model/vans';
import type { Matrix } from '../../types';
import type { Search } from '../search';
import { place } from '../state/moves';
import { append } from '../state/nodeList';
import { addedInLeg } from '../state/overloads';
import {
  RELOAD_AFTER,
  RELOAD_BEFORE,
  type Placement,
  type ReloadSide,
} from '../state/placement';
import { hasFault, type Solution } from '../state/solution';
import {
  advance,
  depart,
  later,
  sooner,
  travelTime,
  warpOfInsertion,
} from '../state/timetable';
import { openingFor, trialReload } from '../state/trial';
import {
  candidateFor,
  judgeByTrial,
  Offer,
  overloadPenaltyByTrial,
  strayPenalty,
  workPenalty,
} from './offer';

function cellOf(
  { place, placeCount }: Model,
  matrix: Matrix,
  from: number,
  to: number
) {
  return matrix[place[from]! * placeCount + place[to]!]!;
}

/** Sums a matrix over the legs that replace the one to `to`. A pair's drop comes just after its pickup. */
function sumOfLegs(
  model: Model,
  van: Van,
  matrix: Matrix,
  { job, after, dropAfter, reload: side }: Placement,
  to: number
) {
  const reload = trialReload(model, van);
  const last = dropAfter === NONE ? job : model.jobs.dropOf[job]!;
  const ride = last === job ? 0 : cellOf(model, matrix, job, last);
  return side === RELOAD_BEFORE
    ? cellOf(model, matrix, after, reload) +
        cellOf(model, matrix, reload, job) +
        ride +
        cellOf(model, matrix, last, to)
    : cellOf(model, matrix, after, job) +
        ride +
        cellOf(model, matrix, last, reload) +
        cellOf(model, matrix, reload, to);
}

/** Whether a reload just after `from` would end a trip that has begun. */
const mayReloadAfter = (model: Model, van: Van, from: number) =>
  from < model.stopCount || (from === van.head && van.since !== undefined);

/** The least warp of the route with the stop and its reload. */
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
  const spared = waitSpared(solution, van, from);
  if (spared > 0)
    depart(
      timetable,
      van,
      timetable.spareRow,
      timetable.earliest.time[from]! - spared,
      Infinity
    );
  const row = spared > 0 ? timetable.spareRow : from;
  advance(
    timetable,
    van,
    row,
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

/** How much sooner the trip of leg `from` could set out, if a reload there spared it the wait for later goods. */
function waitSpared(
  { model, previous, legTime, timetable }: Solution,
  van: Van,
  from: number
) {
  if (!model.hasReleases) return 0;
  let release = -Infinity;
  let start = from;
  for (; start < model.stopCount; start = previous[start]!)
    release = later(release, model.release[start]!);
  const arrival =
    start === van.head
      ? van.freeFrom
      : timetable.earliest.time[previous[start]!]! + legTime[previous[start]!]!;
  return excess(
    model.opens[start]!,
    later(arrival, openingFor(model, van, start, release))
  );
}

function trySide(search: Search, offer: Offer, from: number, side: ReloadSide) {
  const { model, solution, penalties } = search;
  const { job } = offer;
  const route = solution.routeOf[from]!;
  const van = model.vans[route]!;
  const to = solution.next[from]!;
  const drop = model.jobs.dropOf[job]!;
  const placement = candidateFor(offer, from, drop === NONE ? NONE : job, side);
  let price =
    sumOfLegs(model, van, van.roads.costs, placement, to) -
    solution.legCost[from]!;
  if (price >= offer.price) return;

  let work =
    sumOfLegs(model, van, van.roads.durations, placement, to) -
    solution.legTime[from]!;
  work += van.reload!.duration + model.service[job]!;
  price += strayPenalty(search, job, route);
  if (drop !== NONE) {
    work += model.service[drop]!;
    price += strayPenalty(search, drop, route);
  }
  let floor = workPenalty(search, route, work);
  if (price + floor >= offer.price) return;

  const isCarried = drop !== NONE || model.jobs.boundTo[job] !== NONE;
  if (!isCarried)
    price +=
      penalties.overload * addedInLeg(solution.loads, route, from, job, side);
  if (price + floor >= offer.price) return;

  const warp = warpWithReload(search, van, job, from, side);
  floor += penalties.warp * excess(warp, solution.warp[route]!);
  if (price + floor >= offer.price) return;

  if (isCarried) price += overloadPenaltyByTrial(search, placement);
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
  const { model, solution, penalties } = search;
  const { next, routeOf, work, warp } = solution;
  for (const {
    head,
    tail,
    reload,
    barred,
    freeFrom,
    maxDuration,
  } of model.vans) {
    if (reload === undefined || barred[offer.job]) continue;
    const route = routeOf[head]!;
    const leastWork =
      work[route]! + reload.duration + model.service[offer.job]!;
    const day = sooner(maxDuration, model.closes[tail]! - freeFrom);
    if (penalties.warp * excess(leastWork, day + warp[route]!) >= offer.price)
      continue;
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
    const offer = new Offer(NONE, 0, true);
    for (let from = van.head; from !== van.tail; from = next[from]!) {
      const to = next[from]!;
      if (to >= model.stopCount || !mayReloadAfter(model, van, from)) continue;
      const reload = trialReload(model, van);
      const detour =
        cellOf(model, van.roads.costs, from, reload) +
        cellOf(model, van.roads.costs, reload, to) -
        legCost[from]!;
      const overload = addedInLeg(loads, route, from, NONE, RELOAD_BEFORE);
      const placement = candidateFor(offer, from, NONE, RELOAD_BEFORE);
      const relief =
        waitSpared(solution, van, from) > 0
          ? penalties.warp * solution.warp[route]!
          : 0;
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
