// Times at each node, from which any join of two route parts is judged in constant time.
//
// A van that is late is pictured as warping back to the close of the window. The total warp
// measures how far a route is from valid, and is zero exactly when it is valid.
import type { Model, Van } from '../../model/model';
import type { Break } from '../../types';

/** For each node, a time and the warp that it takes to achieve it. */
export interface Times {
  time: Float64Array;
  warp: Float64Array;
}

function timesFrom(time: Float64Array): Times {
  return { time: time.slice(), warp: new Float64Array(time.length) };
}

export class Timetable {
  /** The earliest departure, before any break. */
  readonly earliest: Times;
  /** The latest arrival that suits the rest of the route, with no break to come. */
  readonly latest: Times;
  /** The same two for a van with a break: once it is taken, and while it is still due. */
  readonly earliestRested: Times;
  readonly latestUnrested: Times;

  constructor(readonly model: Model) {
    this.earliest = timesFrom(model.opens);
    this.latest = timesFrom(model.closes);
    this.earliestRested = timesFrom(model.opens);
    this.latestUnrested = timesFrom(model.closes);
    for (const { head, tail } of model.vans) {
      this.earliestRested.warp[head] = Infinity;
      this.latestUnrested.warp[tail] = Infinity;
    }
  }
}

// Math.max and Math.min also order NaN and -0, which makes them several times slower.
const later = (a: number, b: number) => (a > b ? a : b);
const sooner = (a: number, b: number) => (a < b ? a : b);
const overrun = (time: number, limit: number) =>
  time > limit ? time - limit : 0;

export function travelTime(model: Model, van: Van, from: number, to: number) {
  const { place, placeCount } = model;
  return van.roads.durations[place[from]! * placeCount + place[to]!]!;
}

/** Says whether the node's entry changed. */
function record(times: Times, node: number, time: number, warp: number) {
  if (times.time[node] === time && times.warp[node] === warp) return false;
  times.time[node] = time;
  times.warp[node] = warp;
  return true;
}

function arrivalAfterBreak(pause: Break, departure: number, travel: number) {
  const { from, to } = pause.window;
  return later(sooner(departure, to) + travel, from) + pause.duration;
}

/** The break was taken either earlier or on this leg: less warp wins, then the earlier time. */
function advanceRested(
  table: Timetable,
  pause: Break,
  from: number,
  to: number,
  travel: number
) {
  const { model, earliest, earliestRested } = table;
  const closes = model.closes[to]!;
  let arrival = earliestRested.time[from]! + travel;
  let warp = earliestRested.warp[from]! + overrun(arrival, closes);

  const departure = earliest.time[from]!;
  const arrivalIfHere = arrivalAfterBreak(pause, departure, travel);
  const warpIfHere =
    earliest.warp[from]! +
    overrun(departure, pause.window.to) +
    overrun(arrivalIfHere, closes);
  if (warpIfHere < warp || (warpIfHere === warp && arrivalIfHere < arrival)) {
    arrival = arrivalIfHere;
    warp = warpIfHere;
  }
  const start = sooner(later(arrival, model.opens[to]!), closes);
  return record(earliestRested, to, start + model.service[to]!, warp);
}

/** The break is taken either later or on this leg: less warp wins, then the later time. */
function retreatUnrested(
  table: Timetable,
  pause: Break,
  from: number,
  to: number,
  travel: number
) {
  const { model, latest, latestUnrested } = table;
  const opens = model.opens[from]!;
  const service = model.service[from]!;
  let start = latestUnrested.time[to]! - travel - service;
  let warp = latestUnrested.warp[to]! + overrun(opens, start);

  const breakBy = latest.time[to]! - pause.duration;
  const startIfHere =
    sooner(later(breakBy, pause.window.from) - travel, pause.window.to) -
    service;
  const warpIfHere =
    latest.warp[to]! +
    overrun(pause.window.from, breakBy) +
    overrun(opens, startIfHere);
  if (warpIfHere < warp || (warpIfHere === warp && startIfHere > start)) {
    start = startIfHere;
    warp = warpIfHere;
  }
  const time = later(sooner(start, model.closes[from]!), opens);
  return record(latestUnrested, from, time, warp);
}

