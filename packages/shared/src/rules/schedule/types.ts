// What the scheduler takes and gives. Times are seconds from an origin of the caller's choice.

/** Either end may be infinite. */
export interface Interval {
  from: number;
  to: number;
}

/** One amount for each unit. A missing amount is 0. */
export type Amounts = readonly number[];

export interface Cargo {
  /** A return to the depot, which ends one trip and begins the next. */
  reload?: boolean;
  /** Loaded at the start, or at the reload before this stop. */
  delivery?: Amounts;
  /** Stays aboard until the next reload or the end. */
  pickup?: Amounts;
  /**
   * Taken on at a pair's pickup, and negative at its drop. It stays aboard
   * through a reload, and from the start if the route has only the drop.
   */
  paired?: Amounts;
}

export interface ItineraryStop extends Cargo {
  service: number;
  /** In order. They bound the start of service. */
  windows?: readonly Interval[];
  /** The trip that serves this stop leaves no sooner. */
  release?: number;
}

export interface Itinerary {
  stops: readonly ItineraryStop[];
  /** The drive to each stop, and then the way home. */
  drives: ArrayLike<number>;
  hours: Interval;
  /**
   * Taken between two services, on the road if need be, and begun within its
   * window. Ignored where the hours leave no room for it.
   */
  break?: { duration: number; window: Interval };
  /** From leaving to returning. */
  maxDuration?: number;
  /** When a van that is under way left. It drives on at `hours.from`, whatever it must then wait for. */
  departedAt?: number;
  /** Load of none of the stops, which stays until the first reload. */
  aboard?: Amounts;
}

/** After the step before it, the van drives, then waits, then works from `start` to `end`. */
export interface TimedStep {
  kind: 'stop' | 'reload' | 'break' | 'end';
  /** Into the stops. A break has that of the stop it comes before, and the end has their count. */
  index: number;
  drive: number;
  wait: number;
  start: number;
  end: number;
  /** From the close of the last window to the start. */
  lateness: number;
}

export interface Timing<Step = TimedStep> {
  steps: Step[];
  departure: number;
  end: number;
  driving: number;
  waiting: number;
  lateness: number;
  lateStops: number;
  /** Past the end of the hours. */
  overtime: number;
  /** Past `maxDuration`. */
  excessDuration: number;
}

/** Each step's load is what is aboard after it. */
export interface Schedule extends Timing<TimedStep & { load: Amounts }> {
  startLoad: Amounts;
  peakLoad: Amounts;
}
