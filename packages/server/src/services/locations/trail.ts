// A driver's own trail for a day.
import { addDays, instantAt, type Fix } from '@vanward/shared';
import { and, between, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { shiftChanges } from '../../db/schema';
import type { Actor } from '../actor';
import { readOrganisation } from '../rows/organisationRows';
import { encodePaths, loadFixes } from '../rows/trailRows';

export async function readTrail(
  { db }: ServerContext,
  { orgId, memberId, timezone }: Actor,
  date: string
) {
  const midnight = (day: string) => new Date(instantAt(day, '00:00', timezone));
  const [dayStart, dayEnd] = [midnight(date), midnight(addDays(date, 1))];
  const fixes = await loadFixes(
    db,
    memberId,
    dayStart.getTime(),
    dayEnd.getTime() - 1
  );
  const shiftEnds = await db
    .select({ at: shiftChanges.at })
    .from(shiftChanges)
    .where(
      and(
        eq(shiftChanges.memberId, memberId),
        eq(shiftChanges.onShift, false),
        between(shiftChanges.at, dayStart, dayEnd)
      )
    )
    .orderBy(shiftChanges.at);

  const shifts: Fix[][] = [[]];
  for (const fix of fixes) {
    while (fix.at > (shiftEnds[shifts.length - 1]?.at ?? dayEnd))
      shifts.push([]);
    shifts.at(-1)?.push(fix);
  }
  const { locationRetentionDays } = await readOrganisation(db, orgId);
  return {
    paths: encodePaths(shifts),
    pointCount: fixes.length,
    deletedOn: addDays(date, locationRetentionDays),
  };
}
