import { expect, getControl, getText } from '../../tests/support/browser';
import { createTestAccount } from '../../tests/support/users';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import { test } from './fixtures';

test('courts', async ({ openPhone, capture, t }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.harbour.userId);
  await getControl(page, t('home:courts')).click();
  await expect(getText(page, 'Old Town Gym')).toBeVisible();
  await capture(page, 'courts-nearby');

  await getControl(page, t('courts:pin', { name: 'Riverside Sands' })).click();
  await capture(page, 'courts-details');

  await getControl(page, t('courts:places.search'), 'textbox').fill('mün');
  await capture(page, 'courts-places');

  await getControl(page, t('courts:places.clear')).click();
  await getControl(page, t('courts:add.title')).click();
  await getControl(page, t('courts:add.submit')).click();
  await capture(page, 'courts-add');
});

test('courts without map keys', async ({ openPhone, capture, t }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.harbour.userId);
  await page.evaluate(() => {
    window.standIns.maps.MapView = null;
  });
  await getControl(page, t('home:courts')).click();
  await getText(page, 'Old Town Gym').click();
  await capture(page, 'courts-no-map');

  await getControl(page, t('courts:add.title')).click();
  await capture(page, 'courts-no-map-add');
});

test('courts without location', async ({ openPhone, capture, t }) => {
  const page = await openPhone((await createTestAccount()).userId);
  await page.evaluate(() => window.standIns.location.setGranted(false));
  await getControl(page, t('home:courts')).click();
  await capture(page, 'courts-denied');

  await getControl(page, t('courts:places.search'), 'textbox').fill('Lisboa');
  await getControl(page, /^Lisbon/).click();
  await expect(getText(page, t('courts:noCourts.title'))).toBeVisible();
  await capture(page, 'courts-empty');

  await getControl(page, t('courts:tabs.saved'), 'radio').click();
  await capture(page, 'courts-saved-empty');
});
