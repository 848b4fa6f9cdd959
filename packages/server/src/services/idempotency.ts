// Makes a write once, however often its request arrives, and gives every repeat the first outcome.
import {
  createCipheriv,
  createDecipheriv,
  hash,
  randomBytes,
} from 'node:crypto';
import { DAY_MS, DEFAULT_LOCALE, MINUTE_MS, t } from '@vanward/shared';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { rowsInto } from '../db/bulk';
import type { OrgChange } from '../db/changeOrg';
import type { Queryable } from '../db/database';
import { idempotentWrites as writes } from '../db/schema';
import { alreadyWorded, ApiError } from './errors';

type Outcome =
  { answer?: unknown } | { refusal: Parameters<typeof alreadyWorded> };

const KEPT_MS = DAY_MS;
/** A write with no outcome after this long is taken to have died with its process. */
const ABANDONED_AFTER_MS = 2 * MINUTE_MS;
const CIPHER = 'aes-256-gcm';
const ERASED = 'erased';

/** An answer may hold a new API key or a client's details, so only the request itself can open it. */
function encrypt(json: string, key: Buffer) {
  const iv = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, iv);
  const text = cipher.update(json);
  cipher.final();
  return [iv, cipher.getAuthTag(), text]
    .map(part => part.toString('base64'))
    .join('.');
}

function decrypt(stored: string, key: Buffer) {
  const [iv, tag, text] = stored
    .split('.')
    .map(part => Buffer.from(part, 'base64'));
  const decipher = createDecipheriv(CIPHER, key, iv!).setAuthTag(tag!);
  const json = Buffer.concat([decipher.update(text!), decipher.final()]);
  return JSON.parse(json.toString()) as Outcome;
}

function subjectsOf(outcome: Outcome, json: string) {
  const ownId = (outcome as { answer?: { id?: string } }).answer?.id;
  const clientIds = json.match(/(?<="clientId":")[\da-f-]{36}/g) ?? [];
  return [...new Set([ownId ?? [], clientIds].flat())];
}

/** A fault or a rate limit may pass, so a repeat gets another try. Any other refusal is final. */
const isFinal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status < 500 && error.status !== 429;

const isClaim = isNull(writes.outcome);

const insertOutcomes = rowsInto(writes);

/** False if an earlier request has the claim, or has ended. */
async function claim({ db, clock }: ServerContext, id: string) {
  const startedAt = clock.now();
  const abandonedBefore = new Date(startedAt.getTime() - ABANDONED_AFTER_MS);
  const { rowCount } = await db
    .insert(writes)
    .values({ id, startedAt })
    .onConflictDoUpdate({
      target: writes.id,
      set: { startedAt },
      setWhere: and(isClaim, lt(writes.startedAt, abandonedBefore)),
    });
  return rowCount === 1;
}

async function findOutcome({ db }: ServerContext, id: string) {
  const [first] = await db.select().from(writes).where(eq(writes.id, id));
  return first?.outcome;
}

async function replay(context: ServerContext, id: string, key: Buffer) {
  const stored = await findOutcome(context, id);
  if (!stored)
    throw new ApiError(
      409,
      'in_progress',
      () => t('The first request with this Idempotency-Key is still running'),
      { retryAfterS: 1 }
    );
  if (stored === ERASED)
    throw new ApiError(410, 'answer_erased', () =>
      t(
        'That request was made, but its answer named a client who has since been erased'
      )
    );
  const outcome = decrypt(stored, key);
  if ('refusal' in outcome) throw alreadyWorded(...outcome.refusal);
  return outcome.answer;
}

/**
 * `requestDigest` is 32 bytes that only the same caller, key and request give
 * again. It is never stored. A write that is one change keeps its answer in
 * that transaction, so a repeat is rolled back. Any other is claimed first.
 */
export async function writeOnce(
  context: ServerContext,
  requestDigest: Buffer,
  write: (context: ServerContext) => unknown,
  { isOneChange = false, locale = DEFAULT_LOCALE } = {}
) {
  const { db, clock, log } = context;
  const id = hash('sha256', requestDigest, 'base64url');
  if (!isOneChange && !(await claim(context, id)))
    return replay(context, id, requestDigest);

  const warn = (err: unknown) =>
    log.warn({ err }, 'The outcome of a write was not kept');
  function rowOf(outcome: Outcome) {
    const json = JSON.stringify(outcome);
    return {
      id,
      startedAt: clock.now(),
      outcome: encrypt(json, requestDigest),
      subjectIds: subjectsOf(outcome, json),
    };
  }
  /** False if an earlier request's outcome stands. */
  async function keep(outcome: Outcome) {
    const row = rowOf(outcome);
    const kept = await db
      .insert(writes)
      .values(row)
      .onConflictDoUpdate({ target: writes.id, set: row, setWhere: isClaim })
      .catch(warn);
    return kept?.rowCount !== 0;
  }
  let isKept = false;
  function keepResult(change: OrgChange, answer: unknown) {
    change.afterCommit.push(() => (isKept = true));
    return insertOutcomes([rowOf({ answer })]);
  }

  try {
    const answer = await write(
      isOneChange ? { keepResult, ...context } : context
    );
    if (isKept || (await keep({ answer }))) return answer;
  } catch (error) {
    if (isFinal(error)) {
      const worded = error.wordedIn(locale);
      if (await keep({ refusal: [error.status, error.code, worded] }))
        throw error;
    } else if (!isOneChange) {
      const isOurs = and(eq(writes.id, id), isClaim);
      await db.delete(writes).where(isOurs).catch(warn);
      throw error;
    } else if (!(await findOutcome(context, id).catch(warn))) throw error;
  }
  return replay(context, id, requestDigest);
}

export const eraseAnswersAbout = (db: Queryable, ids: string[]) =>
  db
    .update(writes)
    .set({ outcome: ERASED, subjectIds: [] })
    .where(sql`${writes.subjectIds} && ${sql.param(ids)}`);

export async function sweepIdempotentWrites({ db, clock }: ServerContext) {
  const keptSince = new Date(clock.now().getTime() - KEPT_MS);
  await db.delete(writes).where(lt(writes.startedAt, keptSince));
}
