// The day that planning assumes for a driver without set hours.
import type { Interval } from '@vanward/planner';
import { driveSeconds, wholeSecondsInto } from './clock';
import type { Posed } from './problem';

const HOUR_S = 3600;
export const ORDINARY_DAY_S = 10 * HOUR_S;
/** How much of a window that lies outside the ordinary day may be used. */
const STRETCH_S = 2 * HOUR_S;

const lastUsed = ({ from, to }: Interval, dusk: number) =>
  Math.min(to, Math.max(dusk, from + STRETCH_S));

/** The latest start in a window for whose sake a day may go on past `dusk`. Other windows have none. */
export const eveningStart = (window: Interval, dusk: number) =>
  window.from + STRETCH_S > dusk ? lastUsed(window, dusk) : -Infinity;

/** A driver without set hours works an ordinary day, which stretches only for a window outside it. */
export function keepOrdinaryDays({ problem, date, starts }: Posed) {
  const { stops, vehicles } = problem;
  const unbounded = vehicles.filter(van => van.hours.to === Infinity);
  if (unbounded.length === 0) return;
  const usualStarts = starts.map(({ freeMs }) =>
    wholeSecondsInto(date, freeMs)
  );
  for (const van of unbounded)
    van.hours.to = usualStarts[vehicles.indexOf(van)]! + ORDINARY_DAY_S;

  const dawn = Math.min(...usualStarts);
  const dusk = Math.max(...vehicles.map(van => van.hours.to));
  const chances = stops.flatMap(({ windows, service, place }) =>
    windows.map(window => ({ window, service, place }))
  );
  for (const { window } of chances) {
    window.from = Math.max(window.from, Math.min(dawn, window.to - STRETCH_S));
    window.to = lastUsed(window, dusk);
  }
  const evening = chances.filter(
    ({ window }) => eveningStart(window, dusk) > -Infinity
  );
  for (const van of unbounded) {
    const homecomings = evening.map(
      ({ window, service, place }) =>
        window.to + service + driveSeconds(problem, van, place, van.end)
    );
    van.hours.to = Math.max(
      van.hours.to,
      ...homecomings.filter(Number.isFinite)
    );
  }
}
