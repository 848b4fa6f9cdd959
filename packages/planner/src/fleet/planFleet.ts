// Shares jobs among vehicles and orders them, within every limit.
import { checkProblem } from '../model/checkProblem';
import { byVan, byVehicle, freeJobs, Model } from '../model/model';
import { copyNetwork } from '../model/roads';
import { explain, type Unplanned } from '../remedies/explain';
import { Meter } from '../search/budget';
import type { Budget, Problem, Route, Watcher } from '../types';
import { absentFrom } from './fill';
import { withDoorsWeighed } from './goals';
import { placeRequired } from './required';
import { searchFleet } from './searchFleet';
import { tolerate } from './tolerate';

export interface Plan {
  /** One for each vehicle, with its locked stops. */
  routes: Route[];
  unplanned: Unplanned[];
  /** Of two plans for one problem, the one with the lower price is the better. */
  price: number;
}

export function planFleet(
  asked: Problem,
  budget: Budget,
  watcher?: Watcher
): Plan {
  const meter = new Meter(budget);
  checkProblem(asked);
  const network = copyNetwork(withDoorsWeighed(asked));
  const required = placeRequired(asked, network, meter);
  const problem = tolerate(asked, required);
  const model = new Model(problem, network);
  const jobs = freeJobs(model);

  const effort = { meter, seed: budget.seed, watcher };
  const found = searchFleet(
    problem,
    model,
    byVan(model, required),
    jobs,
    effort
  );
  const routes = byVehicle(model, found.routes, required);
  const unplanned = explain(problem, network, routes, absentFrom(routes, jobs));
  return { routes, unplanned, price: found.price };
}
