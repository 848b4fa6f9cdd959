// Visits against what was planned when their vans set out.
import {
  DELAY_BANDS,
  delayBandSchema,
  type AnalyticsFilter,
  type DelayBand,
} from '@vanward/shared';
import { and, count, isNotNull, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import { visits } from '../../db/schema';
import type { Actor } from '../actor';
import { matchesFilter } from './filter';

const BANDS = delayBandSchema.options;
const BOUNDS = BANDS.slice(1).map(band => DELAY_BANDS[band]);

/** A visit's place among the bands. */
const bandIndex = sql<number>`width_bucket(${visits.delaySeconds}, array[${sql.raw(BOUNDS.join())}]::bigint[])`;

export const isDelayed = (band: DelayBand) =>
  sql`${bandIndex} = ${BANDS.indexOf(band)}`;

const compare = (planned: PgColumn, actual: PgColumn) => ({
  visits: count(actual),
  plannedSeconds:
    sql`coalesce(sum(${planned}) filter (where ${actual} is not null), 0)`.mapWith(
      Number
    ),
  actualSeconds: sql`coalesce(sum(${actual}), 0)`.mapWith(Number),
});

export async function readPlan(
  { db }: ServerContext,
  { orgId }: Actor,
  filter: AnalyticsFilter
) {
  const bands = await db
    .select({
      index: bandIndex,
      visits: count(),
      drive: compare(visits.plannedDriveSeconds, visits.driveSeconds),
      door: compare(visits.plannedDoorSeconds, visits.doorSeconds),
    })
    .from(visits)
    .where(
      and(matchesFilter(visits, orgId, filter), isNotNull(visits.delaySeconds))
    )
    .groupBy(bandIndex);

  const total = (part: 'drive' | 'door') =>
    bands.reduce(
      (sum, { [part]: own }) => ({
        visits: sum.visits + own.visits,
        plannedSeconds: sum.plannedSeconds + own.plannedSeconds,
        actualSeconds: sum.actualSeconds + own.actualSeconds,
      }),
      { visits: 0, plannedSeconds: 0, actualSeconds: 0 }
    );
  return {
    arrivals: BANDS.map((delay, index) => ({
      delay,
      visits: bands.find(band => band.index === index)?.visits ?? 0,
    })),
    drive: total('drive'),
    door: total('door'),
  };
}
