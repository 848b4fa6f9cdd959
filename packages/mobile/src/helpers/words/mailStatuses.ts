// What became of a mail, in words.
import { t, type MailStatus } from '@vanward/shared';
import type { Tone } from '../../theme/themes';

export const mailStatusWords = (): Record<
  MailStatus,
  { label: string; tone: Tone; reason?: string }
> => ({
  waiting: { label: t('Sending'), tone: 'neutral' },
  sent: { label: t('Sent'), tone: 'success' },
  delayed: {
    label: t('Held up'),
    tone: 'progress',
    reason: t('The mail server has not taken it yet. We will keep trying.'),
  },
  address_refused: {
    label: t('Not sent'),
    tone: 'trouble',
    reason: t('The mail server refused the address. Check its spelling.'),
  },
  server_refused: {
    label: t('Not sent'),
    tone: 'trouble',
    reason: t(
      'The mail server refused it. Ask whoever runs your server to check its mail settings.'
    ),
  },
  over_budget: {
    label: t('Not sent'),
    tone: 'trouble',
    reason: t(
      'Your organisation had used up its mails for the day. Whoever runs your server can raise the limit.'
    ),
  },
  gave_up: {
    label: t('Not sent'),
    tone: 'trouble',
    reason: t('The mail server did not take it, though we tried for hours.'),
  },
  outdated: {
    label: t('Not sent'),
    tone: 'neutral',
    reason: t('It was out of date before it could be sent.'),
  },
  opted_out: {
    label: t('Not sent'),
    tone: 'neutral',
    reason: t('The client has asked for no more messages.'),
  },
});

const textReasons = (): Partial<Record<MailStatus, string>> => ({
  delayed: t('The text service has not taken it yet. We will keep trying.'),
  address_refused: t('The text service refused the number. Check it.'),
  server_refused: t(
    'The text service refused it. Ask whoever runs your server to check.'
  ),
  gave_up: t('The text service did not take it, though we tried for hours.'),
});

export const reasonFor = (status: MailStatus, byText: boolean) =>
  (byText ? textReasons()[status] : undefined) ??
  mailStatusWords()[status].reason;