/** Works out the earliest times at `to` from those at `from`. Says whether they changed. */
export function advance(
  table: Timetable,
  van: Van,
  from: number,
  to: number,
  travel: number
) {
  const { model, earliest } = table;
  const arrival = earliest.time[from]! + travel;
  const closes = model.closes[to]!;
  const start = sooner(later(arrival, model.opens[to]!), closes);
  const warp = earliest.warp[from]! + overrun(arrival, closes);
  const changed = record(earliest, to, start + model.service[to]!, warp);
  if (van.pause === undefined) return changed;
  return advanceRested(table, van.pause, from, to, travel) || changed;
}

/** Works out the latest times at `from` from those at `to`. Says whether they changed. */
export function retreat(
  table: Timetable,
  van: Van,
  from: number,
  to: number,
  travel: number
) {
  const { model, latest } = table;
  const start = latest.time[to]! - travel - model.service[from]!;
  const opens = model.opens[from]!;
  const time = later(sooner(start, model.closes[from]!), opens);
  const warp = latest.warp[to]! + overrun(opens, start);
  const changed = record(latest, from, time, warp);
  if (van.pause === undefined) return changed;
  return retreatUnrested(table, van.pause, from, to, travel) || changed;
}

function warpAcross(
  before: Times,
  after: Times,
  from: number,
  to: number,
  travel: number
) {
  const arrival = before.time[from]! + travel;
  return (
    before.warp[from]! + overrun(arrival, after.time[to]!) + after.warp[to]!
  );
}

function warpWithBreak(
  table: Timetable,
  pause: Break,
  from: number,
  to: number,
  travel: number
) {
  const { earliest, latest, earliestRested, latestUnrested } = table;
  const departure = earliest.time[from]!;
  const ifHere =
    earliest.warp[from]! +
    overrun(departure, pause.window.to) +
    overrun(arrivalAfterBreak(pause, departure, travel), latest.time[to]!) +
    latest.warp[to]!;
  const ifEarlier = warpAcross(earliestRested, latest, from, to, travel);
  const ifLater = warpAcross(earliest, latestUnrested, from, to, travel);
  return sooner(ifHere, sooner(ifEarlier, ifLater));
}

/** The warp of a route made of everything up to `from`, then everything from `to` on. */
export function warpOfJoin(
  table: Timetable,
  van: Van,
  from: number,
  to: number
) {
  const travel = travelTime(table.model, van, from, to);
  return van.pause === undefined
    ? warpAcross(table.earliest, table.latest, from, to, travel)
    : warpWithBreak(table, van.pause, from, to, travel);
}

/** The warp of a route once `stop`, which is in none, goes between two of its nodes. */
export function warpOfInsertion(
  table: Timetable,
  van: Van,
  from: number,
  stop: number,
  to: number
) {
  const { model, earliest, latest } = table;
  const travel = travelTime(model, van, from, stop);
  if (van.pause !== undefined) {
    advance(table, van, from, stop, travel);
    return warpOfJoin(table, van, stop, to);
  }
  const closes = model.closes[stop]!;
  const arrival = earliest.time[from]! + travel;
  const start = sooner(later(arrival, model.opens[stop]!), closes);
  const onward =
    start + model.service[stop]! + travelTime(model, van, stop, to);
  return (
    earliest.warp[from]! +
    overrun(arrival, closes) +
    overrun(onward, latest.time[to]!) +
    latest.warp[to]!
  );
}

/** The earliest times of a van that has done everything asked of it. */
export function finishingTimes(table: Timetable, van: Van) {
  return van.pause === undefined ? table.earliest : table.earliestRested;
}
