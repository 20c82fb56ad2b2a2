import { EventEmitter } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { freePort } from './postgres';

export function smtpSettings(port) {
  return { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'town@example.org' };
}

/** A local mail server whose `inbox` emits each parsed "mail". */
export async function startSmtp(port?: number) {
  port ??= await freePort();
  const inbox = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) =>
      simpleParser(stream).then(mail => {
        inbox.emit('mail', mail);
        done();
      }, done),
  });
  await new Promise(resolve => server.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  return { inbox, env: smtpSettings(port) };
}
