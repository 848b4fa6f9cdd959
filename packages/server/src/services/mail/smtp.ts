// Mail through the operator's SMTP server.
import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { MailRefusal, type MailChannel } from './channels';

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/i;

/** A refusal of the sender, although it comes when the recipient is named: no sign-in, or no relaying. */
const ABOUT_THE_SENDER = /^(530|\d{3}[ -]5\.7\.)/;

interface SmtpError extends Error {
  command?: string;
  response?: string;
  responseCode?: number;
}

/** SMTP's answers from 500 up are final. Any other failure may pass. */
function tellRefusalFromDelay(error: SmtpError): never {
  const { command, response = '', responseCode = 0 } = error;
  if (responseCode < 500) throw error;
  const ofAddress = command === 'RCPT TO' && !ABOUT_THE_SENDER.test(response);
  throw new MailRefusal(
    ofAddress ? 'address_refused' : 'server_refused',
    error
  );
}

export function openSmtpChannel(url: string, from: string): MailChannel {
  const { hostname, username } = new URL(url);
  const transport = nodemailer.createTransport({
    url,
    // A password crosses the network only inside TLS.
    ...(username && !LOOPBACK.test(hostname) && { requireTLS: true }),
    connectionTimeout: 5000,
    greetingTimeout: 8000,
    socketTimeout: 20_000,
  });
  const address = addressparser(from)[0]?.address ?? from;
  return {
    async send({ to, fromName, unsubscribeUrl, ...mail }) {
      await transport
        .sendMail({
          ...mail,
          from: fromName ? { name: fromName, address } : from,
          ...(unsubscribeUrl && {
            list: { unsubscribe: unsubscribeUrl },
            headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
          }),
          to: { name: '', address: to },
          // Many mail apps show a picture only if it comes attached.
          attachDataUrls: true,
        })
        .catch(tellRefusalFromDelay);
    },
    async check() {
      await transport.verify().catch(tellRefusalFromDelay);
    },
  };
}
