// The only changes made to a solution. Each keeps its totals and timetable right.
import type { Model, Van } from '../../model/model';
import { excess } from '../../model/problem';
import { note } from './journal';
import { keepChanges, Solution, UNROUTED } from './solution';
import { advance, finishingTimes, retreat } from './timetable';

/** Makes `to` follow `from`. An empty route is not driven, so it costs nothing. */
function link(solution: Solution, route: number, from: number, to: number) {
  const { model, legCost, legTime } = solution;
  const van = model.vans[route]!;
  const cell = model.place[from]! * model.placeCount + model.place[to]!;
  const isEmpty = from === van.head && to === van.tail;
  const cost = isEmpty ? 0 : van.roads.costs[cell]!;
  const time = isEmpty ? 0 : van.roads.durations[cell]!;
  solution.cost[route]! += cost - legCost[from]!;
  solution.work[route]! += time - legTime[from]!;
  legCost[from] = cost;
  legTime[from] = time;
  solution.next[from] = to;
  solution.previous[to] = from;
  note(solution.changedNodes, from);
  note(solution.changedNodes, to);
}

/** While a stop is in no route, trial insertions write over its earliest times. */
function noteStop(solution: Solution, stop: number) {
  note(solution.changedNodes, stop);
  note(solution.changedEarliest, stop);
}

function enrol(solution: Solution, route: number, stop: number) {
  noteStop(solution, stop);
  solution.routeOf[stop] = route;
  solution.legCost[stop] = solution.legTime[stop] = 0;
  solution.size[route]!++;
  solution.load[route]! += solution.model.load[stop]!;
  solution.work[route]! += solution.model.service[stop]!;
}

function release(solution: Solution, route: number, stop: number) {
  const { model, legCost, legTime } = solution;
  noteStop(solution, stop);
  solution.routeOf[stop] = UNROUTED;
  solution.size[route]!--;
  solution.load[route]! -= model.load[stop]!;
  solution.cost[route]! -= legCost[stop]!;
  solution.work[route]! -= legTime[stop]! + model.service[stop]!;
  legCost[stop] = -Infinity;
}

/** Carries a change between `first` and `last` forwards, for as long as it alters a time. */
function advanceFrom(
  solution: Solution,
  van: Van,
  first: number,
  last: number
) {
  const { timetable, next, legTime, changedEarliest } = solution;
  for (let from = first, isPast = false; from !== van.tail;) {
    const to = next[from]!;
    isPast ||= to === last;
    if (advance(timetable, van, from, to, legTime[from]!))
      note(changedEarliest, to);
    else if (isPast) return;
    from = to;
  }
}

/** The same, backwards. */
function retreatFrom(
  solution: Solution,
  van: Van,
  first: number,
  last: number
) {
  const { timetable, previous, legTime, changedLatest } = solution;
  for (let to = last, isPast = false; to !== van.head;) {
    const from = previous[to]!;
    isPast ||= from === first;
    if (retreat(timetable, van, from, to, legTime[from]!))
      note(changedLatest, from);
    else if (isPast) return;
    to = from;
  }
}

function retime(
  solution: Solution,
  route: number,
  first: number,
  last: number
) {
  const { model, timetable } = solution;
  const van = model.vans[route]!;
  advanceFrom(solution, van, first, last);
  retreatFrom(solution, van, first, last);
  const warp = finishingTimes(timetable, van).warp[van.tail]!;
  solution.warp[route] = solution.size[route] === 0 ? 0 : excess(warp, 0);
  note(solution.changedRoutes, route);
}

export function insertAfter(solution: Solution, from: number, stop: number) {
  const route = solution.routeOf[from]!;
  const to = solution.next[from]!;
  enrol(solution, route, stop);
  link(solution, route, from, stop);
  link(solution, route, stop, to);
  retime(solution, route, from, to);
}

/** Takes out the stops that lie strictly between two nodes of one route. */
export function removeBetween(solution: Solution, from: number, to: number) {
  const { next } = solution;
  const route = solution.routeOf[from]!;
  for (let stop = next[from]!; stop !== to; stop = next[stop]!) {
    release(solution, route, stop);
  }
  link(solution, route, from, to);
  retime(solution, route, from, to);
}

/** Ends the route of `from` with the chain of stops that begins at `first`. */
function graft(solution: Solution, from: number, first: number) {
  const { model, next, routeOf } = solution;
  const route = routeOf[from]!;
  let last = from;
  for (let stop = first; stop < model.stopCount; stop = next[stop]!) {
    release(solution, routeOf[stop]!, stop);
    enrol(solution, route, stop);
    link(solution, route, last, stop);
    last = stop;
  }
  link(solution, route, last, model.vans[route]!.tail);
}

/** Exchanges everything after `a` with everything after `b`, which is in another route. */
export function swapTails(solution: Solution, a: number, b: number) {
  const { model, next, routeOf } = solution;
  const afterA = next[a]!;
  graft(solution, a, next[b]!);
  graft(solution, b, afterA);
  retime(solution, routeOf[a]!, a, model.vans[routeOf[a]!]!.tail);
  retime(solution, routeOf[b]!, b, model.vans[routeOf[b]!]!.tail);
}

/** `routes[r]` holds the stops of van r. */
export function solutionFrom(
  model: Model,
  routes: readonly (readonly number[])[]
) {
  const solution = new Solution(model);
  model.vans.forEach(({ head, tail }, route) => {
    let last = head;
    for (const stop of routes[route]!) {
      enrol(solution, route, stop);
      link(solution, route, last, stop);
      last = stop;
    }
    link(solution, route, last, tail);
    retime(solution, route, head, tail);
  });
  keepChanges(solution);
  return solution;
}
