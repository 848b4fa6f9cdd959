// Reading and writing member rows.
import type { Member } from '@vanward/shared';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { onlyRow, type Queryable } from '../../db/database';
import { members, positions } from '../../db/schema';
import type { OrgChange } from '../live/changeOrg';

export type MemberChanges = Partial<typeof members.$inferInsert>;

const {
  seq: _seq,
  welcomeFrom: _welcomeFrom,
  ...shownColumns
} = getTableColumns(members);

/** In the order in which they joined. */
export async function selectMembers(
  db: Queryable,
  where: SQL | undefined
): Promise<Member[]> {
  const rows = await db
    .select({
      ...shownColumns,
      lastLat: positions.lat,
      lastLng: positions.lng,
      lastFixAt: positions.at,
    })
    .from(members)
    .leftJoin(positions, eq(positions.memberId, members.id))
    .where(where)
    .orderBy(members.colourIndex);
  return rows.map(row => ({
    ...row,
    leftAt: row.leftAt?.toISOString() ?? null,
    lastFixAt: row.lastFixAt?.toISOString() ?? null,
  }));
}

export const readMember = async (db: Queryable, memberId: string) =>
  onlyRow(await selectMembers(db, eq(members.id, memberId)));

export async function saveMember(
  { tx, seq }: OrgChange,
  memberId: string,
  changes: MemberChanges
) {
  await tx
    .update(members)
    .set({ ...changes, seq })
    .where(eq(members.id, memberId));
}
