// How long a van's day is, waiting included and its break left aside.
import type { Model } from '../../model/model';
import { excess } from '../../model/problem';
import type { Van } from '../../model/vans';
import type { Solution } from './solution';
import { earliestStart, later, sooner, travelTime } from './timetable';

/** From the start of its hours. */
export function spanOf({ model, timetable }: Solution, route: number) {
  const { freeFrom, tail } = model.vans[route]!;
  return timetable.earliest.time[tail]! - freeFrom;
}

/** How much later the van finishes if it reaches `first` only at `arrival`. Each wait on the way absorbs some. */
export function addedSpan(
  { model, next, legTime, timetable }: Solution,
  first: number,
  arrival: number
) {
  const { time } = timetable.earliest;
  let node = first;
  let clock = arrival;
  for (; node < model.firstEnd; node = next[node]!) {
    clock += model.service[node]!;
    if (clock <= time[node]!) return 0;
    clock += legTime[node]!;
  }
  return clock > time[node]! ? clock - time[node]! : 0;
}

/** The latest departure of a van that must leave `last` by `limit`. */
function latestDeparture(
  { model, previous, legTime, timetable }: Solution,
  van: Van,
  last: number,
  limit: number
) {
  const { time } = timetable.latest;
  let clock = limit;
  for (let node = last; node !== van.head; clock -= legTime[node]!) {
    clock -= model.service[node]!;
    if (clock >= time[node]!) return time[van.head]!;
    node = previous[node]!;
  }
  return sooner(clock, time[van.head]!);
}

/**
 * With no break and no second window to slip into, a day is shortest if the van leaves as late as it
 * can. It then lasts until the earliest end, or for as long as its work, and needs no trial.
 */
export const hasPlainDay = (model: Model, van: Van) =>
  van.break === undefined && van.since === undefined && !model.hasGaps;

export function excessOfPlainDay(
  { timetable, work, routeOf }: Solution,
  { head, tail, maxDuration }: Van
) {
  const span = timetable.earliest.time[tail]! - timetable.latest.time[head]!;
  return excess(later(work[routeOf[head]!]!, span), maxDuration);
}

/** The same, once `stop` follows `from`. */
export function excessOfPlainDayWith(
  solution: Solution,
  van: Van,
  from: number,
  stop: number
) {
  const { model, next, legTime, work, routeOf } = solution;
  const { earliest, latest } = solution.timetable;
  const to = next[from]!;
  const there = travelTime(model, van, from, stop);
  const onward = model.service[stop]! + travelTime(model, van, stop, to);
  const start = earliestStart(model, stop, earliest.time[from]! + there);
  const startBy = sooner(model.closes[stop]!, latest.time[to]! - onward);
  const end =
    earliest.time[van.tail]! + addedSpan(solution, to, start + onward);
  const departure = latestDeparture(solution, van, from, startBy - there);
  const newWork = work[routeOf[from]!]! + there + onward - legTime[from]!;
  return excess(later(newWork, end - departure), van.maxDuration);
}
