// A client's wish to hear no more from an organisation.
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isAmong } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { mails, optOuts } from '../../db/schema';
import { notFound } from '../errors';
import { readOrganisation } from '../rows/organisationRows';
import { hashLinkToken } from '../secrets';

const ofRecipients = (orgId: string, recipients: string[]) =>
  and(eq(optOuts.orgId, orgId), isAmong(optOuts.recipient, recipients));

export async function findOptedOut(
  db: Queryable,
  orgId: string,
  recipients: string[]
) {
  const rows = await db
    .select()
    .from(optOuts)
    .where(ofRecipients(orgId, recipients));
  return new Set(rows.map(row => row.recipient));
}

/** The token goes on naming its message after it has stopped working as a tracking link. */
async function loadMessage(db: Queryable, token: string) {
  const [mail] = await db
    .select()
    .from(mails)
    .where(eq(mails.linkHash, hashLinkToken(token)));
  if (!mail) throw notFound('link');
  return mail;
}

export async function readSubscription(db: Queryable, token: string) {
  const { orgId, recipient } = await loadMessage(db, token);
  const [{ name }, optedOut] = await Promise.all([
    readOrganisation(db, orgId),
    findOptedOut(db, orgId, [recipient]),
  ]);
  return { organisationName: name, optedOut: optedOut.has(recipient) };
}

export async function setOptedOut(
  { db, clock }: ServerContext,
  token: string,
  optedOut: boolean
) {
  const { orgId, recipient } = await loadMessage(db, token);
  if (optedOut)
    await db
      .insert(optOuts)
      .values({ orgId, recipient, createdAt: clock.now() })
      .onConflictDoNothing();
  else await db.delete(optOuts).where(ofRecipients(orgId, [recipient]));
  return readSubscription(db, token);
}
