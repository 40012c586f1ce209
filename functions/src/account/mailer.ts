import { createTransport } from 'nodemailer';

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
      await createTransport(url).sendMail({ ...mail, from });
    },
  };
}
