// A second, plain reading of the planner's rules. It shares no code with the planner or the scheduler.
import type { Problem, Route, Vehicle } from '../types';

export const RELOAD = -1;
const NO_BREAK = -1;

const within = (value: number, limit = Infinity) => value < limit + 1e-5;
export const total = (values: number[]) => values.reduce((a, b) => a + b, 0);
export const stopsOf = (route: Route) => route.filter(step => step !== RELOAD);

export function legsOf(
  problem: Problem,
  index: number,
  route: Route,
  kind: 'durations' | 'distances' | 'costs'
) {
  const { profile = 0, start, end, reload, underWay } = problem.vehicles[index];
  const matrix =
    problem.profiles[profile][kind] ?? problem.profiles[profile].durations;
  const places = [
    start,
    ...route.map(step => (problem.stops[step] ?? reload).place),
    end,
  ];
  if (route.length === 0 && !underWay) return [0];
  return places
    .slice(1)
    .map((to, leg) => matrix[places[leg] * Math.sqrt(matrix.length) + to] ?? 0);
}

export const distanceOf = (problem: Problem, index: number, route: Route) =>
  total(legsOf(problem, index, route, 'distances'));

export const costOf = (problem: Problem, routes: Route[]) =>
  total(
    routes.flatMap((route, index) => legsOf(problem, index, route, 'costs'))
  );

/** The stops from `position` to the next reload whose goods are not aboard yet. */
function toLoad(problem: Problem, route: Route, position: number) {
  const end = route.indexOf(RELOAD, position);
  return route
    .slice(position, end < 0 ? undefined : end)
    .map(stop => problem.stops[stop])
    .filter(stop => stop.aboard === undefined);
}

const releaseAt = (problem: Problem, route: Route, position: number) =>
  Math.max(
    ...toLoad(problem, route, position).map(stop => stop.release ?? -Infinity)
  );

const serviceAt = (problem: Problem, index: number, step: number) =>
  problem.stops[step]?.service ?? problem.vehicles[index].reload.duration;

/** Null if the break cannot be taken on that leg. */
export function drive(
  problem: Problem,
  index: number,
  route: Route,
  leave: number,
  breakLeg = NO_BREAK
) {
  const lateness: number[] = [];
  let clock = leave;
  for (const [leg, seconds] of legsOf(
    problem,
    index,
    route,
    'durations'
  ).entries()) {
    let driving = seconds;
    if (leg === breakLeg) {
      const { window, duration } = problem.vehicles[index].break;
      if (!within(clock, window.to)) return null;
      const untilBreak = Math.max(0, window.from - clock);
      driving = Math.max(0, driving - untilBreak);
      clock += untilBreak + duration;
    }
    clock += driving;
    if (leg === route.length) break;

    const windows = problem.stops[route[leg]]?.windows ?? [];
    const open = windows.filter(({ to }) => within(clock, to));
    if (open.length > 0)
      clock = Math.max(clock, Math.min(...open.map(({ from }) => from)));
    else if (windows.length > 0)
      lateness.push(clock - Math.max(...windows.map(({ to }) => to)));
    clock += serviceAt(problem, index, route[leg]);
    if (route[leg] === RELOAD)
      clock = Math.max(clock, releaseAt(problem, route, leg + 1));
  }
  return { lateness, end: clock };
}

export const earliestLeave = (problem: Problem, index: number, route: Route) =>
  Math.max(problem.vehicles[index].hours.from, releaseAt(problem, route, 0));

const endOfEarliestBreak = ({ break: wanted, hours }: Vehicle) =>
  Math.max(wanted.window.from, hours.from) + wanted.duration;

const isBreakDue = (vehicle: Vehicle) =>
  vehicle.break?.window.to >= vehicle.hours.from &&
  endOfEarliestBreak(vehicle) <= vehicle.hours.to;

const isPunctual = ({ hours }: Vehicle, run: ReturnType<typeof drive>) =>
  run?.lateness.length === 0 && within(run.end, hours.to);

/** When the day could end, on time everywhere, for a van that leaves then. */
function punctualEnds(
  problem: Problem,
  index: number,
  route: Route,
  leave: number
) {
  const vehicle = problem.vehicles[index];
  const unbroken = drive(problem, index, route, leave);
  if (!isPunctual(vehicle, unbroken)) return [];
  const needsBreak =
    isBreakDue(vehicle) &&
    unbroken.end > vehicle.break.window.from &&
    !within(endOfEarliestBreak(vehicle), leave);
  if (!needsBreak) return [unbroken.end];
  return [...route.keys(), route.length]
    .map(leg => drive(problem, index, route, leave, leg))
    .filter(run => isPunctual(vehicle, run))
    .map(run => run.end);
}

/** A day is shortest where leaving any later would just miss something. */
function lateLeaves(problem: Problem, index: number, route: Route) {
  const { hours, break: wanted } = problem.vehicles[index];
  const leaves: number[] = [];
  let work = 0;
  legsOf(problem, index, route, 'durations').forEach((driving, leg) => {
    if (wanted) leaves.push(wanted.window.to - work);
    work += driving;
    if (leg === route.length) return;
    for (const { to } of problem.stops[route[leg]]?.windows ?? [])
      leaves.push(to - work);
    work += serviceAt(problem, index, route[leg]);
  });
  leaves.push(hours.to - work, (wanted?.window.from ?? 0) - work - 1e-6);
  return leaves.flatMap(leave => [leave, leave - (wanted?.duration ?? 0)]);
}

