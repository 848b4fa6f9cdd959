// The routes being searched, as doubly linked lists with running totals.
import type { Model } from '../model/model';
import { excess } from '../model/problem';
import { keep, openJournal, undo, type Journal } from './journal';
import { createTimetable, type Times, type Timetable } from './timetable';

/** The route of a stop that is in none. */
export const UNROUTED = -1;

/** Route r is driven by the model's van r. */
export interface Solution {
  model: Model;
  timetable: Timetable;

  // By node.
  next: Int32Array;
  previous: Int32Array;
  routeOf: Int32Array;
  /** Of the leg that leaves the node. An unrouted stop's cost is -Infinity, so no detour from it wins. */
  legCost: Float64Array;
  legTime: Float64Array;
  changedNodes: Journal;
  changedEarliest: Journal;
  changedLatest: Journal;

  // By route.
  size: Int32Array;
  cost: Float64Array;
  /** Driving plus service. */
  work: Float64Array;
  load: Float64Array;
  warp: Float64Array;
  changedRoutes: Journal;
}

/** Every route starts empty. */
export function createSolution(model: Model): Solution {
  const { nodeCount, vans } = model;
  const next = new Int32Array(nodeCount);
  const previous = new Int32Array(nodeCount);
  const routeOf = new Int32Array(nodeCount).fill(UNROUTED);
  const legCost = new Float64Array(nodeCount).fill(
    -Infinity,
    0,
    model.stopCount
  );
  const legTime = new Float64Array(nodeCount);
  vans.forEach(({ head, tail }, route) => {
    next[head] = tail;
    previous[tail] = head;
    routeOf[head] = routeOf[tail] = route;
  });

  const timetable = createTimetable(model);
  const hasBreaks = vans.some(van => van.pause);
  const journalOf = (plain: Times, withBreak: Times) =>
    openJournal(nodeCount, {
      integers: [],
      reals: (hasBreaks ? [plain, withBreak] : [plain]).flatMap(
        ({ time, warp }) => [time, warp]
      ),
    });
  const changedNodes = openJournal(nodeCount, {
    integers: [next, previous, routeOf],
    reals: [legCost, legTime],
  });

  const size = new Int32Array(vans.length);
  const cost = new Float64Array(vans.length);
  const work = new Float64Array(vans.length);
  const load = new Float64Array(vans.length);
  const warp = new Float64Array(vans.length);
  const changedRoutes = openJournal(vans.length, {
    integers: [size],
    reals: [cost, work, load, warp],
  });

  return {
    model,
    timetable,
    next,
    previous,
    routeOf,
    legCost,
    legTime,
    changedNodes,
    changedEarliest: journalOf(timetable.earliest, timetable.earliestRested),
    changedLatest: journalOf(timetable.latest, timetable.latestUnrested),
    size,
    cost,
    work,
    load,
    warp,
    changedRoutes,
  };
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
