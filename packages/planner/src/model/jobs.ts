// Which stops form pairs, which may move, and what leaving each job out would lose.
import type { Problem, Route } from '../types';
import { stopsIn } from './problem';

/** No node, route or vehicle. */
export const NONE = -1;

/** A job goes by its first stop. */
export interface Jobs {
  /** By node: the other stop of its pair, seen from the pickup and from the drop. */
  dropOf: Int32Array;
  pickupOf: Int32Array;
  isLocked: Uint8Array;
  /** By job: the only vehicle that may serve it. */
  boundTo: Int32Array;
  /** By job: once planned, it stays planned. */
  isRequired: Uint8Array;
  priority: Float64Array;
  /** By job: how many stops it counts for when left out. A step of priority outweighs all the stops. */
  worth: Float64Array;
}

export const jobAt = ({ pickupOf }: Jobs, stop: number) =>
  pickupOf[stop] === NONE ? stop : pickupOf[stop]!;

/** `ordered` holds, for each vehicle, the locked stops that keep their order. */
export function readJobs(
  { stops, vehicles }: Problem,
  ordered: Route[],
  nodeCount: number
): Jobs {
  const jobs = {
    dropOf: new Int32Array(nodeCount).fill(NONE),
    pickupOf: new Int32Array(nodeCount).fill(NONE),
    isLocked: new Uint8Array(nodeCount),
    boundTo: new Int32Array(stops.length).fill(NONE),
    isRequired: new Uint8Array(stops.length),
    priority: new Float64Array(stops.length),
    worth: new Float64Array(stops.length),
  };
  const { dropOf, pickupOf, priority } = jobs;

  const bind = (stop: number, vehicle: number) => {
    jobs.boundTo[jobAt(jobs, stop)] = vehicle;
    jobs.isRequired[jobAt(jobs, stop)] = 1;
  };

  stops.forEach(({ drop }, pickup) => {
    if (drop === undefined) return;
    dropOf[pickup] = drop;
    pickupOf[drop] = pickup;
  });
  stops.forEach((stop, index) => {
    const job = jobAt(jobs, index);
    if (stop.aboard !== undefined) bind(index, stop.aboard);
    if (stop.required) jobs.isRequired[job] = 1;
    priority[job] = Math.max(priority[job]!, stop.priority ?? 0);
    const size = dropOf[job] === NONE ? 1 : 2;
    jobs.worth[job] = size + priority[job]! * stops.length;
  });
  vehicles.forEach(({ locked = [] }, vehicle) => {
    for (const stop of stopsIn(locked)) bind(stop, vehicle);
  });
  for (const stop of stopsIn(ordered.flat())) jobs.isLocked[stop] = 1;
  return jobs;
}
