// Times at each node, from which any join of two route parts is judged in constant time.
//
// A van that is late is pictured as warping back to the close of the window. The total warp
// measures how far a route is from valid, and is zero exactly when it is valid.
import type { Model } from '../../model/model';
import { TOLERANCE } from '../../model/problem';
import type { Van } from '../../model/vans';
import type { Break } from '../../types';

/** For each node, and then for three spare rows, a time and the warp that it takes to achieve it. */
export interface Times {
  time: Float64Array;
  warp: Float64Array;
}

function timesFrom(byNode: Float64Array): Times {
  const time = new Float64Array(byNode.length + 3);
  time.set(byNode);
  return { time, warp: new Float64Array(time.length) };
}

export class Timetable {
  /** The earliest departure, before any break. */
  readonly earliest: Times;
  /** The latest arrival that suits the rest of the route, with no break to come. */
  readonly latest: Times;
  /** The same two for a van with a break: once it is taken, and while it is still due. */
  readonly earliestAfterBreak: Times;
  readonly latestBeforeBreak: Times;
  /** The first of the rows for routes that are only being tried: a whole route, one stop, and a pair. */
  readonly spareRow: number;

  constructor(readonly model: Model) {
    this.earliest = timesFrom(model.opens);
    this.latest = timesFrom(model.closes);
    this.earliestAfterBreak = timesFrom(model.opens);
    this.latestBeforeBreak = timesFrom(model.closes);
    this.spareRow = model.nodeCount;
    for (const { tail } of model.vans)
      this.latestBeforeBreak.warp[tail] = Infinity;
  }
}

// Math.max and Math.min also order NaN and -0, which makes them several times slower.
export const later = (a: number, b: number) => (a > b ? a : b);
export const sooner = (a: number, b: number) => (a < b ? a : b);
const overrun = (time: number, limit: number) =>
  time > limit ? time - limit : 0;

export function travelTime(model: Model, van: Van, from: number, to: number) {
  const { place, placeCount } = model;
  return van.roads.durations[place[from]! * placeCount + place[to]!]!;
}

/** A time between two windows moves to the close of the first (edge 0) or the opening of the second (1). */
function outOfGaps(gaps: Float64Array | undefined, time: number, edge: 0 | 1) {
  if (gaps === undefined) return time;
  for (let i = 0; i < gaps.length && time > gaps[i]! + TOLERANCE; i += 2) {
    if (time < gaps[i + 1]! - TOLERANCE) return gaps[i + edge]!;
  }
  return time;
}

export function earliestStart(model: Model, node: number, arrival: number) {
  const start = sooner(later(arrival, model.opens[node]!), model.closes[node]!);
  return model.hasGaps ? outOfGaps(model.gaps[node], start, 1) : start;
}

function latestStart(model: Model, node: number, limit: number) {
  const start = later(sooner(limit, model.closes[node]!), model.opens[node]!);
  return model.hasGaps ? outOfGaps(model.gaps[node], start, 0) : start;
}

/** Says whether the row changed. */
function record(times: Times, row: number, time: number, warp: number) {
  if (times.time[row] === time && times.warp[row] === warp) return false;
  times.time[row] = time;
  times.warp[row] = warp;
  return true;
}

/** Fills `row` for a van that sets out no sooner than `time`. Its break may be over by then. */
export function depart(
  table: Timetable,
  van: Van,
  row: number,
  time: number,
  closes = table.model.closes[van.head]!
) {
  const departure = sooner(time, closes);
  const warp = overrun(time, closes);
  if (van.break !== undefined) {
    const breakEnds = van.break.window.from + van.break.duration;
    record(table.earliestAfterBreak, row, later(departure, breakEnds), warp);
  }
  record(table.earliest, row, departure, warp);
}

function arrivalAfterBreak(
  { window, duration }: Break,
  departure: number,
  travel: number
) {
  return later(sooner(departure, window.to) + travel, window.from) + duration;
}

/** The break was taken either earlier or on this leg: less warp wins, then the earlier time. */
function advanceAfterBreak(
  table: Timetable,
  dueBreak: Break,
  from: number,
  to: number,
  travel: number,
  row: number
) {
  const { model, earliest, earliestAfterBreak } = table;
  const closes = model.closes[to]!;
  let arrival = earliestAfterBreak.time[from]! + travel;
  let warp = earliestAfterBreak.warp[from]! + overrun(arrival, closes);

  const departure = earliest.time[from]!;
  const arrivalIfHere = arrivalAfterBreak(dueBreak, departure, travel);
  const warpIfHere =
    earliest.warp[from]! +
    overrun(departure, dueBreak.window.to) +
    overrun(arrivalIfHere, closes);
  if (
    warpIfHere <
    warp + (arrivalIfHere < arrival ? TOLERANCE : -TOLERANCE) / 2
  ) {
    arrival = arrivalIfHere;
    warp = warpIfHere;
  }
  const start = earliestStart(model, to, arrival);
  return record(earliestAfterBreak, row, start + model.service[to]!, warp);
}

