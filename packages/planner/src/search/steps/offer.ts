// The cheapest place found so far for a job, and the pricing that places of every kind share.
import { NONE } from '../../model/jobs';
import { excess } from '../../model/problem';
import type { Van } from '../../model/vans';
import { fraction } from '../random';
import type { Search } from '../search';
import { overloadOfTrial } from '../state/overloads';
import { NO_RELOAD, type Placement, type ReloadSide } from '../state/placement';
import { addedSpan, isLeastExact, leastExcessDuration } from '../state/span';
import { timeAtEnd } from '../state/timetable';
import {
  driveEarly,
  excessDuration,
  mayBeTooLong,
  workOf,
  writeOut,
} from '../state/trial';

/** The chance of overlooking a place, which keeps the search from repeating itself. */
const BLINK_CHANCE = 0.01;

export class Offer implements Placement {
  after = NONE;
  dropAfter = NONE;
  reload: ReloadSide = NO_RELOAD;

  constructor(
    public job: number,
    /** Until a place is found, the price that one must beat. */
    public price: number,
    /** Whether every place is looked at, and priced exactly. */
    readonly isThorough: boolean
  ) {}
}

const candidate = new Offer(NONE, Infinity, true);

/** Another place for the offer's job. One object serves for all, so that none is allocated. */
export function candidateFor(
  { job }: Offer,
  after: number,
  dropAfter: number,
  reload: ReloadSide
): Placement {
  candidate.job = job;
  candidate.after = after;
  candidate.dropAfter = dropAfter;
  candidate.reload = reload;
  return candidate;
}

export function takeIfCheaper(
  search: Search,
  offer: Offer,
  { after, dropAfter, reload }: Placement,
  price: number
) {
  if (price >= offer.price) return;
  if (!offer.isThorough && fraction(search.random) < BLINK_CHANCE) return;
  offer.price = price;
  offer.after = after;
  offer.dropAfter = dropAfter;
  offer.reload = reload;
}

export function strayPenalty(
  { model, penalties }: Search,
  stop: number,
  route: number
) {
  const preferred = model.preferredRoute[stop]!;
  return preferred === NONE || preferred === route ? 0 : penalties.stray;
}

/** What a placement adds in overload, found by loading the whole route. */
export function overloadPenaltyByTrial(
  { model, solution, penalties }: Search,
  placement: Placement
) {
  const { trial, loads } = solution;
  const route = solution.routeOf[placement.after]!;
  writeOut(trial, model.vans[route]!, placement);
  const overload = overloadOfTrial(loads, route, trial.nodes, trial.count);
  return penalties.overload * (overload - solution.overload[route]!);
}

/**
 * Adds the penalties for time to `price` by driving the whole route, and takes the place if it is
 * the cheapest. They are taken to fall by no more than `relief`.
 */
export function judgeByTrial(
  search: Search,
  offer: Offer,
  placement: Placement,
  price: number,
  relief = 0
) {
  if (price - relief >= offer.price) return;
  const { model, solution, penalties } = search;
  const { trial, timetable } = solution;
  const route = solution.routeOf[placement.after]!;
  const van = model.vans[route]!;
  writeOut(trial, van, placement);
  const warp = excess(driveEarly(trial, van), 0);
  let total = price + penalties.warp * (warp - solution.warp[route]!);

  if (penalties.unevenness > 0) {
    const { time } = timetable.earliest;
    total +=
      penalties.unevenness * (workOf(trial) ** 2 - solution.work[route]! ** 2);
    total += penalties.span * (time[timetable.spareRow]! - time[van.tail]!);
  }
  const end = timeAtEnd(timetable, van, timetable.spareRow);
  if (total < offer.price && mayBeTooLong(van, end)) {
    total += penalties.warp * excessDuration(trial, van, end, warp);
  }
  takeIfCheaper(search, offer, placement, total);
}

/** The least that so much more work adds in penalties, wherever in the route it goes. */
export function workPenalty(
  { model, solution, penalties }: Search,
  route: number,
  added: number
) {
  const work = solution.work[route]!;
  const { latest } = solution.timetable;
  const van = model.vans[route]!;
  const tooLong =
    van.maxDuration === Infinity
      ? 0
      : leastExcessDuration(
          van,
          work + added,
          latest.time[van.head]!,
          van.freeFrom + work + added
        );
  return (
    penalties.unevenness * added * (2 * work + added) +
    penalties.warp * excess(tooLong, solution.warp[route]!)
  );
}

/** Whether the length of a van's day has any price. */
export const isDayPriced = ({ penalties }: Search, van: Van) =>
  penalties.unevenness > 0 || van.maxDuration < Infinity;

/**
 * The least that an insertion adds in penalties for time. It adds `added` to the work, leaves the
 * route with `warp`, has the van reach `to` at `arrival`, and set out by `departure`.
 */
export function dayPenalty(
  { model, solution, penalties }: Search,
  added: number,
  warp: number,
  to: number,
  arrival: number,
  departure: number
) {
  const route = solution.routeOf[to]!;
  const van = model.vans[route]!;
  const work = solution.work[route]!;
  const delay = addedSpan(solution, to, arrival);
  const end = solution.timetable.earliest.time[van.tail]! + delay;
  const tooLong = leastExcessDuration(van, work + added, departure, end);
  return (
    penalties.unevenness * added * (2 * work + added) +
    penalties.span * delay +
    penalties.warp * excess(warp + tooLong, solution.warp[route]!)
  );
}

/**
 * Whether only a trial can price the longest day. An iteration of annealing makes do with the
 * least, since its result is priced exactly before it is accepted.
 */
export const needsTrial = ({ model }: Search, offer: Offer, van: Van) =>
  offer.isThorough && !isLeastExact(model, van);
