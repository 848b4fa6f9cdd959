// Words a message to a client at the moment of sending, with a link of its own.
import { readFile } from 'node:fs/promises';
import {
  clockTimeIn,
  formatDate,
  isNotReached,
  secondsPastDue,
  slotOf,
  slotValues,
  toMillis,
  wordMessage,
  type MessageKind,
  type MessageValues,
  type Moment,
  type Organisation,
} from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { mails, trackingLinks } from '../../db/schema';
import { contactOf, newsOf, occasionOf } from '../mail/clientMessages';
import type { MailRow, MailWriter } from '../mail/outgoing';
import { momentOf } from '../planning/driverDays';
import { readOrganisation } from '../rows/organisationRows';
import { loadTask, showTask, type TaskRow } from '../rows/taskRows';
import { hashSecret } from '../secrets';
import { readApproach } from '../tracking/approach';
import { createTrackingLink } from '../tracking/links';

const ACTIONS: Record<MessageKind, string> = {
  slot: 'Follow your visit',
  on_the_way: 'See when they arrive',
  running_late: 'See when they arrive',
  done: 'Rate your visit',
  missed: 'Open your page',
};

/** The slot or time that the message gives, or null if it would no longer be true or of use. */
async function timesFor(
  db: Queryable,
  kind: MessageKind,
  row: TaskRow,
  moment: Moment
): Promise<Partial<MessageValues> | null> {
  const { nowMs, timezone } = moment;
  const task = showTask(row);
  if (kind === 'slot') {
    const slot = isNotReached(task.state) && slotOf(task);
    return slot && nowMs <= toMillis(slot.end)
      ? slotValues(slot, timezone)
      : null;
  }
  const { arrivalAt } = await readApproach(db, task, moment);
  const holds =
    kind === 'running_late'
      ? arrivalAt && secondsPastDue(task, toMillis(arrivalAt)) > 0
      : kind === newsOf(row, nowMs);
  if (!holds) return null;
  const at = isNotReached(task.state) ? arrivalAt : task.stateAt;
  return at ? { time: clockTimeIn(at, timezone) } : {};
}

/** One token both tracks the task and opts its recipient out, so that a text needs only one link. */
async function linksFor(
  context: ServerContext,
  { id, orgId, taskId }: MailRow
) {
  const { db, settings } = context;
  const { token, url } = await createTrackingLink(context, orgId, taskId!);
  const linkHash = hashSecret(token);
  await db.update(mails).set({ linkHash }).where(eq(mails.id, id));
  return {
    url,
    optOut: {
      pageUrl: `${settings.PUBLIC_URL}/opt-out/${token}`,
      postUrl: `${settings.PUBLIC_URL}/api/messages/${token}/opt-out`,
    },
    discard: () =>
      db.delete(trackingLinks).where(eq(trackingLinks.tokenHash, linkHash)),
  };
}

/** A logo that cannot be read holds up no mail. */
const loadLogo = (
  { files }: ServerContext,
  { logoStorageKey }: Organisation
) =>
  logoStorageKey
    ? readFile(files.pathOf(logoStorageKey)).catch(() => undefined)
    : undefined;

export const writeMessage: MailWriter = async (context, mail) => {
  const { db } = context;
  const kind = mail.kind as MessageKind;
  const task = await loadTask(db, mail.orgId, mail.taskId!);
  const isStillTheirs =
    mail.recipient === contactOf(task, mail.byText)?.recipient &&
    mail.occasion === occasionOf(task);
  if (!isStillTheirs) return null;
  const organisation = await readOrganisation(db, mail.orgId);
  const times = await timesFor(db, kind, task, momentOf(context, organisation));
  if (!times) return null;

  const { name, phone, wording } = organisation;
  const { subject, text } = wordMessage(kind, wording[kind], {
    firm: name,
    client: task.clientName,
    address: task.address,
    date: formatDate(task.date),
    reference: task.reference,
    ...times,
  });
  const { url, ...links } = await linksFor(context, mail);
  return {
    ...links,
    firm: { name, logo: await loadLogo(context, organisation) },
    subject,
    paragraphs: [text],
    action: { label: ACTIONS[kind], url },
    footnote: phone
      ? `Questions? Call ${name} on ${phone}.`
      : 'The link stops working two days after the visit.',
    // A dash is not in the alphabet of plain texts, and would more than double their cost.
    sms: `${name}: ${text}\nDetails, or stop these texts: ${url}`.replaceAll(
      '–',
      '-'
    ),
  };
};
