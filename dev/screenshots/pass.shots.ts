import type { Page } from '@playwright/test';
import { FREE_MATCH_LIMIT } from '../../models/pass';
import { getControl, getText } from '../../tests/support/browser';
import { createTestAccount } from '../../tests/support/users';
import type { FakeStoreMode } from '../services/fakeStore';
import { test } from './fixtures';

function setStoreMode(page: Page, mode: FakeStoreMode): Promise<void> {
  return page.evaluate((value) => window.standIns.fakeStore.setMode(value), mode);
}

test('purchase', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount({
    displayName: 'Lakeside',
    matchesStarted: FREE_MATCH_LIMIT,
  });
  const page = await openPhone(userId);
  await getText(page, t('pass:free.usedUp')).waitFor();
  await capture(page, 'pass-home-limit');
  await getControl(page, t('pass:free.seePass')).click();
  await capture(page, 'pass-paywall');

  const buyButton = getControl(page, t('pass:buy.yearly', { price: '€19.99' }));
  await getControl(page, t('pass:restore')).scrollIntoViewIfNeeded();
  for (const mode of ['fail', 'cancel', 'pending'] as const) {
    await setStoreMode(page, mode);
    await buyButton.click();
    await capture(page, `pass-paywall-${mode}`);
  }

  await setStoreMode(page, 'succeed');
  await buyButton.click();
  await getText(page, t('pass:activated')).waitFor();
  await getControl(page, t('home:profile')).click();
  await getControl(page, t('account:settings.title')).click();
  await capture(page, 'pass-settings-subscription');
  await getControl(page, t('account:deletion.title')).click();
  await capture(page, 'pass-delete-with-subscription');
});

test('guest and store states', async ({ openPhone, capture, t }) => {
  const page = await openPhone();
  await getControl(page, t('account:welcome.guest')).click();
  const states = [
    ['succeed', 'guest'],
    ['unavailable', 'unavailable'],
    ['unreachable', 'unreachable'],
  ] as const;
  for (const [mode, name] of states) {
    await setStoreMode(page, mode);
    await getControl(page, t('pass:free.seePass')).click();
    await capture(page, `pass-paywall-${name}`);
    await getControl(page, t('close')).click();
  }
});
