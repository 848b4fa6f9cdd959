// What the server asks about travel.
import type { TableOptions, TravelTable, Trip } from '@vanward/region';
import type { Point, Vehicle } from '@vanward/shared';

interface Doubts {
  /** Indexes of points that are off the roads or out of reach. Their trips are straight lines. */
  offRoad: number[];
  /** There are no roads around most of the points, so the figures are straight-line estimates. */
  estimated: boolean;
}

/** Every cell holds a whole number. */
export interface TravelMatrix extends TravelTable, Doubts {}

export interface MeasuredRoute extends Trip, Doubts {
  /** Leg `i` leads from point `i` to point `i + 1`. */
  legs: Trip[];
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
  /**
   * Measures just enough to find the best place for one more stop in each path. In the matrices
   * that it then gives, of those same points, trips neither along a path nor the stop's own are 0.
   */
  detours(
    stop: Point,
    paths: Point[][],
    vehicle: Vehicle
  ): Promise<MatrixSource>;
  close(): void;
}

export type MatrixSource = Pick<Roads, 'matrix'>;
