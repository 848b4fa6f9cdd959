// The routes being searched, as doubly linked lists with running totals.
//
// This, its timetable and the search are classes because V8 discards compiled code the second
// time that it builds an object literal, which would happen in the middle of a search.
import type { Model } from '../../model/model';
import { excess } from '../../model/problem';
import { keep, openJournal, undo, type Journal } from './journal';
import { Timetable, type Times } from './timetable';

/** The route of a stop that is in none. */
export const UNROUTED = -1;

function journalOfTimes(
  { nodeCount, vans }: Model,
  plain: Times,
  withBreak: Times
) {
  const times = vans.some(van => van.pause) ? [plain, withBreak] : [plain];
  return openJournal(nodeCount, {
    integers: [],
    reals: times.flatMap(({ time, warp }) => [time, warp]),
  });
}

/** Route r is driven by the model's van r. Every route starts empty. */
export class Solution {
  readonly timetable: Timetable;

  // By node.
  readonly next: Int32Array;
  readonly previous: Int32Array;
  readonly routeOf: Int32Array;
  /** Of the leg that leaves the node. An unrouted stop's cost is -Infinity, so no detour from it wins. */
  readonly legCost: Float64Array;
  readonly legTime: Float64Array;
  readonly changedNodes: Journal;
  readonly changedEarliest: Journal;
  readonly changedLatest: Journal;

  // By route.
  readonly size: Int32Array;
  readonly cost: Float64Array;
  /** Driving plus service. */
  readonly work: Float64Array;
  readonly load: Float64Array;
  readonly warp: Float64Array;
  readonly changedRoutes: Journal;

  constructor(readonly model: Model) {
    const { stopCount, nodeCount, vans } = model;
    this.next = new Int32Array(nodeCount);
    this.previous = new Int32Array(nodeCount);
    this.routeOf = new Int32Array(nodeCount).fill(UNROUTED);
    this.legCost = new Float64Array(nodeCount).fill(-Infinity, 0, stopCount);
    this.legTime = new Float64Array(nodeCount);
    vans.forEach(({ head, tail }, route) => {
      this.next[head] = tail;
      this.previous[tail] = head;
      this.routeOf[head] = this.routeOf[tail] = route;
    });
    this.changedNodes = openJournal(nodeCount, {
      integers: [this.next, this.previous, this.routeOf],
      reals: [this.legCost, this.legTime],
    });

    this.timetable = new Timetable(model);
    const { earliest, earliestRested, latest, latestUnrested } = this.timetable;
    this.changedEarliest = journalOfTimes(model, earliest, earliestRested);
    this.changedLatest = journalOfTimes(model, latest, latestUnrested);

    this.size = new Int32Array(vans.length);
    this.cost = new Float64Array(vans.length);
    this.work = new Float64Array(vans.length);
    this.load = new Float64Array(vans.length);
    this.warp = new Float64Array(vans.length);
    this.changedRoutes = openJournal(vans.length, {
      integers: [this.size],
      reals: [this.cost, this.work, this.load, this.warp],
    });
  }
}

export function keepChanges(solution: Solution) {
  keep(solution.changedNodes);
  keep(solution.changedEarliest);
  keep(solution.changedLatest);
  keep(solution.changedRoutes);
}

export function undoChanges(solution: Solution) {
  undo(solution.changedNodes);
  undo(solution.changedEarliest);
  undo(solution.changedLatest);
  undo(solution.changedRoutes);
}

export function overloadOf({ model, load }: Solution, route: number) {
  return excess(load[route]!, model.vans[route]!.room);
}

export function sum(values: Float64Array) {
  let total = 0;
  for (let i = 0; i < values.length; i++) total += values[i]!;
  return total;
}

/** Reads a route from a solution's `next`, or from a copy of it. */
export function stopsOf(model: Model, next: Int32Array, route: number) {
  const { head, tail } = model.vans[route]!;
  const stops: number[] = [];
  for (let node = next[head]!; node !== tail; node = next[node]!) {
    stops.push(node);
  }
  return stops;
}

export function routesOf(model: Model, next: Int32Array) {
  return model.vans.map((_, route) => stopsOf(model, next, route));
}
