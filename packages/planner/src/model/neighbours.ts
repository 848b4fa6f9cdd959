// For each stop, the stops most likely to be next to it in a good route.
import { stopsOfJob, type Model } from './model';
import { END_OF_TIME } from './roads';

const MOST_NEIGHBOURS = 64;
const WAITING_WEIGHT = 0.02;
const LATENESS_WEIGHT = 1;

export interface Neighbours {
  /** How many each stop has. */
  count: number;
  /** A row of `count` for each stop, nearest first. */
  rows: Int32Array;
}

/** Travel time, plus some of the waiting or lateness that this leg cannot avoid. */
function remoteness(model: Model, from: number, to: number, travel: number) {
  const { opens, closes, service } = model;
  const gap = service[from]! + travel;
  const waiting = opens[to]! - gap - closes[from]!;
  const lateness = opens[from]! + gap - closes[to]!;
  if (waiting > 0) return travel + WAITING_WEIGHT * waiting;
  return lateness > 0 ? travel + LATENESS_WEIGHT * lateness : travel;
}

/** By stop: a bit for each kind of van that may serve it. Stops with no bit in common never meet. */
function serversOf({ stopCount, vans }: Model) {
  const servers = new Int32Array(stopCount);
  for (const kind of new Set(vans.map(van => van.kind))) {
    vans[kind]!.barred.forEach((isBarred, stop) => {
      if (!isBarred) servers[stop]! |= 1 << kind;
    });
  }
  return servers;
}

/** Fills `row` by insertion sort. Stops at one address each get different neighbours. */
function fillRow(
  model: Model,
  servers: Int32Array,
  stop: number,
  row: Int32Array
) {
  const scores = new Float64Array(row.length).fill(Infinity);
  const last = row.length - 1;
  const { place, placeCount, stopCount } = model;
  const { durations } = model.vans[0]!.roads;
  const out = place[stop]! * placeCount;
  for (let step = 1; step < stopCount; step++) {
    const other = stop + step - (stop + step < stopCount ? 0 : stopCount);
    // The way back is taken to be as long, which keeps to one row of the matrix.
    const apart = servers[stop]! & servers[other]! ? 0 : END_OF_TIME;
    const travel = durations[out + place[other]!]! + apart;
    if (travel >= scores[last]!) continue;
    const score = Math.min(
      remoteness(model, stop, other, travel),
      remoteness(model, other, stop, travel)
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

/** For a search that tries every place, and ruins nothing. */
export const NO_NEIGHBOURS: Neighbours = { count: 0, rows: new Int32Array() };

/** Only the stops of `jobs` get rows. */
export function findNeighbours(model: Model, jobs: number[]): Neighbours {
  const count = Math.min(MOST_NEIGHBOURS, model.stopCount - 1);
  const rows = new Int32Array(model.stopCount * count);
  const servers = serversOf(model);
  for (const stop of jobs.flatMap(job => stopsOfJob(model, job))) {
    const row = rows.subarray(stop * count, (stop + 1) * count);
    fillRow(model, servers, stop, row);
  }
  return { count, rows };
}
