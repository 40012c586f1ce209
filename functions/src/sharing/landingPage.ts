import escapeHtml from 'escape-html';
import type { Language } from '../../../models/language';
import { buildAppSchemeLink, type AppLink } from '../../../models/sharing/links';
import type { AppIdentity } from './appIdentity';
import { LANDING_TEXTS } from './landingTexts';

const STYLES = `
  :root { color-scheme: light dark; --page: #FFFFFF; --text: #11151C; --muted: #5B6472; --link: #9A5200 }
  @media (prefers-color-scheme: dark) { :root { --page: #0D1117; --text: #F4F6FA; --muted: #9AA4B4; --link: #FFB454 } }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 340px; padding: 24px; text-align: center }
  h1 { margin: 20px 0 28px; font-size: 30px; line-height: 1.15 }
  p { color: var(--muted) }
  a { display: inline-block; padding: 10px 12px; color: var(--link); font-weight: 600 }
  a.primary { display: block; padding: 14px; border-radius: 12px; background: #FF9F1C; color: #11151C; text-decoration: none }`;

const BALL_MARK = `
  <svg viewBox="0 0 100 100" width="96" height="96" style="clip-path: circle(48%)" aria-hidden="true">
    <circle cx="50" cy="50" r="48" fill="#FF9F1C"/>
    <path id="seams" d="M50 50C44 34 46 16 58 0M37.5 61C28 41 28 19 40 0M22.8 67.1C12 47 12 28 21 8" fill="none" stroke="#11151C" stroke-width="3"/>
    <use href="#seams" transform="rotate(120 50 50)"/>
    <use href="#seams" transform="rotate(240 50 50)"/>
  </svg>`;

function renderStoreLink(url: string | null, label: string): string {
  return url ? `<a href="${escapeHtml(url)}">${label}</a>` : '';
}

/** Renders the page for a browser that opened `link`, or for an unknown path if `link` is null. */
export function renderLandingPage(
  link: AppLink | null,
  language: Language,
  app: AppIdentity,
): string {
  const texts = LANDING_TEXTS[language];
  const title = texts[link?.kind ?? 'notFound'];
  const actions = link
    ? `<a class="primary" href="${escapeHtml(buildAppSchemeLink(link))}">${texts.openApp}</a><p>${texts.installHint}</p>`
    : '';
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="Rallyline">
  <meta property="og:title" content="${title}">
  <title>${title} · Rallyline</title>
  <style>${STYLES}</style>
</head>
<body>
  <main>
    ${BALL_MARK}
    <h1>${title}</h1>
    ${actions}
    ${renderStoreLink(app.appStoreUrl, 'App Store')}
    ${renderStoreLink(app.playStoreUrl, 'Google Play')}
  </main>
</body>
</html>`;
}
