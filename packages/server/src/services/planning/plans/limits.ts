// The limits that a plan keeps beyond what people have set: a margin, real roads only, and how far a remedy may go.
import { addDays, instantAt, workingDay, type Task } from '@vanward/shared';
import type { RoadPoint } from '@vanward/region';
import type { DriverDay } from '../driverDays';
import { wholeSecondsInto } from '../solving/clock';
import type { Posed } from '../solving/problem';
import type { Travel } from '../solving/Travel';

const HOUR_S = 3600;
/** Stops are planned this long before their windows close, so that a few seconds' drift makes none late. */
export const MARGIN_S = 60;
/** Leaves room to round a remedy's times up. */
const BEFORE_HORIZON_S = 600;
const NIGHT_OVERTIME_S = 3 * HOUR_S;

export function keepMargins({ problem }: Posed) {
  for (const window of problem.stops.flatMap(stop => stop.windows))
    window.to = Math.max(window.from, window.to - MARGIN_S);
}

/** No remedy reaches past midnight, or three hours past a night shift, or into a driver's next working day. */
export function horizonOf({ date, timezone, starts, problem }: Posed) {
  const midnight = wholeSecondsInto(
    date,
    instantAt(addDays(date, 1), '00:00', timezone)
  );
  const nightEnds = problem.vehicles.flatMap(({ hours }) =>
    hours.to >= midnight ? hours.to + NIGHT_OVERTIME_S : []
  );
  const nextStarts = starts.flatMap(({ day: { driver } }) =>
    driver.workHours
      ? wholeSecondsInto(date, workingDay(driver, date, timezone).startMs) +
        23 * HOUR_S
      : []
  );
  return (
    Math.min(Math.max(midnight, ...nightEnds), ...nextStarts) - BEFORE_HORIZON_S
  );
}

/**
 * No van is sent along a straight line to a place off its roads, unless it is among `kept` or the
 * map lacks most of the day. Gives the test for a task that no van at work can then reach.
 */
export function keepToRoads(
  travel: Travel,
  working: DriverDay[],
  kept: RoadPoint[]
) {
  const keptPlaces = new Set(kept.map(point => travel.placeOf(point)));
  const barred = travel.profiles.map(({ durations, offRoad }) => {
    const size = Math.sqrt(durations.length);
    if (offRoad.length * 2 > size) return new Set();
    const places = offRoad.filter(place => !keptPlaces.has(place));
    for (const place of places) {
      for (let other = 0; other < size; other++)
        durations[other * size + place] = durations[place * size + other] =
          Infinity;
    }
    return new Set(places);
  });
  const profiles = [...new Set(working.map(day => travel.profileOf(day)))];
  return (task: Task) =>
    profiles.length > 0 &&
    profiles.every(profile => barred[profile]!.has(travel.placeOf(task)));
}
