import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Short enough that a dead mail server is reported before the app's own timeout. */
const SMTP_TIMEOUT_MS = 10_000;

const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\n── Mail to ${to} ──\nSubject: ${subject}\n\n${text}\n`);
  },
};

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  if (!SMTP_URL) return terminalMailer;
  const url = new URL(SMTP_URL);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(timeout, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async send(mail) {
      // As an object, the address is never read as a list of several.
      await transport.sendMail({ ...mail, from: MAIL_FROM, to: { name: '', address: mail.to } });
    },
  };
}
