// A round's road figures: from the start place, through the started stops and then the waiting ones, to the end place.
import type { Route } from '@vanward/shared';
import type { Roads } from '../../roads/types';
import type { Round } from '../rounds';
import { forecastRound, type Moment } from '../timing';

export type Figures = Pick<
  Route,
  'distanceM' | 'durationS' | 'polyline' | 'legs' | 'estimated'
>;

const NO_DRIVE = { distanceM: 0, durationS: 0 };

export async function measureRound(
  roads: Roads,
  { driver, started, waiting }: Round
): Promise<Figures> {
  const stops = [...started, ...waiting];
  if (stops.length === 0)
    return { ...NO_DRIVE, polyline: '', legs: [], estimated: false };

  const { startPlace, endPlace, vehicle } = driver;
  const { distanceM, durationS, polyline, estimated, legs, offRoad } =
    await roads.route(
      [startPlace, ...stops, endPlace].filter(point => point !== null),
      vehicle
    );
  const firstPoint = startPlace ? 1 : 0;
  // A stop off the roads is named on its leg. Nothing else would own up to a start or end that is.
  const endsOffRoad = offRoad.some(point => !stops[point - firstPoint]);
  return {
    distanceM,
    durationS,
    polyline,
    estimated: estimated || endsOffRoad,
    legs: stops.map((stop, index) => ({
      taskId: stop.id,
      ...(legs[firstPoint + index - 1] ?? NO_DRIVE),
      offRoad: offRoad.includes(firstPoint + index),
    })),
  };
}

/** The figures, and how punctual the round would be by them. */
export async function assessRound(roads: Roads, round: Round, moment: Moment) {
  const figures = await measureRound(roads, round);
  const arrivals = forecastRound(round, figures.legs, moment);
  const late = [...arrivals.values()].filter(({ lateS }) => lateS > 0);
  return {
    round,
    figures,
    arrivals,
    lateCount: late.length,
    lateS: late.reduce((sum, { lateS }) => sum + lateS, 0),
  };
}
export type Assessment = Awaited<ReturnType<typeof assessRound>>;
