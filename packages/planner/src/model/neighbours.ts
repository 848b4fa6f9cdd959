// For each stop, the stops most likely to be next to it in a good route.
import type { Model, Van } from './model';

const MOST_NEIGHBOURS = 64;
const WAITING_WEIGHT = 0.2;
const LATENESS_WEIGHT = 1;

export interface Neighbours {
  /** How many each stop has. */
  count: number;
  /** A row of `count` for each stop, nearest first. */
  rows: Int32Array;
}

/** Travel time, plus some of the waiting or lateness that this leg cannot avoid. */
function remoteness(model: Model, van: Van, from: number, to: number) {
  const { place, placeCount, opens, closes, service } = model;
  const travel = van.roads.durations[place[from]! * placeCount + place[to]!]!;
  const gap = service[from]! + travel;
  const waiting = opens[to]! - gap - closes[from]!;
  const lateness = opens[from]! + gap - closes[to]!;
  if (waiting > 0) return travel + WAITING_WEIGHT * waiting;
  return lateness > 0 ? travel + LATENESS_WEIGHT * lateness : travel;
}

/** Fills `row` by insertion sort. Stops at one address each get different neighbours. */
function fillRow(model: Model, van: Van, stop: number, row: Int32Array) {
  const scores = new Float64Array(row.length).fill(Infinity);
  const last = row.length - 1;
  for (let step = 1; step < model.stopCount; step++) {
    const other = (stop + step) % model.stopCount;
    const score = Math.min(
      remoteness(model, van, stop, other),
      remoteness(model, van, other, stop)
    );
    if (score >= scores[last]!) continue;
    let rank = last;
    for (; rank > 0 && scores[rank - 1]! > score; rank--) {
      scores[rank] = scores[rank - 1]!;
      row[rank] = row[rank - 1]!;
    }
    scores[rank] = score;
    row[rank] = other;
  }
}

export function findNeighbours(model: Model): Neighbours {
  const count = Math.min(MOST_NEIGHBOURS, model.stopCount - 1);
  const rows = new Int32Array(model.stopCount * count);
  for (const stop of model.freeStops) {
    const row = rows.subarray(stop * count, (stop + 1) * count);
    fillRow(model, model.vans[0]!, stop, row);
  }
  return { count, rows };
}
