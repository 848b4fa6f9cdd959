// Changes to a problem's limits: which ones a route needs, and the problem once they are made.
import {
  excess,
  hasLoad,
  loadedAtOf,
  missingSkills,
  releaseOf,
  RELOAD,
  windowsOf,
} from '../model/problem';
import { keepsLimits, scheduleRoute, type Schedule } from '../route/schedule';
import type { Load, Problem, Route, Stop, Vehicle } from '../types';

type VehicleChange = { vehicle: number } & (
  | { kind: 'reloads' }
  | { kind: 'hours'; to: number }
  | { kind: 'longest-day'; maxDuration: number }
  | { kind: 'capacity'; capacity: Load }
  | { kind: 'skills'; skills: string[] }
);

type StopChange = { stop: number } & (
  { kind: 'window'; to: number } | { kind: 'release'; release: number }
);

/** Each gives the new limit, except that `skills` are added. A window's `to` is that of the last. */
export type Change = VehicleChange | StopChange;

function changeVehicle(vehicle: Vehicle, change: VehicleChange): Vehicle {
  switch (change.kind) {
    case 'reloads':
      return { ...vehicle, reload: vehicle.possibleReload };
    case 'hours':
      return { ...vehicle, hours: { from: vehicle.hours.from, to: change.to } };
    case 'longest-day':
      return { ...vehicle, maxDuration: change.maxDuration };
    case 'capacity':
      return { ...vehicle, capacity: change.capacity, full: false };
    case 'skills':
      return {
        ...vehicle,
        skills: [...(vehicle.skills ?? []), ...change.skills],
      };
  }
}

function changeStop(stop: Stop, change: StopChange): Stop {
  if (change.kind === 'release') return { ...stop, release: change.release };
  const windows = windowsOf(stop);
  return {
    ...stop,
    windows: windows.with(-1, { from: windows.at(-1)!.from, to: change.to }),
  };
}

export function applyChanges(problem: Problem, changes: Change[]): Problem {
  const stops = [...problem.stops];
  const vehicles = [...problem.vehicles];
  for (const change of changes) {
    if ('stop' in change)
      stops[change.stop] = changeStop(stops[change.stop]!, change);
    else
      vehicles[change.vehicle] = changeVehicle(
        vehicles[change.vehicle]!,
        change
      );
  }
  return { ...problem, stops, vehicles };
}

/** The deliveries of the trip that a van is on, once `joining` is added, in each unit that it has a limit in. */
export const loadedWith = (
  { capacity = [], underWay }: Vehicle,
  joining: Load
) =>
  capacity.map(
    (_, unit) => (underWay?.loaded?.[unit] ?? 0) + (joining[unit] ?? 0)
  );

function capacityFor(vehicle: Vehicle, { peakLoad, firstTripLoad }: Schedule) {
  const loaded = loadedWith(vehicle, firstTripLoad);
  return (vehicle.capacity ?? []).map((limit, unit) =>
    Math.max(
      limit,
      peakLoad[unit] ?? 0,
      firstTripLoad[unit] ? loaded[unit]! : 0
    )
  );
}

/** The changes to windows, hours and capacity under which this schedule would keep to them. */
export function limitsPassed(
  problem: Problem,
  vehicle: number,
  schedule: Schedule
) {
  const van = problem.vehicles[vehicle]!;
  const { end, departure, visits } = schedule;
  const changes: Change[] = [];
  for (const { stop, start } of visits.filter(({ stop }) => stop !== RELOAD)) {
    const closes = windowsOf(problem.stops[stop]!).at(-1)?.to ?? Infinity;
    if (excess(start, closes))
      changes.push({ kind: 'window', stop, to: start });
  }
  if (excess(end, van.hours.to))
    changes.push({ kind: 'hours', vehicle, to: end });
  const maxDuration = end - (van.underWay?.since ?? departure);
  if (excess(maxDuration, van.maxDuration ?? Infinity))
    changes.push({ kind: 'longest-day', vehicle, maxDuration });
  const capacity = capacityFor(van, schedule);
  if (capacity.some((amount, unit) => excess(amount, van.capacity![unit]!)))
    changes.push({ kind: 'capacity', vehicle, capacity });
  return changes;
}

/** The releases that would have to be sooner for each trip to leave as scheduled. */
function releasesPassed(
  { stops, vehicles }: Problem,
  vehicle: number,
  { departure, visits }: Schedule
) {
  const van = vehicles[vehicle]!;
  const changes: Change[] = [];
  let release = van.underWay ? loadedAtOf(van) : departure;
  for (const { stop, departure } of visits) {
    if (stop === RELOAD) release = departure;
    else if (excess(releaseOf(stops[stop]!), release))
      changes.push({ kind: 'release', stop, release });
  }
  return changes;
}

/** What the vehicle must be allowed, whatever the times. */
function permissionsFor(
  problem: Problem,
  vehicle: number,
  route: Route,
  added: number[]
) {
  const van = problem.vehicles[vehicle]!;
  const stops = added.map(stop => problem.stops[stop]!);
  const skills = new Set(stops.flatMap(stop => missingSkills(van, stop)));
  const changes: Change[] = [];
  if (route.includes(RELOAD) && !van.reload)
    changes.push({ kind: 'reloads', vehicle });
  if (skills.size > 0)
    changes.push({ kind: 'skills', vehicle, skills: [...skills] });
  if (van.full && stops.some(hasLoad))
    changes.push({ kind: 'capacity', vehicle, capacity: van.capacity ?? [] });
  return changes;
}

/** Of several changes to one limit, the last stands. Skills add up. */
export function mergeChanges(changes: Change[]) {
  const merged = new Map<string, Change>();
  for (const change of changes) {
    const key = `${change.kind} ${'stop' in change ? change.stop : change.vehicle}`;
    const earlier = merged.get(key);
    const addsSkills = earlier?.kind === 'skills' && change.kind === 'skills';
    merged.set(
      key,
      addsSkills
        ? { ...change, skills: [...earlier.skills, ...change.skills] }
        : change
    );
  }
  return [...merged.values()];
}

/**
 * The changes that make a route valid now that it has the stops `added`, given a `relaxed` problem
 * in which it is. Timed as it stands, it asks for the least. Where that would delay another stop,
 * or the changes would alter its times, it is timed as relaxed.
 */
export function changesNeeded(
  problem: Problem,
  relaxed: Problem,
  vehicle: number,
  route: Route,
  added: number[]
) {
  const permissions = permissionsFor(problem, vehicle, route, added);
  const asItStands = scheduleRoute(
    applyChanges(problem, permissions),
    vehicle,
    route
  );
  const least = [...permissions, ...limitsPassed(problem, vehicle, asItStands)];
  const isAllowed = (change: Change) =>
    (!('stop' in change) || added.includes(change.stop)) &&
    (!('to' in change) || change.to <= (problem.horizon ?? Infinity));
  if (
    least.every(isAllowed) &&
    keepsLimits(scheduleRoute(applyChanges(problem, least), vehicle, route))
  )
    return mergeChanges(least);

  const schedule = scheduleRoute(relaxed, vehicle, route);
  return mergeChanges([
    ...permissions,
    ...limitsPassed(problem, vehicle, schedule),
    ...releasesPassed(problem, vehicle, schedule),
  ]);
}
