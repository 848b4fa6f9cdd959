// Signing in: prove the address, then find or make its account.
import type { Credentials } from '@vanward/shared';
import type { ServerContext } from '../../context';
import { onlyRow } from '../../db/database';
import { users } from '../../db/schema';
import { ApiError } from '../errors';
import { acceptInvite } from '../team/invites';
import { invitedOnly, maySignIn } from '../team/signUp';
import { readAccount } from './account';
import { redeemCode, redeemLink } from './codes';
import { checkPassword } from './passwords';
import { startSession } from './sessions';

function proveAddress(
  context: ServerContext,
  { link, email = '', code, password = '' }: Credentials
) {
  if (link) return redeemLink(context, link);
  return code
    ? redeemCode(context, email, code)
    : checkPassword(context, email, password);
}

async function findOrMakeUser({ db, clock }: ServerContext, email: string) {
  const rows = await db
    .insert(users)
    .values({ email, createdAt: clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return onlyRow(rows).id;
}

/** For an address that has been proved. */
export async function openSession(context: ServerContext, email: string) {
  if (!(await maySignIn(context, email))) throw invitedOnly();
  const userId = await findOrMakeUser(context, email);
  const { token, user } = await startSession(context, userId);
  let account = await readAccount(context, user);
  const [invite, ...otherInvites] = account.invites;
  if (invite && otherInvites.length === 0) {
    await acceptInvite(context, userId, invite.id, { chosen: false }).catch(
      (error: unknown) => {
        // Revoked or accepted elsewhere just now: the sign-in itself still stands.
        if (!(error instanceof ApiError)) throw error;
      }
    );
    account = await readAccount(context, user);
  }
  return { ...account, token };
}

export const signIn = async (
  context: ServerContext,
  credentials: Credentials
) => openSession(context, await proveAddress(context, credentials));
