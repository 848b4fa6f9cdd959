// A day's road figures: from the start place, through the begun stops and then the waiting ones, to the end place.
import {
  checkRoute,
  forecastRoute,
  forPlanning,
  isActive,
  isTask,
  stepsWithBreak,
  type Moment,
  type Point,
  type Route,
} from '@vanward/shared';
import type { Roads } from '../../roads/types';
import { situationOf, type DriverDay } from '../driverDays';

export type Figures = Pick<
  Route,
  'distanceM' | 'durationS' | 'polyline' | 'legs' | 'returnLegs' | 'estimated'
>;

const NO_DRIVE = { distanceM: 0, durationS: 0 };

/** From an `origin`, only what lies ahead is measured. */
export async function measureDay(
  roads: Roads,
  { driver, begun, waiting }: DriverDay,
  origin?: Point
): Promise<Figures> {
  const { startPlace, endPlace, vehicle } = driver;
  const start = origin ?? startPlace;
  const counted = begun.filter(
    stop => !origin || (isTask(stop) && isActive(stop.state))
  );
  const stops = [...counted, ...waiting].filter(
    stop => isTask(stop) || startPlace
  );
  const legs: Figures['legs'] = [];
  const returnLegs: Figures['returnLegs'] = [];
  if (!stops.some(isTask))
    return { ...NO_DRIVE, polyline: '', legs, returnLegs, estimated: false };

  const places = stops.map(stop => (isTask(stop) ? stop : startPlace));
  const { offRoad, ...driven } = await roads.route(
    [start, ...places, endPlace].filter(point => point !== null),
    vehicle
  );
  let { estimated } = driven;
  let fromTaskId: string | null = null;
  [...stops, ...(endPlace ? [null] : [])].forEach((stop, index) => {
    const point = index + (start ? 1 : 0);
    const drive = driven.legs[point - 1] ?? NO_DRIVE;
    if (stop && isTask(stop)) {
      legs.push({
        taskId: stop.id,
        ...drive,
        offRoad: offRoad.includes(point),
      });
      fromTaskId = stop.id;
    } else {
      returnLegs.push({ kind: stop ? 'reload' : 'end', fromTaskId, ...drive });
      fromTaskId = null;
      estimated ||= offRoad.includes(point);
    }
  });
  const { distanceM, durationS, polyline } = driven;
  // A task off the roads is named on its leg. A start or end that is makes the whole an estimate.
  estimated ||= !!start && offRoad.includes(0);
  return { distanceM, durationS, polyline, estimated, legs, returnLegs };
}

/** The figures, and how the day would go by them. */
export async function assessDay(
  roads: Roads,
  day: DriverDay,
  moment: Moment,
  origin?: Point
) {
  const figures = await measureDay(roads, day, origin);
  const situation = forPlanning({
    ...situationOf(day, moment, figures),
    origin,
  });
  const forecast = forecastRoute(situation);
  const late = [...forecast.arrivals.values()].filter(({ lateS }) => lateS > 0);
  return {
    day,
    figures,
    forecast,
    steps: stepsWithBreak(situation.route!.steps, forecast),
    brokenLimits: checkRoute(situation, forecast),
    lateCount: late.length,
    lateS: late.reduce((sum, { lateS }) => sum + lateS, 0),
  };
}
export type Assessment = Awaited<ReturnType<typeof assessDay>>;
