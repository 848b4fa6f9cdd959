// The three questions that we put to Valhalla, and the parts of its answers that we use.
import polyline from '@mapbox/polyline';
import type { EngineReply, RoadEngine } from './engine/types';
import { lineThrough } from './lines';
import type { RoadLeg, RoadPoint, RoadVehicle, Trip } from './types';

/** A stop further than this from any road that the vehicle may use is off the roads. */
const MAX_WALK_M = 500;
/** Just over the distance from which Valhalla moves a spot on a road to a junction. */
const SAME_ROAD_M = 6;
const COSTINGS = {
  car: { costing: 'auto' },
  // A delivery lorry, in tonnes and metres. Valhalla's own truck is articulated.
  truck: {
    costing: 'truck',
    weight: 7.49,
    axle_load: 5,
    height: 3.4,
    width: 2.4,
    length: 8,
  },
  bicycle: { costing: 'bicycle' },
};
/** Too far apart, unconnected regions, no road nearby, and no path. */
const NO_WAY_CODES = [154, 170, 171, 442];

/**
 * With a departure time Valhalla searches forwards only, as it does for a table, so the two agree.
 * Its usual search from both ends sometimes returns a long detour. Any weekday morning will do.
 */
const DEPARTURE = { type: 1, value: '2027-01-08T10:00' };

interface LegAnswer {
  /** Kilometres and seconds. */
  summary: { length: number; time: number };
  /** A polyline of precision 6. */
  shape: string;
}

/** Seconds and kilometres, a row for each source. */
interface MatrixAnswer {
  durations: (number | null)[][];
  distances: (number | null)[][];
}

/** A spot on a road near a point. Only a verbose answer says how many roads lead to and from it, up to 50. */
interface Kerb {
  correlated_lat: number;
  correlated_lon: number;
  distance: number;
  inbound_reach: number;
  outbound_reach: number;
}

/** Points within about 10 cm of each other count as one. */
export const pointKey = ({ lat, lng }: RoadPoint) =>
  `${lat.toFixed(6)},${lng.toFixed(6)}`;

const clamp = (value: number, limit: number) =>
  Math.max(-limit, Math.min(limit, value));

/** Valhalla's grid of tiles ends just short of the poles and the date line. */
const toLocation = ({ lat, lng, onRoad }: RoadPoint) => ({
  lat: clamp(lat, 89),
  lon: clamp(lng, 179.9999),
  search_cutoff: onRoad ? SAME_ROAD_M : MAX_WALK_M,
});

function travelBy(vehicle: RoadVehicle) {
  const { costing, ...size } = COSTINGS[vehicle];
  // Valhalla would add ten minutes at every border, open or not.
  return {
    costing,
    costing_options: { [costing]: { ...size, country_crossing_cost: 0 } },
  };
}

function answerOf<Answer>(reply: EngineReply): Answer {
  if ('answer' in reply) return reply.answer as Answer;
  throw new Error(`The road engine refused: ${reply.refusal.message}`);
}

const placeOf = (kerb: Kerb) => ({
  lat: kerb.correlated_lat,
  lng: kerb.correlated_lon,
  onRoad: true,
});
const reachOf = (kerb: Kerb) =>
  Math.min(kerb.inbound_reach, kerb.outbound_reach);
const bestJoinedFirst = (a: Kerb, b: Kerb) =>
  reachOf(b) - reachOf(a) || a.distance - b.distance;

/**
 * For each point, the place to ask about, or false without a road nearby. Beside a gated or cut-off road
 * Valhalla has two roads to choose from, and a table and a leg would choose differently, so one is chosen here.
 */
export async function askPlaces(
  engine: RoadEngine,
  points: readonly RoadPoint[],
  vehicle: RoadVehicle
): Promise<(RoadPoint | false)[]> {
  async function locate(some: readonly RoadPoint[], verbose: boolean) {
    if (some.length === 0) return new Map<RoadPoint, Kerb[]>();
    const request = {
      ...travelBy(vehicle),
      locations: some.map(toLocation),
      verbose,
    };
    const found = answerOf<{ edges: Kerb[] | null }[]>(
      await engine.ask({ action: 'locate', request })
    );
    return new Map(
      found.map(({ edges }, index) => [some[index]!, edges ?? []])
    );
  }
  const kerbs = await locate(points, false);
  const spotCount = (point: RoadPoint) =>
    new Set(kerbs.get(point)!.map(placeOf).map(pointKey)).size;
  const choices = await locate(
    points.filter(point => spotCount(point) > 1),
    true
  );
  return points.map(point => {
    const chosen = choices.get(point)?.sort(bestJoinedFirst)[0];
    return chosen
      ? placeOf(chosen)
      : spotCount(point) > 0 && { lat: point.lat, lng: point.lng };
  });
}

/** Gives the way to look up each trip, which is undefined where no road joins the two. */
export async function askMatrix(
  engine: RoadEngine,
  block: { sources: RoadPoint[]; targets: RoadPoint[]; bulk?: boolean },
  vehicle: RoadVehicle
) {
  const request = {
    ...travelBy(vehicle),
    sources: block.sources.map(toLocation),
    targets: block.targets.map(toLocation),
    verbose: false,
  };
  const reply = await engine.ask({ action: 'matrix', request }, block.bulk);
  const { durations, distances } = answerOf<{
    sources_to_targets: MatrixAnswer;
  }>(reply).sources_to_targets;
  return (source: number, target: number): Trip | undefined => {
    const durationS = durations[source]![target];
    // Where it found no way, Valhalla leaves the previous row's distance behind.
    if (typeof durationS !== 'number') return undefined;
    return {
      durationS,
      distanceM: Math.round(distances[source]![target]! * 1000),
    };
  };
}

/** Undefined where no road joins the two. */
export async function askLeg(
  engine: RoadEngine,
  ends: readonly RoadPoint[],
  vehicle: RoadVehicle
): Promise<RoadLeg | undefined> {
  const request = {
    ...travelBy(vehicle),
    locations: ends.map(toLocation),
    directions_type: 'none',
    date_time: DEPARTURE,
  };
  const reply = await engine.ask({ action: 'route', request });
  if ('refusal' in reply && NO_WAY_CODES.includes(reply.refusal.code ?? 0))
    return undefined;
  const { trip } = answerOf<{ trip: { legs: [LegAnswer] } }>(reply);
  const [{ summary, shape }] = trip.legs;
  return {
    distanceM: Math.round(summary.length * 1000),
    durationS: Math.floor(summary.time),
    line: lineThrough(polyline.decode(shape, 6)),
  };
}
