import { generateKeyPairSync } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { jwtVerify } from 'jose';
import { createAppStoreSigner } from '../../../tests/support/appStoreSigner';
import { setUpLoopbackServer } from '../../../tests/support/loopbackServer';
import { createAppStoreVerifier } from './appStoreVerifier';

const BUNDLE_ID = 'app.rallyline';
const APP_ID = 1234;
const COMMON_FIELDS = {
  transactionId: '100',
  originalTransactionId: '100',
  bundleId: BUNDLE_ID,
  environment: 'Production',
};
const LIFETIME = { ...COMMON_FIELDS, productId: 'rallyline.pass.lifetime' };
const MONTHLY = { ...COMMON_FIELDS, productId: 'rallyline.pass.monthly', expiresDate: 1000 };

const server = setUpLoopbackServer();
const { rootCertificate, signPayload } = createAppStoreSigner();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

type FetchResult = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;

/** Apple's client, with its requests sent to the loopback server under `/<environment>`. */
function createLoopbackClient(environment: Environment) {
  class LoopbackClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      _query: unknown,
      method: string,
      _body: unknown,
      headers: Record<string, string>,
    ) {
      return fetch(`${server.getOrigin()}/${environment}${path}`, {
        method,
        headers,
      }) as unknown as FetchResult;
    }
  }
  const signingKey = apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return new LoopbackClient(signingKey, 'KEY', 'ISSUER', BUNDLE_ID, environment);
}

const verifier = createAppStoreVerifier(() =>
  [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => ({
    api: createLoopbackClient(environment),
    signatures: new SignedDataVerifier([rootCertificate], false, environment, BUNDLE_ID, APP_ID),
  })),
);

async function serveTransaction(transaction: typeof LIFETIME & { revocationDate?: number }) {
  server.setResponse(`/${transaction.environment}/inApps/v1/transactions/100`, {
    signedTransactionInfo: await signPayload(transaction),
  });
}

async function serveSubscription(status: Status, changes: object, renewal: object = {}) {
  const lastTransaction = {
    status,
    originalTransactionId: '100',
    signedTransactionInfo: await signPayload({ ...MONTHLY, ...changes }),
    signedRenewalInfo: await signPayload({ environment: 'Production', ...renewal }),
  };
  server.setResponse('/Production/inApps/v1/subscriptions/100', {
    environment: 'Production',
    bundleId: BUNDLE_ID,
    data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }],
  });
}

test('reports a lifetime purchase without an expiry', async () => {
  await serveTransaction(LIFETIME);

  expect(await verifier.verifyTransaction(await signPayload(LIFETIME))).toEqual({
    originalTransactionId: '100',
    product: 'lifetime',
    expiresAt: null,
    isRevoked: false,
  });
});

test('authenticates to the store with the API key', async () => {
  await serveTransaction(LIFETIME);

  await verifier.verifyTransaction(await signPayload(LIFETIME));

  const token = server.requests[0]!.headers.authorization!.replace('Bearer ', '');
  expect((await jwtVerify(token, apiKey.publicKey)).payload).toMatchObject({
    iss: 'ISSUER',
    bid: BUNDLE_ID,
  });
});

test('reports a refund that came after the transaction was signed', async () => {
  await serveTransaction({ ...LIFETIME, revocationDate: 500 });

  expect(await verifier.verifyTransaction(await signPayload(LIFETIME))).toMatchObject({
    isRevoked: true,
  });
});

test('reports the product and expiry of the latest renewal', async () => {
  await serveSubscription(Status.ACTIVE, {
    transactionId: '101',
    productId: 'rallyline.pass.yearly',
    expiresDate: 9000,
  });

  expect(await verifier.verifyTransaction(await signPayload(MONTHLY))).toMatchObject({
    product: 'yearly',
    expiresAt: 9000,
  });
});

test('keeps the expiry of an expired subscription', async () => {
  await serveSubscription(Status.EXPIRED, {}, { gracePeriodExpiresDate: 2000 });

  expect(await verifier.verifyTransaction(await signPayload(MONTHLY))).toMatchObject({
    expiresAt: 1000,
  });
});

test('extends a subscription through its billing grace period', async () => {
  await serveSubscription(Status.BILLING_GRACE_PERIOD, {}, { gracePeriodExpiresDate: 2000 });

  expect(await verifier.verifyTransaction(await signPayload(MONTHLY))).toMatchObject({
    expiresAt: 2000,
  });
});

test('asks the sandbox about a sandbox transaction', async () => {
  const transaction = { ...LIFETIME, environment: 'Sandbox' };
  await serveTransaction(transaction);

  expect(await verifier.verifyTransaction(await signPayload(transaction))).toMatchObject({
    product: 'lifetime',
  });
});

test('reads the purchase that a notification names', async () => {
  await serveSubscription(Status.ACTIVE, { expiresDate: 9000 });
  const signedPayload = await signPayload({
    notificationType: 'DID_RENEW',
    data: {
      environment: 'Production',
      bundleId: BUNDLE_ID,
      appAppleId: APP_ID,
      signedTransactionInfo: await signPayload(MONTHLY),
    },
  });

  expect(await verifier.verifyNotification(signedPayload)).toMatchObject({ expiresAt: 9000 });
});

test.each([
  ['text that is not a transaction', async () => '100'],
  ['another root certificate', () => createAppStoreSigner().signPayload(LIFETIME)],
  ['another app', () => signPayload({ ...LIFETIME, bundleId: 'app.other' })],
  ['another product', () => signPayload({ ...LIFETIME, productId: 'coins' })],
])('finds no purchase for %s', async (_name, createSignedTransaction) => {
  await serveTransaction(LIFETIME);

  expect(await verifier.verifyTransaction(await createSignedTransaction())).toBeNull();
});

test('rejects when the store fails', async () => {
  server.setResponse(
    '/Production/inApps/v1/transactions/100',
    { errorCode: 5000001, errorMessage: 'An unknown error occurred. Please try again.' },
    500,
  );

  await expect(verifier.verifyTransaction(await signPayload(LIFETIME))).rejects.toMatchObject({
    httpStatusCode: 500,
  });
});
