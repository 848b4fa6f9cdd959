// Travel tables and legs on one road graph, remembering what it has been told.
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { metresBetween } from '../addresses/plane';
import type { RoadEngine } from './engine/types';
import { askLeg, askMatrix, askPlaces, pointKey } from './questions';
import { TableCache } from './TableCache';
import { emptyTable, fillTable, pickTable, split } from './tables';
import type {
  RoadLeg,
  RoadPoint,
  RoadVehicle,
  TableOptions,
  TravelTable,
  Trip,
} from './types';

const LEG_CACHE_BYTES = 48 * 1024 * 1024;
const LEGS_AT_ONCE = 2;
/** On a graph with levels a backward search is rough, so this many of the shortest trips are measured again. */
const SPOKES_CHECKED = 16;

const distinct = (places: (RoadPoint | false)[]) => [
  ...new Map(
    places
      .filter(place => place !== false)
      .map(place => [pointKey(place), place])
  ).values(),
];

function middleOf(points: RoadPoint[]): RoadPoint {
  const median = (axis: 'lat' | 'lng') =>
    Float64Array.from(points, point => point[axis]).sort()[points.length >> 1]!;
  return { lat: median('lat'), lng: median('lng') };
}

/** Leaves out points so far from the rest that the engine would refuse them all. */
const withinSpan = (
  points: RoadPoint[],
  spanM: number,
  middle = middleOf(points)
) => points.filter(point => metresBetween(middle, point) < spanM * 0.45);

export class RoadNetwork {
  private readonly tables = new TableCache();
  private readonly knownPlaces = new LRUCache<string, RoadPoint | false>({
    max: 100_000,
  });
  private readonly knownLegs = new LRUCache<
    string,
    { leg?: RoadLeg },
    { ends: RoadPoint[]; vehicle: RoadVehicle }
  >({
    maxSize: LEG_CACHE_BYTES,
    sizeCalculation: ({ leg }) => 400 + (leg?.line.steps.length ?? 0),
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => ({
      leg: await askLeg(this.engine, context.ends, context.vehicle),
    }),
  });

  constructor(private readonly engine: RoadEngine) {}

  /** A point with no road nearby has `NO_ROAD` even for the trip to itself. */
  async table(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle,
    options: TableOptions = {}
  ): Promise<TravelTable> {
    const places = await this.placesOf(points, vehicle);
    const usable = withinSpan(distinct(places), this.engine.maxSpanM);
    const keys = usable.map(pointKey);
    const table = emptyTable(usable.length);
    const known = this.tables.prefill(table, keys, vehicle);
    if (known.size < usable.length) {
      await fillTable(
        this.engine,
        table,
        { points: usable, known, vehicle },
        options
      );
      this.tables.keep(table, keys, vehicle);
    }
    const rows = new Map(keys.map((key, row) => [key, row]));
    return pickTable(
      table,
      places.map(place => (place ? rows.get(pointKey(place)) : undefined))
    );
  }

  /** The trips from one point to each of the others and back. They take two searches, however many the others. */
  async spokes(
    point: RoadPoint,
    others: readonly RoadPoint[],
    vehicle: RoadVehicle
  ) {
    const { engine } = this;
    const [hub, ...places] = await this.placesOf([point, ...others], vehicle);
    if (!hub) return [];
    const usable = withinSpan(distinct(places), engine.maxSpanM, hub);
    const parts = Math.ceil(usable.length / engine.maxPairs);
    const found = new Map<string, { out?: Trip; back?: Trip }>();
    for (const rim of split(usable, parts)) {
      const [out, back] = await Promise.all([
        askMatrix(engine, { sources: [hub], targets: rim }, vehicle),
        askMatrix(engine, { sources: rim, targets: [hub] }, vehicle),
      ]);
      rim.forEach((point, index) =>
        found.set(pointKey(point), { out: out(0, index), back: back(index, 0) })
      );
    }
    const nearest = usable
      .sort((a, b) => metresBetween(hub, a) - metresBetween(hub, b))
      .slice(0, SPOKES_CHECKED);
    await pLimit(LEGS_AT_ONCE).map(nearest, async place => {
      found.get(pointKey(place))!.back = await this.leg([place, hub], vehicle);
    });
    return places.map(place =>
      place ? found.get(pointKey(place)) : undefined
    );
  }

  /** From each point to the next; undefined where no road joins them. */
  async legs(points: readonly RoadPoint[], vehicle: RoadVehicle) {
    const places = await this.placesOf(points, vehicle);
    return pLimit(LEGS_AT_ONCE).map(places.slice(1), (to, index) => {
      const from = places[index];
      return from && to ? this.leg([from, to], vehicle) : undefined;
    });
  }

  close(): void {
    this.engine.close();
  }

  private async leg(
    ends: RoadPoint[],
    vehicle: RoadVehicle
  ): Promise<RoadLeg | undefined> {
    const key = [vehicle, ...ends.map(pointKey)].join(' ');
    const { leg } = await this.knownLegs.forceFetch(key, {
      context: { ends, vehicle },
    });
    return leg;
  }

  /** One point without a road would fail a whole matrix, so each is tried first. */
  private async placesOf(points: readonly RoadPoint[], vehicle: RoadVehicle) {
    const keys = points.map(point => `${vehicle} ${pointKey(point)}`);
    const places = keys.map(key => this.knownPlaces.get(key));
    const untried = points.filter((_, index) => places[index] === undefined);
    const found = await askPlaces(this.engine, untried, vehicle);
    return places.map((known, index) => {
      if (known !== undefined) return known;
      const place = found.shift()!;
      this.knownPlaces.set(keys[index]!, place);
      return place;
    });
  }
}
