// The search's own copy of the matrices: finite, and laid out for the processor's cache.
import type { Matrix, Problem, Profile, Vehicle } from '../types';
import { groupIntoVisits } from './doors';

export interface Roads {
  durations: Matrix;
  costs: Matrix;
  /** The costs transposed, so that the legs into one place lie together too. */
  costsInto: Matrix;
  /** Whether a leg costs its duration, and any toll at its end. */
  isCostTime: boolean;
  /** The cost of the dearest leg that has a road. */
  dearest: number;
}

/** The roads of a problem, which every model of it shares. */
export interface Network {
  /** How many places the search has. Stops that cannot share a visit have one each, and open route ends share the last. */
  size: number;
  /** The search's number for each depot and for an open end, and then by stop. */
  depots: Map<number | undefined, number>;
  stopPlaces: Int32Array;
  /** By profile. */
  roads: Roads[];
  /** The stops of each place that has several, and is no depot. */
  doors: number[][];
  /** What the costs charge for reaching a door from elsewhere. */
  doorCost: number;
}

/** Later than any real time, yet small enough for sums with it to stay exact. */
export const END_OF_TIME = 2 ** 36;

/** So long that a route with such a leg always overruns. */
const NO_ROAD = 4 * END_OF_TIME;

const depotsOf = (vehicles: Vehicle[]) =>
  vehicles
    .flatMap(van => [
      van.start,
      van.end,
      van.reload?.place,
      van.possibleReload?.place,
    ])
    .filter(place => place !== undefined);

/** The places in use, each followed by the nearest one left, so that neighbours lie together. */
function arrangePlaces({ profiles, stops, vehicles }: Problem) {
  const used = new Set([
    ...stops.map(stop => stop.place),
    ...depotsOf(vehicles),
  ]);
  const places = Int32Array.from(used);
  for (let last = 0; last < places.length - 1; last++) {
    bringNearestNext(profiles[0]!.durations, places, last);
  }
  return places;
}

function bringNearestNext(matrix: Matrix, places: Int32Array, last: number) {
  const row = (places[last]! * Math.sqrt(matrix.length)) | 0;
  let nearest = last + 1;
  let least = Infinity;
  for (let i = nearest; i < places.length; i++) {
    const travel = matrix[row + places[i]!]!;
    if (travel >= least) continue;
    least = travel;
    nearest = i;
  }
  [places[last + 1], places[nearest]] = [places[nearest]!, places[last + 1]!];
}

function fitsSinglePrecision(matrix: Matrix) {
  if (matrix instanceof Float32Array) return true;
  for (let cell = 0; cell < matrix.length; cell++) {
    if (Math.fround(matrix[cell]!) !== matrix[cell]) return false;
  }
  return true;
}

/** Copies the rows and columns of `places`, then adds a last place for open route ends. */
function copyMatrix(matrix: Matrix, places: Int32Array) {
  const width = Math.sqrt(matrix.length) | 0;
  const size = places.length + 1;
  const Cells = fitsSinglePrecision(matrix) ? Float32Array : Float64Array;
  const copy = new Cells(size * size);
  places.forEach((place, from) => {
    for (let to = 0; to < places.length; to++) {
      const value = matrix[place * width + places[to]!]!;
      copy[from * size + to] = value < NO_ROAD ? value : NO_ROAD;
    }
  });
  return copy;
}

/** A symmetric matrix is its own transpose, and is not copied. */
function transpose(matrix: Matrix, size: number) {
  let result = matrix;
  for (let from = 0; from < size; from++) {
    for (let to = 0; to < from; to++) {
      const out = matrix[from * size + to]!;
      const back = matrix[to * size + from]!;
      if (out === back) continue;
      if (result === matrix) result = matrix.slice();
      result[from * size + to] = back;
      result[to * size + from] = out;
    }
  }
  return result;
}

function dearestIn(costs: Matrix) {
  let dearest = 0;
  for (let cell = 0; cell < costs.length; cell++) {
    const cost = costs[cell]!;
    if (cost > dearest && cost < NO_ROAD) dearest = cost;
  }
  return dearest;
}

/** The search's places in order, each with its place in the problem. */
function listSites(problem: Problem) {
  const { stops, vehicles, doorCost } = problem;
  const depots = new Set(depotsOf(vehicles));
  const stopsAt = new Map(
    Array.from(arrangePlaces(problem), place => [place, [] as number[]])
  );
  stops.forEach(({ place }, stop) => stopsAt.get(place)!.push(stop));
  return [...stopsAt].flatMap(([place, here]) =>
    doorCost && !depots.has(place)
      ? groupIntoVisits(problem, here).map(stops => ({
          place,
          stops,
          isDoor: stops.length > 1,
        }))
      : { place, stops: here, isDoor: false }
  );
}

/** Each arrival at a door from elsewhere pays, so that one visit is cheaper than two. */
function chargeAtDoors(costs: Matrix, doors: number[], doorCost: number) {
  const size = Math.sqrt(costs.length);
  for (let from = 0; from < size; from++) {
    for (const door of doors) {
      if (door !== from) costs[from * size + door]! += doorCost;
    }
  }
  return costs;
}

export function copyNetwork(problem: Problem): Network {
  const { doorCost = 0 } = problem;
  const sites = listSites(problem);
  const order = Int32Array.from(sites, site => site.place);
  const size = sites.length + 1;
  const depots: Network['depots'] = new Map([[undefined, sites.length]]);
  for (const place of depotsOf(problem.vehicles))
    depots.set(place, order.indexOf(place));
  const stopPlaces = new Int32Array(problem.stops.length);
  sites.forEach((site, index) => {
    for (const stop of site.stops) stopPlaces[stop] = index;
  });
  const doors = [...sites.keys()].filter(index => sites[index]!.isDoor);

  function copyRoads(profile: Profile): Roads {
    const durations = copyMatrix(profile.durations, order);
    const plain = profile.costs ?? profile.durations;
    const isCostTime = plain === profile.durations;
    const costs =
      isCostTime && doors.length === 0
        ? durations
        : chargeAtDoors(copyMatrix(plain, order), doors, doorCost);
    const costsInto = transpose(costs, size);
    return {
      durations,
      costs,
      costsInto,
      isCostTime,
      dearest: dearestIn(costs),
    };
  }
  return {
    size,
    depots,
    stopPlaces,
    roads: problem.profiles.map(copyRoads),
    doors: doors.map(index => sites[index]!.stops),
    doorCost,
  };
}
