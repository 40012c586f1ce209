import { onRequest } from 'firebase-functions/https';
import { selectLanguage } from '../../../models/language';
import { parseLinkPath } from '../../../models/sharing/links';
import type { FunctionDependencies } from '../dependencies';
import { buildAndroidAssetLinks, buildAppleAssociation } from './associationFiles';
import { renderLandingPage } from './landingPage';

/** The URL holds a secret, so the page is not cached, sends no referrer and loads nothing. */
const LANDING_PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

/** Serves the association files and the landing page. It never touches Firestore, so opening a link cannot use it up. */
export function createServeLinks(dependencies: FunctionDependencies) {
  return onRequest({ invoker: 'public' }, (request, response) => {
    const { appIdentity } = dependencies;
    if (request.path === '/.well-known/apple-app-site-association') {
      response.json(buildAppleAssociation(appIdentity));
      return;
    }
    if (request.path === '/.well-known/assetlinks.json') {
      response.json(buildAndroidAssetLinks(appIdentity));
      return;
    }
    const link = parseLinkPath(request.url.slice(1));
    const page = renderLandingPage(link, selectLanguage(request.acceptsLanguages()), appIdentity);
    response
      .status(link ? 200 : 404)
      .set(LANDING_PAGE_HEADERS)
      .send(page);
  });
}
