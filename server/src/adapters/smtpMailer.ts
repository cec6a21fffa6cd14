import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/Mailer.ts';

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl);

  return {
    async sendMail({ to, senderName, subject, text }) {
      await transport.sendMail({
        from: { name: senderName, address: senderAddress },
        // The object form is one recipient; a string would be parsed as an address list.
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
