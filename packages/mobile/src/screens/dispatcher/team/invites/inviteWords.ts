// When an invite lapses and what became of its mail, in words.
import {
  dateIn,
  formatDate,
  t,
  toMillis,
  type MailStatus,
} from '@vanward/shared';
import { mailStatusWords } from '../../../../helpers/words/mailStatuses';

export function describeExpiry(
  expiresAt: string,
  now: number,
  timezone: string
) {
  const date = formatDate(dateIn(expiresAt, timezone));
  return toMillis(expiresAt) <= now
    ? t('Expired {date}', { date })
    : t('Expires {date}', { date });
}

const progressWords = (): Partial<Record<MailStatus, string>> => ({
  waiting: t('The invite is being sent'),
  delayed: t('The invite is held up'),
  sent: t('Invite sent'),
});

export const describeInviteMail = (status: MailStatus) =>
  progressWords()[status] ?? t('The invite was not sent');

/** Null unless the mail is held up or was not sent. */
export function inviteTrouble(status: MailStatus | null) {
  const detail = status && mailStatusWords()[status].reason;
  return detail ? { message: describeInviteMail(status), detail } : null;
}
