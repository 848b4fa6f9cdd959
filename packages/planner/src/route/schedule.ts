// Has the shared scheduler time a route of a problem, and measures it against the vehicle's limits.
import {
  loadsAlong,
  peakOf,
  timeRoute,
  type ItineraryStop,
  type Timing,
} from '@vanward/shared/schedule';
import {
  between,
  excess,
  loadedAtOf,
  profileOf,
  releaseOf,
  RELOAD,
  windowsOf,
} from '../model/problem';
import { firstTripRoom } from '../model/units';
import type { Load, Problem, Route, Vehicle } from '../types';

export interface Visit {
  /** An index into the problem's stops, or `RELOAD`. */
  stop: number;
  start: number;
  departure: number;
  /** Seconds from the close of the last window to the start of service. */
  lateness: number;
}

export interface Schedule extends Omit<Timing, 'steps'> {
  visits: Visit[];
  distance: number;
  service: number;
  /** Legs without a road. They add nothing to the times or the distance. */
  missingLegs: number;
  /** The most that is aboard at once, and the sum of its units' excess over the capacity. */
  peakLoad: Load;
  overload: number;
  /** For a van that has left: the deliveries of its present trip that are not aboard. */
  firstTripLoad: Load;
  /** How much of that cannot join the trip, and the number of its stops whose goods are not ready. */
  unloaded: number;
  unreleased: number;
  /** Stops that belong to the present trip, and come after a reload. */
  putOff: number;
}

const negative = (load?: Load) => load?.map(amount => -amount);

function itineraryStops({ stops }: Problem, vehicle: Vehicle, route: Route) {
  const carriedTo = new Map<number | undefined, Load | undefined>();
  return route.map((step): ItineraryStop => {
    if (step === RELOAD)
      return { service: vehicle.reload!.duration, reload: true };
    const stop = stops[step]!;
    const { drop, pickup, delivery } = stop;
    const isAboard = stop.aboard !== undefined;
    carriedTo.set(drop, pickup);
    const unloads = carriedTo.get(step) ?? (isAboard ? delivery : undefined);
    return {
      service: stop.service,
      windows: windowsOf(stop),
      release: releaseOf(stop),
      delivery: isAboard ? undefined : delivery,
      pickup: drop === undefined ? pickup : undefined,
      paired: drop === undefined ? negative(unloads) : pickup,
    };
  });
}

function legsOf(problem: Problem, vehicle: Vehicle, route: Route) {
  const { durations, distances } = profileOf(problem, vehicle);
  const legs = { drives: [] as number[], distance: 0, missingLegs: 0 };
  if (route.length === 0 && !vehicle.underWay) return legs;

  const places = route.map(
    step => (problem.stops[step] ?? vehicle.reload!).place
  );
  let from = vehicle.start;
  for (const to of [...places, vehicle.end]) {
    const drive = between(durations, from, to);
    legs.drives.push(drive < Infinity ? drive : 0);
    if (drive < Infinity) legs.distance += between(distances, from, to);
    else legs.missingLegs++;
    from = to;
  }
  return legs;
}

const sumOfExcess = (load: Load, limitOf: (unit: number) => number) =>
  load.reduce((sum, amount, unit) => sum + excess(amount, limitOf(unit)), 0);

export function scheduleRoute(
  problem: Problem,
  vehicleIndex: number,
  route: Route
): Schedule {
  const vehicle = problem.vehicles[vehicleIndex]!;
  const { hours, capacity, maxDuration, underWay } = vehicle;
  const stops = itineraryStops(problem, vehicle, route);
  const { drives, distance, missingLegs } = legsOf(problem, vehicle, route);
  const { steps, ...timing } = timeRoute({
    stops,
    drives,
    hours,
    break: vehicle.break,
    maxDuration,
    departedAt: underWay?.since,
  });
  const peakLoad = peakOf(loadsAlong(stops, underWay?.collected));
  const firstTrip = route.includes(RELOAD)
    ? stops.slice(0, route.indexOf(RELOAD))
    : stops;
  const joining = underWay ? firstTrip : [];
  const firstTripLoad = loadsAlong(
    joining.map(({ delivery }) => ({ delivery }))
  )[0]!;

  return Object.assign(timing, {
    visits: steps
      .filter(({ kind }) => kind === 'stop' || kind === 'reload')
      .map(({ index, start, end, lateness }) => ({
        stop: route[index]!,
        start,
        departure: end,
        lateness,
      })),
    distance,
    service: stops.reduce((sum, stop) => sum + stop.service, 0),
    missingLegs,
    peakLoad,
    overload: sumOfExcess(peakLoad, unit => capacity?.[unit] ?? Infinity),
    firstTripLoad,
    unloaded: sumOfExcess(firstTripLoad, unit => firstTripRoom(vehicle, unit)),
    unreleased: joining.filter(stop =>
      excess(stop.release!, loadedAtOf(vehicle))
    ).length,
    putOff: route
      .slice(firstTrip.length)
      .filter(step => problem.stops[step]?.thisTrip).length,
  });
}

/** Seconds past windows, the end of the hours and the longest day. */
export const delayOf = ({ lateness, overtime, excessDuration }: Schedule) =>
  lateness + overtime + excessDuration;

/** Above zero if the van cannot have its goods aboard as the route needs. */
export const misloadOf = ({
  overload,
  unloaded,
  unreleased,
  putOff,
}: Schedule) => overload + unloaded + unreleased + putOff;

export const keepsLimits = (schedule: Schedule) =>
  delayOf(schedule) + misloadOf(schedule) === 0;
