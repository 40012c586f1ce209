import { createSmtpMailer } from '../../functions/src/account/mailer';
import { createFunctions } from '../../functions/src/createFunctions';
import { DEV_ENVIRONMENT, LOOPBACK_HOST, PORTS } from '../config';
import { fakeAppleTokenRevoker } from './fakeAppleTokenRevoker';
import { fakeStoreVerifier } from './fakeStoreVerifier';

module.exports = createFunctions({
  linkOrigin: DEV_ENVIRONMENT.linkOrigin,
  appIdentity: {
    appleTeamId: 'DEMOTEAM01',
    iosBundleId: 'app.rallyline',
    androidPackage: 'app.rallyline',
    androidCertificateFingerprints: ['AA:BB'],
    appStoreUrl: null,
    playStoreUrl: null,
  },
  mailer: createSmtpMailer(() => ({
    url: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    from: 'Rallyline <sign-in@rallyline.example>',
  })),
  appleTokenRevoker: fakeAppleTokenRevoker,
  storeVerifier: fakeStoreVerifier,
  secrets: { mailer: [], appleTokenRevoker: [], storeVerifier: [] },
});
