// What became of a mail, in words.
import type { MailStatus } from '@vanward/shared';
import type { Tone } from '../../theme/themes';

export const mailStatusWords = (): Record<
  MailStatus,
  { label: string; tone: Tone; reason?: string }
> => ({
  waiting: { label: 'Sending', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'success' },
  delayed: {
    label: 'Held up',
    tone: 'progress',
    reason: 'The mail server has not taken it yet. We will keep trying.',
  },
  address_refused: {
    label: 'Not sent',
    tone: 'trouble',
    reason: 'The mail server refused the address. Check its spelling.',
  },
  server_refused: {
    label: 'Not sent',
    tone: 'trouble',
    reason:
      'The mail server refused it. Ask whoever runs your server to check its mail settings.',
  },
  over_budget: {
    label: 'Not sent',
    tone: 'trouble',
    reason:
      'Your organisation had used up its mails for the day. Whoever runs your server can raise the limit.',
  },
  gave_up: {
    label: 'Not sent',
    tone: 'trouble',
    reason: 'The mail server did not take it, though we tried for hours.',
  },
  outdated: {
    label: 'Not sent',
    tone: 'neutral',
    reason: 'It was out of date before it could be sent.',
  },
  opted_out: {
    label: 'Not sent',
    tone: 'neutral',
    reason: 'The client has asked for no more messages.',
  },
});

const TEXT_REASONS: Partial<Record<MailStatus, string>> = {
  delayed: 'The text service has not taken it yet. We will keep trying.',
  address_refused: 'The text service refused the number. Check it.',
  server_refused:
    'The text service refused it. Ask whoever runs your server to check.',
  gave_up: 'The text service did not take it, though we tried for hours.',
};

export const reasonFor = (status: MailStatus, byText: boolean) =>
  (byText ? TEXT_REASONS[status] : undefined) ??
  mailStatusWords()[status].reason;
