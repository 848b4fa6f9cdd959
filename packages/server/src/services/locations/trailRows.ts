// Reading a driver's stored points, and holding them still meanwhile.
import { believablePath, toIso, type Fix } from '@vanward/shared';
import polyline from '@mapbox/polyline';
import { and, between, eq, sql } from 'drizzle-orm';
import { askedKeys, asker, givenRows, lookUp } from '../../db/bulk';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import { locationPoints, trails } from '../../db/schema';
import { together } from '../../db/together';

const settle = prepared(db =>
  db
    .insert(trails)
    .select(
      sql`select "memberId", max(until), null from ${givenRows('"memberId" uuid', 'until timestamptz')} group by 1`
    )
    .onConflictDoUpdate({
      target: trails.memberId,
      set: {
        settledUntil: sql`greatest(${trails.settledUntil}, excluded.settled_until)`,
      },
    })
    .returning()
    .prepare('settle_trail')
);

const settleTogether = together(
  async (tx: Queryable, asks: readonly { memberId: string; until: Date }[]) => {
    const rows = await settle(tx).execute({ rows: JSON.stringify(asks) });
    return asks.map(ask =>
      onlyRow(rows.filter(row => row.memberId === ask.memberId))
    );
  }
);

/** Waits for points that are being stored. Any that come afterwards from before `until` know that they are late. */
export const settleTrail = (tx: Queryable, memberId: string, until: Date) =>
  settleTogether(tx, { memberId, until });

const fixesBetween = prepared(db => {
  const { memberId, id, lat, lng, accuracyM, at } = locationPoints;
  const fixes = db
    .select({ lat, lng, accuracyM, at })
    .from(locationPoints)
    .where(
      and(
        eq(memberId, sql`given."memberId"`),
        between(at, sql`given.since`, sql`given.until`)
      )
    )
    .orderBy(at, id)
    .as('fixes');
  return db
    .select({
      asker,
      row: {
        lat: fixes.lat,
        lng: fixes.lng,
        accuracyM: fixes.accuracyM,
        at: fixes.at,
      },
    })
    .from(
      askedKeys('"memberId" uuid', 'since timestamptz', 'until timestamptz')
    )
    .crossJoinLateral(fixes)
    .prepare('fixes_between');
});

const findFixes = lookUp(fixesBetween);

/** In time order, both ends included. */
export const loadFixes = (
  db: Queryable,
  memberId: string,
  fromMs: number,
  untilMs: number
) => findFixes(db, [{ memberId, since: toIso(fromMs), until: toIso(untilMs) }]);

/** One polyline for each stretch that has a believable fix. */
export const encodePaths = (stretches: Fix[][]) =>
  stretches
    .map(fixes =>
      polyline.encode(believablePath(fixes).map(({ lat, lng }) => [lat, lng]))
    )
    .filter(Boolean);
