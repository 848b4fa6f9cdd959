// Sessions, and finding the caller behind a bearer token in one query.
import { DAY_MS, DEFAULT_LOCALE, type Locale } from '@vanward/shared';
import { eq, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isAnyOfFew } from '../../db/bulk';
import { prepared } from '../../db/database';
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

const activeActors = prepared(db =>
  db
    .select({
      memberId: members.id,
      userId: members.authUserId,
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
    .where(sql`${members.active}`)
    .as('actors')
);

const actorFields = ({
  memberId,
  orgId,
  role,
  timezone,
  locale,
  seq,
  listSeq,
}: ReturnType<typeof activeActors>) => ({
  memberId,
  orgId,
  role,
  timezone,
  locale,
  seq,
  listSeq,
});

const sessionsByHash = prepared(db => {
  // The limit keeps this to index look-ups, however many sessions are asked for.
  const actor = db
    .select()
    .from(activeActors(db))
    .where(eq(activeActors(db).userId, sessions.userId))
    .limit(1)
    .as('actors');
  const chosenLocale = db
    .select({ locale: users.locale })
    .from(users)
    .where(eq(users.id, sessions.userId));
  return db
    .select({
      hash: sessions.tokenHash,
      userId: sessions.userId,
      usedAt: sessions.usedAt,
      chosenLocale: sql<Locale | null>`${chosenLocale}`,
      actor: actorFields(actor),
    })
    .from(sessions)
    .leftJoinLateral(actor, sql`true`)
    .where(isAnyOfFew(sessions.tokenHash, 'hashes'))
    .prepare('session_by_hash');
});

const readSessions = sharedRead(async (db, hashes: string[]) => {
  const rows = await sessionsByHash(db).execute({ hashes });
  return new Map(rows.map(row => [row.hash, row]));
});

const keyByHash = prepared(db =>
  db
    .select({
      id: apiKeys.id,
      actor: actorFields(activeActors(db)),
      sender: { id: senders.id, name: senders.name, scope: senders.scope },
    })
    .from(apiKeys)
    .innerJoin(senders, eq(senders.id, apiKeys.senderId))
    .innerJoin(
      activeActors(db),
      eq(activeActors(db).memberId, apiKeys.memberId)
    )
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
  return {
    user: null,
    actor: { ...key.actor, role: 'dispatcher', sender: key.sender, locale },
    locale,
    limitKey: key.id,
  };
}

async function identifySession(
  { db, clock }: ServerContext,
  hash: string,
  asked: Locale | null
): Promise<Caller | null> {
  const session = (await readSessions(db, hash)).get(hash);
  if (!session) return null;
  const now = clock.now();
  const idleMs = now.getTime() - session.usedAt.getTime();
  if (idleMs > IDLE_SESSION_MS) return null;
  if (idleMs > DAY_MS) {
    await db
      .update(sessions)
      .set({ usedAt: now })
      .where(eq(sessions.tokenHash, hash));
  }
  const { actor, chosenLocale } = session;
  const locale = chosenLocale ?? asked ?? actor?.locale ?? DEFAULT_LOCALE;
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
