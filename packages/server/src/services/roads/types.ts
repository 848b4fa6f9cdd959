// What the server asks about travel.
import type { TableOptions, TravelTable } from '@vanward/region';
import type { Point, Vehicle } from '@vanward/shared';

interface Doubts {
  /** Indexes of points that are off the roads or out of reach. Their trips are straight lines. */
  offRoad: number[];
  /** There are no roads around most of the points, so the figures are straight-line estimates. */
  estimated: boolean;
}

/** Every cell holds a whole number. */
export interface TravelMatrix extends TravelTable, Doubts {}

export interface MeasuredLeg {
  distanceM: number;
  durationS: number;
}

export interface MeasuredRoute extends MeasuredLeg, Doubts {
  /** Leg `i` leads from point `i` to point `i + 1`. */
  legs: MeasuredLeg[];
  /** Precision 5. */
  polyline: string;
}

/** A fault of the road engine rejects with a 502, and is never estimated around. */
export interface Roads {
  matrix(
    points: readonly Point[],
    vehicle: Vehicle,
    options?: TableOptions
  ): Promise<TravelMatrix>;
  route(points: readonly Point[], vehicle: Vehicle): Promise<MeasuredRoute>;
  close(): void;
}
