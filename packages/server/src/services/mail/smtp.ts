// Mail through the operator's SMTP server.
import nodemailer from 'nodemailer';
import type { MailChannel } from './channels';

export function openSmtpChannel(url: string, from: string): MailChannel {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: 5000,
    greetingTimeout: 8000,
    socketTimeout: 20_000,
  });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({
        ...mail,
        from,
        to: { name: '', address: to },
        // Many mail apps show a picture only if it comes attached.
        attachDataUrls: true,
      });
    },
  };
}
