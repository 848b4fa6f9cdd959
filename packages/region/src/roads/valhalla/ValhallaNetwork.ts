// Tables and legs from Valhalla's own searches, for an area that has no index.
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { groupBy } from '../../addresses/lists';
import { metresBetween } from '../../addresses/plane';
import { emptyTable, emptyTrips } from '../tables';
import type {
  RoadLeg,
  RoadNetwork,
  RoadPoint,
  TableOptions,
  TravelTable,
  Trip,
  WantedTrips,
} from '../types';
import type { RoadVehicle } from '../vehicles';
import { fillTable, middleOf } from './fillTable';
import {
  askLeg,
  askPlaces,
  askSpokes,
  pointKey,
  type Place,
  type Spoke,
} from './questions';
import type { RoadEngine } from './types';

const LEG_CACHE_BYTES = 48 * 1024 * 1024;
const LEGS_AT_ONCE = 2;
/** On a graph with levels a backward search is rough, so this many of the shortest trips are measured again. */
const SPOKES_CHECKED = 16;

interface SpokeQuestion {
  hub: Place;
  other: Place;
  vehicle: RoadVehicle;
}

export class ValhallaNetwork implements RoadNetwork {
  private readonly knownPlaces = new LRUCache<string, Place | false>({
    max: 100_000,
  });
  /** Best driver asks about one stop for many routes at once. These two make that a few questions in all. */
  private readonly places = new DataLoader(
    (asked: readonly { point: RoadPoint; vehicle: RoadVehicle }[]) =>
      this.locate(asked),
    { cache: false }
  );
  private readonly spokes = new DataLoader(
    (asked: readonly SpokeQuestion[]) => this.measureSpokes(asked),
    { cache: false }
  );
  private readonly knownLegs = new LRUCache<
    string,
    { leg?: RoadLeg },
    { ends: Place[]; vehicle: RoadVehicle }
  >({
    maxSize: LEG_CACHE_BYTES,
    sizeCalculation: ({ leg }) => 400 + (leg?.line.steps.length ?? 0),
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => ({
      leg: await askLeg(this.engine, context.ends, context.vehicle),
    }),
  });

  constructor(private readonly engine: RoadEngine) {}

  async table(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle,
    options: TableOptions = {}
  ): Promise<TravelTable> {
    const found = await this.placesOf(points, vehicle);
    const rows = groupBy(found.keys(), row => found[row]!);
    const places = this.withinSpan(
      [...rows.keys()].filter(place => place !== false)
    );
    const table = emptyTable(points.length);
    const note = (from: Place, to: Place, trip?: Trip) => {
      if (!trip) return;
      for (const row of rows.get(from)!) {
        for (const column of rows.get(to)!) {
          table.seconds[row * table.size + column] = trip.durationS;
          table.metres[row * table.size + column] = trip.distanceM;
        }
      }
    };

    await fillTable(this.engine, { places, vehicle }, note, options);
    return table;
  }

  async trips(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle,
    wanted: WantedTrips
  ) {
    const places = await this.placesOf(points, vehicle);
    const hubs = new Set(wanted.hubs.map(point => places[point]));
    const inTurn = pLimit(LEGS_AT_ONCE);
    const tripAt = async (index: number): Promise<Trip | undefined> => {
      const from = places[wanted.ends[2 * index]!];
      const to = places[wanted.ends[2 * index + 1]!];
      if (!from || !to) return undefined;
      if (from === to) return { distanceM: 0, durationS: 0 };
      if (hubs.has(from))
        return (await this.spokes.load({ hub: from, other: to, vehicle })).out;
      if (hubs.has(to))
        return (await this.spokes.load({ hub: to, other: from, vehicle })).back;
      return inTurn(() => this.leg([from, to], vehicle));
    };
    const { seconds, metres } = emptyTrips(wanted);
    const found = await Promise.all([...seconds.keys()].map(tripAt));
    found.forEach((trip, index) => {
      if (!trip) return;
      seconds[index] = trip.durationS;
      metres[index] = trip.distanceM;
    });
    return { seconds, metres };
  }

  async legs(points: readonly RoadPoint[], vehicle: RoadVehicle) {
    return this.legsAlong(await this.placesOf(points, vehicle), vehicle);
  }

  close(): void {
    this.engine.close();
  }

  private async measureSpokes(asked: readonly SpokeQuestion[]) {
    const found = new Map<SpokeQuestion, Spoke | undefined>();
    for (const [hub, alike] of groupBy(asked, ({ hub }) => hub)) {
      const { vehicle } = alike[0]!;
      const others = this.withinSpan(
        [...new Set(alike.map(({ other }) => other))],
        hub
      ).sort((a, b) => metresBetween(hub, a) - metresBetween(hub, b));
      const spokes = await askSpokes(this.engine, { hub, others }, vehicle);
      await pLimit(LEGS_AT_ONCE).map(
        others.slice(0, SPOKES_CHECKED),
        async (other, index) => {
          spokes[index]!.back &&= await this.leg([other, hub], vehicle);
        }
      );
      const byOther = new Map(
        others.map((other, index) => [other, spokes[index]])
      );
      for (const question of alike)
        found.set(question, byOther.get(question.other));
    }
    return asked.map(question => found.get(question) ?? {});
  }

  /** Leaves out places so far from the rest that the engine would refuse them all. */
  private withinSpan(places: Place[], middle = middleOf(places)) {
    return places.filter(
      place => metresBetween(middle, place) < this.engine.maxSpanM * 0.45
    );
  }

  private legsAlong(places: (Place | false)[], vehicle: RoadVehicle) {
    return pLimit(LEGS_AT_ONCE).map(places.slice(1), (to, index) => {
      const from = places[index];
      return from && to ? this.leg([from, to], vehicle) : undefined;
    });
  }

  private async leg(ends: Place[], vehicle: RoadVehicle) {
    const key = [vehicle, ...ends.map(pointKey)].join(' ');
    const { leg } = await this.knownLegs.forceFetch(key, {
      context: { ends, vehicle },
    });
    return leg;
  }

  /** One point without a road would fail a whole matrix, so each is tried first. */
  private placesOf(points: readonly RoadPoint[], vehicle: RoadVehicle) {
    return Promise.all(
      points.map(point => this.places.load({ point, vehicle }))
    );
  }

  /** The same point and vehicle give the very same place. */
  private async locate(
    asked: readonly { point: RoadPoint; vehicle: RoadVehicle }[]
  ) {
    const keyOf = ({ point, vehicle }: (typeof asked)[number]) =>
      `${vehicle} ${pointKey(point)}`;
    const keys = asked.map(keyOf);
    const places = new Map(keys.map(key => [key, this.knownPlaces.get(key)]));
    const untried = asked.filter(
      (_, index) => places.get(keys[index]!) === undefined
    );
    for (const [vehicle, alike] of groupBy(untried, ({ vehicle }) => vehicle)) {
      const points = new Map(
        alike.map(question => [keyOf(question), question.point])
      );
      const found = await askPlaces(this.engine, [...points.values()], vehicle);
      [...points.keys()].forEach((key, index) => {
        places.set(key, found[index]);
        this.knownPlaces.set(key, found[index]);
      });
    }
    return keys.map(key => places.get(key)!);
  }
}
