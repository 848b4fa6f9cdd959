// What road queries take and give.
import type { RoadLine } from './lines';

export interface RoadPoint {
  lat: number;
  lng: number;
  /** It lies on its road, so no other is looked for. */
  onRoad?: boolean;
}

export type RoadVehicle = 'car' | 'truck' | 'bicycle';

/** Stands in a table where no road joins two points. */
export const NO_ROAD = -1;

/** Row by row: the trip from point `i` to point `j` is at `i * size + j`. */
export interface TravelTable {
  size: number;
  seconds: Float32Array;
  metres: Float32Array;
}

export interface TableOptions {
  signal?: AbortSignal;
  /** The share of the work done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface Trip {
  distanceM: number;
  durationS: number;
}

export interface RoadLeg extends Trip {
  line: RoadLine;
}
