// All time-zone logic. Days are 'YYYY-MM-DD', clock times 'HH:mm', and the zone is always the organisation's.
import { DateTime, FixedOffsetZone, IANAZone, type Zone } from 'luxon';

/** An ISO 8601 string, milliseconds since 1970, or a Date. */
export type Instant = string | number | Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toMillis = (instant: Instant) => new Date(instant).getTime();
export const toIso = (instant: Instant) => new Date(instant).toISOString();

/** Asking the engine for an offset is slow, and a day that ends as it began has only one. */
class RememberingZone extends IANAZone {
  private readonly offsetsByDay = new Map<number, number>();

  override offset(ms: number) {
    const day = Math.floor(ms / DAY_MS);
    const atStart = this.offsetAtStartOf(day);
    return atStart === this.offsetAtStartOf(day + 1)
      ? atStart
      : super.offset(ms);
  }

  private offsetAtStartOf(day: number) {
    const offset = this.offsetsByDay.get(day) ?? super.offset(day * DAY_MS);
    this.offsetsByDay.set(day, offset);
    return offset;
  }
}

const zones = new Map<string, Zone>([['utc', FixedOffsetZone.utcInstance]]);

function zoneNamed(name: string) {
  if (!zones.has(name)) zones.set(name, new RememberingZone(name));
  return zones.get(name)!;
}

const zoned = (instant: Instant, zone: string) =>
  DateTime.fromMillis(toMillis(instant), { zone: zoneNamed(zone) });

// Newer engines also accept offsets such as +02:00, which know no daylight saving.
export const isTimeZone = (name: string) =>
  /^[a-z]/i.test(name) && IANAZone.isValidZone(name);

/** A date whose UTC fields are what the zone's clocks show. Luxon's formatting is too slow for long lists. */
function wallClock(instant: Instant, zone: string) {
  const ms = toMillis(instant);
  return new Date(ms + zoneNamed(zone).offset(ms) * MINUTE_MS);
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function dateIn(instant: Instant, zone: string) {
  const at = wallClock(instant, zone);
  return `${at.getUTCFullYear()}-${twoDigits(at.getUTCMonth() + 1)}-${twoDigits(at.getUTCDate())}`;
}

export function clockTimeIn(instant: Instant, zone: string) {
  const at = wallClock(instant, zone);
  return `${twoDigits(at.getUTCHours())}:${twoDigits(at.getUTCMinutes())}`;
}

/** Luxon reads a time slowly, and a firm's drivers and windows keep naming the same few. */
const knownInstants = new Map<string, string>();
const MOST_KNOWN_INSTANTS = 2000;

/** The moment at which the zone's clocks show that day and time. */
export function instantAt(date: string, clockTime: string, zone: string) {
  const shown = `${date}T${clockTime}`;
  const key = `${shown} ${zone}`;
  if (knownInstants.size > MOST_KNOWN_INSTANTS) knownInstants.clear();
  const instant =
    knownInstants.get(key) ??
    toIso(DateTime.fromISO(shown, { zone: zoneNamed(zone) }).toMillis());
  knownInstants.set(key, instant);
  return instant;
}

export const addDays = (date: string, days: number) =>
  toIso(toMillis(date) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: string, to: string) =>
  (toMillis(to) - toMillis(from)) / DAY_MS;

/** The same wall-clock time some days on, across any daylight-saving change. */
export const shiftDays = (instant: Instant, days: number, zone: string) =>
  toIso(zoned(instant, zone).plus({ days }).toMillis());

/** The moment at which another zone's clocks show the same day and time. */
export const inOtherZone = (instant: Instant, zone: string, other: string) =>
  toIso(
    zoned(instant, zone)
      .setZone(zoneNamed(other), { keepLocalTime: true })
      .toMillis()
  );

export const WEEKDAYS = ['1', '2', '3', '4', '5', '6', '7'] as const;

/** Monday is 1. */
export const weekdayOf = (date: string) =>
  WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7]!;

export type Weekday = (typeof WEEKDAYS)[number];

export const mondayOf = (date: string) =>
  addDays(date, 1 - Number(weekdayOf(date)));
