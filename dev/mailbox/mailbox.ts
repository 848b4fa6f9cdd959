// A real SMTP server on this computer that keeps what it receives instead of delivering it.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

export async function openMailbox(port = 0) {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          mails.push({
            to: address,
            subject,
            text,
            html: html || '',
            receivedAt: new Date(),
          });
        }
        done();
      }, done);
    },
  });
  // A sender that hangs up is no fault of the mailbox.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    mails,
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>(closed => smtp.close(closed)),
  };
}
export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;

export const codeIn = (mail: ReceivedMail) => /^\d{6}$/m.exec(mail.text)?.[0];
export const linkIn = (mail: ReceivedMail) => /^http\S+$/m.exec(mail.text)?.[0];
