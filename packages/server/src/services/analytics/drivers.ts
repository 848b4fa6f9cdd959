// Each driver's figures, to set side by side.
import { compareNames, inLocale, type AnalyticsFilter } from '@vanward/shared';
import { and, avg, count, isNotNull } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { ratings, visits } from '../../db/schema';
import type { Actor } from '../actor';
import { loadMemberNames } from '../rows/memberRows';
import { matchesFilter } from './filter';
import { isCountedRating } from './ratings';
import { VISIT_TOTALS } from './totals';

const byDriver = (rows: { driverId: string | null; value: number }[]) =>
  new Map(rows.map(({ driverId, value }) => [driverId, value]));

export async function readDrivers(
  { db }: ServerContext,
  { orgId, locale }: Actor,
  filter: AnalyticsFilter
) {
  const { driverId, date } = visits;
  const inRange = matchesFilter(visits, orgId, filter);
  const worked = db
    .selectDistinct({ date, driverId })
    .from(visits)
    .where(inRange)
    .as('worked');
  const [totals, days, delays, stars, names] = await Promise.all([
    db
      .select({
        driverId,
        ...VISIT_TOTALS,
        meanDriveSeconds: avg(visits.driveSeconds).mapWith(Number),
        meanDoorSeconds: avg(visits.doorSeconds).mapWith(Number),
      })
      .from(visits)
      .where(inRange)
      .groupBy(driverId),
    db
      .select({ driverId: worked.driverId, value: count() })
      .from(worked)
      .groupBy(worked.driverId)
      .then(byDriver),
    db
      .select({ driverId, value: avg(visits.delaySeconds).mapWith(Number) })
      .from(visits)
      .where(and(inRange, isNotNull(visits.delaySeconds)))
      .groupBy(driverId)
      .then(byDriver),
    db
      .select({
        driverId: ratings.driverId,
        value: avg(ratings.stars).mapWith(Number),
      })
      .from(ratings)
      .where(isCountedRating(db, orgId, filter))
      .groupBy(ratings.driverId)
      .then(byDriver),
    loadMemberNames(db, orgId),
  ]);

  const drivers = totals.flatMap(({ driverId, ...figures }) =>
    driverId
      ? {
          driverId,
          name: names.get(driverId) ?? '',
          ...figures,
          days: days.get(driverId) ?? 1,
          meanDelaySeconds: delays.get(driverId) ?? null,
          meanStars: stars.get(driverId) ?? null,
        }
      : []
  );
  inLocale(locale, () => drivers.sort((a, b) => compareNames(a.name, b.name)));
  return { drivers };
}
