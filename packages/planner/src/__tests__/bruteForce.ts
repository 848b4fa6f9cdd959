// Tries every route and every plan, and judges them by the evaluator.
import type { Problem, Route, Vehicle } from '../types';
import { costOf, isValid, jobsOf, legsOf, RELOAD, total } from './evaluator';

const withStepAnywhere = (route: Route, step: number) =>
  [...route.keys(), route.length].map(position =>
    route.toSpliced(position, 0, step)
  );

/** The route with the job in every place, and with a reload just before or after the whole job. */
export function withJobAnywhere(
  problem: Problem,
  index: number,
  route: Route,
  job: number[]
) {
  const { reload, underWay } = problem.vehicles[index];
  const apart = job
    .reduce(
      (routes, stop) => routes.flatMap(other => withStepAnywhere(other, stop)),
      [route]
    )
    .filter(other => other.indexOf(job[0]) <= other.indexOf(job.at(-1)));
  if (!reload) return apart;
  const reloading = [...route.keys(), route.length]
    .flatMap(position => [
      route.toSpliced(position, 0, RELOAD, ...job),
      route.toSpliced(position, 0, ...job, RELOAD),
    ])
    .filter(other => underWay || other[0] !== RELOAD);
  return [...apart, ...reloading];
}

export const everyOrder = (stops: number[]) =>
  stops.reduce(
    (orders, stop) => orders.flatMap(order => withStepAnywhere(order, stop)),
    [[]] as number[][]
  );

function everyRoute({ reload, underWay }: Vehicle, stops: number[]) {
  const reloadsBefore = (routes: number[][], stop: number, position: number) =>
    routes.flatMap(route =>
      reload && (position > 0 || underWay)
        ? [
            [...route, stop],
            [...route, RELOAD, stop],
          ]
        : [[...route, stop]]
    );
  return everyOrder(stops).flatMap(order => order.reduce(reloadsBefore, [[]]));
}

/** The priority of the jobs that are served, the number of their stops, and the cost. */
export function scoreOf(problem: Problem, routes: Route[]) {
  const served = jobsOf(problem).filter(job => routes.flat().includes(job[0]));
  return {
    priority: total(
      served.map(job =>
        Math.max(...job.map(stop => problem.stops[stop].priority ?? 0))
      )
    ),
    stops: served.flat().length,
    cost: costOf(problem, routes),
  };
}

/** The score of the best valid plan. */
export function bruteForce(problem: Problem) {
  const { vehicles } = problem;
  const cheapest = new Map<string, number[] | undefined>();
  function cheapestRoute(stops: number[], index: number) {
    const key = `${index} ${stops}`;
    const cost = (route: Route) =>
      total(legsOf(problem, index, route, 'costs'));
    if (!cheapest.has(key)) {
      const valid = everyRoute(vehicles[index], stops).filter(route =>
        isValid(problem, index, route)
      );
      cheapest.set(key, valid.sort((a, b) => cost(a) - cost(b))[0]);
    }
    return cheapest.get(key);
  }
  return jobsOf(problem)
    .reduce(
      (splits, job) =>
        splits.flatMap(split => [
          split,
          ...split.map((stops, index) => split.with(index, [...stops, ...job])),
        ]),
      [vehicles.map(() => [] as number[])]
    )
    .map(split => split.map(cheapestRoute))
    .filter(routes => routes.every(route => route))
    .map(routes => scoreOf(problem, routes))
    .sort(
      (a, b) => b.priority - a.priority || b.stops - a.stops || a.cost - b.cost
    )[0];
}
