// Who may get in, and who may create an organisation. Unless it is set to be open, a server closes with its first one.
import { t } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { installation, invites, users } from '../../db/schema';
import { ApiError } from '../errors';

export const invitedOnly = () =>
  new ApiError(403, 'invited_only', () =>
    t('This server is for invited people only. Ask your admin for an invite.')
  );

export const isSignUpOpen = async ({ db, settings }: ServerContext) =>
  settings.SIGN_UP === 'open' || (await db.$count(installation)) === 0;

/** An expired invite counts, so that its holder can be told what happened. */
export async function maySignIn(context: ServerContext, email: string) {
  const { db } = context;
  const isInvited = and(
    eq(invites.email, email),
    eq(invites.status, 'pending')
  );
  return (
    (await isSignUpOpen(context)) ||
    (await db.$count(users, eq(users.email, email))) > 0 ||
    (await db.$count(invites, isInvited)) > 0
  );
}

/** In the creating transaction, so that of two who race for a server's first organisation only one gets it. */
export async function claimNewOrganisation(
  { settings, clock }: ServerContext,
  tx: Queryable,
  userId: string
) {
  const first = await tx
    .insert(installation)
    .values({ firstOrganisationAt: clock.now() })
    .onConflictDoNothing();
  const replacement = await tx
    .update(users)
    .set({ mayReplaceOrganisation: false })
    .where(and(eq(users.id, userId), eq(users.mayReplaceOrganisation, true)));
  if (settings.SIGN_UP !== 'open' && !first.rowCount && !replacement.rowCount)
    throw invitedOnly();
}
