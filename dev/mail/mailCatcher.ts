import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from '../config';

const MAIL_DIRECTORY = path.resolve(__dirname, '../../.dev/mail');

export interface CaughtMail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

function getMailPath(recipient: string): string {
  return path.join(MAIL_DIRECTORY, `${encodeURIComponent(recipient)}.json`);
}

/** Returns the latest mail to `recipient`. A mail is stored before its sender gets the SMTP reply. */
export async function readLatestMail(recipient: string): Promise<CaughtMail> {
  return JSON.parse(await readFile(getMailPath(recipient), 'utf8')) as CaughtMail;
}

/** Starts an SMTP server on loopback that delivers nothing and keeps each address's latest mail. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<SMTPServer> {
  await mkdir(MAIL_DIRECTORY, { recursive: true });

  async function storeMail(stream: SMTPServerDataStream, recipients: string[]): Promise<void> {
    const { subject = '', text = '', html } = await simpleParser(stream);
    for (const recipient of recipients) {
      const mail = { recipient, subject, text, html: html || '' };
      await writeFile(getMailPath(recipient), JSON.stringify(mail));
      onMail?.(mail);
    }
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
      storeMail(stream, recipients).then(() => callback(), callback);
    },
  });
  await new Promise<void>((resolve) => server.listen(PORTS.smtp, LOOPBACK_HOST, resolve));
  return server;
}
