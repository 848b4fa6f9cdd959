// What a van has aboard along its route.
import type { Amounts, Cargo } from './types';

const NOTHING: Amounts = [];

function plus(a: Amounts, b: Amounts = NOTHING, sign = 1): Amounts {
  if (b.length === 0) return a;
  const sum = a.slice();
  for (let unit = 0; unit < b.length; unit++)
    sum[unit] = (a[unit] ?? 0) + sign * b[unit]!;
  return sum;
}

const minus = (a: Amounts, b?: Amounts) => plus(a, b, -1);

/** The most of each unit. */
export function peakOf(loads: readonly Amounts[]): Amounts {
  const peak: number[] = [];
  for (const load of loads) {
    for (let unit = 0; unit < load.length; unit++)
      peak[unit] = Math.max(peak[unit] ?? 0, load[unit]!);
  }
  return peak;
}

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
