// A day's road figures: from the start place, through the begun stops and then the waiting ones, to the end place.
import {
  checkRoute,
  forecastRoute,
  forPlanning,
  isActive,
  isTask,
  stepsWithBreak,
  type BrokenLimit,
  type Moment,
  type Point,
  type Route,
} from '@vanward/shared';
import type { MeasuredRoute, Roads } from '../../roads/types';
import { situationOf, type DriverDay } from '../driverDays';

export type Figures = Pick<
  Route,
  'distanceM' | 'durationS' | 'polyline' | 'legs' | 'returnLegs' | 'estimated'
>;

const NO_DRIVE = { distanceM: 0, durationS: 0 };
const NO_FIGURES: Figures = {
  ...NO_DRIVE,
  polyline: '',
  legs: [],
  returnLegs: [],
  estimated: false,
};

/** The stops that are driven to, and the points along the way. From an `origin`, only what lies ahead. */
export function pathOf(
  { driver, begun, waiting, pace }: DriverDay,
  origin?: Point
) {
  const { startPlace, endPlace } = driver;
  const start = origin ?? startPlace;
  const counted = begun.filter(
    stop => !origin || (isTask(stop) && isActive(stop.state))
  );
  const stops = [...counted, ...waiting].filter(
    stop => isTask(stop) || startPlace
  );
  const places = stops.map(stop => (isTask(stop) ? stop : startPlace));
  const points: Point[] = stops.some(isTask)
    ? [start, ...places, endPlace].filter(point => point !== null)
    : [];
  return { start, stops, endPlace, points, pace };
}

export const atPace = (mapSeconds: number, pace: number) =>
  Math.round(mapSeconds * pace);

export function figuresOf(
  { start, stops, endPlace, points, pace }: ReturnType<typeof pathOf>,
  { offRoad, ...driven }: Omit<MeasuredRoute, 'durationS'>
): Figures {
  if (points.length === 0) return NO_FIGURES;
  const legs: Figures['legs'] = [];
  const returnLegs: Figures['returnLegs'] = [];
  let { estimated } = driven;
  let durationS = 0;
  let fromTaskId: string | null = null;
  [...stops, ...(endPlace ? [null] : [])].forEach((stop, index) => {
    const point = index + (start ? 1 : 0);
    const trip = driven.legs[point - 1] ?? NO_DRIVE;
    const driveS = atPace(trip.durationS, pace);
    durationS += driveS;
    if (stop && isTask(stop)) {
      legs.push({
        taskId: stop.id,
        distanceM: trip.distanceM,
        durationS: driveS,
        offRoad: offRoad.includes(point),
      });
      fromTaskId = stop.id;
    } else {
      returnLegs.push({
        kind: stop ? 'reload' : 'end',
        fromTaskId,
        distanceM: trip.distanceM,
        durationS: driveS,
      });
      fromTaskId = null;
      estimated ||= offRoad.includes(point);
    }
  });
  const { distanceM, polyline } = driven;
  // A task off the roads is named on its leg. A start or end that is makes the whole an estimate.
  estimated ||= !!start && offRoad.includes(0);
  return { distanceM, durationS, polyline, estimated, legs, returnLegs };
}

export async function measureDay(roads: Roads, day: DriverDay, origin?: Point) {
  const path = pathOf(day, origin);
  if (path.points.length === 0) return NO_FIGURES;
  return figuresOf(path, await roads.route(path.points, day.driver.vehicle));
}

/** How the day would go by these figures. */
export function assess(
  day: DriverDay,
  figures: Figures,
  moment: Moment,
  origin?: Point
) {
  const situation = forPlanning({
    ...situationOf(day, moment, figures),
    origin,
  });
  const forecast = forecastRoute(situation);
  const late = [...forecast.arrivals.values()].filter(({ lateS }) => lateS > 0);
  return {
    day,
    figures,
    situation,
    forecast,
    steps: stepsWithBreak(situation.route!.steps, forecast),
    brokenLimits: checkRoute(situation, forecast),
    lateCount: late.length,
    lateS: late.reduce((sum, { lateS }) => sum + lateS, 0),
  };
}
export type Assessment = ReturnType<typeof assess>;

export const assessDay = async (
  roads: Roads,
  day: DriverDay,
  moment: Moment,
  origin?: Point
) => assess(day, await measureDay(roads, day, origin), moment, origin);

const keyOf = (limit: BrokenLimit) =>
  'taskId' in limit ? `${limit.code} ${limit.taskId}` : limit.code;
const amountOf = (limit: BrokenLimit) => ('amount' in limit ? limit.amount : 1);

type Checked = Pick<Assessment, 'brokenLimits'>;

/** Gives how much further a limit is broken than in `before`. */
export function worseningSince(before: Checked) {
  const known = new Map(
    before.brokenLimits.map(limit => [keyOf(limit), amountOf(limit)])
  );
  return (limit: BrokenLimit) =>
    amountOf(limit) - (known.get(keyOf(limit)) ?? 0);
}

/** The limits that `after` breaks and `before` does not, or breaks by less. */
export function worsenedLimits(before: Checked, after: Checked) {
  const worseningOf = worseningSince(before);
  return after.brokenLimits.filter(limit => worseningOf(limit) > 0);
}
