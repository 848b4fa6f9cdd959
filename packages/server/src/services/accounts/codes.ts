// One-time codes and links, which prove that someone reads an address's mail.
import { randomInt } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import { CODE_LENGTH, MINUTE_MS } from '@vanward/shared';
import { and, eq, gt, lt, max, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow, type Queryable } from '../../db/database';
import { signInCodes } from '../../db/schema';
import { ApiError } from '../errors';
import { composeMail } from '../mail/letter';
import { hashSecret, makeSecret } from '../secrets';

const LIFETIME_MIN = 10;
const TRIES_PER_CODE = 5;

const isNewestFor = (db: Queryable, email: string) =>
  eq(
    signInCodes.id,
    db
      .select({ id: max(signInCodes.id) })
      .from(signInCodes)
      .where(eq(signInCodes.email, email))
  );

/** Gives the request fresh secrets and mails them, unless it has lapsed or a newer one has replaced it. */
export async function mailCode(
  { db, clock, mail, settings }: ServerContext,
  codeId: number
) {
  const isLive = and(
    eq(signInCodes.id, codeId),
    gt(signInCodes.expiresAt, clock.now())
  );
  const [request] = await db.select().from(signInCodes).where(isLive);
  if (!request) return;

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const link = makeSecret();
  const { rowCount } = await db
    .update(signInCodes)
    .set({ codeHash: await argon2.hash(code), linkHash: hashSecret(link) })
    .where(and(isLive, isNewestFor(db, request.email)));
  if (!rowCount) return;

  await mail.send(
    composeMail({
      to: request.email,
      subject: 'Your Vanward sign-in code',
      paragraphs: ['Enter this code in Vanward:'],
      code,
      action: {
        label: 'Or sign in with this link',
        url: `${settings.PUBLIC_URL}/sign-in?link=${link}`,
      },
      footnote: `It works once, for ${LIFETIME_MIN} minutes. If you did not ask for it, ignore this mail.`,
    })
  );
}

/** Does the same whether or not the address has an account. */
export async function requestCode(context: ServerContext, email: string) {
  const { db, clock, jobs, limits, log } = context;
  await limits.codeMails.spend(email);
  const expiresAt = new Date(clock.now().getTime() + LIFETIME_MIN * MINUTE_MS);
  const { id } = onlyRow(
    await db.insert(signInCodes).values({ email, expiresAt }).returning()
  );
  try {
    await mailCode(context, id);
    return { delayed: false };
  } catch (err) {
    log.warn({ err }, 'A sign-in mail will be retried');
    await jobs.enqueue('mail-code', { codeId: id });
    return { delayed: true };
  }
}

/** Deleting is what lets only one of two racing callers through. */
async function useUp({ db, clock, limits }: ServerContext, which: SQL) {
  const [used] = await db
    .delete(signInCodes)
    .where(and(which, gt(signInCodes.expiresAt, clock.now())))
    .returning();
  if (!used) return null;
  await db.delete(signInCodes).where(eq(signInCodes.email, used.email));
  await limits.codeMails.refund(used.email);
  return used.email;
}

export async function redeemCode(
  context: ServerContext,
  email: string,
  code: string
) {
  const { db, limits } = context;
  await limits.codeTries.spend(email);
  const [tried] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(isNewestFor(db, email), lt(signInCodes.tries, TRIES_PER_CODE)))
    .returning();
  const isRight =
    tried?.codeHash && (await argon2.verify(tried.codeHash, code));
  if (!isRight || !(await useUp(context, eq(signInCodes.id, tried.id)))) {
    const message =
      'That code is wrong or has expired. Use the newest mail, or ask for another.';
    throw new ApiError(401, 'wrong_code', message, {
      fields: { code: message },
    });
  }
  await limits.codeTries.refund(email);
  return email;
}

export async function redeemLink(context: ServerContext, link: string) {
  const email = await useUp(
    context,
    eq(signInCodes.linkHash, hashSecret(link))
  );
  if (!email)
    throw new ApiError(
      401,
      'wrong_link',
      'That link was used or has expired. Ask for a new code.'
    );
  return email;
}

export async function sweepLapsedCodes({ db, clock }: ServerContext) {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
}
