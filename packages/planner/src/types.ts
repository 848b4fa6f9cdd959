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

/** One amount for each unit, such as crates and kilograms. A missing amount is 0. */
export type Load = readonly number[];

/** Indexes of stops, and `RELOAD` wherever the vehicle reloads. */
export type Route = readonly number[];

/** A job is one stop, or a pair: a pickup and its drop. */
export interface Stop {
  place: number;
  service: number;
  /** Service starts within one of these. */
  windows?: readonly Interval[];
  /** Loaded at the start, or at the reload before this stop. */
  delivery?: Load;
  /** Carried to `drop`, or else to the next reload or the end. */
  pickup?: Load;
  /** Makes a pair with this later stop of the same route. Neither has any other load. */
  drop?: number;
  /** The trip that serves it leaves no sooner. */
  release?: number;
  /** Its vehicle must have all of these. */
  skills?: readonly string[];
  /** A whole number. It is not left out to make room for stops with none. */
  priority?: number;
  /** Chosen where that adds little driving. */
  preferredVehicle?: number;
  /** It stays planned even if that breaks a limit. */
  required?: boolean;
  /** The vehicle that already has its delivery, and must serve it. */
  aboard?: number;
  /** With `aboard`: it is served before that vehicle's first reload. */
  thisTrip?: boolean;
}

/** Taken between two services, on the road if need be. */
export interface Break {
  duration: number;
  /** Bounds the start of the break. */
  window: Interval;
}

export interface Reload {
  place: number;
  duration: number;
}

/** A vehicle that has left drives on from its start place when its hours begin. */
export interface UnderWay {
  /** When it left. */
  since: number;
  /** Goods released after this are not on its present trip. The start of its hours, unless given. */
  loadedAt?: number;
  /** The deliveries of its present trip, made or not. Unless it reloads, new ones may join while all fit. */
  loaded?: Load;
  /** Pickups that it has made, which stay until the next reload or the end. */
  collected?: Load;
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
  /** From leaving, as late as it likes, to finishing. */
  maxDuration?: number;
  /** A unit without an amount has no limit. */
  capacity?: Load;
  /** It takes no load but that of its locked stops. */
  full?: boolean;
  skills?: readonly string[];
  reload?: Reload;
  /** A reload that it may not make, but that a remedy may allow. */
  possibleReload?: Reload;
  underWay?: UnderWay;
  /**
   * Stops that stay with this vehicle, in this order. Reloads among them may move.
   * A pair that is locked by half, or drop first, keeps only its vehicle.
   */
  locked?: Route;
  /** Its route as it stands. Required stops end up no later, in all, than these routes have them. */
  current?: Route;
}

/** Results name stops and vehicles by their index here. */
export interface Problem {
  profiles: Profile[];
  stops: Stop[];
  vehicles: Vehicle[];
  /** Least driving, unless given. Work is driving plus service. */
  goal?: 'least-driving' | 'even-work';
  /** The driving that each further visit counts as, where stops at one place could share a visit. */
  doorCost?: number;
  /** No remedy moves hours or a window past this time. */
  horizon?: number;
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
  /** How many jobs that plan leaves out. */
  unplanned: number;
}

export interface Watcher {
  /** Called at most once for each hundredth of the budget. */
  onProgress?: (progress: Progress) => void;
  /** Asked thousands of times a second. On true, the best plan so far is returned. */
  shouldStop?: () => boolean;
}
