// Drives a whole route, for the rules that no single join can judge: releases and the longest day.
import { NONE } from '../../model/jobs';
import type { Model } from '../../model/model';
import { excess } from '../../model/problem';
import type { Van } from '../../model/vans';
import { RELOAD_AFTER, RELOAD_BEFORE, type Placement } from './placement';
import {
  advance,
  depart,
  later,
  sooner,
  timeAtEnd,
  travelTime,
  warpAtEnd,
  type Timetable,
} from './timetable';

/** A route written out, from the node after its head to its tail. */
export class Trial {
  readonly nodes: Int32Array;
  count = 0;
  /** By position: the drive to that node, and when a reload there may begin. */
  readonly travel: Float64Array;
  readonly opens: Float64Array;

  constructor(
    readonly timetable: Timetable,
    readonly next: Int32Array
  ) {
    const { nodeCount } = timetable.model;
    this.nodes = new Int32Array(nodeCount);
    this.travel = new Float64Array(nodeCount);
    this.opens = new Float64Array(nodeCount);
  }
}

export const isReload = (model: Model, node: number) =>
  node >= model.stopCount && node < model.firstEnd;

/** Makes `node` a reload of this van. */
export function fitReload(
  { place, service, opens }: Model,
  van: Van,
  node: number
) {
  place[node] = van.reload!.place;
  service[node] = van.reload!.duration;
  opens[node] = van.freeFrom;
  return node;
}

/** The reload node that no route keeps. */
export const trialReload = (model: Model, van: Van) =>
  fitReload(model, van, model.firstEnd - 1);

/** When a head or a reload opens, if its trip is released at `release`. */
export const openingFor = (
  model: Model,
  van: Van,
  node: number,
  release: number
) =>
  later(
    van.freeFrom,
    node === van.head
      ? release + van.loadedBefore
      : release - model.service[node]!
  );

/** Writes out the van's route, with a placement made in it if one is given. */
export function writeOut(trial: Trial, van: Van, placement?: Placement) {
  const { nodes, next, travel } = trial;
  const { model } = trial.timetable;
  let count = 0;
  for (let node = van.head; node !== van.tail; node = next[node]!) {
    if (placement !== undefined) {
      const { job, after, dropAfter, reload } = placement;
      if (node === after) {
        if (reload === RELOAD_BEFORE) nodes[count++] = trialReload(model, van);
        if (job !== NONE) nodes[count++] = job;
      }
      if (
        node === (dropAfter === NONE || dropAfter === job ? after : dropAfter)
      ) {
        if (dropAfter !== NONE) nodes[count++] = model.jobs.dropOf[job]!;
        if (reload === RELOAD_AFTER) nodes[count++] = trialReload(model, van);
      }
    }
    nodes[count++] = next[node]!;
  }
  for (let i = 0, from = van.head; i < count; from = nodes[i++]!) {
    travel[i] = travelTime(model, van, from, nodes[i]!);
  }
  trial.count = count;
}

/** Notes when each reload may begin, and gives the earliest departure. */
function releaseTrips({ nodes, count, opens, timetable }: Trial, van: Van) {
  const { model } = timetable;
  let release = -Infinity;
  for (let i = count - 2; i >= 0; i--) {
    const node = nodes[i]!;
    if (node < model.stopCount) release = later(release, model.release[node]!);
    else {
      opens[i] = openingFor(model, van, node, release);
      release = -Infinity;
    }
  }
  return openingFor(model, van, van.head, release);
}

/** Leaves the tail's times in the spare row, and gives the warp. */
function drive(
  { nodes, count, travel, opens, timetable }: Trial,
  van: Van,
  departure: number
) {
  const { model, spareRow } = timetable;
  depart(timetable, van, spareRow, departure);
  for (let i = 0; i < count; i++) {
    let node = nodes[i]!;
    if (isReload(model, node)) {
      node = trialReload(model, van);
      model.opens[node] = opens[i]!;
    }
    advance(timetable, van, spareRow, node, travel[i]!, spareRow);
  }
  return warpAtEnd(timetable, van, spareRow);
}

/** Driving plus service. */
export function workOf({ nodes, count, travel, timetable }: Trial) {
  const { service } = timetable.model;
  let work = 0;
  for (let i = 0; i < count; i++) work += travel[i]! + service[nodes[i]!]!;
  return work;
}

/** Drives the route that is written out as early as it can be. */
export function driveEarly(trial: Trial, van: Van) {
  return drive(trial, van, releaseTrips(trial, van));
}

/** Whether a route that ends at `end` is too long, unless the van leaves later than it could. */
export const mayBeTooLong = (van: Van, end: number) =>
  excess(end - (van.since ?? van.freeFrom), van.maxDuration) > 0;

/**
 * How far the route that is written out is from keeping to the longest day, given its end and its
 * warp when driven early. A later start never ends sooner, so the van must leave no sooner than its
 * longest day before that end. That fits, or is late, or slips into a later window and is tried again.
 */
export function excessDuration(
  trial: Trial,
  van: Van,
  earliestEnd: number,
  earlyWarp: number
) {
  const { timetable } = trial;
  const { maxDuration } = van;
  if (van.since !== undefined)
    return excess(earliestEnd - van.since, maxDuration);

  const work = workOf(trial);
  let end = earliestEnd;
  let least = excess(end - releaseTrips(trial, van), maxDuration);
  for (let tries = 0; least > 0 && tries <= 2 * trial.count; tries++) {
    let departure = end - maxDuration;
    if (tries > 0 && van.break !== undefined) {
      // A day with no room for the break in it must begin after the break.
      const { window, duration } = van.break;
      if (end > window.from && excess(work + duration, maxDuration) > 0)
        departure = later(departure, window.from + duration);
    }
    const warp = drive(trial, van, departure);
    end = timeAtEnd(timetable, van, timetable.spareRow);
    least = sooner(
      least,
      excess(warp, earlyWarp) + excess(end - departure, maxDuration)
    );
    if (excess(warp, 0) > 0 || excess(work, maxDuration) > 0) break;
  }
  return least;
}
