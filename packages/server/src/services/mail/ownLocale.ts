// The locale that the owner of an address has chosen, if they have an account.
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/schema';

export async function readOwnLocale(db: Queryable, email: string) {
  const [user] = await db
    .select({ locale: users.locale })
    .from(users)
    .where(eq(users.email, email));
  return user?.locale ?? null;
}