function isOnTime(problem: Problem, index: number, route: Route) {
  const vehicle = problem.vehicles[index];
  const { hours, maxDuration, underWay } = vehicle;
  const earliest = earliestLeave(problem, index, route);
  const isShortEnough = (leave: number) =>
    punctualEnds(problem, index, route, leave).some(end =>
      within(end - (underWay?.since ?? leave), maxDuration)
    );
  if (underWay)
    return (
      releaseAt(problem, route, 0) <=
        Math.min(underWay.loadedAt ?? Infinity, hours.from) &&
      isShortEnough(earliest)
    );
  const leaves = [earliest];
  if (isBreakDue(vehicle)) leaves.push(endOfEarliestBreak(vehicle));
  if (maxDuration) leaves.push(...lateLeaves(problem, index, route));
  return (
    isPunctual(vehicle, drive(problem, index, route, earliest)) &&
    leaves.some(leave => leave >= earliest && isShortEnough(leave))
  );
}

function fitsUnit(problem: Problem, index: number, route: Route, unit: number) {
  const { capacity, underWay, reload } = problem.vehicles[index];
  const limit = capacity?.[unit];
  const amount = (load?: readonly number[]) => load?.[unit] ?? 0;
  const joining = total(
    toLoad(problem, route, 0).map(stop => amount(stop.delivery))
  );
  if (
    underWay &&
    joining > 0 &&
    (reload || !within(joining + amount(underWay.loaded), limit))
  )
    return false;

  // Leg i leads to position i.
  const onLeg = Array(route.length + 1).fill(0);
  const carry = (
    load: readonly number[],
    firstLeg: number,
    lastLeg: number
  ) => {
    for (let leg = firstLeg; leg <= lastLeg; leg++) onLeg[leg] += amount(load);
  };
  const nextDepot = (position: number) =>
    [...route, RELOAD].indexOf(RELOAD, position);
  carry(underWay?.collected, 0, nextDepot(0));
  route.forEach((step, position) => {
    if (step === RELOAD) return;
    const { delivery, pickup, drop, aboard } = problem.stops[step];
    carry(
      delivery,
      aboard === undefined ? route.lastIndexOf(RELOAD, position) + 1 : 0,
      position
    );
    carry(
      pickup,
      position + 1,
      drop === undefined ? nextDepot(position) : route.indexOf(drop)
    );
  });
  return within(Math.max(...onLeg), limit);
}

export const fitsLoad = (problem: Problem, index: number, route: Route) =>
  [0, 1].every(unit => fitsUnit(problem, index, route, unit));

/** Each job's stops, pickup first. */
export const jobsOf = ({ stops }: Problem) =>
  stops.flatMap(({ drop }, stop) => {
    if (stops.some(other => other.drop === stop)) return [];
    return [drop === undefined ? [stop] : [stop, drop]];
  });

export const keepsPairs = ({ stops }: Problem, route: Route) =>
  stops.every(
    ({ drop }, pickup) =>
      drop === undefined ||
      (route.includes(pickup)
        ? route.indexOf(pickup) < route.indexOf(drop)
        : !route.includes(drop))
  );

export function mayServe(problem: Problem, index: number, stop: number) {
  const { aboard, skills = [] } = problem.stops[stop];
  if (aboard !== undefined) return aboard === index;
  return skills.every(skill => problem.vehicles[index].skills?.includes(skill));
}

export function isValid(problem: Problem, index: number, route: Route) {
  if (route.length === 0) return true;
  return (
    (!route.includes(RELOAD) || !!problem.vehicles[index].reload) &&
    stopsOf(route).every(stop => mayServe(problem, index, stop)) &&
    keepsPairs(problem, route) &&
    route.every(
      (step, position) =>
        !problem.stops[step]?.thisTrip ||
        route.lastIndexOf(RELOAD, position) < 0
    ) &&
    fitsLoad(problem, index, route) &&
    isOnTime(problem, index, route)
  );
}

/** The problem as a dispatcher would leave it by making these changes. */
export function changed(problem: Problem, changes) {
  const stops = structuredClone(problem.stops);
  const vehicles = problem.vehicles.map(vehicle => structuredClone(vehicle));
  for (const change of changes) {
    const [stop, vehicle] = [stops[change.stop], vehicles[change.vehicle]];
    if (change.kind === 'reloads') vehicle.reload = vehicle.possibleReload;
    if (change.kind === 'hours') vehicle.hours.to = change.to;
    if (change.kind === 'longest-day') vehicle.maxDuration = change.maxDuration;
    if (change.kind === 'capacity') vehicle.capacity = change.capacity;
    if (change.kind === 'skills')
      vehicle.skills = [...(vehicle.skills ?? []), ...change.skills];
    if (change.kind === 'release') stop.release = change.release;
    if (change.kind === 'window')
      stop.windows.toSorted((a, b) => b.to - a.to)[0].to = change.to;
  }
  return { ...problem, stops, vehicles };
}
