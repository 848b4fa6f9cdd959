// How soon a van can leave each stop, and how late it may reach the next. With these, a further stop
// can be ruled out of a place without timing the route again.
import { breakOf, excess, releaseOfTrip, serviceStart } from './timeRoute';
import type { Interval, Itinerary, ItineraryStop, Timing } from './types';

/** One moment of the day, for a driver who has yet to take the break and for one who has taken it. */
export interface Clock {
  unrested: number;
  rested: number;
}

const NO_BREAK = { duration: 0, window: { from: -Infinity, to: Infinity } };

export const notBefore = (clock: Clock, time = -Infinity): Clock => ({
  unrested: Math.max(clock.unrested, time),
  rested: Math.max(clock.rested, time),
});

/** When the van leaves a stop that it reaches at `arrival`. */
export const serve = (
  arrival: Clock,
  { windows, service }: ItineraryStop
): Clock => ({
  unrested: serviceStart(arrival.unrested, windows) + service,
  rested: serviceStart(arrival.rested, windows) + service,
});

/** With the break wherever it suits best. Below zero, there is time to spare. */
export const lateFor = (clock: Clock, due: Clock) =>
  Math.min(clock.unrested - due.unrested, clock.rested - due.rested);

/** A stop that is late already, at `present`, may stay as late. */
function latestStart(
  by: number,
  present: number,
  windows: readonly Interval[] = []
) {
  for (let index = windows.length - 1; index >= 0; index--) {
    const { from, to } = windows[index]!;
    const isLast = index === windows.length - 1;
    if (!excess(from, by))
      return Math.min(by, isLast ? Math.max(to, present) : to);
  }
  return windows.length > 0 ? -Infinity : by;
}

export class Slack {
  /** The latest arrival at each stop, and then at home, that makes nothing late or later. */
  readonly due: Clock[];
  /** The longest day has no room for more driving and service than this. It may have room for less. */
  readonly spareWork: number;
  private readonly break: NonNullable<Itinerary['break']>;

  /** `timing` is that of the route as it stands. */
  constructor(
    private readonly itinerary: Itinerary,
    timing: Timing,
    endsBy = itinerary.hours.to
  ) {
    const { stops, drives, departedAt, maxDuration = Infinity } = itinerary;
    this.break = breakOf(itinerary) ? itinerary.break! : NO_BREAK;
    const end = Math.max(
      timing.end,
      Math.min(endsBy, (departedAt ?? Infinity) + maxDuration)
    );
    // A day that ends before the break's window has no break.
    let due = { unrested: Math.min(end, this.break.window.from), rested: end };
    let work = timing.driving;
    this.due = [due];
    for (let step = timing.steps.length - 1; step >= 0; step--) {
      const { kind, index, start } = timing.steps[step]!;
      if (kind === 'break' || kind === 'end') continue;
      due = this.dueAt(stops[index]!, drives[index + 1]!, due, start);
      work += stops[index]!.service;
      this.due.push(due);
    }
    this.due.reverse();
    this.spareWork =
      Math.max(maxDuration, timing.end - timing.departure) - work;
  }

  /** When a van that leaves at `left` arrives. The break may be taken on the way. */
  arrive(left: Clock, drive: number): Clock {
    const { duration, window } = this.break;
    const unrested = left.unrested + drive;
    const afterBreak = excess(left.unrested, window.to)
      ? Infinity
      : Math.max(unrested, window.from) + duration;
    return { unrested, rested: Math.min(left.rested + drive, afterBreak) };
  }

  /** The latest that the van may leave for where it is due at `next`. */
  leaveBy(next: Clock, drive: number): Clock {
    const { duration, window } = this.break;
    const forBreak = excess(window.from + duration, next.rested)
      ? -Infinity
      : Math.min(window.to, next.rested - duration - drive);
    return {
      unrested: Math.max(next.unrested - drive, forBreak),
      rested: next.rested - drive,
    };
  }

  /** The latest arrival at a stop, after which the van drives to where it is due at `next`. */
  dueAt(
    { service, windows }: ItineraryStop,
    drive: number,
    next: Clock,
    present = -Infinity
  ): Clock {
    const { unrested, rested } = this.leaveBy(next, drive);
    return {
      unrested: latestStart(unrested - service, present, windows),
      rested: latestStart(rested - service, present, windows),
    };
  }

  /** A van that has yet to leave may do so once the break is over. */
  setOut(from: number): Clock {
    const { duration, window } = this.break;
    return { unrested: from, rested: Math.max(from, window.from) + duration };
  }

  /** When the van can leave for the stop that begins a trip, with that trip's goods. One that has left waits for none. */
  withGoods(ready: Clock, first: number) {
    const { stops, departedAt } = this.itinerary;
    return first === 0 && departedAt !== undefined
      ? ready
      : notBefore(ready, releaseOfTrip(stops, first));
  }

  /** The soonest that the van can leave for each stop, and then for home. `beginTrip` may hold it back. */
  departures(beginTrip: (ready: Clock, first: number) => Clock) {
    const { stops, drives, hours } = this.itinerary;
    const clocks = [beginTrip(this.setOut(hours.from), 0)];
    for (let index = 0; index < stops.length; index++) {
      const stop = stops[index]!;
      const done = serve(this.arrive(clocks[index]!, drives[index]!), stop);
      clocks.push(stop.reload ? beginTrip(done, index + 1) : done);
    }
    return clocks;
  }
}
