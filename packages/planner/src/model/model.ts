// A problem as the search reads it: typed arrays over nodes, with every default filled in.
import { scheduleRoute } from '../route/schedule';
import type { Problem, Route } from '../types';
import { NONE, readJobs, type Jobs } from './jobs';
import { releaseOf, windowsOf, withWholePairs } from './problem';
import { END_OF_TIME, type Network, type Roads } from './roads';
import { readUnits, type Unit } from './units';
import { barredShareOf, buildVans, type Van } from './vans';

/**
 * The stops are nodes 0 to `stopCount - 1`. Then come nodes for reloads, if any van makes them,
 * and from `firstEnd` each van's head and tail.
 *
 * A reload node takes its place and duration from the van that uses it, and it and the heads open
 * as their trips are released. The solution in hand sets these, so a model serves one at a time.
 */
export class Model {
  readonly stopCount: number;
  readonly firstEnd: number;
  readonly nodeCount: number;
  readonly placeCount: number;
  readonly vans: Van[];
  readonly roads: Roads[];
  readonly jobs: Jobs;
  readonly units: Unit[];

  // By node.
  readonly place: Int32Array;
  readonly service: Float64Array;
  /** What the costs charge for reaching its door from elsewhere. */
  readonly toll: Float64Array;
  /** When its first window opens, and its last closes. */
  readonly opens: Float64Array;
  readonly closes: Float64Array;
  /** When each window but the last closes, and the next opens. */
  readonly gaps: (Float64Array | undefined)[];

  // By stop.
  readonly release: Float64Array;
  readonly preferredRoute: Int32Array;

  /** The stops at doors, each with its part of the cost of one visit. */
  readonly doorShares: { stop: number; share: number }[] = [];

  /** How often skills keep a van from a job. */
  readonly barredShare: number;
  readonly hasGaps: boolean;
  readonly hasPairs: boolean;
  readonly hasReleases: boolean;
  readonly hasReloads: boolean;
  readonly hasUnlikeVans: boolean;
  /** Whether some part of a route may be unable to move to another van. */
  readonly limitsSwaps: boolean;
  /** Whether every van is fullest as it sets out, so that a route's load is one sum. */
  readonly isLoadOneSum: boolean;

  /** A vehicle that cannot drive between its locked stops gets no van, and so no more work. */
  constructor(problem: Problem, network: Network) {
    const { stops, vehicles } = problem;
    const locked = vehicles.map(({ locked = [] }) =>
      withWholePairs(problem, locked)
    );
    const fleet = new Map(
      [...locked.entries()].filter(
        ([vehicle, route]) =>
          scheduleRoute(problem, vehicle, route).missingLegs === 0
      )
    );
    const used = vehicles.filter((_, vehicle) => fleet.has(vehicle));
    this.hasReloads = used.some(vehicle => vehicle.reload);
    this.stopCount = stops.length;
    // A stop follows each reload. One more node serves for trials, and one for a reload being added.
    this.firstEnd = this.hasReloads ? 2 * stops.length + 2 : stops.length;
    this.nodeCount = this.firstEnd + 2 * fleet.size;
    this.placeCount = network.size;
    this.jobs = readJobs(problem, locked, this.nodeCount);
    this.vans = buildVans(problem, network, this.jobs, fleet, this.firstEnd);
    this.roads = [...new Set(this.vans.map(van => van.roads))];
    this.units = readUnits(problem, used, this.nodeCount);

    const dawn = Math.min(...vehicles.map(vehicle => vehicle.hours.from));
    this.place = new Int32Array(this.nodeCount);
    this.service = new Float64Array(this.nodeCount);
    this.toll = new Float64Array(this.nodeCount);
    this.opens = new Float64Array(this.nodeCount).fill(dawn);
    this.closes = new Float64Array(this.nodeCount).fill(END_OF_TIME);
    this.gaps = Array.from({ length: this.nodeCount });
    this.release = Float64Array.from(stops, releaseOf);
    this.preferredRoute = new Int32Array(this.nodeCount).fill(NONE);
    this.readStops(problem, network);
    this.readEnds(problem, network);

    this.barredShare = barredShareOf(this.vans, this.jobs);
    this.hasUnlikeVans = this.vans.some(van => van.kind > 0);
    this.hasGaps = this.gaps.some(gaps => gaps);
    this.hasPairs = stops.some(stop => stop.drop !== undefined);
    this.hasReleases = this.release.some(time => time > -Infinity);
    this.limitsSwaps =
      this.hasPairs ||
      this.hasReloads ||
      this.vans.some(van => van.barred.includes(1));
    this.isLoadOneSum =
      !this.hasReloads &&
      used.every(vehicle => !vehicle.underWay) &&
      stops.every(({ pickup = [] }) => pickup.every(amount => amount === 0));
  }

  private readStops(
    { stops }: Problem,
    { stopPlaces, doors, doorCost }: Network
  ) {
    const routeOfVehicle = new Map<number | undefined, number>(
      this.vans.map((van, route) => [van.vehicle, route])
    );
    this.place.set(stopPlaces);
    stops.forEach((stop, node) => {
      this.service[node] = stop.service;
      this.preferredRoute[node] =
        routeOfVehicle.get(stop.preferredVehicle) ?? NONE;

      const windows = windowsOf(stop);
      if (windows.length === 0) return;
      this.opens[node] = windows[0]!.from;
      this.closes[node] = Math.min(windows.at(-1)!.to, END_OF_TIME);
      if (windows.length === 1) return;
      const times = windows.flatMap(({ from, to }) => [from, to]);
      this.gaps[node] = Float64Array.from(times.slice(1, -1));
    });
    for (const nodes of doors) {
      const share = doorCost / nodes.length;
      for (const stop of nodes) {
        this.toll[stop] = doorCost;
        this.doorShares.push({ stop, share });
      }
    }
  }

  private readEnds({ vehicles }: Problem, { depots }: Network) {
    for (const { vehicle, head, tail } of this.vans) {
      const { start, end, hours, underWay } = vehicles[vehicle]!;
      this.place[head] = depots.get(start)!;
      this.place[tail] = depots.get(end)!;
      this.opens[head] = this.opens[tail] = hours.from;
      this.closes[tail] = Math.min(hours.to, END_OF_TIME);
      // A van that has left cannot wait for a release.
      if (underWay) this.closes[head] = hours.from;
    }
  }
}

/** The jobs that no lock holds in place, the most urgent first. */
export function freeJobs({ stopCount, jobs }: Model) {
  const { isLocked, pickupOf, priority } = jobs;
  return Array.from({ length: stopCount }, (_, stop) => stop)
    .filter(stop => !isLocked[stop] && pickupOf[stop] === NONE)
    .sort((a, b) => priority[b]! - priority[a]!);
}

export function stopsOfJob({ jobs }: Model, job: number) {
  return jobs.dropOf[job] === NONE ? [job] : [job, jobs.dropOf[job]!];
}

/** From one route for each vehicle of the problem to one for each van. */
export const byVan = ({ vans }: Model, routes: readonly Route[]) =>
  vans.map(van => routes[van.vehicle]!);

/** And back. A vehicle without a van keeps its route in `others`. */
export function byVehicle(
  { vans }: Model,
  routes: readonly Route[],
  others: readonly Route[]
) {
  const all = [...others];
  vans.forEach((van, route) => (all[van.vehicle] = routes[route]!));
  return all;
}
