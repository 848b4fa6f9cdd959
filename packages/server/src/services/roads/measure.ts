// Turns what the road network knows into whole matrices and routes, with
// straight lines, plainly marked, wherever it knows nothing.
import {
  emptyTable,
  emptyTrips,
  findStranded,
  joinLines,
  NO_ROAD,
  type RoadLeg,
  type RoadNetwork,
  type TableOptions,
  type WantedTrips,
} from '@vanward/region';
import type { MapArea, Point, Vehicle } from '@vanward/shared';
import { estimateMissingTrips, straightLeg, straightTrip } from './estimates';
import type { MeasuredRoute, MeasuredTrips, TravelMatrix } from './types';

export interface Coverage {
  network?: RoadNetwork;
  bounds?: MapArea['bounds'];
}

const contains = (
  [west, south, east, north]: MapArea['bounds'],
  { lat, lng }: Point
) => lng >= west && lng <= east && lat >= south && lat <= north;

/** Stops in a town that was never imported are not blamed for being off its roads. */
function doubtsAbout(
  { network, bounds }: Coverage,
  points: readonly Point[],
  stranded: number[]
) {
  const mapped =
    stranded.length < points.length ||
    points.some(point => bounds && contains(bounds, point));
  return network && mapped
    ? { offRoad: stranded, estimated: stranded.length * 2 >= points.length }
    : { offRoad: [], estimated: points.length > 0 };
}

export async function measureMatrix(
  coverage: Coverage,
  points: readonly Point[],
  vehicle: Vehicle,
  options?: TableOptions
): Promise<TravelMatrix> {
  const table =
    (await coverage.network?.table(points, vehicle, options)) ??
    emptyTable(points.length);
  const doubts = doubtsAbout(coverage, points, findStranded(table));
  estimateMissingTrips(table, points, vehicle);
  return { ...table, ...doubts };
}

export async function measureTrips(
  coverage: Coverage,
  points: readonly Point[],
  vehicle: Vehicle,
  wanted: WantedTrips
): Promise<MeasuredTrips> {
  const { seconds, metres } =
    (await coverage.network?.trips(points, vehicle, wanted)) ??
    emptyTrips(wanted);
  const hasRoad = new Uint8Array(points.length);
  for (let index = 0; index < seconds.length; index++) {
    const from = wanted.ends[2 * index]!;
    const to = wanted.ends[2 * index + 1]!;
    if (seconds[index] === NO_ROAD) {
      const trip = straightTrip(points[from]!, points[to]!, vehicle);
      seconds[index] = trip.durationS;
      metres[index] = trip.distanceM;
    } else hasRoad[from] = hasRoad[to] = 1;
  }
  const stranded = [...points.keys()].filter(point => !hasRoad[point]);
  const { estimated } = doubtsAbout(coverage, points, stranded);
  return { seconds, metres, estimated };
}

/** A leg that fails does not say which end is at fault; a table does. */
async function strandedOnRoute(
  network: RoadNetwork,
  points: readonly Point[],
  legs: (RoadLeg | undefined)[],
  vehicle: Vehicle
) {
  if (legs.length > 0 && legs.every(Boolean)) return [];
  return findStranded(await network.table(points, vehicle));
}

export async function measureRoute(
  coverage: Coverage,
  points: readonly Point[],
  vehicle: Vehicle
): Promise<MeasuredRoute> {
  const { network } = coverage;
  const byRoad = (await network?.legs(points, vehicle)) ?? [];
  const stranded = network
    ? await strandedOnRoute(network, points, byRoad, vehicle)
    : [];
  const legs = points
    .slice(1)
    .map(
      (to, index) => byRoad[index] ?? straightLeg(points[index]!, to, vehicle)
    );
  return {
    legs: legs.map(({ distanceM, durationS }) => ({ distanceM, durationS })),
    distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
    durationS: legs.reduce((sum, leg) => sum + leg.durationS, 0),
    polyline: joinLines(legs.map(leg => leg.line)),
    ...doubtsAbout(coverage, points, stranded),
  };
}
