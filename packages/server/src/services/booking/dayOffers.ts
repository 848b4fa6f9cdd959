// The cheapest way to serve a job in each window of one day.
import {
  MAX_PRICED_ROUTE_STOPS,
  millisAt,
  missingSkills,
  oneWindow,
  secondsInto,
  timesOf,
  toIso,
  type BookingOffer,
  type Moment,
  type Task,
} from '@vanward/shared';
import type { Interval } from '@vanward/shared/schedule';
import type { DriverDay } from '../planning/driverDays';
import { withDetours, type Detours } from '../planning/offers/Detours';
import { gapsOf } from '../planning/offers/gaps';
import {
  findOpenings,
  stopsWith,
  type Opening,
} from '../planning/offers/openings';
import { canCarry } from '../planning/offers/room';
import { RoutePricer } from '../planning/offers/RoutePricer';
import type { Roads } from '../roads/types';
import { hoursOf } from './hours';
import { roomForUnplanned } from './unplanned';

/** A wait costs less than a drive, because later bookings may fill it. */
const COST_OF_WAITING = 0.25;
/** Of one route's openings for one window, only the cheapest are timed in full. */
const OPENINGS_TRIED = 3;
const ROUND_S = 15 * 60;
const HALF_HOUR_S = 30 * 60;

/** One date's work without the job, and the job on that date. */
export interface BookingDay {
  job: Task[];
  days: DriverDay[];
  unplanned: Task[];
}

export const costOf = ({
  addedS,
  waitS,
}: Pick<BookingOffer, 'addedS' | 'waitS'>) => addedS + waitS * COST_OF_WAITING;

export const hasSkills = (driver: DriverDay['driver'], job: Task[]) =>
  job.every(task => missingSkills(task, driver).length === 0);

/** One after another, through the times at which a driver is at work and the client is open. */
export function windowsOf(
  { job, days }: BookingDay,
  widthS: number,
  moment: Moment
) {
  const task = job.at(-1)!;
  const hours = days.map(day => hoursOf(day, moment.timezone));
  const soonest = Math.max(
    Math.min(...hours.map(({ from }) => from)),
    Math.ceil(secondsInto(task.date, moment.nowMs) / HALF_HOUR_S) * HALF_HOUR_S
  );
  const latest = Math.max(...hours.map(({ to }) => to));
  const windows: Interval[] = [];
  for (const open of timesOf({ ...task, toldSlot: null }).windows) {
    const first = Math.ceil(Math.max(open.from, soonest) / ROUND_S) * ROUND_S;
    const end = Math.min(open.to, latest);
    for (let from = first; from + ROUND_S <= end; from += widthS)
      windows.push({ from, to: Math.min(from + widthS, end) });
  }
  return windows;
}

function openRoute(detours: Detours, job: Task[], moment: Moment) {
  const route = new RoutePricer(detours, moment);
  const endsBy = hoursOf(route.day, moment.timezone).to;
  return {
    route,
    openings: findOpenings(gapsOf(route, job, { endsBy })).promising,
  };
}

interface Candidate extends Pick<BookingOffer, 'addedS' | 'waitS'> {
  route: RoutePricer;
  opening: Opening;
}

function candidatesIn(
  { route, openings }: ReturnType<typeof openRoute>,
  window: Interval
) {
  // With no other stop, the van simply leaves later.
  const waits = route.day.tasks.length > 0;
  const cheapest: Candidate[] = [];
  for (const opening of openings) {
    const { earliest, latest, addedS } = opening;
    if (Math.max(earliest, window.from) > Math.min(latest, window.to)) continue;
    const waitS = waits ? Math.max(0, window.from - earliest) : 0;
    const candidate = { route, opening, addedS, waitS };
    const dearest = cheapest[OPENINGS_TRIED - 1];
    if (dearest && costOf(candidate) >= costOf(dearest)) continue;
    cheapest.splice(OPENINGS_TRIED - 1, 1, candidate);
    cheapest.sort((a, b) => costOf(a) - costOf(b));
  }
  return cheapest;
}

/** Each offer comes with its route's steps. The board's own scheduler and checks have passed every one. */
export async function findDayOffers(
  roads: Roads,
  { job, days, unplanned }: BookingDay,
  { windows, driverId }: { windows: Interval[]; driverId?: string },
  moment: Moment
) {
  if (windows.length === 0 || job.some(task => timesOf(task).clientClosed))
    return [];
  const task = job.at(-1)!;
  const { date } = task;
  const able = days.filter(
    ({ driver, waiting }) =>
      driver.id === (driverId ?? driver.id) &&
      waiting.length <= MAX_PRICED_ROUTE_STOPS &&
      hasSkills(driver, job) &&
      canCarry(driver, job)
  );
  // The new window takes the place of a slot that the client was told.
  const untold = job.with(-1, { ...task, toldSlot: null });
  const routes = await withDetours(
    roads,
    { days: able, added: job, moment },
    detours => openRoute(detours, untold, moment)
  );
  const canSpare = roomForUnplanned(days, unplanned, moment);

  return windows.flatMap(window => {
    const windowStart = toIso(millisAt(date, window.from));
    const windowEnd = toIso(millisAt(date, window.to));
    const booked = { ...task, ...oneWindow(windowStart, windowEnd) };
    const candidates = routes
      .flatMap(route => candidatesIn(route, window))
      .sort((a, b) => costOf(a) - costOf(b));
    for (const { route, opening, waitS } of candidates) {
      const { day, detours } = route;
      const hasTime = [
        Math.max(opening.earliest, window.from),
        Math.min(opening.latest, window.to),
      ].some(begins =>
        canSpare(day, {
          from: begins - opening.addedS,
          to: begins + timesOf(task).service,
        })
      );
      if (!hasTime) continue;
      const trial = route.try(
        stopsWith(day.waiting, job.with(-1, booked), opening)
      );
      const { addedS, addedM, brokenLimits } = trial.price;
      if (brokenLimits.length > 0) continue;
      const offer: BookingOffer = {
        date,
        windowStart,
        windowEnd,
        driverId: day.driver.id,
        routeVersion: day.route?.version ?? 0,
        addedS,
        addedM,
        waitS: Math.round(waitS),
        arrivalAt: toIso(trial.forecast.arrivals.get(task.id)!.atMs),
      };
      return {
        offer,
        steps: route.stepsOf(trial),
        estimated: detours.estimated,
      };
    }
    return [];
  });
}
