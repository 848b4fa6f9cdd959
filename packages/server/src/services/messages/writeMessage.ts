// Words a message to a client at the moment of sending, with a link of its own.
import { readFile } from 'node:fs/promises';
import {
  DEFAULT_LOCALE,
  formatDate,
  formatTime,
  inLocale,
  isNotReached,
  labelled,
  secondsPastDue,
  slotOf,
  slotValues,
  t,
  toMillis,
  wordMessage,
  type Locale,
  type MessageKind,
  type MessageValues,
  type Moment,
  type Organisation,
} from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { mails, trackingLinks } from '../../db/schema';
import { contactOf, messageDueFor, occasionOf } from '../mail/clientMessages';
import type { MailRow, MailWriter } from '../mail/outgoing';
import { momentOf } from '../planning/driverDays';
import { readOrganisation } from '../rows/organisationRows';
import { loadTask, showTask, type TaskRow } from '../rows/taskRows';
import { hashSecret } from '../secrets';
import { readApproach } from '../tracking/approach';
import { createTrackingLink } from '../tracking/links';

const actionLabels = (): Record<MessageKind, string> => ({
  slot: t('Follow your visit'),
  on_the_way: t('See when they arrive'),
  running_late: t('See when they arrive'),
  done: t('Rate your visit'),
  missed: t('Open your page'),
});

/** The slot or time that the message gives, or null if it would no longer be true or of use. */
async function timesFor(
  db: Queryable,
  kind: MessageKind,
  row: TaskRow,
  moment: Moment,
  locale: Locale
): Promise<Partial<MessageValues> | null> {
  const { nowMs, timezone } = moment;
  const task = showTask(row);
  if (kind === 'slot') {
    const slot = isNotReached(task.state) && slotOf(task);
    return slot && nowMs <= toMillis(slot.end)
      ? inLocale(locale, () => slotValues(slot, timezone))
      : null;
  }
  const { arrivalAt } = await readApproach(db, task, moment);
  const holds =
    kind === 'running_late'
      ? arrivalAt && secondsPastDue(task, toMillis(arrivalAt)) > 0
      : kind === messageDueFor(row, nowMs);
  if (!holds) return null;
  const at = isNotReached(task.state) ? arrivalAt : task.stateAt;
  return at ? { time: inLocale(locale, () => formatTime(at, timezone)) } : {};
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

/** These marks are not in the alphabet of plain texts, and would more than double their cost. */
const withPlainMarks = (text: string) =>
  text
    .replaceAll('–', '-')
    .replaceAll('’', "'")
    .replace(/[\u00a0\u202f]/g, ' ');

export const writeMessage: MailWriter = async (context, mail) => {
  const { db } = context;
  const kind = mail.kind as MessageKind;
  const task = await loadTask(db, mail.orgId, mail.taskId!);
  const isStillTheirs =
    mail.recipient === contactOf(task, mail.byText)?.recipient &&
    mail.occasion === occasionOf(task);
  if (!isStillTheirs) return null;
  const organisation = await readOrganisation(db, mail.orgId);
  const locale = organisation.locale ?? DEFAULT_LOCALE;
  const times = await timesFor(
    db,
    kind,
    task,
    momentOf(context, organisation),
    locale
  );
  if (!times) return null;

  const { name: firm, phone, wording } = organisation;
  const { url, ...links } = await linksFor(context, mail);
  const logo = await loadLogo(context, organisation);
  return inLocale(locale, () => {
    const { subject, text } = wordMessage(kind, wording[kind], {
      firm,
      client: task.clientName,
      address: task.address,
      date: formatDate(task.date),
      reference: task.reference,
      ...times,
    });
    const details = t('Details, or stop these texts: {url}', { url });
    return {
      ...links,
      locale,
      firm: { name: firm, logo },
      subject,
      paragraphs: [text],
      action: { label: actionLabels()[kind], url },
      footnote: phone
        ? t('Questions? Call {firm} on {phone}.', { firm, phone })
        : t('The link stops working two days after the visit.'),
      sms: withPlainMarks(`${labelled(firm, text)}\n${details}`),
    };
  });
};
