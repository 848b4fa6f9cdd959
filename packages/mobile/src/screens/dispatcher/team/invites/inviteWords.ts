// When an invite lapses and what became of its mail, in words.
import { dateIn, formatDate, toMillis, type MailStatus } from '@vanward/shared';
import { mailStatusWords } from '../../../../helpers/words/mailStatuses';

export function describeExpiry(
  expiresAt: string,
  now: number,
  timezone: string
) {
  const date = formatDate(dateIn(expiresAt, timezone));
  return toMillis(expiresAt) <= now ? `Expired ${date}` : `Expires ${date}`;
}

const SO_FAR: Partial<Record<MailStatus, string>> = {
  waiting: 'The invite is being sent',
  delayed: 'The invite is held up',
  sent: 'Invite sent',
};

export const describeInviteMail = (status: MailStatus) =>
  SO_FAR[status] ?? 'The invite was not sent';

/** Null unless the mail is held up or was not sent. */
export function inviteTrouble(status: MailStatus | null) {
  const detail = status && mailStatusWords()[status].reason;
  return detail ? { message: describeInviteMail(status), detail } : null;
}
