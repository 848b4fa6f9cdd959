// The routes being searched, as doubly linked lists with running totals.
//
// This, its parts and the search are classes because V8 discards compiled code the second
// time that it builds an object literal, which would happen in the middle of a search.
import type { Model } from '../../model/model';
import { RELOAD } from '../../model/problem';
import { keep, openJournal, undo, type Journal } from './journal';
import { Loads } from './loads';
import { depart, Timetable, type Times } from './timetable';
import { Trial } from './trial';

/** The route of a node that is in none. */
export const UNROUTED = -1;

function journalOfTimes(
  { nodeCount, vans }: Model,
  plain: Times,
  withBreak: Times
) {
  const times = vans.some(van => van.break) ? [plain, withBreak] : [plain];
  return openJournal(nodeCount, {
    integers: [],
    reals: times.flatMap(({ time, warp }) => [time, warp]),
  });
}

/** Route r is driven by the model's van r. Every route starts empty. */
export class Solution {
  readonly timetable: Timetable;
  readonly loads: Loads;
  readonly trial: Trial;

  // By node.
  readonly next: Int32Array;
  readonly previous: Int32Array;
  readonly routeOf: Int32Array;
  /** Of the leg that leaves the node. An unrouted node's cost is -Infinity, so no detour from it wins. */
  readonly legCost: Float64Array;
  readonly legTime: Float64Array;
  readonly changedNodes: Journal;
  readonly changedEarliest: Journal;
  readonly changedLatest: Journal;

  // By route.
  /** Its stops and reloads. */
  readonly size: Int32Array;
  /** Its stops that prefer another van. */
  readonly strays: Int32Array;
  /** Beyond that of an empty route, which a van that has left must still drive. */
  readonly cost: Float64Array;
  /** Driving plus service. */
  readonly work: Float64Array;
  readonly overload: Float64Array;
  /** With any excess over the longest day. */
  readonly warp: Float64Array;
  readonly changedRoutes: Journal;

  constructor(readonly model: Model) {
    const { firstEnd, nodeCount, vans, place, placeCount, opens } = model;
    this.next = new Int32Array(nodeCount);
    this.previous = new Int32Array(nodeCount);
    this.routeOf = new Int32Array(nodeCount).fill(UNROUTED);
    this.legCost = new Float64Array(nodeCount).fill(-Infinity, 0, firstEnd);
    this.legTime = new Float64Array(nodeCount);
    this.timetable = new Timetable(model);
    this.loads = new Loads(model, this.next, this.previous);
    this.trial = new Trial(this.timetable, this.next);
    vans.forEach((van, route) => {
      const { head, tail, roads } = van;
      this.next[head] = tail;
      this.previous[tail] = head;
      this.routeOf[head] = this.routeOf[tail] = route;
      if (van.since !== undefined)
        this.legCost[head] =
          roads.costs[place[head]! * placeCount + place[tail]!]!;
      opens[head] = van.freeFrom;
      depart(this.timetable, van, head, van.freeFrom);
    });
    const hasTrips = model.hasReloads || model.hasReleases;
    this.changedNodes = openJournal(nodeCount, {
      integers: [
        this.next,
        this.previous,
        this.routeOf,
        ...(hasTrips ? [place] : []),
      ],
      reals: [
        this.legCost,
        this.legTime,
        ...(hasTrips ? [opens, model.service] : []),
      ],
    });

    const { earliest, earliestAfterBreak, latest, latestBeforeBreak } =
      this.timetable;
    this.changedEarliest = journalOfTimes(model, earliest, earliestAfterBreak);
    this.changedLatest = journalOfTimes(model, latest, latestBeforeBreak);

    this.size = new Int32Array(vans.length);
    this.strays = new Int32Array(vans.length);
    this.cost = new Float64Array(vans.length);
    this.work = new Float64Array(vans.length);
    this.overload = new Float64Array(vans.length);
    this.warp = new Float64Array(vans.length);
    const totals = this.loads.units.map(({ total }) => total);
    this.changedRoutes = openJournal(vans.length, {
      integers: [this.size, this.strays],
      reals: [this.cost, this.work, this.overload, this.warp, ...totals],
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
  const { rows, count } = solution.changedRoutes;
  for (let i = 0; i < count; i++) solution.loads.isStale[rows[i]!] = 1;
  undo(solution.changedNodes);
  undo(solution.changedEarliest);
  undo(solution.changedLatest);
  undo(solution.changedRoutes);
}

export const hasFault = ({ warp, overload }: Solution, route: number) =>
  warp[route]! + overload[route]! > 0;

export function sum(values: Float64Array) {
  let total = 0;
  for (let i = 0; i < values.length; i++) total += values[i]!;
  return total;
}

/** Less what each door adds to even the best plan. */
export function drivingCost({ model, cost, routeOf }: Solution) {
  let total = sum(cost);
  for (const { stop, share } of model.doorShares) {
    if (routeOf[stop] !== UNROUTED) total -= share;
  }
  return total;
}

/** Reads a route from a solution's `next`, or from a copy of it. */
export function readRoute(model: Model, next: Int32Array, route: number) {
  const { head, tail } = model.vans[route]!;
  const steps: number[] = [];
  for (let node = next[head]!; node !== tail; node = next[node]!) {
    steps.push(node < model.stopCount ? node : RELOAD);
  }
  return steps;
}

export function readRoutes(model: Model, next: Int32Array) {
  return model.vans.map((_, route) => readRoute(model, next, route));
}
