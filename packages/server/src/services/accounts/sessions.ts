// Sessions, and finding the caller behind a bearer token in one query.
import { DAY_MS, DEFAULT_LOCALE, type Locale } from '@vanward/shared';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isAnyOfFew } from '../../db/bulk';
import { prepared, type Queryable } from '../../db/database';
import {
  apiKeys,
  changeCounters,
  members,
  organisations,
  senders,
  sessions,
  users,
} from '../../db/schema';
import { sharedRead } from '../../db/sharedRead';
import type { Caller } from '../actor';
import { API_KEY_PREFIX, hashSecret, makeSecret } from '../secrets';

const IDLE_SESSION_MS = 90 * DAY_MS;

/** The limit keeps this to index look-ups, however many sessions are asked for. */
const activeActor = (db: Queryable, isTheirs: SQL) =>
  db
    .select({
      memberId: members.id,
      orgId: members.orgId,
      role: members.role,
      timezone: organisations.timezone,
      locale: organisations.locale,
      seq: changeCounters.seq,
      listSeq: members.listSeq,
    })
    .from(members)
    .innerJoin(organisations, eq(organisations.id, members.orgId))
    .innerJoin(changeCounters, eq(changeCounters.orgId, members.orgId))
    .where(and(members.active, isTheirs))
    .limit(1)
    .as('actor');

const sessionsByHash = prepared(db => {
  const chosen = db
    .select({ locale: users.locale })
    .from(users)
    .where(eq(users.id, sessions.userId))
    .limit(1)
    .as('chosen');
  const actor = activeActor(db, eq(members.authUserId, sessions.userId));
  // An unknown limit is taken for few rows. Without it, PostgreSQL may plan each call anew.
  return db
    .select()
    .from(sessions)
    .crossJoinLateral(chosen)
    .leftJoinLateral(actor, sql`true`)
    .where(isAnyOfFew(sessions.tokenHash, 'hashes'))
    .limit(sql.placeholder('count'))
    .prepare('session_by_hash');
});

const readSessions = sharedRead(async (db, hashes: string[]) => {
  const count = hashes.length;
  const rows = await sessionsByHash(db).execute({ hashes, count });
  return new Map(rows.map(row => [row.sessions.tokenHash, row]));
});

const keyByHash = prepared(db =>
  db
    .select()
    .from(apiKeys)
    .innerJoin(senders, eq(senders.id, apiKeys.senderId))
    .crossJoinLateral(activeActor(db, eq(members.id, apiKeys.memberId)))
    .where(eq(apiKeys.secretHash, sql.placeholder('hash')))
    .prepare('api_key_by_hash')
);

async function identifyKey(
  { db }: ServerContext,
  hash: string,
  asked: Locale | null
): Promise<Caller | null> {
  const [key] = await keyByHash(db).execute({ hash });
  if (!key) return null;
  const locale = asked ?? DEFAULT_LOCALE;
  const { id, name, scope } = key.senders;
  const sender = { id, name, scope };
  return {
    user: null,
    actor: { ...key.actor, role: 'dispatcher', sender, locale },
    locale,
    limitKey: key.api_keys.id,
  };
}

async function identifySession(
  { db, clock }: ServerContext,
  hash: string,
  asked: Locale | null
): Promise<Caller | null> {
  const found = (await readSessions(db, hash)).get(hash);
  if (!found) return null;
  const { sessions: session, chosen, actor } = found;
  const now = clock.now();
  const idleMs = now.getTime() - session.usedAt.getTime();
  if (idleMs > IDLE_SESSION_MS) return null;
  if (idleMs > DAY_MS) {
    await db
      .update(sessions)
      .set({ usedAt: now })
      .where(eq(sessions.tokenHash, hash));
  }
  const locale = chosen.locale ?? asked ?? actor?.locale ?? DEFAULT_LOCALE;
  return {
    user: { id: session.userId, tokenHash: hash },
    actor: actor && { ...actor, locale },
    locale,
    limitKey: session.userId,
  };
}

/** `asked` is the locale that the request asks for. */
export function identifyCaller(
  context: ServerContext,
  token: string,
  asked: Locale | null = null
) {
  const identify = token.startsWith(API_KEY_PREFIX)
    ? identifyKey
    : identifySession;
  return identify(context, hashSecret(token), asked);
}

export async function startSession(
  { db, clock }: ServerContext,
  userId: string
) {
  const token = makeSecret();
  const tokenHash = hashSecret(token);
  await db.insert(sessions).values({ tokenHash, userId, usedAt: clock.now() });
  return { token, user: { id: userId, tokenHash } };
}

export async function endSession({ db }: ServerContext, tokenHash: string) {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function sweepIdleSessions({ db, clock }: ServerContext) {
  const cutoff = new Date(clock.now().getTime() - IDLE_SESSION_MS);
  await db.delete(sessions).where(lt(sessions.usedAt, cutoff));
}
