// Tables and legs from one vehicle's part of the travel-time index.
import { LRUCache } from 'lru-cache';
import { LEAVING, REACHING } from '../arcs';
import type { ShapeArrays, VehicleArrays } from '../indexFiles';
import type { RoadLeg, RoadPoint, TableOptions, TravelTable } from '../types';
import { drawLeg } from './drawLeg';
import { Labeller, type Place } from './labels';
import { Pacer } from './Pacer';
import { SpotFinder } from './spots';
import { tableAmong } from './tableAmong';
import { bestTrip, toSeconds, verticesOf } from './trips';

/** Enough for a few thousand stops, so that pricing a day's routes climbs from each stop only once. */
const PLACES_BYTES = 32 * 1024 * 1024;

export class RoadIndex {
  private readonly spots: SpotFinder;
  private readonly labeller: Labeller;
  private readonly places = new LRUCache<string, Place>({
    maxSize: PLACES_BYTES,
    sizeCalculation: ({ leaving, reaching }) =>
      1000 + leaving.byteLength + reaching.byteLength,
  });

  constructor(
    private readonly shapes: ShapeArrays,
    private readonly roads: VehicleArrays
  ) {
    this.spots = new SpotFinder(shapes, roads);
    this.labeller = new Labeller(shapes, roads);
  }

  async table(
    points: readonly RoadPoint[],
    options?: TableOptions
  ): Promise<TravelTable> {
    const pacer = new Pacer(2 * points.length, options);
    const places = await pacer.map(points, point => this.placeOf(point));
    return tableAmong(this.roads, places, pacer);
  }

  async legs(points: readonly RoadPoint[]): Promise<(RoadLeg | undefined)[]> {
    const pacer = new Pacer(2 * points.length);
    const places = await pacer.map(points, point => this.placeOf(point));
    return pacer.map(places.slice(1), (to, index) => {
      const from = places[index];
      return from && to && this.leg(from, to);
    });
  }

  private placeOf(point: RoadPoint): Place | undefined {
    const key = `${point.lat} ${point.lng} ${point.underWay}`;
    const known = this.places.get(key);
    if (known) return known;
    const spot = this.spots.find(point);
    const place = spot && {
      spot,
      leaving: this.labeller.label(spot, LEAVING),
      reaching: this.labeller.label(spot, REACHING),
    };
    this.places.set(key, place);
    return place;
  }

  private leg(from: Place, to: Place): RoadLeg | undefined {
    const { shapes, roads } = this;
    const trip = bestTrip(roads, from.leaving, to.reaching);
    if (!trip) return undefined;
    const lanes = verticesOf(roads, from.leaving, to.reaching, trip).map(
      vertex => roads.lanes[vertex]!
    );
    return {
      distanceM: trip.metres,
      durationS: toSeconds(trip.time),
      line: drawLeg(shapes, lanes, from.spot, to.spot),
    };
  }
}
