// Passwords. Every account begins with a mailed code, so only an address's owner can set one.
import * as argon2 from '@node-rs/argon2';
import { t } from '@vanward/shared';
import { and, eq, ne } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { inTransaction } from '../../db/database';
import { sessions, users } from '../../db/schema';
import type { SignedInUser } from '../actor';
import { ApiError } from '../errors';
import { makeSecret } from '../secrets';

// Checked in place of a missing password, so that the time taken reveals no account.
const DECOY_HASH = argon2.hashSync(makeSecret());

export async function checkPassword(
  { db, limits }: ServerContext,
  email: string,
  password: string
) {
  await limits.passwordTries.spend(email);
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (
    !(await argon2.verify(
      user?.passwordHash ?? DECOY_HASH,
      password.normalize()
    ))
  ) {
    const message = () => t('That address and password do not match');
    throw new ApiError(401, 'wrong_password', message, {
      fields: { password: message },
    });
  }
  await limits.passwordTries.refund(email);
  return email;
}

export async function setPassword(
  { db }: ServerContext,
  user: SignedInUser,
  password: string
) {
  const passwordHash = await argon2.hash(password.normalize());
  await inTransaction(db, async tx => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await tx
      .delete(sessions)
      .where(
        and(
          eq(sessions.userId, user.id),
          ne(sessions.tokenHash, user.tokenHash)
        )
      );
  });
}
