// The visits behind one figure.
import type { VisitSelection } from '@vanward/shared';
import { and, eq, exists, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { endedAs, ratings, visits } from '../../db/schema';
import { isUnlisted } from './clients';
import { reasonOfVisit } from './failures';
import { matchesFilter } from './filter';
import { isDelayed } from './plan';

/** Such a selection can be counted without looking at its visits. */
export const isOfRatingsAlone = ({
  only,
  reason,
  delay,
  clientId,
  clientName,
}: VisitSelection) =>
  only === 'rated' && (reason ?? delay ?? clientId ?? clientName) === undefined;

/** Undefined where the query picks out none. */
export async function isSelected(
  db: Queryable,
  orgId: string,
  selection: VisitSelection
) {
  const { only, reason, stars, delay, clientId, clientName } = selection;
  const rated = and(
    isNull(visits.mistakeReason),
    exists(
      db
        .select({ stars: ratings.stars })
        .from(ratings)
        .where(
          and(
            matchesFilter(ratings, orgId, selection),
            eq(ratings.taskId, visits.taskId),
            eq(ratings.visitNumber, visits.number),
            stars ? eq(ratings.stars, stars) : undefined
          )
        )
    )
  );
  const kinds = {
    completed: endedAs(visits, 'completed'),
    failed: endedAs(visits, 'failed'),
    timed: isNotNull(visits.onTime),
    driven: isNotNull(visits.driveSeconds),
    loaded: isNotNull(visits.loadSeconds),
    tracked: isNotNull(visits.distanceM),
    at_door: isNotNull(visits.doorSeconds),
    planned: isNotNull(visits.delaySeconds),
    rated,
  };
  const parts = [
    only && kinds[only],
    stars && only !== 'rated' && rated,
    delay && isDelayed(delay),
    clientId &&
      and(eq(visits.clientId, clientId), isNotNull(visits.clientName)),
    clientName && isUnlisted(clientName),
    reason !== undefined &&
      and(
        kinds.failed,
        sql`lower(${await reasonOfVisit(db, orgId)}) = lower(${reason})`
      ),
  ];
  return and(...parts.map(part => part || undefined));
}
