// What the server asks about travel.
import type {
  RoadPoint,
  TableOptions,
  TravelTable,
  Trip,
  TripList,
  WantedTrips,
} from '@vanward/region';
import type { Vehicle } from '@vanward/shared';

interface Doubts {
  /** Indexes of points that are off the roads or out of reach. Their trips are straight lines. */
  offRoad: number[];
  /** There are no roads around most of the points, so the figures are straight-line estimates. */
  estimated: boolean;
}

/** Every cell holds a whole number. */
export interface TravelMatrix extends TravelTable, Doubts {}

export interface MeasuredTrips extends TripList, Pick<Doubts, 'estimated'> {}

export interface MeasuredRoute extends Trip, Doubts {
  /** Leg `i` leads from point `i` to point `i + 1`. */
  legs: Trip[];
  /** Precision 5. */
  polyline: string;
}

/** A fault of the road engine rejects with a 502, and is never estimated around. */
export interface Roads {
  matrix(
    points: readonly RoadPoint[],
    vehicle: Vehicle,
    options?: TableOptions
  ): Promise<TravelMatrix>;
  trips(
    points: readonly RoadPoint[],
    vehicle: Vehicle,
    wanted: WantedTrips
  ): Promise<MeasuredTrips>;
  route(points: readonly RoadPoint[], vehicle: Vehicle): Promise<MeasuredRoute>;
  close(): void;
}
