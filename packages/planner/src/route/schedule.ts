// The times and totals of a route that is driven in a given order.
import { between, breakOf, excess, profileOf } from '../model/problem';
import type { Interval, Problem, Vehicle } from '../types';

export interface Visit {
  stop: number;
  arrival: number;
  start: number;
  departure: number;
  /** Seconds from the close of the window to the start of service. */
  lateness: number;
}

export interface Totals {
  /** `before` is an index into the visits, or their count. Null if none is due. */
  break: (Interval & { before: number }) | null;
  end: number;
  distance: number;
  driving: number;
  service: number;
  lateStops: number;
  lateness: number;
  overtime: number;
  load: number;
  overload: number;
  /** Legs without a road. They add nothing to the times or the distance. */
  missingLegs: number;
}

export interface Schedule extends Totals {
  visits: Visit[];
}

const NO_BREAK = -1;

function totalsAtStart(vehicle: Vehicle): Totals {
  return {
    break: null,
    end: vehicle.hours.from,
    distance: 0,
    driving: 0,
    service: 0,
    lateStops: 0,
    lateness: 0,
    overtime: 0,
    load: vehicle.aboard ?? 0,
    overload: 0,
    missingLegs: 0,
  };
}

/** Drives the route with the break on the leg to the visit `breakBefore`. */
function drive(
  problem: Problem,
  vehicle: Vehicle,
  order: readonly number[],
  breakBefore: number,
  visits?: Visit[]
) {
  const { durations, distances } = profileOf(problem, vehicle);
  const totals = totalsAtStart(vehicle);
  const legs = order.length === 0 ? 0 : order.length + 1;
  let place = vehicle.start;

  for (let leg = 0; leg < legs; leg++) {
    const stop = leg < order.length ? problem.stops[order[leg]!] : undefined;
    const destination = stop ? stop.place : vehicle.end;
    const driving = between(durations, place, destination);
    let arrival = totals.end;
    if (driving < Infinity) {
      arrival += driving;
      totals.driving += driving;
      totals.distance += between(distances, place, destination);
    } else totals.missingLegs++;
    place = destination;

    const pause = leg === breakBefore ? vehicle.break : undefined;
    if (pause && (stop || arrival > pause.window.from)) {
      const from = Math.max(totals.end, pause.window.from);
      totals.break = { from, to: from + pause.duration, before: leg };
      if (from < arrival) arrival += pause.duration;
    }
    totals.end = Math.max(arrival, totals.break?.to ?? arrival);
    if (!stop) break;

    const start = Math.max(totals.end, stop.window?.from ?? -Infinity);
    const lateness = excess(start, stop.window?.to ?? Infinity);
    const departure = start + stop.service;
    visits?.push({ stop: order[leg]!, arrival, start, departure, lateness });
    totals.end = departure;
    totals.service += stop.service;
    totals.load += stop.load ?? 0;
    totals.lateness += lateness;
    if (lateness > 0) totals.lateStops++;
  }
  totals.overtime = excess(totals.end, vehicle.hours.to);
  totals.overload = excess(totals.load, vehicle.capacity ?? Infinity);
  return totals;
}

/** Seconds past windows and past the end of the day. */
export const delayOf = (totals: Totals) => totals.lateness + totals.overtime;

/** The break goes where it delays least, and then where the day ends soonest. */
export function totalsOf(
  problem: Problem,
  vehicle: Vehicle,
  order: readonly number[]
) {
  const pause = breakOf(vehicle);
  if (!pause) return drive(problem, vehicle, order, NO_BREAK);

  let best = drive(problem, vehicle, order, 0);
  for (let leg = 1; leg <= order.length; leg++) {
    const totals = drive(problem, vehicle, order, leg);
    if (totals.break && excess(totals.break.from, pause.window.to)) break;
    const worseBy = delayOf(totals) - delayOf(best) || totals.end - best.end;
    if (worseBy <= 0) best = totals;
  }
  return best;
}

/** Sets out at the start of the hours and serves each stop as early as its window allows. */
export function scheduleRoute(
  problem: Problem,
  vehicleIndex: number,
  order: readonly number[]
): Schedule {
  const vehicle = problem.vehicles[vehicleIndex]!;
  const totals = totalsOf(problem, vehicle, order);
  const visits: Visit[] = [];
  drive(problem, vehicle, order, totals.break?.before ?? NO_BREAK, visits);
  return { ...totals, visits };
}
