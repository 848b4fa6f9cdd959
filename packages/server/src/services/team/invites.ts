// Invites: made by an admin, mailed, then accepted, revoked or left to expire.
import {
  DAY_MS,
  hasJoined,
  t,
  type Invite,
  type ParsedInput,
  type teamApi,
} from '@vanward/shared';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow } from '../../db/database';
import { invites, mails, members, organisations, users } from '../../db/schema';
import type { Actor } from '../actor';
import { invalidField, notFound } from '../errors';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { queueMails } from '../mail/outgoing';
import {
  changeMembership,
  enrol,
  findByAddress,
  joinOrganisation,
} from './membership';

export const INVITE_LIFETIME_DAYS = 14;
const MAX_TEAM_SIZE = 2000;

const isPending = eq(invites.status, 'pending');

const presentInvite = (
  { invitedBy: _invitedBy, ...row }: typeof invites.$inferSelect,
  mailStatus: Invite['mailStatus']
): Invite => ({
  ...row,
  mailStatus,
  createdAt: row.createdAt.toISOString(),
  expiresAt: row.expiresAt.toISOString(),
});

export const selectOffers = (
  { db, clock }: ServerContext,
  where: SQL | undefined
) =>
  db
    .select({
      invite: invites,
      organisationName: organisations.name,
      inviterName: members.name,
    })
    .from(invites)
    .innerJoin(organisations, eq(organisations.id, invites.orgId))
    .innerJoin(members, eq(members.id, invites.invitedBy))
    .where(and(where, isPending, gt(invites.expiresAt, clock.now())))
    .orderBy(desc(invites.createdAt));

const isFor = ({ db }: ServerContext, userId: string) =>
  eq(
    invites.email,
    db.select({ email: users.email }).from(users).where(eq(users.id, userId))
  );

type Draft = ParsedInput<typeof teamApi.invite>['body'];

async function saveInvite(
  { tx, orgId, now }: OrgChange,
  invitedBy: string,
  draft: Draft
) {
  const terms = {
    ...draft,
    invitedBy,
    createdAt: now,
    expiresAt: new Date(now.getTime() + INVITE_LIFETIME_DAYS * DAY_MS),
  };
  const rows = await tx
    .insert(invites)
    .values({ ...terms, orgId })
    .onConflictDoUpdate({
      target: [invites.email, invites.orgId],
      targetWhere: isPending.inlineParams(),
      set: terms,
    })
    .returning();
  return onlyRow(rows);
}

async function dropInvitedDriver(
  change: OrgChange,
  byMemberId: string,
  email: string
) {
  const member = await findByAddress(change, email);
  if (member && !hasJoined(member))
    await changeMembership(change, byMemberId, member.id, { active: false });
}

async function checkTeamSize({ tx, orgId }: OrgChange) {
  const addresses = tx
    .select({ email: members.email })
    .from(members)
    .where(and(eq(members.orgId, orgId), eq(members.active, true)))
    .union(
      tx
        .select({ email: invites.email })
        .from(invites)
        .where(and(eq(invites.orgId, orgId), isPending))
    );
  if ((await tx.$count(addresses.as('addresses'))) > MAX_TEAM_SIZE)
    throw invalidField('email', () =>
      t('A team can have {max, number} people, those invited included', {
        max: MAX_TEAM_SIZE,
      })
    );
}

/** A new driver is a member at once, so that their route can be planned before they sign in. */
export async function createInvite(
  context: ServerContext,
  { orgId, memberId, locale }: Actor,
  draft: Draft
) {
  await context.limits.invites.spend(orgId);
  const invite = await changeOrg(context, orgId, async change => {
    const known = await findByAddress(change, draft.email);
    if (known?.authUserId && known.active)
      throw invalidField('email', () => t('They are already in your team'));
    if (draft.role !== 'driver')
      await dropInvitedDriver(change, memberId, draft.email);
    const saved = await saveInvite(change, memberId, draft);
    // Renewing must not undo a change of name made in Team.
    const { email, role, name } = known ? draft : saved;
    if (role === 'driver' && !known?.authUserId)
      await enrol(change, { email, role, name, authUserId: null });
    await change.tx.delete(mails).where(eq(mails.inviteId, saved.id));
    await queueMails(
      change,
      [{ kind: 'invite', recipient: email, inviteId: saved.id }],
      locale
    );
    await checkTeamSize(change);
    return saved;
  });
  return presentInvite(invite, 'waiting');
}

export async function listInvites({ db }: ServerContext, { orgId }: Actor) {
  const rows = await db
    .select({ invite: invites, mailStatus: mails.status })
    .from(invites)
    .leftJoin(mails, eq(mails.inviteId, invites.id))
    .where(and(eq(invites.orgId, orgId), isPending))
    .orderBy(desc(invites.createdAt));
  return rows.map(row => presentInvite(row.invite, row.mailStatus));
}

export const revokeInvite = (
  context: ServerContext,
  { orgId, memberId }: Actor,
  inviteId: string
) =>
  changeOrg(context, orgId, async change => {
    const [revoked] = await change.tx
      .update(invites)
      .set({ status: 'revoked' })
      .where(and(eq(invites.orgId, orgId), eq(invites.id, inviteId), isPending))
      .returning();
    if (!revoked) throw notFound('invite');
    await dropInvitedDriver(change, memberId, revoked.email);
  });

export async function listOfferedInvites(
  context: ServerContext,
  userId: string
) {
  const offers = await selectOffers(context, isFor(context, userId));
  return offers.map(({ invite: { id, role }, ...names }) => ({
    id,
    role,
    ...names,
  }));
}

/** Unless it was `chosen` by them, their first screen asks whether this is their firm. */
export async function acceptInvite(
  context: ServerContext,
  userId: string,
  inviteId: string,
  { chosen }: { chosen: boolean }
) {
  const [offer] = await selectOffers(
    context,
    and(eq(invites.id, inviteId), isFor(context, userId))
  );
  if (!offer) throw notFound('invite');
  const { orgId, role, name } = offer.invite;
  await changeOrg(context, orgId, async change => {
    const { rowCount } = await change.tx
      .update(invites)
      .set({ status: 'accepted' })
      .where(and(eq(invites.id, inviteId), isPending));
    if (!rowCount) throw notFound('invite');
    await joinOrganisation(change, userId, {
      role,
      name,
      welcomeFrom: chosen ? null : offer.inviterName,
    });
  });
}
