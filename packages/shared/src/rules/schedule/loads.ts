// What a van has aboard along its route.
import type { Amounts, Cargo } from './types';

const NOTHING: Amounts = [];

function combine(
  a: Amounts,
  b: Amounts,
  join: (a: number, b: number) => number
): Amounts {
  const longer = a.length < b.length ? b : a;
  return longer.map((_, unit) => join(a[unit] ?? 0, b[unit] ?? 0));
}

const plus = (a: Amounts, b?: Amounts) =>
  b ? combine(a, b, (x, y) => x + y) : a;
const minus = (a: Amounts, b?: Amounts) =>
  b ? combine(a, b, (x, y) => x - y) : a;

/** The most of each unit. */
export const peakOf = (loads: readonly Amounts[]) =>
  loads.reduce((peak, load) => combine(peak, load, Math.max), NOTHING);

function deliveriesOfTrip(stops: readonly Cargo[], first: number) {
  let total = NOTHING;
  for (let index = first; stops[index] && !stops[index]!.reload; index++)
    total = plus(total, stops[index]!.delivery);
  return total;
}

/** The load on leaving, and then after each stop. */
export function loadsAlong(stops: readonly Cargo[], aboard?: Amounts) {
  let paired = peakOf([
    stops.reduce((total, stop) => minus(total, stop.paired), NOTHING),
  ]);
  let loose = plus(deliveriesOfTrip(stops, 0), aboard);
  const loads = [plus(loose, paired)];
  stops.forEach((stop, index) => {
    paired = plus(paired, stop.paired);
    loose = stop.reload
      ? deliveriesOfTrip(stops, index + 1)
      : plus(minus(loose, stop.delivery), stop.pickup);
    loads.push(plus(loose, paired));
  });
  return loads;
}
