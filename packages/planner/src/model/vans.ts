// Vehicles as the search reads them.
import type { Break, Problem, Reload, Route } from '../types';
import { jobAt, NONE, type Jobs } from './jobs';
import { breakOf, hasLoad, loadedAtOf, missingSkills } from './problem';
import type { Network, Roads } from './roads';

export interface Van {
  roads: Roads;
  /** Its index in the problem. */
  vehicle: number;
  /** The nodes that begin and finish its route. */
  head: number;
  tail: number;
  /** When its hours begin. */
  freeFrom: number;
  /** When it left, if it has. */
  since: number | undefined;
  /** How long before its hours begin it was last loaded. */
  loadedBefore: number;
  break: Break | undefined;
  /** `Infinity` unless the hours would allow a longer day. */
  maxDuration: number;
  reload: Reload | undefined;
  locked: Route;
  /** By job: whether this van may not serve it. */
  barred: Uint8Array;
  /** The first van that differs from this one in nothing. */
  kind: number;
}

function barredJobs({ stops, vehicles }: Problem, jobs: Jobs, index: number) {
  const vehicle = vehicles[index]!;
  const barred = new Uint8Array(stops.length);
  stops.forEach((stop, node) => {
    const job = jobAt(jobs, node);
    const isBarred =
      jobs.boundTo[job] === NONE
        ? (stop.skills && missingSkills(vehicle, stop).length > 0) ||
          (vehicle.full && hasLoad(stop))
        : jobs.boundTo[job] !== index;
    if (isBarred) barred[job] = 1;
  });
  return barred;
}

/** `fleet` gives the vehicles to search with, and their locked stops. */
export function buildVans(
  problem: Problem,
  { depots, roads }: Network,
  jobs: Jobs,
  fleet: Map<number, Route>,
  firstEnd: number
) {
  const named = new Set(
    problem.stops.flatMap(stop => [stop.aboard, stop.preferredVehicle])
  );
  const firstOfKind = new Map<string | number, Van>();

  return Array.from(fleet, ([index, locked], route) => {
    const vehicle = problem.vehicles[index]!;
    const { hours, reload, underWay, maxDuration = Infinity } = vehicle;
    const description = named.has(index) ? index : JSON.stringify(vehicle);
    const twin = firstOfKind.get(description);
    const longestDay = hours.to - (underWay?.since ?? hours.from);
    const van: Van = {
      roads: roads[vehicle.profile ?? 0]!,
      vehicle: index,
      head: firstEnd + 2 * route,
      tail: firstEnd + 2 * route + 1,
      freeFrom: hours.from,
      since: underWay?.since,
      loadedBefore: hours.from - loadedAtOf(vehicle),
      break: breakOf(vehicle),
      maxDuration: maxDuration < longestDay ? maxDuration : Infinity,
      reload: reload && {
        place: depots.get(reload.place)!,
        duration: reload.duration,
      },
      locked,
      barred: twin?.barred ?? barredJobs(problem, jobs, index),
      kind: twin?.kind ?? route,
    };
    firstOfKind.set(description, twin ?? van);
    return van;
  });
}

/** Of all matches of a van and a job that is bound to none, the share that is barred. */
export function barredShareOf(vans: Van[], { boundTo, pickupOf }: Jobs) {
  const open = [...boundTo.keys()].filter(
    job => boundTo[job] === NONE && pickupOf[job] === NONE
  );
  let count = 0;
  for (const { barred } of vans) for (const job of open) count += barred[job]!;
  return count / (vans.length * open.length) || 0;
}
