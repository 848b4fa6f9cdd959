// Why someone without an organisation is not in the one that they may expect.
import type { Account } from '@vanward/shared';
import { and, desc, eq, isNull, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { invites, members, organisations } from '../../db/schema';

export async function findShutOut(
  { db, clock }: ServerContext,
  userId: string,
  email: string
): Promise<Account['shutOut']> {
  const named = { organisationName: organisations.name };
  const [expired] = await db
    .select(named)
    .from(invites)
    .innerJoin(organisations, eq(organisations.id, invites.orgId))
    .where(
      and(
        eq(invites.email, email),
        eq(invites.status, 'pending'),
        lte(invites.expiresAt, clock.now())
      )
    )
    .orderBy(desc(invites.expiresAt))
    .limit(1);
  if (expired) return { ...expired, reason: 'invite_expired' };

  const [deactivated] = await db
    .select(named)
    .from(members)
    .innerJoin(organisations, eq(organisations.id, members.orgId))
    .where(and(eq(members.authUserId, userId), isNull(members.leftAt)))
    .limit(1);
  return deactivated ? { ...deactivated, reason: 'deactivated' } : null;
}
