// The three questions that we put to Valhalla, and the parts of its answers that we use.
import polyline from '@mapbox/polyline';
import { lineThrough } from '../lines';
import { MAX_WALK_M, type RoadLeg, type RoadPoint, type Trip } from '../types';
import { VEHICLE_SIZES, type RoadVehicle, type VehicleSize } from '../vehicles';
import type { AskOptions, EngineReply, RoadEngine } from './types';

/** Just over the distance from which Valhalla moves a spot on a road to a junction. */
const SAME_ROAD_M = 6;
const COSTINGS = { car: 'auto', truck: 'truck', bicycle: 'bicycle' };
const ROADS_WITH_DOORS = {
  max_road_class: 'trunk',
  exclude_ramp: true,
  exclude_tunnel: true,
  exclude_bridge: true,
  exclude_ferry: true,
};
/** A lorry cannot turn round on a main road, so it pulls up with the door at its kerb. */
const LORRY_PARKING = {
  preferred_side: 'same',
  street_side_cutoff: 'secondary',
};
const UNCONNECTED = 170;
/** Too far apart, unconnected regions, no road nearby, and no path. */
const NO_WAY_CODES = [154, UNCONNECTED, 171, 442];

/**
 * With a departure time Valhalla searches forwards only, as it does for a table, so the two agree.
 * Its usual search from both ends sometimes returns a long detour. Any weekday morning will do.
 */
const DEPARTURE = { type: 1, value: '2027-01-08T10:00' };

/** A point, as Valhalla is to look for its road. */
export interface Place extends RoadPoint {
  /** It lies on its road, so no other is looked for. */
  onRoad?: boolean;
}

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
export const pointKey = ({ lat, lng, underWay = false }: RoadPoint) =>
  `${lat.toFixed(6)},${lng.toFixed(6)},${underWay}`;

export function split<Item>(items: Item[], parts: number): Item[][] {
  const edge = (part: number) => Math.round((items.length * part) / parts);
  return Array.from({ length: parts }, (_, part) =>
    items.slice(edge(part), edge(part + 1))
  ).filter(slice => slice.length > 0);
}

const clamp = (value: number, limit: number) =>
  Math.max(-limit, Math.min(limit, value));

/** Valhalla's grid of tiles ends just short of the poles and the date line. */
const toLocations = (places: readonly Place[], vehicle: RoadVehicle) =>
  places.map(({ lat, lng, onRoad, underWay }) => ({
    lat: clamp(lat, 89),
    lon: clamp(lng, 179.9999),
    search_cutoff: onRoad ? SAME_ROAD_M : MAX_WALK_M,
    ...(!underWay && { search_filter: ROADS_WITH_DOORS }),
    ...(vehicle === 'truck' && LORRY_PARKING),
  }));

function travelBy(vehicle: RoadVehicle) {
  const costing = COSTINGS[vehicle];
  const { axleLoad, axles, ...size }: Partial<VehicleSize> =
    VEHICLE_SIZES[vehicle];
  const options = {
    ...size,
    axle_load: axleLoad,
    axle_count: axles,
    // Valhalla would add ten minutes at every border, open or not.
    country_crossing_cost: 0,
  };
  return { costing, costing_options: { [costing]: options } };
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
): Promise<(Place | false)[]> {
  if (points.length === 0) return [];
  async function locate(some: readonly RoadPoint[], verbose: boolean) {
    if (some.length === 0) return new Map<RoadPoint, Kerb[]>();
    const request = {
      ...travelBy(vehicle),
      locations: toLocations(some, vehicle),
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
  const lacksRoadWithDoors = (point: RoadPoint) =>
    !point.underWay && spotCount(point) === 0;
  const choices = await locate(
    points.filter(point => spotCount(point) > 1),
    true
  );
  const anyRoad = await askPlaces(
    engine,
    points
      .filter(lacksRoadWithDoors)
      .map(({ lat, lng }) => ({ lat, lng, underWay: true })),
    vehicle
  );
  return points.map(point => {
    if (lacksRoadWithDoors(point)) return anyRoad.shift()!;
    const { lat, lng, underWay } = point;
    const chosen = choices.get(point)?.sort(bestJoinedFirst)[0];
    return (
      spotCount(point) > 0 && {
        lat,
        lng,
        underWay,
        ...(chosen && placeOf(chosen)),
      }
    );
  });
}

/** A row for each source, with nothing where no road joins the two. */
export async function askMatrix(
  engine: RoadEngine,
  { sources, targets }: { sources: Place[]; targets: Place[] },
  vehicle: RoadVehicle,
  options?: AskOptions
): Promise<(Trip | undefined)[][]> {
  const request = {
    ...travelBy(vehicle),
    sources: toLocations(sources, vehicle),
    targets: toLocations(targets, vehicle),
    verbose: false,
  };
  const reply = await engine.ask({ action: 'matrix', request }, options);
  // A stock server refuses the whole question for one stop on an island, so it is asked again in halves.
  if ('refusal' in reply && reply.refusal.code === UNCONNECTED) {
    if (sources.length * targets.length === 1) return [[undefined]];
    const halves =
      sources.length > 1
        ? split(sources, 2).map(half => ({ sources: half, targets }))
        : split(targets, 2).map(half => ({ sources, targets: half }));
    const rows = [];
    for (const half of halves)
      rows.push(...(await askMatrix(engine, half, vehicle, options)));
    return sources.length > 1 ? rows : [rows.flat()];
  }
  const { durations, distances } = answerOf<{
    sources_to_targets: MatrixAnswer;
  }>(reply).sources_to_targets;
  // Where it found no way, Valhalla leaves the previous row's distance behind.
  return durations.map((row, source) =>
    row.map((durationS, target) =>
      durationS === null
        ? undefined
        : {
            durationS,
            distanceM: Math.round(distances[source]![target]! * 1000),
          }
    )
  );
}

export interface Spoke {
  out?: Trip;
  back?: Trip;
}

/** The trips from the hub to each of the others and back. They take two searches, however many the others. */
export async function askSpokes(
  engine: RoadEngine,
  { hub, others }: { hub: Place; others: Place[] },
  vehicle: RoadVehicle,
  options?: AskOptions
): Promise<Spoke[]> {
  const spokes = [];
  for (const rim of split(others, Math.ceil(others.length / engine.maxPairs))) {
    const [[out], back] = await Promise.all([
      askMatrix(engine, { sources: [hub], targets: rim }, vehicle, options),
      askMatrix(engine, { sources: rim, targets: [hub] }, vehicle, options),
    ]);
    spokes.push(rim.map((_, at) => ({ out: out![at], back: back[at]![0] })));
  }
  return spokes.flat();
}

/** Undefined where no road joins the two. */
export async function askLeg(
  engine: RoadEngine,
  ends: readonly Place[],
  vehicle: RoadVehicle
): Promise<RoadLeg | undefined> {
  const request = {
    ...travelBy(vehicle),
    locations: toLocations(ends, vehicle),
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