/** The break is taken either later or on this leg: less warp wins, then the later time. */
function retreatBeforeBreak(
  table: Timetable,
  dueBreak: Break,
  from: number,
  to: number,
  travel: number
) {
  const { model, latest, latestBeforeBreak } = table;
  const { window, duration } = dueBreak;
  const opens = model.opens[from]!;
  const service = model.service[from]!;
  let start = latestBeforeBreak.time[to]! - travel - service;
  let warp = latestBeforeBreak.warp[to]! + overrun(opens, start);

  const breakBy = latest.time[to]! - duration;
  const startIfHere =
    sooner(later(breakBy, window.from) - travel, window.to) - service;
  const warpIfHere =
    latest.warp[to]! +
    overrun(window.from, breakBy) +
    overrun(opens, startIfHere);
  if (warpIfHere < warp + (startIfHere > start ? TOLERANCE : -TOLERANCE) / 2) {
    start = startIfHere;
    warp = warpIfHere;
  }
  return record(latestBeforeBreak, from, latestStart(model, from, start), warp);
}

/** Works out the earliest times at `to` from those in row `from`, into `row`. Says whether they changed. */
export function advance(
  table: Timetable,
  van: Van,
  from: number,
  to: number,
  travel: number,
  row: number
) {
  const { model, earliest } = table;
  const hasChanged =
    van.break !== undefined &&
    advanceAfterBreak(table, van.break, from, to, travel, row);
  const arrival = earliest.time[from]! + travel;
  const warp = earliest.warp[from]! + overrun(arrival, model.closes[to]!);
  const departure = earliestStart(model, to, arrival) + model.service[to]!;
  return record(earliest, row, departure, warp) || hasChanged;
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
  const warp = latest.warp[to]! + overrun(model.opens[from]!, start);
  const hasChanged = record(
    latest,
    from,
    latestStart(model, from, start),
    warp
  );
  if (van.break === undefined) return hasChanged;
  return retreatBeforeBreak(table, van.break, from, to, travel) || hasChanged;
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
  dueBreak: Break,
  from: number,
  to: number,
  travel: number
) {
  const { earliest, latest, earliestAfterBreak, latestBeforeBreak } = table;
  const departure = earliest.time[from]!;
  const ifHere =
    earliest.warp[from]! +
    overrun(departure, dueBreak.window.to) +
    overrun(arrivalAfterBreak(dueBreak, departure, travel), latest.time[to]!) +
    latest.warp[to]!;
  const ifEarlier = warpAcross(earliestAfterBreak, latest, from, to, travel);
  const ifLater = warpAcross(earliest, latestBeforeBreak, from, to, travel);
  return sooner(ifHere, sooner(ifEarlier, ifLater));
}

/** The warp of a route made of everything up to row `from`, then everything from `to` on. */
export function warpOfJoin(
  table: Timetable,
  van: Van,
  from: number,
  to: number,
  travel: number
) {
  return van.break === undefined
    ? warpAcross(table.earliest, table.latest, from, to, travel)
    : warpWithBreak(table, van.break, from, to, travel);
}

/** The warp of a route once `stop` goes between two nodes. The times at `from` are in `row`. */
export function warpOfInsertion(
  table: Timetable,
  van: Van,
  from: number,
  stop: number,
  to: number,
  row: number
) {
  const { model, earliest, latest } = table;
  const there = travelTime(model, van, from, stop);
  const onward = travelTime(model, van, stop, to);
  if (van.break !== undefined) {
    advance(table, van, row, stop, there, table.spareRow + 1);
    return warpWithBreak(table, van.break, table.spareRow + 1, to, onward);
  }
  const arrival = earliest.time[row]! + there;
  const departure = earliestStart(model, stop, arrival) + model.service[stop]!;
  return (
    earliest.warp[row]! +
    overrun(arrival, model.closes[stop]!) +
    overrun(departure + onward, latest.time[to]!) +
    latest.warp[to]!
  );
}

/** The warp of a whole route, whose tail's times are in `row`. */
export function warpAtEnd(table: Timetable, van: Van, row: number) {
  const times =
    van.break === undefined ? table.earliest : table.earliestAfterBreak;
  return times.warp[row]!;
}

/** When that route ends. A day that is over before the window of its break has none. */
export function timeAtEnd(table: Timetable, van: Van, row: number) {
  const end = table.earliest.time[row]!;
  const hasBreak = van.break !== undefined && end > van.break.window.from;
  return hasBreak ? table.earliestAfterBreak.time[row]! : end;
}
