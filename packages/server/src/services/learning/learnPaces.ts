// Each kind of vehicle's pace by hour of the week, else by part of the day, else over all of its drives.
import {
  PACE_RANGE,
  VEHICLES,
  VISITS_TO_LEARN,
  type Organisation,
  type Vehicle,
} from '@vanward/shared';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { drives, learntPaces, type WeekOfPaces } from '../../db/schema';
import { estimateRatio, sumOf, type Sample } from './estimate';

/** The hours at which the parts of the day begin. */
const PART_STARTS = [0, 7, 10, 13, 16, 19];
const LATEST_DRIVES = 20_000;

interface Drive extends Sample {
  hourOfWeek: number;
  estimated: boolean;
}

const clockTimeOf = (hour: number) =>
  `${String(hour % 24).padStart(2, '0')}:00`;

function paceOf(driven: Drive[], assumed: number) {
  const { min, max } = PACE_RANGE;
  const pace = Math.min(max, Math.max(min, estimateRatio(driven, assumed)));
  return { pace: Number(pace.toFixed(2)), drives: driven.length };
}

const mapSecondsOf = (driven: Drive[]) =>
  sumOf(driven, drive => drive.expectedS);

function weekOf(vehicle: Vehicle, all: Drive[], assumed: number): WeekOfPaces {
  // A pace beside straight lines says nothing of the pace beside a map area's roads.
  const byRoad = all.filter(drive => !drive.estimated);
  const driven = byRoad.length >= VISITS_TO_LEARN ? byRoad : all;
  const byHour = Array.from({ length: 7 * 24 }, (): Drive[] => []);
  for (const drive of driven) byHour[drive.hourOfWeek]!.push(drive);
  const onAnyDay = (from: number, until: number) =>
    byHour.filter((_, hour) => from <= hour % 24 && hour % 24 < until).flat();

  const overall = paceOf(driven, assumed);
  const partsOfDay = PART_STARTS.map((from, index) => {
    const until = PART_STARTS[index + 1] ?? 24;
    return {
      from: clockTimeOf(from),
      until: clockTimeOf(until),
      ...paceOf(onAnyDay(from, until), overall.pace),
    };
  });
  const usualDay = byHour
    .slice(0, 24)
    .map((_, hour) => mapSecondsOf(onAnyDay(hour, hour + 1)));
  return {
    vehicle,
    ...overall,
    partsOfDay,
    hours: byHour.map((own, hour) => {
      const part = PART_STARTS.findLastIndex(start => start <= hour % 24);
      // The other days tell when the driving falls on a weekday that has had none.
      const weight = 100 * mapSecondsOf(own) + usualDay[hour % 24]! + 1;
      return [paceOf(own, partsOfDay[part]!.pace).pace, weight];
    }),
  };
}

export async function learnPaces(
  db: Queryable,
  { orgId, paces }: { orgId: string; paces: Organisation['paces'] }
) {
  const { vehicle, hourOfWeek, estimated, seconds, mapSeconds, at } = drives;
  const driven = await db
    .select({
      vehicle,
      hourOfWeek,
      estimated,
      seconds: sql<number>`${seconds}`,
      expectedS: mapSeconds,
    })
    .from(drives)
    .where(and(eq(drives.orgId, orgId), isNotNull(at), isNotNull(seconds)))
    .orderBy(desc(at))
    .limit(LATEST_DRIVES);
  const vehicles = VEHICLES.flatMap(kind => {
    const own = driven.filter(drive => drive.vehicle === kind);
    return own.length > 0 ? weekOf(kind, own, paces[kind] ?? 1) : [];
  });
  await db
    .insert(learntPaces)
    .values({ orgId, vehicles })
    .onConflictDoUpdate({ target: learntPaces.orgId, set: { vehicles } });
}
