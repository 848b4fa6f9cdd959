// Reading a driver's stored points, and holding them still meanwhile.
import { believablePath, toIso, type Fix } from '@vanward/shared';
import polyline from '@mapbox/polyline';
import { and, between, eq, sql } from 'drizzle-orm';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import { locationPoints, trails } from '../../db/schema';

const settle = prepared(db =>
  db
    .insert(trails)
    .values({
      memberId: sql.placeholder('memberId'),
      settledUntil: sql.placeholder('until'),
    })
    .onConflictDoUpdate({
      target: trails.memberId,
      set: {
        settledUntil: sql`greatest(${trails.settledUntil}, excluded.settled_until)`,
      },
    })
    .returning()
    .prepare('settle_trail')
);

/** Waits for points that are being stored. Any that come afterwards from before `until` know that they are late. */
export const settleTrail = async (
  tx: Queryable,
  memberId: string,
  until: Date
) => onlyRow(await settle(tx).execute({ memberId, until }));

const fixesBetween = prepared(db => {
  const { memberId, id, lat, lng, accuracyM, at } = locationPoints;
  return db
    .select({ lat, lng, accuracyM, at })
    .from(locationPoints)
    .where(
      and(
        eq(memberId, sql.placeholder('memberId')),
        between(at, sql.placeholder('from'), sql.placeholder('until'))
      )
    )
    .orderBy(at, id)
    .prepare('fixes_between');
});

/** In time order, both ends included. */
export const loadFixes = (
  db: Queryable,
  memberId: string,
  fromMs: number,
  untilMs: number
) =>
  fixesBetween(db).execute({
    memberId,
    from: toIso(fromMs),
    until: toIso(untilMs),
  });

/** One polyline for each stretch that has a believable fix. */
export const encodePaths = (stretches: Fix[][]) =>
  stretches
    .map(fixes =>
      polyline.encode(believablePath(fixes).map(({ lat, lng }) => [lat, lng]))
    )
    .filter(Boolean);
