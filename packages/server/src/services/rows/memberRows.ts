// Reading and writing member rows.
import type { Member } from '@vanward/shared';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import { diagnostics, members, positions } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';

export type MemberChanges = Partial<typeof members.$inferInsert>;

const {
  seq: _seq,
  listSeq: _listSeq,
  welcomeFrom: _welcomeFrom,
  ...shownColumns
} = getTableColumns(members);

const membersWhere = (db: Queryable, where: SQL | undefined) =>
  db
    .select({
      ...shownColumns,
      locationPaused: sql<boolean>`(${diagnostics.report} ->> 'locationState' = 'paused') is true`,
      lastLat: positions.lat,
      lastLng: positions.lng,
      lastFixAt: positions.at,
    })
    .from(members)
    .leftJoin(positions, eq(positions.memberId, members.id))
    .leftJoin(diagnostics, eq(diagnostics.memberId, members.id))
    .where(where);

const showMember = (
  row: Awaited<ReturnType<typeof membersWhere>>[number]
): Member => ({
  ...row,
  leftAt: row.leftAt?.toISOString() ?? null,
  lastFixAt: row.lastFixAt?.toISOString() ?? null,
});

/** In the order in which they joined. */
export const selectMembers = async (db: Queryable, where: SQL | undefined) =>
  (await membersWhere(db, where).orderBy(members.colourIndex)).map(showMember);

const memberById = prepared(db =>
  membersWhere(db, eq(members.id, sql.placeholder('memberId'))).prepare(
    'member_by_id'
  )
);

export const readMember = async (db: Queryable, memberId: string) =>
  showMember(onlyRow(await memberById(db).execute({ memberId })));

export async function saveMember(
  { tx, seq, driverIds }: OrgChange,
  memberId: string,
  changes: MemberChanges
) {
  driverIds.add(memberId);
  await tx
    .update(members)
    .set({ ...changes, seq })
    .where(eq(members.id, memberId));
}

const namesOfOrg = prepared(db =>
  db
    .select({ id: members.id, name: members.name })
    .from(members)
    .where(eq(members.orgId, sql.placeholder('orgId')))
    .prepare('member_names')
);

/** Of present and former members, by id. */
export async function loadMemberNames(db: Queryable, orgId: string) {
  const named = await namesOfOrg(db).execute({ orgId });
  return new Map<string | null, string>(
    named.map(({ id, name }) => [id, name])
  );
}
