// The only changes made to a solution. Each keeps its totals and timetable right.
import { NONE } from '../../model/jobs';
import type { Model } from '../../model/model';
import { RELOAD } from '../../model/problem';
import type { Route } from '../../types';
import { note } from './journal';
import { append, type NodeList } from './nodeList';
import { RELOAD_AFTER, RELOAD_BEFORE, type Placement } from './placement';
import { retime } from './retime';
import { keepChanges, Solution, UNROUTED } from './solution';
import { fitReload, isReload } from './trial';

/** Makes `to` follow `from`. An empty route is not driven, unless its van has left. */
function link(solution: Solution, route: number, from: number, to: number) {
  const { model, legCost, legTime } = solution;
  const van = model.vans[route]!;
  const cell = model.place[from]! * model.placeCount + model.place[to]!;
  const isIdle =
    from === van.head && to === van.tail && van.since === undefined;
  const cost = isIdle ? 0 : van.roads.costs[cell]!;
  const time = isIdle ? 0 : van.roads.durations[cell]!;
  solution.cost[route]! += cost - legCost[from]!;
  solution.work[route]! += time - legTime[from]!;
  legCost[from] = cost;
  legTime[from] = time;
  solution.next[from] = to;
  solution.previous[to] = from;
  note(solution.changedNodes, from);
  note(solution.changedNodes, to);
}

/** Adds a node to the route's totals, or with a `sign` of -1 takes it from them. */
function tally(solution: Solution, route: number, node: number, sign: number) {
  const { service, preferredRoute } = solution.model;
  const { units } = solution.loads;
  note(solution.changedNodes, node);
  solution.size[route]! += sign;
  solution.work[route]! += sign * service[node]!;
  const preferred = preferredRoute[node]!;
  if (preferred !== NONE && preferred !== route)
    solution.strays[route]! += sign;
  for (let i = 0; i < units.length; i++) {
    const { total, unit } = units[i]!;
    total[route]! += sign * unit.amount[node]!;
  }
}

/** Makes `node`, which is in no route, follow `from`. What follows it is for the caller to link. */
function attach(solution: Solution, route: number, from: number, node: number) {
  tally(solution, route, node, 1);
  solution.routeOf[node] = route;
  solution.legCost[node] = solution.legTime[node] = 0;
  link(solution, route, from, node);
  return node;
}

function attachReload(solution: Solution, route: number, from: number) {
  const { model, routeOf } = solution;
  const node = routeOf.indexOf(UNROUTED, model.stopCount);
  return attach(
    solution,
    route,
    from,
    fitReload(model, model.vans[route]!, node)
  );
}

/** Its neighbours still point at it, until the caller links them. */
function detach(solution: Solution, route: number, node: number) {
  const { legCost, legTime } = solution;
  tally(solution, route, node, -1);
  solution.routeOf[node] = UNROUTED;
  solution.cost[route]! -= legCost[node]!;
  solution.work[route]! -= legTime[node]!;
  legCost[node] = -Infinity;
}

/** Takes out reloads that no stop follows, or that come first for a van that has yet to leave. */
function dropEmptyTrips(solution: Solution, route: number) {
  const { model, next, previous } = solution;
  const { head, tail, since } = model.vans[route]!;
  for (let node = next[head]!; node !== tail; node = next[node]!) {
    if (node < model.stopCount) continue;
    const isFirst = previous[node] === head && since === undefined;
    if (next[node]! < model.stopCount && !isFirst) continue;
    detach(solution, route, node);
    link(solution, route, previous[node]!, next[node]!);
  }
}

/** As `retime`, for a change that may have left a trip empty. */
function settle(
  solution: Solution,
  route: number,
  first: number,
  last: number
) {
  const { head, tail, reload } = solution.model.vans[route]!;
  if (reload === undefined) return retime(solution, route, first, last);
  dropEmptyTrips(solution, route);
  retime(solution, route, head, tail);
}

export function place(
  solution: Solution,
  { job, after, dropAfter, reload }: Placement
) {
  const { model, next } = solution;
  const route = solution.routeOf[after]!;
  let to = next[after]!;
  let last = after;
  if (reload === RELOAD_BEFORE) last = attachReload(solution, route, last);
  if (job !== NONE) last = attach(solution, route, last, job);
  if (dropAfter !== NONE) {
    link(solution, route, last, to);
    to = next[dropAfter]!;
    last = attach(solution, route, dropAfter, model.jobs.dropOf[job]!);
  }
  if (reload === RELOAD_AFTER) last = attachReload(solution, route, last);
  link(solution, route, last, to);
  retime(solution, route, after, to);
}

/** Takes out nodes that lie between `first` and `last` in one route, and adds the legs made to `gaps`. */
export function remove(
  solution: Solution,
  { nodes, count }: NodeList,
  first: number,
  last: number,
  gaps: NodeList
) {
  const { next, routeOf } = solution;
  const route = routeOf[first]!;
  for (let i = 0; i < count; i++) detach(solution, route, nodes[i]!);
  for (let from = first; from !== last; from = next[from]!) {
    let to = next[from]!;
    if (routeOf[to] !== UNROUTED) continue;
    while (routeOf[to] === UNROUTED) to = next[to]!;
    link(solution, route, from, to);
    append(gaps, from);
  }
  settle(solution, route, first, last);
}

/** Ends the route of `from` with the chain of nodes that begins at `first`. */
function graft(solution: Solution, from: number, first: number) {
  const { model, next, routeOf } = solution;
  const route = routeOf[from]!;
  const van = model.vans[route]!;
  let last = from;
  for (let node = first; node < model.firstEnd; node = next[node]!) {
    detach(solution, routeOf[node]!, node);
    if (isReload(model, node)) fitReload(model, van, node);
    last = attach(solution, route, last, node);
  }
  link(solution, route, last, van.tail);
}

/** Exchanges everything after `a` with everything after `b`, which is in another route. */
export function swapTails(solution: Solution, a: number, b: number) {
  const { model, next, routeOf } = solution;
  const routeA = routeOf[a]!;
  const routeB = routeOf[b]!;
  const afterA = next[a]!;
  graft(solution, a, next[b]!);
  graft(solution, b, afterA);
  settle(solution, routeA, a, model.vans[routeA]!.tail);
  settle(solution, routeB, b, model.vans[routeB]!.tail);
}

/** `routes[r]` is the route of van r. */
export function solutionFrom(model: Model, routes: readonly Route[]) {
  const solution = new Solution(model);
  model.vans.forEach(({ head, tail }, route) => {
    let last = head;
    routes[route]!.forEach((step, position, steps) => {
      if (step !== RELOAD) last = attach(solution, route, last, step);
      else if ((steps[position + 1] ?? RELOAD) !== RELOAD)
        last = attachReload(solution, route, last);
    });
    link(solution, route, last, tail);
    settle(solution, route, head, tail);
  });
  keepChanges(solution);
  return solution;
}
