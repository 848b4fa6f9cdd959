// What callers give the planner. Everything but Watcher can be sent to a worker thread.

/** Square and row by row: `from * places + to`. `Infinity` where there is no road. */
export type Matrix = Float32Array | Float64Array;

/** How one kind of vehicle gets between places. Every profile covers the same places. */
export interface Profile {
  durations: Matrix;
  distances: Matrix;
  /** What a fleet plan minimises. The durations, unless given. */
  costs?: Matrix;
}

/** Seconds from an origin of the caller's choice. `to` may be `Infinity`. */
export interface Interval {
  from: number;
  to: number;
}

export interface Stop {
  place: number;
  service: number;
  /** Bounds the start of service. */
  window?: Interval;
  load?: number;
}

/** Taken between two services, on the road if need be. */
export interface Break {
  duration: number;
  /** Bounds the start of the break. */
  window: Interval;
}

export interface Vehicle {
  /** An index into the problem's profiles. The first, unless given. */
  profile?: number;
  /** Without a start place, the route begins at its first stop. */
  start?: number;
  /** Without an end place, the route finishes at its last stop. */
  end?: number;
  hours: Interval;
  /** Ignored where the hours leave no room for it. */
  break?: Break;
  capacity?: number;
  /** Load that belongs to none of the problem's stops. */
  aboard?: number;
  /** Stops that stay with this vehicle, in this order. A late one gets no later. */
  locked?: number[];
}

/** Results name stops and vehicles by their index here. */
export interface Problem {
  profiles: Profile[];
  stops: Stop[];
  vehicles: Vehicle[];
  /** Least driving, unless given. Work is driving plus service. */
  goal?: 'least-driving' | 'even-work';
}

/** The search ends at whichever limit comes first. With `iterations` alone it is repeatable. */
export type Budget = { seed?: number } & (
  | { iterations: number; milliseconds?: number }
  | { iterations?: number; milliseconds: number }
);

export interface Progress {
  /** How much of the budget is spent, from 0 to 1. */
  share: number;
  /** The best plan's cost so far. */
  cost: number;
  /** How many stops that plan leaves out. */
  unplanned: number;
}

export interface Watcher {
  /** Called at most once for each hundredth of the budget. */
  onProgress?: (progress: Progress) => void;
  /** Asked thousands of times a second. On true, the best plan so far is returned. */
  shouldStop?: () => boolean;
}
