// Counts clients' ratings.
import {
  MOST_STARS,
  type AnalyticsFilter,
  type VisitSelection,
} from '@vanward/shared';
import { and, count, eq, isNotNull, notInArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { ratings, visits } from '../../db/schema';
import type { Actor } from '../actor';
import { matchesFilter } from './filter';

/** The rating of a completion that was marked as a mistake does not count. */
export const isCountedRating = (
  db: Queryable,
  orgId: string,
  filter: AnalyticsFilter
) =>
  and(
    matchesFilter(ratings, orgId, filter),
    notInArray(
      ratings.taskId,
      db
        .select({ taskId: visits.taskId })
        .from(visits)
        .where(
          and(
            matchesFilter(visits, orgId, filter),
            isNotNull(visits.mistakeReason)
          )
        )
    )
  );

export const countRatings = (
  db: Queryable,
  orgId: string,
  { stars, ...filter }: VisitSelection
) =>
  db.$count(
    ratings,
    and(
      isCountedRating(db, orgId, filter),
      stars ? eq(ratings.stars, stars) : undefined
    )
  );

/** From the most stars down, also those that nobody gave. */
export async function readRatings(
  { db }: ServerContext,
  { orgId }: Actor,
  filter: AnalyticsFilter
) {
  const given = await db
    .select({ stars: ratings.stars, visits: count() })
    .from(ratings)
    .where(isCountedRating(db, orgId, filter))
    .groupBy(ratings.stars);
  return {
    ratings: Array.from({ length: MOST_STARS }, (_, index) => {
      const stars = MOST_STARS - index;
      return given.find(row => row.stars === stars) ?? { stars, visits: 0 };
    }),
  };
}
