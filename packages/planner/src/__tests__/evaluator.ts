// A second, plain reading of the planner's rules. It shares no code with the planner.
import type { Problem, Vehicle } from '../types';

function simulate(
  problem: Problem,
  index: number,
  order: number[],
  breakLeg: number
) {
  const vehicle = problem.vehicles[index];
  const {
    durations,
    distances,
    costs = durations,
  } = problem.profiles[vehicle.profile ?? 0];
  const stops = order.map(stop => problem.stops[stop]);
  const places = [vehicle.start, ...stops.map(stop => stop.place), vehicle.end];
  const run = {
    cost: 0,
    distance: 0,
    starts: [] as number[],
    end: vehicle.hours.from,
  };
  for (let leg = 0; order.length > 0 && leg <= order.length; leg++) {
    const cell = places[leg] * Math.sqrt(durations.length) + places[leg + 1];
    let driving = durations[cell] ?? 0;
    run.cost += costs[cell] ?? 0;
    run.distance += distances[cell] ?? 0;
    if (leg === breakLeg) {
      const { window, duration } = vehicle.break;
      if (run.end > window.to) return [];
      const untilBreak = Math.max(0, window.from - run.end);
      driving = Math.max(0, driving - untilBreak);
      run.end += untilBreak + duration;
    }
    run.end += driving;
    if (leg === order.length) break;
    run.starts.push(Math.max(run.end, stops[leg].window?.from ?? -Infinity));
    run.end = run.starts[leg] + stops[leg].service;
  }
  return [run];
}

export const isBreakDue = ({ break: pause, hours }: Vehicle) =>
  pause &&
  pause.window.to >= hours.from &&
  Math.max(pause.window.from, hours.from) + pause.duration <= hours.to;

/** The route as driven with the break on each leg that allows it. */
export function runsOf(problem: Problem, index: number, order: number[]) {
  const legs = isBreakDue(problem.vehicles[index])
    ? [...order.keys(), order.length]
    : [-1];
  return legs.flatMap(leg => simulate(problem, index, order, leg));
}

export function isValid(problem: Problem, index: number, order: number[]) {
  const { capacity = Infinity, aboard = 0, hours } = problem.vehicles[index];
  const stops = order.map(stop => problem.stops[stop]);
  const within = (value: number, limit = Infinity) => value < limit + 1e-5;
  return (
    within(
      stops.reduce((load, stop) => load + (stop.load ?? 0), aboard),
      capacity
    ) &&
    runsOf(problem, index, order).some(
      ({ starts, end }) =>
        within(end, hours.to) &&
        starts.every((start, i) => within(start, stops[i].window?.to))
    )
  );
}

export const costOf = (problem: Problem, routes: number[][]) =>
  routes.reduce(
    (cost, order, index) => cost + runsOf(problem, index, order)[0].cost,
    0
  );

export const withStopAnywhere = (order: number[], stop: number) =>
  [...order.keys(), order.length].map(position =>
    order.toSpliced(position, 0, stop)
  );

export const everyOrder = (stops: number[]) =>
  stops.reduce(
    (orders, stop) => orders.flatMap(order => withStopAnywhere(order, stop)),
    [[]] as number[][]
  );

/** The most stops that any valid plan serves, and the least cost of doing so. */
export function bruteForce(problem: Problem) {
  let plans = [problem.vehicles.map(() => [] as number[])];
  for (const stop of problem.stops.keys()) {
    plans = plans.flatMap(routes => [
      routes,
      ...routes.flatMap((route, index) =>
        withStopAnywhere(route, stop).map(order => routes.with(index, order))
      ),
    ]);
  }
  return plans
    .filter(routes =>
      routes.every((order, index) => isValid(problem, index, order))
    )
    .map(routes => ({
      served: routes.flat().length,
      cost: costOf(problem, routes),
    }))
    .sort((a, b) => b.served - a.served || a.cost - b.cost)[0];
}
