// Puts right what was concluded before late points or a late shift change arrived.
import { and, between, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { locationPoints, positions } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';
import { remeasureVisits } from '../visits/visitChanges';

/** A shift includes the moments at which it starts and ends. */
export const wasOnShift = (
  memberId: SQLWrapper | string,
  at: SQLWrapper
) => sql`coalesce((
  select shift.on_shift from shift_changes shift
  where shift.member_id = ${memberId} and shift.at <= ${at} and (shift.on_shift or shift.at < ${at})
  order by shift.at desc limit 1), false)`;

async function forgetOffShiftPosition(tx: Queryable, memberId: string) {
  const [forgotten] = await tx
    .delete(positions)
    .where(
      and(
        eq(positions.memberId, memberId),
        sql`not ${wasOnShift(memberId, positions.at)}`
      )
    )
    .returning();
  if (!forgotten) return;
  const [last] = await tx
    .select()
    .from(locationPoints)
    .where(eq(locationPoints.memberId, memberId))
    .orderBy(desc(locationPoints.at))
    .limit(1);
  if (!last) return;
  const { lat, lng, at } = last;
  await tx.insert(positions).values({
    ...forgotten,
    lat,
    lng,
    at,
    stillSince: at,
    stillLat: lat,
    stillLng: lng,
  });
}

/** Drops that period's off-shift points and measures its drives again. */
export async function reviseTrail(
  { tx }: OrgChange,
  memberId: string,
  from: Date,
  until: Date
) {
  const { rowCount } = await tx
    .delete(locationPoints)
    .where(
      and(
        eq(locationPoints.memberId, memberId),
        between(locationPoints.at, from, until),
        sql`not ${wasOnShift(memberId, locationPoints.at)}`
      )
    );
  if (rowCount) await forgetOffShiftPosition(tx, memberId);

  await remeasureVisits(tx, memberId, from, until);
}
