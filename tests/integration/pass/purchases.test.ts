import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { Backend } from '../../../app/api/backend';
import { callFunction } from '../../../app/api/callFunction';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/config';
import {
  encodeFakeTransaction,
  type FakeTransaction,
} from '../../../dev/functions/fakeTransaction';
import { readEntitlement } from '../../../functions/src/pass/entitlements';
import { hasActivePass } from '../../../functions/src/pass/hasActivePass';
import { recordPurchase } from '../../../functions/src/pass/purchases';
import { deleteAccountCallable } from '../../../models/account';
import { verifyPurchaseCallable } from '../../../models/pass';
import { createTestBackend } from '../../support/backend';
import { createTestUser } from '../../support/users';

const NOTIFICATION_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/handleStoreNotification`;
const LIFETIME = { product: 'lifetime', expiresAt: null } as const;

function buildTransaction(overrides: Partial<FakeTransaction> = {}): FakeTransaction {
  return {
    originalTransactionId: randomUUID(),
    product: 'monthly',
    expiresAt: Date.now() + millisecondsInDay,
    isRevoked: false,
    ...overrides,
  };
}

function verifyPurchase(backend: Backend, transaction: FakeTransaction) {
  return callFunction(backend, verifyPurchaseCallable, {
    signedTransaction: encodeFakeTransaction(transaction),
  });
}

function postNotification(body: object) {
  return fetch(NOTIFICATION_URL, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

const notifyChange = (transaction: FakeTransaction) =>
  postNotification({ signedPayload: encodeFakeTransaction(transaction) });

async function createBuyer(overrides: Partial<FakeTransaction> = {}) {
  const user = await createTestUser();
  const transaction = buildTransaction(overrides);
  await verifyPurchase(user.backend, transaction);
  return { ...user, transaction };
}

describe('verifyPurchase', () => {
  test('writes the entitlement that the store reports', async () => {
    const { userId, transaction } = await createBuyer();

    expect(await readEntitlement(userId)).toEqual({
      product: 'monthly',
      expiresAt: transaction.expiresAt,
      sourceTransactionId: transaction.originalTransactionId,
    });
  });

  test('gives a transaction to one of two accounts that send it at once', async () => {
    const users = await Promise.all([createTestUser(), createTestUser()]);
    const transaction = buildTransaction();

    const results = await Promise.allSettled(
      users.map(({ backend }) => verifyPurchase(backend, transaction)),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { reason: 'purchase-other-account' } },
    ]);
    expect((await Promise.all(users.map(({ userId }) => hasActivePass(userId)))).sort()).toEqual([
      false,
      true,
    ]);
  });

  test('keeps lifetime after a later subscription', async () => {
    const { backend } = await createBuyer(LIFETIME);

    expect(await verifyPurchase(backend, buildTransaction())).toMatchObject({
      entitlement: LIFETIME,
    });
  });

  test('keeps a longer pass that another app granted', async () => {
    const { backend } = await createTestUser({ hasPass: true });

    expect(await verifyPurchase(backend, buildTransaction())).toMatchObject({
      entitlement: LIFETIME,
    });
  });

  test('restores a deleted account’s purchase to a new account', async () => {
    const buyer = await createBuyer(LIFETIME);
    await callFunction(buyer.backend, deleteAccountCallable, {});
    const { backend } = await createTestUser();

    expect(await verifyPurchase(backend, buyer.transaction)).toMatchObject({
      entitlement: LIFETIME,
    });
  });

  test.each([
    ['not-a-transaction', 'purchase-invalid'],
    ['', 'invalid-input'],
    ['fake:a verifier failure', 'store-unreachable'],
  ])('writes nothing for %j and answers %s', async (signedTransaction, reason) => {
    const { backend, userId } = await createTestUser();

    await expect(
      callFunction(backend, verifyPurchaseCallable, { signedTransaction }),
    ).rejects.toMatchObject({ reason });

    expect(await readEntitlement(userId)).toBeNull();
  });

  test('refuses a signed-out caller', async () => {
    await expect(verifyPurchase(createTestBackend(), buildTransaction())).rejects.toMatchObject({
      reason: 'signed-out',
    });
  });
});

describe('handleStoreNotification', () => {
  test('picks up a renewal', async () => {
    const { userId, transaction } = await createBuyer({ expiresAt: 1 });

    await notifyChange({ ...transaction, expiresAt: Date.now() + millisecondsInDay });

    expect(await hasActivePass(userId)).toBe(true);
  });

  test.each([
    ['an expiry', { expiresAt: 1 }],
    ['a refund', { isRevoked: true }],
  ])('ends the pass after %s', async (_name, changes) => {
    const { userId, transaction } = await createBuyer();

    await notifyChange({ ...transaction, ...changes });

    expect(await hasActivePass(userId)).toBe(false);
  });

  test('falls back to the subscription when lifetime is refunded', async () => {
    const { userId, backend, transaction } = await createBuyer(LIFETIME);
    await verifyPurchase(backend, buildTransaction());

    await notifyChange({ ...transaction, isRevoked: true });

    expect(await readEntitlement(userId)).toMatchObject({ product: 'monthly' });
  });

  test('acknowledges a purchase that no account has sent', async () => {
    expect((await notifyChange(buildTransaction())).status).toBe(200);
  });

  test('answers 400 without a signed payload', async () => {
    expect((await postNotification({})).status).toBe(400);
  });
});

test('ignores a store answer that is older than the recorded one', async () => {
  const { userId, transaction } = await createBuyer({ isRevoked: true });

  await recordPurchase({ ...transaction, isRevoked: false, userId, checkedAt: 0 });

  expect(await hasActivePass(userId)).toBe(false);
});
