import escapeHtml from 'escape-html';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../models/account';
import type { Language } from '../../../models/language';
import type { Mail } from './mailer';
import { SIGN_IN_MAIL_TEXTS } from './signInMailTexts';

interface SignInMailInput {
  email: string;
  code: string;
  link: string;
  language: Language;
}

export function createSignInMail({ email, code, link, language }: SignInMailInput): Mail {
  const texts = SIGN_IN_MAIL_TEXTS[language];
  const footer = `${texts.getExpiry(SIGN_IN_CODE_LIFETIME_MINUTES)} ${texts.notRequested}`;
  return {
    to: email,
    subject: texts.getSubject(code),
    text: [texts.enterCode, code, texts.openLink, link, footer].join('\n\n'),
    // Mail clients ignore style sheets, so every style is inline.
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px;background:#F4F5F7;color:#11151C;font:16px/1.5 Helvetica,Arial,sans-serif">
<div style="max-width:420px;margin:0 auto;padding:32px;background:#FFFFFF;border-radius:20px">
<h1 style="margin:0 0 16px;font-size:28px">Rallyline</h1>
<p>${escapeHtml(texts.enterCode)}</p>
<p style="padding:16px;background:#FFF3DF;border-radius:12px;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>
<p>${escapeHtml(texts.openLink)}</p>
<p><a href="${escapeHtml(link)}" style="display:block;padding:14px;background:#FF9F1C;border-radius:12px;color:#11151C;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(texts.button)}</a></p>
<p style="margin-bottom:0;color:#5B6472;font-size:14px">${escapeHtml(footer)}</p>
</div>
</body>
</html>`,
  };
}
