// One-time codes and links, which prove that someone reads an address's mail.
import { randomInt } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MIN,
  DEFAULT_LOCALE,
  inLocale,
  MINUTE_MS,
  t,
  type Locale,
} from '@vanward/shared';
import { and, eq, gt, lt, max, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow, type Queryable } from '../../db/database';
import { signInCodes } from '../../db/schema';
import type { JobData } from '../../jobs/queue';
import { ApiError, invalidField } from '../errors';
import { MailRefusal } from '../mail/channels';
import { composeMail } from '../mail/letter';
import { readOwnLocale } from '../mail/ownLocale';
import { hashSecret, makeSecret } from '../secrets';
import { isSignUpOpen, maySignIn } from '../team/signUp';

const TRIES_PER_CODE = 5;

const isNewestFor = (db: Queryable, email: string) =>
  eq(
    signInCodes.id,
    db
      .select({ id: max(signInCodes.id) })
      .from(signInCodes)
      .where(eq(signInCodes.email, email))
  );

/** Gives the request fresh secrets and mails them, unless it has lapsed, is a stranger's or has been replaced. */
async function mailCode(context: ServerContext, job: JobData['mail-code']) {
  const { db, clock, mail, settings } = context;
  const { codeId } = job;
  const isLive = and(
    eq(signInCodes.id, codeId),
    gt(signInCodes.expiresAt, clock.now())
  );
  const [request] = await db.select().from(signInCodes).where(isLive);
  if (!request || !(await maySignIn(context, request.email))) return;

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const link = makeSecret();
  const { rowCount } = await db
    .update(signInCodes)
    .set({ codeHash: await argon2.hash(code), linkHash: hashSecret(link) })
    .where(and(isLive, isNewestFor(db, request.email)));
  if (!rowCount) return;

  const locale =
    (await readOwnLocale(db, request.email)) ?? job.locale ?? DEFAULT_LOCALE;
  const letter = inLocale(locale, () => ({
    to: request.email,
    locale,
    subject: t('Your Vanward sign-in code'),
    paragraphs: [t('Enter this code in Vanward:')],
    code,
    action: {
      label: t('Or sign in with this link'),
      url: `${settings.PUBLIC_URL}/sign-in?link=${link}`,
    },
    footnote: t(
      'It works once, for {minutes} minutes. If you did not ask for it, ignore this mail.',
      { minutes: CODE_LIFETIME_MIN }
    ),
  }));
  await mail.send(composeMail(letter));
}

function explainRefusal({ status, cause }: MailRefusal) {
  return status === 'address_refused'
    ? invalidField('email', () =>
        t('The mail server refused this address. Check its spelling.')
      )
    : new ApiError(
        502,
        'mail_refused',
        () =>
          t(
            'This server cannot send mail, so no code was sent. Sign in with your password, or tell whoever runs it.'
          ),
        { cause }
      );
}

/**
 * Answers alike, and as fast, whether or not the address has an account. So a closed
 * server only checks that it could send mail, and leaves it to a job to decide who gets one.
 */
export async function requestCode(
  context: ServerContext,
  email: string,
  locale: Locale
) {
  const { db, clock, jobs, limits, log, mail } = context;
  await limits.codeMails.spend(email);
  const expiresAt = new Date(
    clock.now().getTime() + CODE_LIFETIME_MIN * MINUTE_MS
  );
  const { id: codeId } = onlyRow(
    await db.insert(signInCodes).values({ email, expiresAt }).returning()
  );
  const isOpen = await isSignUpOpen(context);
  let delayed = false;
  try {
    await (isOpen ? mailCode(context, { codeId, locale }) : mail.check());
  } catch (err) {
    if (err instanceof MailRefusal) {
      // An earlier code is then still the newest, and goes on working.
      await db.delete(signInCodes).where(eq(signInCodes.id, codeId));
      await limits.codeMails.refund(email);
      throw explainRefusal(err);
    }
    log.warn({ err }, 'A sign-in mail will be retried');
    delayed = true;
  }
  if (delayed || !isOpen) await jobs.enqueue('mail-code', { codeId, locale });
  return isOpen ? { delayed } : { delayed, invitedOnly: true as const };
}

/** As a job, which is run again after a delay and not after a refusal. */
export const mailQueuedCode = (
  context: ServerContext,
  job: JobData['mail-code']
) =>
  mailCode(context, job).catch((err: unknown) => {
    if (!(err instanceof MailRefusal)) throw err;
    context.log.warn({ err }, 'The mail server refused a sign-in mail');
  });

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
    const message = () =>
      t(
        'That code is wrong or has expired. Use the newest mail, or ask for another.'
      );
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
    throw new ApiError(401, 'wrong_link', () =>
      t('That link was used or has expired. Ask for a new code.')
    );
  return email;
}

export async function sweepLapsedCodes({ db, clock }: ServerContext) {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
}
