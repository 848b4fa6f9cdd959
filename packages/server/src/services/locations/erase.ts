// Deleting where people were: when it expires, or with their account. The figures of visits stay.
import { DAY_MS } from '@vanward/shared';
import { and, eq, exists, isNotNull, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import {
  locationPoints,
  members,
  organisations,
  positions,
  shiftChanges,
  taskEvents,
  trails,
} from '../../db/schema';

export async function eraseLocations(db: Queryable, memberId: string) {
  await db
    .update(trails)
    .set({ erasedUntil: trails.settledUntil })
    .where(eq(trails.memberId, memberId));
  await db.delete(shiftChanges).where(eq(shiftChanges.memberId, memberId));
  await db.delete(locationPoints).where(eq(locationPoints.memberId, memberId));
  await db.delete(positions).where(eq(positions.memberId, memberId));
  await db
    .update(taskEvents)
    .set({ lat: null, lng: null })
    .where(and(eq(taskEvents.memberId, memberId), sql`${taskEvents.byDriver}`));
}

const STEPS_AT_ONCE = 5000;

/** How far each step was from its pin stays. */
async function eraseStepPlaces(db: Queryable, orgId: string, cutoff: Date) {
  const row = sql`ctid`;
  const expired = db
    .select({ row })
    .from(taskEvents)
    .where(
      and(
        eq(taskEvents.orgId, orgId),
        lt(taskEvents.at, cutoff),
        isNotNull(taskEvents.lat)
      )
    )
    .limit(STEPS_AT_ONCE);
  const { rowCount } = await db
    .update(taskEvents)
    .set({ lat: null, lng: null })
    .where(sql`${row} = any(array${expired})`);
  if (rowCount === STEPS_AT_ONCE) await eraseStepPlaces(db, orgId, cutoff);
}

export async function sweepExpiredPoints({ db, clock }: ServerContext) {
  const cutoffAfter = (keptDays: number) =>
    new Date(clock.now().getTime() - keptDays * DAY_MS);
  const firms = await db
    .select({
      id: organisations.id,
      keptDays: organisations.locationRetentionDays,
    })
    .from(organisations);
  for (const { id, keptDays } of firms)
    await eraseStepPlaces(db, id, cutoffAfter(keptDays));

  const drivers = await db
    .select({
      memberId: trails.memberId,
      keptDays: organisations.locationRetentionDays,
    })
    .from(trails)
    .innerJoin(members, eq(members.id, trails.memberId))
    .innerJoin(organisations, eq(organisations.id, members.orgId));
  for (const { memberId, keptDays } of drivers) {
    const cutoff = cutoffAfter(keptDays);
    const expired = and(
      eq(locationPoints.memberId, memberId),
      lt(locationPoints.at, cutoff)
    );
    // Marked first, so that no drive is measured again from half of its points.
    const { rowCount } = await db
      .update(trails)
      .set({
        erasedUntil: sql`greatest(${trails.erasedUntil}, ${cutoff.toISOString()})`,
      })
      .where(
        and(
          eq(trails.memberId, memberId),
          exists(db.select().from(locationPoints).where(expired))
        )
      );
    if (!rowCount) continue;
    await db
      .delete(positions)
      .where(and(eq(positions.memberId, memberId), lt(positions.at, cutoff)));
    await db.delete(locationPoints).where(expired);
  }
}
