// The cheapest place found so far for a job, and the pricing that places of every kind share.
import { NONE } from '../../model/jobs';
import { excess } from '../../model/problem';
import { fraction } from '../random';
import type { Search } from '../search';
import { overloadOfTrial } from '../state/overloads';
import { NO_RELOAD, type Placement, type ReloadSide } from '../state/placement';
import { timeAtEnd } from '../state/timetable';
import {
  driveEarly,
  excessDuration,
  mayBeTooLong,
  workOf,
  writeOut,
} from '../state/trial';

export class Offer implements Placement {
  after = NONE;
  dropAfter = NONE;
  reload: ReloadSide = NO_RELOAD;

  constructor(
    public job: number,
    /** Until a place is found, the price that one must beat. */
    public price: number,
    /** The chance of overlooking a place, which keeps the search from repeating itself. */
    readonly blinkChance: number
  ) {}
}

const candidate = new Offer(NONE, Infinity, 0);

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
  if (price >= offer.price || fraction(search.random) < offer.blinkChance)
    return;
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
