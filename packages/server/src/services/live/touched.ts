// Which drivers a change may concern, so that the held polls of all the others can sleep on.
import { and, sql } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { prepared, type Database } from '../../db/database';
import { members, organisations, routes, tasks } from '../../db/schema';
import { sharedRead } from '../../db/sharedRead';
import type { Actor } from '../actor';
import { isNewer, isOfOrg } from './news';

const lastStamps = prepared(db => {
  const stampsBy = (owner: PgColumn, orgId: PgColumn, seq: PgColumn) =>
    db
      .select({
        owner: sql<string | null>`${owner}`,
        seq: sql`max(${seq})`.mapWith(Number),
      })
      .from(owner.table)
      .where(and(isOfOrg(orgId), isNewer(seq)))
      .groupBy(owner);
  return unionAll(
    stampsBy(tasks.driverId, tasks.orgId, tasks.seq),
    // A task that was taken from a driver has left their route.
    stampsBy(routes.driverId, routes.orgId, routes.seq),
    stampsBy(members.id, members.orgId, members.seq),
    stampsBy(organisations.id, organisations.id, organisations.seq)
  ).prepare('last_stamps');
});

const readLastStamps = sharedRead(
  async (db, actors: [Actor, ...Actor[]]) => {
    const since = actors.reduce(
      (least, { seq }) => Math.min(least, seq),
      Infinity
    );
    const rows = await lastStamps(db).execute({
      orgId: actors[0].orgId,
      since,
    });
    return new Map(
      rows.sort((a, b) => a.seq - b.seq).map(row => [row.owner, row.seq])
    );
  },
  actor => actor.orgId
);

/** Whether anything of theirs, on any day, or their organisation has changed since `driver.seq`. */
export async function wasTouched(db: Database, driver: Actor) {
  const stamps = await readLastStamps(db, driver);
  return [driver.memberId, driver.orgId].some(
    owner => (stamps.get(owner) ?? 0) > driver.seq
  );
}
