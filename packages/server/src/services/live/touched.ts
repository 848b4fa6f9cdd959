// Which drivers a change may concern, so that the held polls of all the others can sleep on.
import { and, sql } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { onlyRow, prepared, type Database } from '../../db/database';
import {
  changeCounters,
  members,
  organisations,
  routes,
  tasks,
} from '../../db/schema';
import { sharedRead } from '../../db/sharedRead';
import type { Actor } from '../actor';
import { isNewer, isOfOrg } from './news';

const lastStamps = prepared(db => {
  const stampsBy = (owner: PgColumn, orgId: PgColumn, seq: PgColumn) =>
    db
      .select({ owner, seq })
      .from(owner.table)
      .where(and(isOfOrg(orgId), isNewer(seq)));
  const stamps = unionAll(
    stampsBy(tasks.driverId, tasks.orgId, tasks.seq),
    // A task that was taken from a driver has left their route.
    stampsBy(routes.driverId, routes.orgId, routes.seq),
    stampsBy(members.id, members.orgId, members.seq),
    stampsBy(organisations.id, organisations.id, organisations.seq)
  );
  return db
    .select({
      seq: changeCounters.seq,
      byOwner: sql<Record<string, number> | null>`(
        select json_object_agg(owner, last) filter (where owner is not null)
        from (select owner, max(stamp) as last from ${stamps} stamps(owner, stamp) group by owner) owners)`,
    })
    .from(changeCounters)
    .where(isOfOrg(changeCounters.orgId))
    .prepare('last_stamps');
});

const readLastStamps = sharedRead(
  async (db, actors: [Actor, ...Actor[]]) => {
    const since = actors.reduce(
      (least, { seq }) => Math.min(least, seq),
      Infinity
    );
    return onlyRow(
      await lastStamps(db).execute({ orgId: actors[0].orgId, since })
    );
  },
  actor => actor.orgId
);

/** The counter now, or null if anything of theirs, on any day, or their organisation has changed since `driver.seq`. */
export async function untouchedUntil(db: Database, driver: Actor) {
  const { seq, byOwner } = await readLastStamps(db, driver);
  const wasTouched = (owner: string) => (byOwner?.[owner] ?? 0) > driver.seq;
  return wasTouched(driver.memberId) || wasTouched(driver.orgId) ? null : seq;
}
