// A round against the clock, by the same forecast that the board shows.
import {
  dateIn,
  forecastArrivals,
  instantAt,
  isActive,
  isFresh,
  MINUTE_MS,
  toMillis,
  workingDay,
  type Member,
  type Point,
  type RouteLeg,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import type { Actor } from '../actor';
import type { Round } from './rounds';

export interface Moment {
  nowMs: number;
  today: string;
  timezone: string;
}

/** Where and when a driver is free for the stops that are being planned. */
export interface Outset {
  round: Round;
  place: Point | null;
  freeMs: number;
  /** Before `freeMs` for a driver without set hours, who leaves early for an early window. */
  earliestMs: number;
}

export function momentOf(
  { clock }: ServerContext,
  { timezone }: Actor
): Moment {
  const nowMs = clock.now().getTime();
  return { nowMs, today: dateIn(nowMs, timezone), timezone };
}

export const lastFixOf = ({ lastLat, lastLng, lastFixAt }: Member) =>
  lastLat === null || lastLng === null || lastFixAt === null
    ? null
    : { lat: lastLat, lng: lastLng, at: lastFixAt };

/** A day that is over is planned as if it were about to begin. */
function presentOf({ driver, date, started }: Round, moment: Moment) {
  const { nowMs, today, timezone } = moment;
  const isOver =
    date < today &&
    !started.some(stop => isActive(stop.state)) &&
    nowMs > (workingDay(driver, date, timezone).endMs ?? 0);
  return isOver ? toMillis(instantAt(date, '00:00', timezone)) : nowMs;
}

export const forecastRound = (
  round: Round,
  legs: readonly RouteLeg[],
  moment: Moment
) =>
  forecastArrivals({
    date: round.date,
    timezone: moment.timezone,
    nowMs: presentOf(round, moment),
    stops: [...round.started, ...round.waiting],
    legs,
    driver: round.driver,
    position: lastFixOf(round.driver),
  });

/** From the end of the task under way, or of the first that waits. */
export function outsetAfter(stop: Task, round: Round, moment: Moment): Outset {
  const arrivals = forecastRound(round, round.route?.legs ?? [], moment);
  const beginMs = arrivals.get(stop.id)?.atMs ?? toMillis(stop.stateAt);
  const freeMs = Math.max(
    presentOf(round, moment),
    beginMs + stop.durationMin * MINUTE_MS
  );
  return { round, place: stop, freeMs, earliestMs: freeMs };
}

export function outsetOf(round: Round, moment: Moment): Outset {
  const { driver, date, started } = round;
  const latest = started.at(-1);
  if (latest && isActive(latest.state))
    return outsetAfter(latest, round, moment);

  const nowMs = presentOf(round, moment);
  const atWork = driver.onShift && date === moment.today;
  const fix = atWork ? lastFixOf(driver) : null;
  const isOut = latest || (atWork && !driver.workHours);
  const { startMs } = workingDay(driver, date, moment.timezone);
  const freeMs = isOut ? nowMs : Math.max(nowMs, startMs);
  return {
    round,
    place: fix && isFresh(fix, nowMs) ? fix : (latest ?? driver.startPlace),
    freeMs,
    earliestMs: driver.workHours ? freeMs : nowMs,
  };
}
