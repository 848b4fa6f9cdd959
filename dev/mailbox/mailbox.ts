// A real SMTP server on this computer that keeps what it receives instead of delivering it, and a channel that keeps texts beside it.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { SmsChannel } from '../../packages/server/src/services/mail/channels';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** Empty for a text message. */
  html: string;
  headers: string[];
  receivedAt: Date;
}

export async function openMailbox(
  port = 0,
  host = '127.0.0.1',
  options?: SMTPServerOptions
) {
  const mails: ReceivedMail[] = [];
  /** The answer for each address that is turned away, such as "550 No such user". */
  const refusals = new Map<string, string>();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const answer = refusals.get(address);
      if (!answer) return done();
      const responseCode = parseInt(answer);
      done(Object.assign(new Error(answer.slice(4)), { responseCode }));
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(
        ({ subject = '', text = '', html, headerLines }) => {
          for (const { address } of envelope.rcptTo) {
            mails.push({
              to: address,
              subject,
              text,
              html: html || '',
              headers: headerLines.map(({ line }) => line.replace(/\s+/g, ' ')),
              receivedAt: new Date(),
            });
          }
          done();
        },
        done
      );
    },
    ...options,
  });
  // A sender that hangs up is no fault of the mailbox.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(port, host);
  await once(listener, 'listening');
  const sms: SmsChannel = {
    send(to, text) {
      mails.push({
        to,
        subject: 'Text message',
        text,
        html: '',
        headers: [],
        receivedAt: new Date(),
      });
      return Promise.resolve();
    },
  };
  return {
    mails,
    sms,
    refusals,
    url: `smtp://${host}:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>(closed => smtp.close(closed)),
  };
}
export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;

export const codeIn = (mail: ReceivedMail) => /^\d{6}$/m.exec(mail.text)?.[0];
export const linkIn = (mail: ReceivedMail) => /^http\S+$/m.exec(mail.text)?.[0];
