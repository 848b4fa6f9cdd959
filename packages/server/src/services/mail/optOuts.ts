// A client's wish to hear no more from an organisation.
import { groupBy } from '@vanward/region';
import { and, eq, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isAmong } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { mails, optOuts } from '../../db/schema';
import { notFound } from '../errors';
import { readOrganisation } from '../rows/organisationRows';
import { isSamePhone } from '../search/phones';
import { hashLinkToken } from '../secrets';

/** Every spelling of a phone number ends in at least this many of the same digits. */
const SAME_END = 6;

const keyOf = (recipient: string) =>
  recipient.includes('@') ? recipient : recipient.slice(-SAME_END);

/** Gives a function that lists the spellings under which one of the recipients has opted out. */
async function loadOptOuts(db: Queryable, orgId: string, recipients: string[]) {
  const keys = recipients.map(keyOf);
  const rows = await db
    .select()
    .from(optOuts)
    .where(
      and(
        eq(optOuts.orgId, orgId),
        or(
          isAmong(optOuts.recipient, keys),
          isAmong(sql`right(${optOuts.recipient}, ${SAME_END})`, keys)
        )
      )
    );
  const byKey = groupBy(
    rows.map(row => row.recipient),
    keyOf
  );
  return (recipient: string) =>
    (byKey.get(keyOf(recipient)) ?? []).filter(
      other => other === recipient || isSamePhone(recipient, other)
    );
}

export async function findOptedOut(
  db: Queryable,
  orgId: string,
  recipients: string[]
) {
  const optOutsOf = await loadOptOuts(db, orgId, recipients);
  return new Set(recipients.filter(each => optOutsOf(each).length > 0));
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
  const [{ name, locale }, optedOut] = await Promise.all([
    readOrganisation(db, orgId),
    findOptedOut(db, orgId, [recipient]),
  ]);
  return { organisationName: name, locale, optedOut: optedOut.has(recipient) };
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
  else {
    const spellings = (await loadOptOuts(db, orgId, [recipient]))(recipient);
    await db
      .delete(optOuts)
      .where(
        and(eq(optOuts.orgId, orgId), isAmong(optOuts.recipient, spellings))
      );
  }
  return readSubscription(db, token);
}
