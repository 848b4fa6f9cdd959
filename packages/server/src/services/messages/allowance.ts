// How many more mails and texts an organisation may send.
import { toIso, type Allowance } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { mails } from '../../db/schema';

export async function readAllowance(
  { db, clock, limits, sms }: ServerContext,
  orgId: string
): Promise<Allowance> {
  const { points, left, refillsInMs } = await limits.mails.peek(orgId);
  const waiting = await db.$count(
    mails,
    and(eq(mails.orgId, orgId), eq(mails.status, 'waiting'))
  );
  return {
    perDay: points,
    left: Math.max(0, left - waiting),
    refillsAt: refillsInMs ? toIso(clock.now().getTime() + refillsInMs) : null,
    canText: !!sms,
  };
}
