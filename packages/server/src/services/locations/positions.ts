// Each driver's last position, as it rides along on dispatchers' polls.
import type { Position } from '@vanward/shared';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { prepared, type Queryable } from '../../db/database';
import { members, positions } from '../../db/schema';

/** How long a fix taken by another server process may go unseen. */
const CACHED_MS = 1000;

const positionsOfOrg = prepared(db => {
  const { memberId, lat, lng, at, stillSince } = positions;
  return db
    .select({ memberId, lat, lng, at, stillSince })
    .from(positions)
    .innerJoin(members, eq(members.id, memberId))
    .where(
      and(
        eq(positions.orgId, sql.placeholder('orgId')),
        eq(members.active, true),
        eq(members.role, 'driver')
      )
    )
    .prepare('positions_of_org');
});

async function readPositions(db: Queryable, orgId: string) {
  const rows = await positionsOfOrg(db).execute({ orgId });
  return rows.map(row => ({
    ...row,
    at: row.at.toISOString(),
    stillSince: row.stillSince.toISOString(),
  }));
}

const recent = new LRUCache<string, { found?: Position[] }>({
  max: 10_000,
  ttl: CACHED_MS,
});

export async function listPositions(
  db: Queryable,
  orgId: string,
  { fresh }: { fresh: boolean }
) {
  const cached = recent.get(orgId)?.found;
  if (cached && !fresh) return cached;
  // Entered before the read, so that a fix stored meanwhile throws it out.
  const entry: { found?: Position[] } = {};
  recent.set(orgId, entry);
  entry.found = await readPositions(db, orgId);
  return entry.found;
}

export const forgetCachedPositions = (orgId: string) => recent.delete(orgId);
