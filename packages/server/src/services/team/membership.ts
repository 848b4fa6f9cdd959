// Joining an organisation, and what follows from a change of role or status.
import {
  breakFitsHours,
  hasJoined,
  MESSAGES,
  t,
  type Role,
  type Words,
} from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import { apiKeys, invites, members, users } from '../../db/schema';
import { conflict, invalidField, notFound } from '../errors';
import type { OrgChange } from '../../db/changeOrg';
import { remeasureDriverRoutes } from '../rows/routeRows';
import { releaseDriver } from './releaseDriver';
import { saveMember, type MemberChanges } from '../rows/memberRows';

type MemberRow = typeof members.$inferSelect;

interface Terms {
  role: Role;
  name?: string | null;
  welcomeFrom?: string | null;
}

/** Holds the person's row until commit, so that two firms cannot take them on at once. */
async function lockFreeUser(
  { tx }: OrgChange,
  userId: string,
  whenTaken: Words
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

/** Present, former or only invited. */
export async function findByAddress({ tx, orgId }: OrgChange, email: string) {
  const [member] = await tx
    .select()
    .from(members)
    .where(and(eq(members.orgId, orgId), eq(members.email, email)));
  return member;
}

/** Someone known keeps their id, and with it their route or the work still on their phone. */
export async function enrol(
  change: OrgChange,
  { name, ...terms }: Terms & Pick<MemberRow, 'email' | 'authUserId'>
) {
  const { tx, orgId, seq } = change;
  const known = await findByAddress(change, terms.email);
  if (known) {
    const isFirstSignIn = known.active && terms.authUserId !== null;
    const keepsName = hasJoined(known) || isFirstSignIn;
    return saveMember(change, known.id, {
      ...terms,
      active: true,
      leftAt: null,
      name: keepsName ? known.name : (name ?? known.name),
    });
  }
  await tx.insert(members).values({
    ...terms,
    orgId,
    seq,
    colourIndex: await tx.$count(members, eq(members.orgId, orgId)),
    name: name ?? nameFromAddress(terms.email),
  });
}

export async function joinOrganisation(
  change: OrgChange,
  userId: string,
  terms: Terms
) {
  const { email } = await lockFreeUser(change, userId, () =>
    t('You already belong to an organisation. Leave it first.')
  );
  await enrol(change, { ...terms, email, authUserId: userId });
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
    throw conflict('last_admin', () =>
      t(
        'An organisation needs an admin. Make someone else an admin first, or delete the organisation in Settings.'
      )
    );
  // They have seen these secrets, which act in their name.
  await tx.delete(apiKeys).where(eq(apiKeys.memberId, memberId));
}

async function reactivate(
  change: OrgChange,
  { leftAt, authUserId }: MemberRow
) {
  if (leftAt || !authUserId)
    throw conflict('member_left', () =>
      t('They left by choice, or never joined. Invite them again instead.')
    );
  await lockFreeUser(change, authUserId, () =>
    t('They cannot be reactivated now. Invite them again instead.')
  );
}

/** An invite left standing would let someone back in after they were deactivated. */
async function revokeInviteOf({ tx, orgId }: OrgChange, email: string) {
  await tx
    .update(invites)
    .set({ status: 'revoked' })
    .where(
      and(
        eq(invites.orgId, orgId),
        eq(invites.email, email),
        eq(invites.status, 'pending')
      )
    );
}

/** What a route's figures, and the place of its break, rest on. */
const MEASURED_FIELDS = [
  'vehicle',
  'startPlace',
  'endPlace',
  'workHours',
  'workBreak',
  'weekdays',
];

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
  if ((changes.workHours || changes.workBreak) && !breakFitsHours(after))
    throw invalidField('workBreak.earliest', MESSAGES.breakOutsideHours);
  const stopsBeing = (role: Role) =>
    before.active &&
    before.role === role &&
    !(after.active && after.role === role);

  if (stopsBeing('admin')) await stopBeingAdmin(change, memberId);
  if (stopsBeing('driver') && after.active && !before.authUserId)
    throw conflict('only_invited', () =>
      t('They have not signed in yet. Invite them again in the new role.')
    );
  if (after.active !== before.active)
    await revokeInviteOf(change, before.email);
  if (stopsBeing('driver')) await releaseDriver(change, byMemberId, memberId);
  if (after.active && !before.active) await reactivate(change, before);
  await saveMember(change, memberId, changes);
  if (MEASURED_FIELDS.some(field => field in changes)) {
    await remeasureDriverRoutes(change, memberId);
  }
  return before;
}
