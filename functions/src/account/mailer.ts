import { createTransport } from 'nodemailer';

/** Nodemailer's defaults reach 10 minutes, long after the app has reported the request as offline. */
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 15_000 };

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpSettings {
  url: string;
  from: string;
}

/** `getSettings` is a function because a secret is readable only while a request runs. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail(mail) {
      const { url, from } = getSettings();
      await createTransport({ url, ...TIMEOUTS_MS }).sendMail({ ...mail, from });
    },
  };
}
