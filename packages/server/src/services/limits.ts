// Rate limits, counted in PostgreSQL so that every server process shares them.
import { t, type Words } from '@vanward/shared';
import { lt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema';
import { ApiError } from './errors';
import { hashSecret } from './secrets';

const MINUTE = 60;
const HOUR = 3600;
const SLOW_DOWN = () => t('Too many requests. Wait a moment and try again.');

function budget(
  db: Database,
  name: string,
  points: number,
  duration: number,
  refusalWords: Words
) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration,
  });
  return {
    /** Throws 429 once the budget is spent; otherwise gives the time until it refills. */
    async spend(key: string, cost = 1) {
      try {
        return (await limiter.consume(hashSecret(key), cost)).msBeforeNext;
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw new ApiError(429, 'rate_limited', refusalWords, {
          retryAfterS: Math.ceil(refusal.msBeforeNext / 1000),
        });
      }
    },
    refund: (key: string) => limiter.reward(hashSecret(key)),
    /** Spends nothing. An untouched budget has no time of refilling. */
    async peek(key: string) {
      const used = await limiter.get(hashSecret(key));
      return {
        points,
        left: used?.remainingPoints ?? points,
        refillsInMs: used?.msBeforeNext,
      };
    },
  };
}
export type Budget = ReturnType<typeof budget>;

const BATCH = 100;

/** Draws on a budget a batch at a time, so that most requests cost no write. */
function inBatches(shared: Budget) {
  const batches = new LRUCache<string, { left: number }>({
    max: 200_000,
    async fetchMethod(key, _stale, { options }) {
      options.ttl = Math.max(1, await shared.spend(key, BATCH));
      return { left: BATCH };
    },
  });
  return {
    async spend(key: string) {
      let batch = batches.get(key);
      while (!batch?.left) batch = await batches.fetch(key);
      if (--batch.left === 0) batches.delete(key);
    },
  };
}

/**
 * Twice what 2,000 stops need with every message on and each slot told twice.
 * Where anyone can create an organisation, its mail is a stranger's.
 */
const MAILS_PER_DAY = { invited: 20_000, open: 100 };

export const openLimits = (db: Database, settings: Settings) => ({
  /** By person, API key or, for public calls, network address. */
  requests: inBatches(budget(db, 'requests', 6000, MINUTE, SLOW_DOWN)),
  signInsByNetwork: budget(db, 'network', 1000, 10 * MINUTE, SLOW_DOWN),
  // No longer than a code lasts, so a full mailbox always holds a link that works.
  codeMails: budget(db, 'mails', 15, 10 * MINUTE, () =>
    t('Several codes were asked for just now. Use the newest mail.')
  ),
  codeTries: budget(db, 'codes', 20, HOUR, () =>
    t('Too many wrong codes. Open the link in the mail instead.')
  ),
  passwordTries: budget(db, 'passwords', 20, HOUR, () =>
    t('Too many wrong passwords. Sign in with a mailed code instead.')
  ),
  mails: budget(
    db,
    'outgoing',
    settings.MAILS_PER_DAY ?? MAILS_PER_DAY[settings.SIGN_UP],
    24 * HOUR,
    () => t('Your organisation has used up its mails for the day.')
  ),
  /** A client's notes and ratings, by task. */
  clientAnswers: budget(db, 'answers', 20, HOUR, () =>
    t('This has been changed many times. Try again in an hour.')
  ),
  invites: budget(db, 'invites', 1000, HOUR, () =>
    t('Too many invites. Try again in an hour.')
  ),
});
export type Limits = ReturnType<typeof openLimits>;

export async function sweepSpentBudgets(db: Database) {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
