// A problem as the search reads it: typed arrays over nodes, with every default filled in.
import { scheduleRoute } from '../route/schedule';
import type { Break, Problem } from '../types';
import { breakOf } from './problem';
import { arrangePlaces, copyRoads, END_OF_TIME, type Roads } from './roads';

/** A vehicle in the search. */
export interface Van {
  roads: Roads;
  /** Its index in the problem. */
  vehicle: number;
  /** The nodes that begin and finish its route. */
  head: number;
  tail: number;
  /** Capacity less what is already aboard. */
  room: number;
  pause: Break | undefined;
  locked: number[];
  /** The first van that differs from this one in nothing. */
  kind: number;
}

/** The stops are nodes 0 to `stopCount - 1`. Each van's head and tail follow. */
export interface Model {
  stopCount: number;
  nodeCount: number;
  placeCount: number;
  vans: Van[];
  roads: Roads[];
  place: Int32Array;
  opens: Float64Array;
  closes: Float64Array;
  service: Float64Array;
  load: Float64Array;
  isLocked: Uint8Array;
  /** The stops that the search may move. */
  freeStops: number[];
}

/** A vehicle that cannot drive between its locked stops gets no van, and so no more work. */
function buildVans(problem: Problem, places: Int32Array) {
  const roads: Roads[] = [];
  const kinds = new Map<string, number>();
  const vans: Van[] = [];
  problem.vehicles.forEach((vehicle, index) => {
    const {
      profile = 0,
      capacity = Infinity,
      aboard = 0,
      locked = [],
    } = vehicle;
    const { missingLegs, load } = scheduleRoute(problem, index, locked);
    if (missingLegs > 0) return;

    const description = JSON.stringify(vehicle);
    if (!kinds.has(description)) kinds.set(description, vans.length);
    roads[profile] ??= copyRoads(problem.profiles[profile]!, places);
    const head = problem.stops.length + 2 * vans.length;
    vans.push({
      roads: roads[profile],
      vehicle: index,
      head,
      tail: head + 1,
      room: Math.max(capacity, load) - aboard,
      pause: breakOf(vehicle),
      locked,
      kind: kinds.get(description)!,
    });
  });
  return vans;
}

/** Widens what the locked stops already overrun, so that they alone make a valid route. */
function acceptLockedStops(model: Model, problem: Problem, van: Van) {
  const { closes } = model;
  const { visits, end } = scheduleRoute(problem, van.vehicle, van.locked);
  for (const { stop, start } of visits) {
    closes[stop] = Math.max(closes[stop]!, start);
  }
  closes[van.tail] = Math.max(closes[van.tail]!, end);
}

export function buildModel(problem: Problem): Model {
  const { stops, vehicles } = problem;
  const places = arrangePlaces(problem);
  const renumbered = new Map<number | undefined, number>(
    Array.from(places, (place, index) => [place, index])
  );
  const vans = buildVans(problem, places);
  const ends = vans.flatMap(van => {
    const { start, end, hours: window } = vehicles[van.vehicle]!;
    return [start, end].map(place => ({ place, window, service: 0, load: 0 }));
  });
  const nodes = [...stops, ...ends];
  const dawn = Math.min(...vehicles.map(vehicle => vehicle.hours.from));
  const locked = new Set(vehicles.flatMap(vehicle => vehicle.locked ?? []));

  const model: Model = {
    stopCount: stops.length,
    nodeCount: nodes.length,
    placeCount: places.length + 1,
    vans,
    roads: [...new Set(vans.map(van => van.roads))],
    place: Int32Array.from(
      nodes,
      node => renumbered.get(node.place) ?? places.length
    ),
    opens: Float64Array.from(nodes, node => node.window?.from ?? dawn),
    closes: Float64Array.from(nodes, node =>
      Math.min(node.window?.to ?? Infinity, END_OF_TIME)
    ),
    service: Float64Array.from(nodes, node => node.service),
    load: Float64Array.from(nodes, node => node.load ?? 0),
    isLocked: Uint8Array.from(stops, (_, stop) => Number(locked.has(stop))),
    freeStops: [...stops.keys()].filter(stop => !locked.has(stop)),
  };
  for (const van of vans) acceptLockedStops(model, problem, van);
  return model;
}
