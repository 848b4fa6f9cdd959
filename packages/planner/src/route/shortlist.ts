// The best orders of one route seen so far, judged by their true schedules.
import { excess } from '../model/problem';
import { below, fraction, type Random } from '../search/random';
import type { Problem } from '../types';
import { delayOf, totalsOf, type Totals } from './schedule';

interface Entry {
  order: number[];
  totals: Totals;
}

const difference = (a: number, b: number) => excess(a, b) - excess(b, a);

const isBetter = (a: Totals, b: Totals) =>
  (a.missingLegs - b.missingLegs ||
    a.lateStops - b.lateStops ||
    difference(delayOf(a), delayOf(b)) ||
    difference(a.distance, b.distance)) < 0;

const isLongerOrLater = (a: Totals, b: Totals) =>
  a.lateStops > b.lateStops ||
  excess(a.lateness, b.lateness) > 0 ||
  excess(a.overtime, b.overtime) > 0 ||
  excess(a.distance, b.distance) > 0;

/** Moves a random run of stops to a random place, reversed half of the time. */
function vary(order: number[], random: Random) {
  const first = below(random, order.length);
  const longest = fraction(random) < 0.5 ? 1 : order.length - first;
  const run = order.splice(first, 1 + below(random, longest));
  if (fraction(random) < 0.5) run.reverse();
  order.splice(below(random, order.length + 1), 0, ...run);
}

export class Shortlist {
  readonly current: Entry;
  /** The best that is neither longer nor later than the current order. */
  best: Entry;
  /** The best at any length. */
  mostPunctual: Entry;

  /** `route` has one vehicle, and its stops in their current order. */
  constructor(private readonly route: Problem) {
    this.current = this.measure([...route.stops.keys()]);
    this.best = this.mostPunctual = this.current;
  }

  consider(order: number[]) {
    const entry = this.measure(order);
    const { totals } = entry;
    if (isBetter(totals, this.mostPunctual.totals)) this.mostPunctual = entry;
    // An order that cannot be driven has no length to keep to.
    const isAllowed =
      totals.missingLegs < this.current.totals.missingLegs ||
      !isLongerOrLater(totals, this.current.totals);
    if (isAllowed && isBetter(totals, this.best.totals)) this.best = entry;
  }

  /**
   * Time warp neither counts late stops nor passes a delay on, so where some stop is late the
   * search only gets near the best order. Small random changes go the rest of the way.
   */
  tryVariation(random: Random) {
    if (delayOf(this.best.totals) === 0) return;
    const entry = fraction(random) < 0.5 ? this.best : this.mostPunctual;
    const order = [...entry.order];
    do vary(order, random);
    while (fraction(random) < 0.5);
    this.consider(order);
  }

  private measure(order: number[]): Entry {
    return {
      order,
      totals: totalsOf(this.route, this.route.vehicles[0]!, order),
    };
  }
}
