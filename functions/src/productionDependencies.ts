import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { APPLE_ID_ORIGIN, createAppleTokenRevoker } from './account/appleTokenRevoker';
import { createSmtpMailer } from './account/mailer';
import type { FunctionDependencies } from './dependencies';
import { createAppStoreVerifier, type AppStoreClients } from './pass/appStoreVerifier';

// `firebase deploy` asks for each parameter that is not set. functions/.env.example describes them.
const linkOrigin = defineString('LINK_ORIGIN');
const mailFrom = defineString('MAIL_FROM');
const smtpUrl = defineSecret('SMTP_URL');
const appleTeamId = defineString('APPLE_TEAM_ID');
const iosBundleId = defineString('IOS_BUNDLE_ID');
const androidPackage = defineString('ANDROID_PACKAGE');
const androidCertificates = defineString('ANDROID_CERTIFICATE_SHA256');
const appStoreUrl = defineString('APP_STORE_URL', { default: '' });
const playStoreUrl = defineString('PLAY_STORE_URL', { default: '' });
const appleSignInKeyId = defineString('APPLE_SIGN_IN_KEY_ID');
const appleSignInPrivateKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY');
const appStoreAppId = defineInt('APP_STORE_APP_ID');
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const appleRootCertificate = defineString('APPLE_ROOT_CERTIFICATE');

function createAppStoreClients(environment: Environment): AppStoreClients {
  const rootCertificates = [Buffer.from(appleRootCertificate.value(), 'base64')];
  const shouldCheckRevocation = true;
  return {
    api: new AppStoreServerAPIClient(
      appStorePrivateKey.value(),
      appStoreKeyId.value(),
      appStoreIssuerId.value(),
      iosBundleId.value(),
      environment,
    ),
    signatures: new SignedDataVerifier(
      rootCertificates,
      shouldCheckRevocation,
      environment,
      iosBundleId.value(),
      appStoreAppId.value(),
    ),
  };
}

// Shared by all requests, because each verifier caches Apple's certificate revocation checks.
let appStoreClients: AppStoreClients[] | undefined;

function getAppStoreClients(): AppStoreClients[] {
  appStoreClients ??= [Environment.PRODUCTION, Environment.SANDBOX].map(createAppStoreClients);
  return appStoreClients;
}

/** Parameters have values only at run time, so each is read when it is used. */
export const productionDependencies: FunctionDependencies = {
  get linkOrigin() {
    return linkOrigin.value().replace(/\/$/, '');
  },
  get appIdentity() {
    return {
      appleTeamId: appleTeamId.value(),
      iosBundleId: iosBundleId.value(),
      androidPackage: androidPackage.value(),
      androidCertificateFingerprints: androidCertificates
        .value()
        .split(',')
        .map((fingerprint) => fingerprint.trim()),
      appStoreUrl: appStoreUrl.value() || null,
      playStoreUrl: playStoreUrl.value() || null,
    };
  },
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
  appleTokenRevoker: createAppleTokenRevoker(() => ({
    origin: APPLE_ID_ORIGIN,
    teamId: appleTeamId.value(),
    bundleId: iosBundleId.value(),
    keyId: appleSignInKeyId.value(),
    privateKey: appleSignInPrivateKey.value(),
  })),
  storeVerifier: createAppStoreVerifier(getAppStoreClients),
  secrets: {
    mailer: [smtpUrl.name],
    appleTokenRevoker: [appleSignInPrivateKey.name],
    storeVerifier: [appStorePrivateKey.name],
  },
};
