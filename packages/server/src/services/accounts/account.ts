// A person's own account: reading it, changing it, leaving a firm and erasing it.
import {
  hasJoined,
  inLocale,
  t,
  type Account,
  type accountApi,
  type Locale,
  type ParsedInput,
} from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { inTransaction } from '../../db/database';
import {
  diagnostics,
  invites,
  members,
  signInCodes,
  users,
} from '../../db/schema';
import type { Actor, SignedInUser } from '../actor';
import { conflict, notFound } from '../errors';
import { changeOrg } from '../../db/changeOrg';
import { eraseLocations } from '../locations/erase';
import { listOfferedInvites } from '../team/invites';
import {
  saveMember,
  selectMembers,
  type MemberChanges,
} from '../rows/memberRows';
import { changeMembership } from '../team/membership';
import { readOrganisation } from '../rows/organisationRows';
import { isSignUpOpen } from '../team/signUp';
import { findShutOut } from './shutOut';

export async function readAccount(
  context: ServerContext,
  { id: userId, tokenHash }: SignedInUser
): Promise<Account> {
  const { db } = context;
  const isMembership = and(
    eq(members.authUserId, userId),
    eq(members.active, true)
  );
  const [user] = await db
    .select({
      email: users.email,
      passwordHash: users.passwordHash,
      locale: users.locale,
      mayReplace: users.mayReplaceOrganisation,
      welcomeFrom: members.welcomeFrom,
    })
    .from(users)
    .leftJoin(members, isMembership)
    .where(eq(users.id, userId));
  if (!user) throw notFound('account');
  const [member = null] = await selectMembers(db, isMembership);
  return {
    email: user.email,
    hasPassword: user.passwordHash !== null,
    locale: user.locale,
    welcomeFrom: user.welcomeFrom,
    member,
    organisation: member && (await readOrganisation(db, member.orgId)),
    invites: member ? [] : await listOfferedInvites(context, userId),
    shutOut: member ? null : await findShutOut(context, userId, user.email),
    mayCreateOrganisation:
      !member && (user.mayReplace || (await isSignUpOpen(context))),
    sessionId: tokenHash,
  };
}

function requireMembership(actor: Actor | null) {
  if (!actor)
    throw conflict('no_organisation', () =>
      t('You are not in an organisation')
    );
  return actor;
}

/** The locale is the person's, and needs no organisation. All else is their membership's. */
export async function updateAccount(
  context: ServerContext,
  user: SignedInUser,
  actor: Actor | null,
  { locale, ...changes }: ParsedInput<typeof accountApi.update>['body']
) {
  if (Object.keys(changes).length > 0) {
    const { orgId, memberId } = requireMembership(actor);
    await changeOrg(context, orgId, change =>
      saveMember(change, memberId, changes)
    );
  }
  if (locale !== undefined)
    await context.db.update(users).set({ locale }).where(eq(users.id, user.id));
}

export async function leaveOrganisation(
  context: ServerContext,
  actor: Actor | null
) {
  const { orgId, memberId } = requireMembership(actor);
  await changeOrg(context, orgId, change =>
    changeMembership(change, memberId, memberId, {
      active: false,
      leftAt: change.now,
    })
  );
}

const NAMELESS: MemberChanges = {
  phone: null,
  days: {},
  authUserId: null,
  email: '',
  pushDeviceId: null,
  startPlace: null,
  endPlace: null,
};

/** The member rows stay, nameless, because task history and proof refer to them. */
export async function eraseAccount(
  context: ServerContext,
  user: SignedInUser,
  actor: Actor | null,
  ownLocale: Locale
) {
  const { db } = context;
  // First, since a last admin is refused and must then lose nothing.
  if (actor) await leaveOrganisation(context, actor);
  const { email } = await readAccount(context, user);
  // By address, which also finds them where they were only invited.
  for (const member of await db
    .select()
    .from(members)
    .where(eq(members.email, email))) {
    const { id, orgId } = member;
    await eraseLocations(db, id);
    await db.delete(diagnostics).where(eq(diagnostics.memberId, id));
    await changeOrg(context, orgId, async change => {
      const leftAt = hasJoined(member) ? change.now : null;
      await changeMembership(change, id, id, { active: false, leftAt });
      const { locale } = await readOrganisation(change.tx, orgId);
      const name = inLocale(locale ?? ownLocale, () => t('Former member'));
      await saveMember(change, id, { ...NAMELESS, name });
    });
  }
  await inTransaction(db, async tx => {
    await tx.delete(users).where(eq(users.id, user.id));
    await tx.delete(invites).where(eq(invites.email, email));
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
  });
}
