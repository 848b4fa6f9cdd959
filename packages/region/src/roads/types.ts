// What road queries take and give.
import type { RoadLine } from './lines';
import type { RoadVehicle } from './vehicles';

export interface RoadPoint {
  lat: number;
  lng: number;
  /** It is a vehicle's position and not a door, so it may be on a motorway or a bridge. */
  underWay?: boolean;
}

/** A stop further than this from any road that the vehicle may use is off the roads. */
export const MAX_WALK_M = 500;

/** Stands in a table where no road joins two points. */
export const NO_ROAD = -1;

/** The cause of the error for an index that cannot be used. Unlike a class, a cause survives the way out of a thread. */
export const DAMAGED_INDEX = 'damaged_index';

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

/** Some of the trips among a list of points, each of which is named by its index. */
export interface WantedTrips {
  /** Trip `i` leads from `ends[2 * i]` to `ends[2 * i + 1]`. */
  ends: Int32Array;
  /** The points that many of them share. Valhalla searches once from each of these, and once towards it. */
  hubs: number[];
}

/** In the order in which they were wanted. */
export type TripList = Pick<TravelTable, 'seconds' | 'metres'>;

export interface Trip {
  distanceM: number;
  durationS: number;
}

export interface RoadLeg extends Trip {
  line: RoadLine;
}

/** An area's roads, whether its index or Valhalla answers for them. */
export interface RoadNetwork {
  /** A point with no road nearby has `NO_ROAD` even for the trip to itself. */
  table(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle,
    options?: TableOptions
  ): Promise<TravelTable>;
  trips(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle,
    wanted: WantedTrips
  ): Promise<TripList>;
  /** From each point to the next; undefined where no road joins them. */
  legs(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle
  ): Promise<(RoadLeg | undefined)[]>;
  /** Lets questions under way finish. */
  close(): void;
}
