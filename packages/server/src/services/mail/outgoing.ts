// The one way in which an organisation mails outsiders: queued with the change, within its budget, and on record.
import { MINUTE_MS, type MailKind, type MailStatus } from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { OrgChange } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { mails } from '../../db/schema';
import { ApiError } from '../errors';
import { loadTask } from '../rows/taskRows';
import { MailRefusal } from './channels';
import { composeMail, type Letter } from './letter';

type MailRow = typeof mails.$inferSelect;

type MailRequest = Pick<
  typeof mails.$inferInsert,
  'kind' | 'recipient' | 'taskId' | 'inviteId' | 'occasion'
>;

/**
 * Words a mail at each try, from how things then stand, or gives null if it no longer applies.
 * `discard` takes back whatever was made for a try that fails, such as a link.
 */
export type MailWriter = (
  context: ServerContext,
  mail: MailRow
) => Promise<(Omit<Letter, 'to'> & { discard?(): Promise<unknown> }) | null>;

/** Shorter than the job's retries last, so that no mail is left as delayed for ever. */
const GIVE_UP_AFTER_MS = 8 * 60 * MINUTE_MS;

const WORTH_ANOTHER_TRY: MailStatus[] = [
  'outdated',
  'over_budget',
  'server_refused',
  'gave_up',
];

/** Leaves out a mail that was sent, or is being sent, for that task and occasion. Name none twice in one call. */
export async function queueMails(change: OrgChange, requests: MailRequest[]) {
  if (requests.length === 0) return;
  const { tx, orgId, now } = change;
  const queued = await tx
    .insert(mails)
    .values(
      requests.map(mail => ({ ...mail, orgId, createdAt: now, statusAt: now }))
    )
    .onConflictDoUpdate({
      target: [
        mails.orgId,
        mails.taskId,
        mails.kind,
        mails.occasion,
        mails.recipient,
      ],
      set: { status: 'waiting', createdAt: now, statusAt: now },
      setWhere: inArray(mails.status, WORTH_ANOTHER_TRY),
    })
    .returning({ mailId: mails.id });
  await change.enqueue('send-mail', queued);
}

async function spendBudget({ limits }: ServerContext, orgId: string) {
  try {
    await limits.mails.spend(orgId);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** One try. It throws only on a delay, so that the job is run again. */
export async function sendQueuedMail(
  context: ServerContext,
  writers: Record<MailKind, MailWriter>,
  mailId: string
) {
  const { db, clock, log } = context;
  const isUnsettled = and(
    eq(mails.id, mailId),
    inArray(mails.status, ['waiting', 'delayed'])
  );
  async function record(status: MailStatus) {
    await db
      .update(mails)
      .set({ status, statusAt: clock.now() })
      .where(isUnsettled);
  }

  const [mail] = await db.select().from(mails).where(isUnsettled);
  if (!mail) return;
  if (mail.status === 'waiting' && !(await spendBudget(context, mail.orgId)))
    return record('over_budget');
  const letter = await writers[mail.kind](context, mail);
  if (!letter) return record('outdated');
  try {
    await context.mail.send(composeMail({ ...letter, to: mail.recipient }));
  } catch (err) {
    await letter.discard?.();
    if (err instanceof MailRefusal) {
      if (err.status === 'server_refused')
        log.error({ err }, 'The mail server refused a mail');
      return record(err.status);
    }
    if (clock.now().getTime() - mail.createdAt.getTime() > GIVE_UP_AFTER_MS)
      return record('gave_up');
    await record('delayed');
    throw err;
  }
  await record('sent');
}

export async function listTaskMails(
  db: Queryable,
  orgId: string,
  taskId: string
) {
  await loadTask(db, orgId, taskId);
  const { id, kind, recipient, status, statusAt } = mails;
  const rows = await db
    .select({ id, kind, recipient, status, statusAt })
    .from(mails)
    .where(and(eq(mails.orgId, orgId), eq(mails.taskId, taskId)))
    .orderBy(mails.createdAt);
  return rows.map(row => ({ ...row, statusAt: row.statusAt.toISOString() }));
}
