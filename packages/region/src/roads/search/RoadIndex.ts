// Tables and legs from an area's travel-time index. Each vehicle's part is read when it is first needed.
import { LRUCache } from 'lru-cache';
import {
  readIndexPart,
  type ShapeArrays,
  type VehicleIndex,
} from '../indexFiles';
import { emptyTrips } from '../tables';
import type {
  RoadLeg,
  RoadPoint,
  TableOptions,
  TravelTable,
  WantedTrips,
} from '../types';
import type { RoadVehicle } from '../vehicles';
import { drawLeg } from './drawLeg';
import { placeAt, type Place } from './labels';
import { Pacer } from './Pacer';
import { inTreeOrder, SpotFinder } from './spots';
import { STEPS_PER_PLACE, tableAmong } from './tableAmong';
import { bestTrip, toSeconds, verticesOf } from './trips';

/** Enough for a few thousand stops, so that pricing a day's routes climbs from each stop only once. */
const KNOWN_PLACES_BYTES = 48 * 1024 * 1024;
const STEPS_PER_POINT = 2;
const TRIPS_PER_STEP = 256;

interface Part {
  vehicle: RoadVehicle;
  shapes: ShapeArrays;
  roads: VehicleIndex;
  spots: SpotFinder;
}

/** Reads once, unless that fails: a file that is put back is then found without a restart. */
function once<Value>(read: () => Promise<Value>) {
  let reading: Promise<Value> | undefined;
  return () =>
    (reading ??= read().catch((error: unknown) => {
      reading = undefined;
      throw error;
    }));
}

function legBetween(
  { shapes, roads }: Part,
  from: Place,
  to: Place
): RoadLeg | undefined {
  const trip = bestTrip(roads, from, to);
  if (!trip) return undefined;
  const lanes = verticesOf(roads, from, to, trip).map(
    vertex => roads.lanes[vertex]!
  );
  return {
    distanceM: trip.metres,
    durationS: toSeconds(trip.time),
    line: drawLeg(shapes, lanes, from.spot, to.spot),
  };
}

export class RoadIndex {
  private readonly parts: Record<RoadVehicle, () => Promise<Part>>;
  private readonly knownPlaces = new LRUCache<string, Place>({
    maxSize: KNOWN_PLACES_BYTES,
    sizeCalculation: ({ ancestors }) => 1000 + ancestors.buffer.byteLength,
  });

  constructor(folder: string) {
    const readShapes = once(() => readIndexPart(folder, 'shapes'));
    const partFor = (vehicle: RoadVehicle) =>
      once(async () => {
        const [shapes, roads] = await Promise.all([
          readShapes(),
          readIndexPart(folder, vehicle),
        ]);
        return { vehicle, shapes, roads, spots: new SpotFinder(shapes, roads) };
      });
    this.parts = {
      car: partFor('car'),
      truck: partFor('truck'),
      bicycle: partFor('bicycle'),
    };
  }

  async table(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle,
    options?: TableOptions
  ): Promise<TravelTable> {
    const part = await this.parts[vehicle]();
    const pacer = new Pacer(
      points.length * (STEPS_PER_POINT + STEPS_PER_PLACE),
      options
    );
    return tableAmong(
      part.roads,
      await this.placesOf(points, part, pacer),
      pacer
    );
  }

  async trips(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle,
    wanted: WantedTrips
  ) {
    const part = await this.parts[vehicle]();
    const { ends } = wanted;
    const { seconds, metres } = emptyTrips(wanted);
    const pacer = new Pacer(
      points.length * STEPS_PER_POINT + seconds.length / TRIPS_PER_STEP
    );
    const places = await this.placesOf(points, part, pacer);
    for (let index = 0; index < seconds.length; index++) {
      const from = places[ends[2 * index]!];
      const to = places[ends[2 * index + 1]!];
      const trip = from && to && bestTrip(part.roads, from, to);
      if (trip) {
        seconds[index] = toSeconds(trip.time);
        metres[index] = trip.metres;
      }
      if (index % TRIPS_PER_STEP === 0 && pacer.advance(1))
        await pacer.standAside();
    }
    return { seconds, metres };
  }

  async legs(points: readonly RoadPoint[], vehicle: RoadVehicle) {
    const part = await this.parts[vehicle]();
    const pacer = new Pacer(points.length * (STEPS_PER_POINT + 1));
    const places = await this.placesOf(points, part, pacer);
    return pacer.map(places.slice(1), (to, index) => {
      const from = places[index];
      return from && to && legBetween(part, from, to);
    });
  }

  private async placesOf(
    points: readonly RoadPoint[],
    part: Part,
    pacer: Pacer
  ) {
    const keys = points.map(
      ({ lat, lng, underWay }) => `${part.vehicle} ${lat} ${lng} ${underWay}`
    );
    const places = keys.map(key => this.knownPlaces.get(key));
    const spots = await pacer.map(points, (point, index) =>
      places[index] ? undefined : part.spots.find(point)
    );
    // Neighbours climb the same arcs, and taken in turn they find them still in the processor's cache.
    await pacer.map(inTreeOrder(spots), index => {
      places[index] = placeAt(part.shapes, part.roads, spots[index]!);
      this.knownPlaces.set(keys[index]!, places[index]);
    });
    return places;
  }
}
