// The only changes made to a solution. Each keeps its totals and timetable right.
import type { Model } from '../model/model';
import { excess } from '../model/problem';
import { note } from './journal';
import {
  createSolution,
  keepChanges,
  UNROUTED,
  type Solution,
} from './solution';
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
}

function enrol(solution: Solution, route: number, stop: number) {
  solution.routeOf[stop] = route;
  solution.legCost[stop] = solution.legTime[stop] = 0;
  solution.size[route]!++;
  solution.load[route]! += solution.model.load[stop]!;
  solution.work[route]! += solution.model.service[stop]!;
}

function release(solution: Solution, route: number, stop: number) {
  const { model, legCost, legTime } = solution;
  note(solution.changedNodes, stop);
  solution.routeOf[stop] = UNROUTED;
  solution.size[route]!--;
  solution.load[route]! -= model.load[stop]!;
  solution.cost[route]! -= legCost[stop]!;
  solution.work[route]! -= legTime[stop]! + model.service[stop]!;
  legCost[stop] = -Infinity;
}

/** Follows a change between `first` and `last` outwards, for as long as it alters any time. */
function retime(
  solution: Solution,
  route: number,
  first: number,
  last: number
) {
  const { timetable, next, previous, changedNodes } = solution;
  const van = solution.model.vans[route]!;
  for (
    let node = first, isPast = false;
    node !== van.tail;
    node = next[node]!
  ) {
    const to = next[node]!;
    isPast ||= to === last;
    note(changedNodes, to);
    if (!advance(timetable, van, node, to) && isPast) break;
  }
  for (
    let node = last, isPast = false;
    node !== van.head;
    node = previous[node]!
  ) {
    const from = previous[node]!;
    isPast ||= from === first;
    note(changedNodes, from);
    if (!retreat(timetable, van, from, node) && isPast) break;
  }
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
  const solution = createSolution(model);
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
