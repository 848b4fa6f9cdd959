// Reading what the server mailed, as its recipient would.
import { codeIn, linkIn, type Mailbox } from '../../dev/mailbox/mailbox';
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
