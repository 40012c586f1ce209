import { randomUUID } from 'node:crypto';
import { createBilling, unavailableBilling } from '../../../app/services/pass/billing';
import { createFakeStore } from '../../../dev/services/fakeStore';
import { createTestBackend } from '../../support/backend';
import { createTestUser } from '../../support/users';

async function createUserBilling(store: ReturnType<typeof createFakeStore>) {
  return createBilling(store.client, (await createTestUser()).backend);
}

test('finishes a transaction once the server has recorded it', async () => {
  const store = createFakeStore(randomUUID);
  const billing = await createUserBilling(store);

  expect(await billing.purchase('lifetime')).toMatchObject({
    entitlement: { product: 'lifetime', expiresAt: null },
  });
  expect(store.finishedTransactionIds.size).toBe(1);
});

test('leaves a paid transaction unfinished when the server does not record it', async () => {
  const store = createFakeStore(randomUUID);

  await expect(
    createBilling(store.client, createTestBackend()).purchase('yearly'),
  ).rejects.toMatchObject({ reason: 'purchase-unverified' });

  expect(store.finishedTransactionIds.size).toBe(0);
});

test('uses an unverified purchase instead of charging again', async () => {
  const store = createFakeStore(randomUUID);
  const { originalId } = store.addTransaction('monthly');
  const billing = await createUserBilling(store);

  expect(await billing.purchase('yearly')).toMatchObject({
    entitlement: { sourceTransactionId: originalId },
  });
});

test('does not charge for a subscription that would continue another account’s', async () => {
  const store = createFakeStore(randomUUID);
  await (await createUserBilling(store)).purchase('monthly');
  const billing = await createUserBilling(store);

  await expect(billing.purchase('yearly')).rejects.toMatchObject({
    reason: 'purchase-other-account',
  });

  expect(await store.client.getLatestTransactions(['rallyline.pass.yearly'])).toEqual([]);
});

test('restores lifetime although the subscription belongs to another account', async () => {
  const store = createFakeStore(randomUUID);
  await (await createUserBilling(store)).purchase('monthly');
  store.addTransaction('lifetime');
  const billing = await createUserBilling(store);

  expect(await billing.restore()).toMatchObject({ entitlement: { product: 'lifetime' } });
});

test('has no offers on a platform without a store client', async () => {
  expect(await unavailableBilling.getOffers()).toEqual([]);
});
