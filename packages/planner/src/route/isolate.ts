// One vehicle and some of the stops, as a problem of their own.
import { profileOf, RELOAD } from '../model/problem';
import type { Problem, Route, Stop } from '../types';

/** Stop i of the result is `stops[i]`. The vehicle may serve them all, and its cost is distance. */
export function isolate(
  problem: Problem,
  vehicle: number,
  stops: readonly number[]
) {
  const van = problem.vehicles[vehicle]!;
  const profile = profileOf(problem, van);
  const renumbered = new Map<number | undefined, number>(
    stops.map((stop, index) => [stop, index])
  );
  const alone: Problem = {
    profiles: [{ ...profile, costs: profile.distances }],
    stops: stops.map(index => {
      const stop = problem.stops[index]!;
      return {
        place: stop.place,
        service: stop.service,
        windows: stop.windows,
        delivery: stop.delivery,
        pickup: stop.pickup,
        release: stop.release,
        priority: stop.priority,
        thisTrip: stop.thisTrip,
        drop: renumbered.get(stop.drop),
        aboard: stop.aboard === undefined ? undefined : 0,
        skills: undefined,
        preferredVehicle: undefined,
        required: true,
      } satisfies Record<keyof Stop, unknown>;
    }),
    vehicles: [{ ...van, profile: 0, locked: [], full: false }],
    doorCost: problem.doorCost,
  };
  return {
    alone,
    inward: (route: Route) => route.map(step => renumbered.get(step) ?? RELOAD),
    outward: (route: Route) => route.map(step => stops[step] ?? RELOAD),
  };
}
