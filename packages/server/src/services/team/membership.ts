// Joining an organisation, and what follows from a change of role or status.
import type { Role } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../../db/database';
import { apiKeys, members, users } from '../../db/schema';
import { conflict, notFound } from '../errors';
import type { OrgChange } from '../live/changeOrg';
import { releaseDriver, remeasureDriverRoutes } from '../tasks/driverChanges';
import { saveMember, type MemberChanges } from './memberRows';

type MemberRow = typeof members.$inferSelect;

/** Holds the person's row until commit, so that two firms cannot take them on at once. */
async function lockFreeUser(
  { tx }: OrgChange,
  userId: string,
  whenTaken: string
) {
  const [user] = await tx
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw notFound('account');
  const isTaken = await tx.$count(
    members,
    and(eq(members.authUserId, userId), eq(members.active, true))
  );
  if (isTaken) throw conflict('already_member', whenTaken);
  return user;
}

/** "ana.silva@…" becomes "Ana Silva", until they give a name. */
const nameFromAddress = (email: string) =>
  email
    .replace(/[+@].*/, '')
    .replaceAll(/[._-]+/g, ' ')
    .replaceAll(/\b[a-z]/g, letter => letter.toUpperCase())
    .trim() || email;

/** A former member gets their old id back, so that work still on their phone can arrive. */
export async function joinOrganisation(
  change: OrgChange,
  userId: string,
  {
    name,
    ...terms
  }: { role: Role; name?: string | null; welcomeFrom?: string | null }
) {
  const { tx, orgId, seq } = change;
  const { email } = await lockFreeUser(
    change,
    userId,
    'You already belong to an organisation. Leave it first.'
  );
  const colourIndex = await tx.$count(members, eq(members.orgId, orgId));
  const joined = { ...terms, active: true, leftAt: null, seq };
  const rows = await tx
    .insert(members)
    .values({
      ...joined,
      orgId,
      authUserId: userId,
      email,
      colourIndex,
      name: name ?? nameFromAddress(email),
    })
    .onConflictDoUpdate({
      target: [members.authUserId, members.orgId],
      set: joined,
    })
    .returning({ id: members.id });
  return onlyRow(rows).id;
}

async function stopBeingAdmin({ tx, orgId }: OrgChange, memberId: string) {
  const admins = await tx.$count(
    members,
    and(
      eq(members.orgId, orgId),
      eq(members.active, true),
      eq(members.role, 'admin')
    )
  );
  if (admins === 1)
    throw conflict(
      'last_admin',
      'An organisation needs an admin. Make someone else an admin first.'
    );
  // They have seen these secrets, which act in their name.
  await tx.delete(apiKeys).where(eq(apiKeys.memberId, memberId));
}

async function reactivate(
  change: OrgChange,
  { leftAt, authUserId }: MemberRow
) {
  if (leftAt || !authUserId)
    throw conflict(
      'member_left',
      'They left by choice. Invite them again instead.'
    );
  await lockFreeUser(
    change,
    authUserId,
    'They cannot be reactivated now. Invite them again instead.'
  );
}

export async function changeMembership(
  change: OrgChange,
  byMemberId: string,
  memberId: string,
  changes: MemberChanges
) {
  const [before] = await change.tx
    .select()
    .from(members)
    .where(and(eq(members.orgId, change.orgId), eq(members.id, memberId)));
  if (!before) throw notFound('member');
  const after = { ...before, ...changes };
  const stopsBeing = (role: Role) =>
    before.active &&
    before.role === role &&
    !(after.active && after.role === role);

  if (stopsBeing('admin')) await stopBeingAdmin(change, memberId);
  if (stopsBeing('driver')) await releaseDriver(change, byMemberId, memberId);
  if (after.active && !before.active) await reactivate(change, before);
  await saveMember(change, memberId, changes);
  if (['vehicle', 'startPlace', 'endPlace'].some(field => field in changes)) {
    await remeasureDriverRoutes(change, memberId);
  }
  return before;
}
