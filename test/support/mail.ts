// Reading what the server mailed, as its recipient would.
import { setTimeout as pause } from 'node:timers/promises';
import {
  codeIn,
  linkIn,
  type Mailbox,
  type ReceivedMail,
} from '../../dev/mailbox/mailbox';
import { apiClient } from './apiClient';

export async function askForCode(
  { url, mailbox }: { url: string; mailbox: Mailbox },
  email: string
) {
  await apiClient(url).post('/auth/codes', { email }).expect(202);
  const mail = mailbox.mails.findLast(
    mail => mail.to === email.toLowerCase() && codeIn(mail)
  )!;
  return {
    code: codeIn(mail)!,
    link: new URL(linkIn(mail)!).searchParams.get('link')!,
  };
}

/** Waits until that address or number has had `count` messages. */
export async function lastMailTo(
  { mailbox }: { mailbox: Mailbox },
  to: string,
  count = 1
) {
  for (;;) {
    const mails = mailbox.mails.filter(mail => mail.to === to);
    if (mails.length >= count) return mails.at(-1)!;
    await pause(20);
  }
}

/** Of the tracking link in a message to a client. */
export const tokenIn = ({ text }: ReceivedMail) =>
  /\/track\/([\w-]+)/.exec(text)![1]!;
