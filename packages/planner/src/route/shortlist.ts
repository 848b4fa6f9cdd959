// The best orders of one route seen so far, judged by their true schedules.
import { excess, RELOAD, withWholePairs } from '../model/problem';
import { below, fraction, type Random } from '../search/random';
import type { Problem, Route } from '../types';
import {
  delayOf,
  keepsLimits,
  misloadOf,
  scheduleRoute,
  type Schedule,
} from './schedule';

interface Entry {
  order: Route;
  schedule: Schedule;
  /** Legs without a road, and stops of pairs that are the wrong way round. */
  impossibilities: number;
  /** Stops at one door in a row count as one. */
  calls: number;
}

const difference = (a: number, b: number) => excess(a, b) - excess(b, a);

const isBetter = (a: Entry, b: Entry) =>
  (a.impossibilities - b.impossibilities ||
    a.schedule.lateStops - b.schedule.lateStops ||
    difference(delayOf(a.schedule), delayOf(b.schedule)) ||
    difference(misloadOf(a.schedule), misloadOf(b.schedule)) ||
    difference(a.schedule.distance, b.schedule.distance) ||
    a.calls - b.calls) < 0;

const isLongerOrLater = (a: Schedule, b: Schedule) =>
  a.lateStops > b.lateStops ||
  excess(a.lateness, b.lateness) > 0 ||
  excess(a.overtime, b.overtime) > 0 ||
  excess(a.excessDuration, b.excessDuration) > 0 ||
  excess(a.distance, b.distance) > 0;

/** Moves a random run of steps to a random place, reversed half of the time. */
function vary(order: number[], random: Random) {
  const first = below(random, order.length);
  const longest = fraction(random) < 0.5 ? 1 : order.length - first;
  const run = order.splice(first, 1 + below(random, longest));
  if (fraction(random) < 0.5) run.reverse();
  order.splice(below(random, order.length + 1), 0, ...run);
}

const isIdleReload = (step: number, position: number, order: Route) =>
  step === RELOAD && (order[position + 1] ?? RELOAD) === RELOAD;

/** No order on it is loaded worse than the current one. */
export class Shortlist {
  readonly current: Entry;
  /** The best that is neither longer nor later than the current order. */
  best: Entry;
  /** The best at any length. */
  mostPunctual: Entry;
  /** The best that the vehicle can carry, at any length or lateness. */
  fitting?: Entry;
  private readonly hasPairs: boolean;

  /** `alone` has one vehicle, and only the stops of its route. */
  constructor(
    private readonly alone: Problem,
    order: Route
  ) {
    this.hasPairs = alone.stops.some(stop => stop.drop !== undefined);
    this.current = this.measure(order);
    this.best = this.mostPunctual = this.current;
  }

  /** Once the best order has no fault, no longer one is of use. */
  couldGainFrom(distance: number) {
    const { impossibilities, schedule } = this.best;
    return (
      impossibilities > 0 ||
      !keepsLimits(schedule) ||
      !excess(distance, schedule.distance)
    );
  }

  consider(order: Route) {
    const { current } = this;
    const entry = this.measure(order);
    // An order that cannot be driven has no length or load to keep to.
    const mends = entry.impossibilities < current.impossibilities;
    if (
      !mends &&
      excess(misloadOf(entry.schedule), misloadOf(current.schedule))
    )
      return;
    if (isBetter(entry, this.mostPunctual)) this.mostPunctual = entry;
    const fits = misloadOf(entry.schedule) === 0;
    if (fits && (!this.fitting || isBetter(entry, this.fitting)))
      this.fitting = entry;
    if (!mends && isLongerOrLater(entry.schedule, current.schedule)) return;
    if (isBetter(entry, this.best)) this.best = entry;
  }

  /**
   * Time warp neither counts late stops nor passes a delay on, so where some stop is late the
   * search only gets near the best order. Small random changes go the rest of the way.
   */
  tryVariation(random: Random) {
    if (delayOf(this.best.schedule) === 0) return;
    const entry = fraction(random) < 0.5 ? this.best : this.mostPunctual;
    const order = [...entry.order];
    do vary(order, random);
    while (fraction(random) < 0.5);
    this.consider(order.filter((...step) => !isIdleReload(...step)));
  }

  private measure(order: Route): Entry {
    const { alone, hasPairs } = this;
    const schedule = scheduleRoute(alone, 0, order);
    const reversed = hasPairs
      ? order.length - withWholePairs(alone, order).length
      : 0;
    const places = order.map(step =>
      step === RELOAD ? RELOAD : alone.stops[step]!.place
    );
    return {
      order,
      schedule,
      impossibilities: schedule.missingLegs + reversed,
      calls: places.filter((place, i) => i === 0 || place !== places[i - 1])
        .length,
    };
  }
}
