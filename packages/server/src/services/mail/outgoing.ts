// The one way in which an organisation mails outsiders: queued with the change, within its budget, and on record.
import {
  MINUTE_MS,
  type Locale,
  type MailKind,
  type MailStatus,
} from '@vanward/shared';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { rowFinder } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { mails } from '../../db/schema';
import type { JobData } from '../../jobs/queue';
import { ApiError } from '../errors';
import { loadTask } from '../rows/taskRows';
import { MailRefusal } from './channels';
import { composeMail, type Letter } from './letter';
import { findOptedOut } from './optOuts';
import { noteSlotDelivery } from './slotDelivery';

export type MailRow = typeof mails.$inferSelect;

type MailRequest = Pick<
  typeof mails.$inferInsert,
  'kind' | 'recipient' | 'byText' | 'taskId' | 'inviteId' | 'occasion'
>;

interface Draft extends Omit<Letter, 'to'> {
  /** The whole message, where it goes by text. */
  sms?: string;
  /** Takes back whatever was made for a try that fails, such as a link. */
  discard?(): Promise<unknown>;
}

/** Words a mail at each try, from how things then stand, or gives null if it no longer applies. */
export type MailWriter = (
  context: ServerContext,
  mail: MailRow,
  senderLocale?: Locale
) => Promise<Draft | null>;

/** Shorter than the job's retries last, so that no mail is left as delayed for ever. */
const GIVE_UP_AFTER_MS = 8 * 60 * MINUTE_MS;

export const WORTH_ANOTHER_TRY: MailStatus[] = [
  'outdated',
  'over_budget',
  'server_refused',
  'gave_up',
  'opted_out',
];

/** Leaves out a mail that was sent, or is being sent, for that task and occasion. Name none twice in one call. */
export async function queueMails(
  change: OrgChange,
  requests: MailRequest[],
  senderLocale?: Locale
) {
  const { tx, orgId, now } = change;
  if (requests.length === 0) return;
  // As one value, since Drizzle holds up the event loop over thousands of rows.
  const { rows: queued } = await tx.execute<{ mailId: string }>(sql`
    insert into ${mails} (org_id, created_at, status_at, kind, recipient, by_text, task_id, invite_id, occasion)
    select ${orgId}, ${now}, ${now}, kind, recipient, "byText" is true, "taskId", "inviteId", occasion
    from json_to_recordset(${JSON.stringify(requests)})
      as given(kind text, recipient text, "byText" boolean, "taskId" uuid, "inviteId" uuid, occasion text)
    on conflict (org_id, task_id, kind, occasion, recipient)
      do update set status = 'waiting', created_at = ${now}, status_at = ${now}
      where ${inArray(mails.status, WORTH_ANOTHER_TRY)}
    returning id as "mailId"`);
  await change.enqueue(
    'send-mail',
    queued.map(job => ({ ...job, senderLocale }))
  );
}

const findMails = rowFinder(mails, [
  'orgId',
  'taskId',
  'kind',
  'occasion',
  'recipient',
]);

/** By task, what became of those of the mails that have been queued before. */
export async function findStatuses(
  db: Queryable,
  orgId: string,
  wanted: Pick<MailRow, 'taskId' | 'kind' | 'occasion' | 'recipient'>[]
) {
  const rows = await findMails(
    db,
    wanted.map(mail => ({ ...mail, orgId }))
  );
  return new Map(rows.map(row => [row.taskId, row.status]));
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

const PHONE_NUMBER = /\d[\d ().-]{4,}\d/g;

async function deliver(
  { mail, sms }: ServerContext,
  { recipient, byText }: MailRow,
  draft: Draft
) {
  if (!byText) return mail.send(composeMail({ ...draft, to: recipient }));
  if (!sms)
    throw new MailRefusal(
      'server_refused',
      new Error('The server has no channel for texts')
    );
  try {
    await sms.send(recipient, draft.sms!);
  } catch (error) {
    // A gateway's errors quote the number, which no log may hold.
    const cause = error instanceof MailRefusal ? error.cause : error;
    const masked = new Error(String(cause).replace(PHONE_NUMBER, '…'));
    throw error instanceof MailRefusal
      ? new MailRefusal(error.status, masked)
      : masked;
  }
}

/** One try. It throws only on a delay, so that the job is run again. */
export async function sendQueuedMail(
  context: ServerContext,
  writers: Record<MailKind, MailWriter>,
  { mailId, senderLocale }: JobData['send-mail']
) {
  const { db, clock, log } = context;
  const isUnsettled = and(
    eq(mails.id, mailId),
    inArray(mails.status, ['waiting', 'delayed'])
  );
  const [mail] = await db.select().from(mails).where(isUnsettled);
  if (!mail) return;
  const record = async (status: MailStatus) => {
    await db
      .update(mails)
      .set({ status, statusAt: clock.now() })
      .where(isUnsettled);
    await noteSlotDelivery(context, { ...mail, status });
  };

  const { orgId, taskId, recipient } = mail;
  if (taskId && (await findOptedOut(db, orgId, [recipient])).has(recipient))
    return record('opted_out');
  const letter = await writers[mail.kind](context, mail, senderLocale);
  if (!letter) return record('outdated');
  if (mail.status === 'waiting' && !(await spendBudget(context, orgId))) {
    await letter.discard?.();
    return record('over_budget');
  }
  try {
    await deliver(context, mail, letter);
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
  const { id, kind, recipient, byText, status, statusAt } = mails;
  const rows = await db
    .select({ id, kind, recipient, byText, status, statusAt })
    .from(mails)
    .where(and(eq(mails.orgId, orgId), eq(mails.taskId, taskId)))
    .orderBy(mails.createdAt);
  return rows.map(row => ({ ...row, statusAt: row.statusAt.toISOString() }));
}
