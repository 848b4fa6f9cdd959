// How long a van's day is, waiting included and its break left aside.
import type { Model } from '../../model/model';
import { excess } from '../../model/problem';
import type { Van } from '../../model/vans';
import type { Solution } from './solution';
import { later, sooner, travelTime } from './timetable';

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

/** The latest that the van could set out, once `stop` follows `from`. */
export function latestDepartureWith(
  { model, next, previous, legTime, timetable }: Solution,
  van: Van,
  from: number,
  stop: number
) {
  const { time } = timetable.latest;
  const to = next[from]!;
  const onward = model.service[stop]! + travelTime(model, van, stop, to);
  let clock =
    sooner(model.closes[stop]!, time[to]! - onward) -
    travelTime(model, van, from, stop);
  for (let node = from; node !== van.head; clock -= legTime[node]!) {
    clock -= model.service[node]!;
    if (clock >= time[node]!) return time[van.head]!;
    node = previous[node]!;
  }
  return sooner(clock, time[van.head]!);
}

/** A day lasts from its latest departure to its earliest end at least, and as long as its work and any break in it. */
export function leastExcessDuration(
  van: Van,
  work: number,
  latestDeparture: number,
  earliestEnd: number
) {
  const departure = van.since ?? latestDeparture;
  let busy = work;
  if (van.break !== undefined) {
    const { window, duration } = van.break;
    if (
      earliestEnd > window.from &&
      excess(window.from + duration, departure) > 0
    )
      busy += duration;
  }
  return excess(later(busy, earliestEnd - departure), van.maxDuration);
}

/** With no break, and no second window to slip into, that least is the truth. */
export const isLeastExact = (model: Model, van: Van) =>
  van.maxDuration === Infinity || (van.break === undefined && !model.hasGaps);
