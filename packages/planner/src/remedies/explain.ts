// Why each job was left out, and the gentlest changes that would fit it.
import { openRoutes } from '../fleet/fill';
import { byVan, Model } from '../model/model';
import { jobOf, releaseOf, windowsOf } from '../model/problem';
import type { Network } from '../model/roads';
import { scheduleRoute } from '../route/schedule';
import type { Search } from '../search/search';
import { place } from '../search/state/moves';
import { readRoute, undoChanges } from '../search/state/solution';
import { bestOffer } from '../search/steps/recreate';
import type { Problem, Route } from '../types';
import { changesNeeded, type Change } from './changes';
import {
  lacksSkills,
  NO_RELEASE,
  relax,
  STAGES,
  type Relaxation,
} from './relaxations';

export type Cause =
  | 'skills'
  | 'load'
  | 'window'
  | 'hours'
  | 'longest-day'
  | 'release'
  | 'no-road';

export interface Unplanned {
  /** One stop, or a pickup and its drop. */
  stops: number[];
  cause: Cause;
  /** With these the job fits, and the rest of the plan stands. Null if none would do before the horizon. */
  changes: Change[] | null;
  /** The vehicle that would then serve it. */
  vehicle: number | null;
}

/** The plan under each relaxation, opened when a job first needs it. */
class Remedies {
  private readonly opened = new Map<Relaxation, [Problem, Search]>();

  constructor(
    private readonly problem: Problem,
    private readonly network: Network,
    private readonly routes: Route[],
    private readonly jobs: number[][]
  ) {}

  fits(job: number[], relaxation: Relaxation) {
    return bestOffer(this.open(relaxation)[1], job[0]!) !== null;
  }

  gentlestFor(job: number[]) {
    const stage = STAGES.find(stage => this.fits(job, stage.at(-1)!));
    for (const relaxation of stage ?? []) {
      const [relaxed, search] = this.open(relaxation);
      const offer = bestOffer(search, job[0]!);
      if (!offer) continue;
      const { model, solution } = search;
      const van = solution.routeOf[offer.after]!;
      place(solution, offer);
      const route = readRoute(model, solution.next, van);
      undoChanges(solution);
      const { vehicle } = model.vans[van]!;
      const changes = changesNeeded(this.problem, relaxed, vehicle, route, job);
      return { changes, vehicle };
    }
    return { changes: null, vehicle: null };
  }

  private open(relaxation: Relaxation) {
    if (!this.opened.has(relaxation)) {
      const relaxed = relax(this.problem, relaxation, this.routes, this.jobs);
      const model = new Model(relaxed, this.network);
      this.opened.set(relaxation, [
        relaxed,
        openRoutes(model, byVan(model, this.routes)),
      ]);
    }
    return this.opened.get(relaxation)!;
  }
}

function hasRoad(problem: Problem, job: number[]) {
  return problem.vehicles.some(
    (_, vehicle) => scheduleRoute(problem, vehicle, job).missingLegs === 0
  );
}

function opensAfterHours({ stops, vehicles }: Problem, job: number[]) {
  const opens = Math.max(
    ...job.map(stop => windowsOf(stops[stop]!)[0]?.from ?? -Infinity)
  );
  return vehicles.every(({ hours }) => opens > hours.to);
}

function causeOf(
  problem: Problem,
  remedies: Remedies,
  job: number[],
  changes: Change[] | null
): Cause {
  const needs = (...kinds: Change['kind'][]) =>
    changes?.some(({ kind }) => kinds.includes(kind));
  const hasRelease = job.some(
    stop => releaseOf(problem.stops[stop]!) > -Infinity
  );
  if (problem.vehicles.length === 0) return 'hours';
  if (!changes && !hasRoad(problem, job)) return 'no-road';
  if (needs('skills') || lacksSkills(problem, job)) return 'skills';
  if (needs('release') || (hasRelease && remedies.fits(job, NO_RELEASE)))
    return 'release';
  if (needs('reloads', 'capacity')) return 'load';
  if (needs('window') || opensAfterHours(problem, job)) return 'window';
  return needs('longest-day') && !needs('hours') ? 'longest-day' : 'hours';
}

/** `routes` are valid, one for each vehicle, and `absent` holds the first stop of each job that they lack. */
export function explain(
  problem: Problem,
  network: Network,
  routes: Route[],
  absent: number[]
): Unplanned[] {
  const jobs = absent
    .toSorted((a, b) => a - b)
    .map(stop => jobOf(problem, stop));
  const remedies = new Remedies(problem, network, routes, jobs);
  return jobs.map(stops => {
    const { changes, vehicle } = remedies.gentlestFor(stops);
    const cause = causeOf(problem, remedies, stops, changes);
    return { stops, cause, changes, vehicle };
  });
}
