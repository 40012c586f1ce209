import type { Page } from '@playwright/test';

import { createLogWithSets } from '../../models/scoring/testing';
import { expect, getControl, getText, openTab } from '../../tests/support/browser';
import { writeMatch } from '../../tests/support/logbook';
import { createTestAccount } from '../../tests/support/users';
import { createRandom } from '../seed/matchesSimulation';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import { test } from './fixtures';

const { userId: HARBOUR_ID } = SAMPLE_ACCOUNTS.harbour;
const LONG_NAME = 'Volleyballgemeinschaft Oberschleißheim 2';

async function scrollTo(page: Page, text: string): Promise<void> {
  await getText(page, text).scrollIntoViewIfNeeded();
}

async function openMatch(page: Page, opponent: string): Promise<void> {
  await openTab(page, 'Logbook');
  await page.getByTestId('match-list').getByRole('button', { name: opponent }).first().click();
}

test('list', async ({ openPhone, capture, t }) => {
  const page = await openPhone(HARBOUR_ID);
  await openTab(page, 'Logbook');
  const row = page.getByTestId('match-list').getByRole('button', { name: 'Riverside' }).first();
  await row.hover();
  await capture(page, 'logbook-list');

  const { y } = (await row.boundingBox())!;
  await page.mouse.move(260, y + 30);
  await page.mouse.down();
  await page.mouse.move(100, y + 30, { steps: 12 });
  await page.mouse.up();
  await capture(page, 'logbook-swipe');

  await getControl(page, t('logbook:filters.allOpponents')).click();
  await capture(page, 'logbook-opponents');
  await getControl(page, 'North Stars', 'radio').click();
  await capture(page, 'logbook-filtered');
});

test('empty states', async ({ openPhone, capture, t }) => {
  const page = await openPhone((await createTestAccount()).userId);
  await openTab(page, 'Logbook');
  await expect(getText(page, t('logbook:empty.title'))).toBeVisible();
  await capture(page, 'logbook-empty');
  await getControl(page, t('logbook:source.received'), 'radio').click();
  await capture(page, 'logbook-received-empty');
  await openTab(page, 'Stats');
  await capture(page, 'stats-empty');
  await getControl(page, t('stats:view.rivalry'), 'radio').click();
  await capture(page, 'stats-rivalry-locked');
});

test('detail', async ({ openPhone, capture, t }) => {
  const page = await openPhone(HARBOUR_ID);
  await openMatch(page, 'Old Town');
  const firstPhoto = getControl(page, t('logbook:photos.position', { index: 1, total: 3 }));
  await expect(firstPhoto).toBeVisible();
  await capture(page, 'logbook-detail');
  await scrollTo(page, t('logbook:delete.action'));
  await capture(page, 'logbook-detail-end');

  await getControl(page, t('logbook:visibility.title')).click();
  await capture(page, 'logbook-visibility');
  await getControl(page, t('common:close')).click();
  await getControl(page, t('logbook:fields.venue')).click();
  await capture(page, 'logbook-edit');
  await getControl(page, t('common:close')).click();
  await getControl(page, t('logbook:fields.notes')).click();
  await capture(page, 'logbook-notes');
  await getControl(page, t('common:close')).click();
  await firstPhoto.click();
  await capture(page, 'logbook-viewer');
});

test('share', async ({ openPhone, capture, t }) => {
  const page = await openPhone(HARBOUR_ID);
  await openMatch(page, 'Old Town');
  await getControl(page, t('logbook:detail.share')).click();
  await capture(page, 'logbook-share-card');
  await getControl(page, t('logbook:share.light'), 'radio').click();
  await capture(page, 'logbook-share-card-light');
  await getControl(page, t('logbook:share.story'), 'radio').click();
  await getControl(page, t('logbook:share.dark'), 'radio').click();
  await capture(page, 'logbook-share-story');
  await getControl(page, t('logbook:photos.position', { index: 2, total: 3 }), 'radio').click();
  await expect(getControl(page, t('logbook:share.action'))).toBeEnabled();
  await capture(page, 'logbook-share-story-photo');
  await getControl(page, t('logbook:share.square'), 'radio').click();
  await capture(page, 'logbook-share-card-photo');
});

test('long names and photo faults', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount({ hasPass: true });
  const log = createLogWithSets(
    [
      [25, 20],
      [31, 33],
      [25, 15],
      [19, 25],
      [9, 6],
    ],
    { format: 'bo5' },
    createRandom(1),
  );
  await writeMatch(userId, {
    opponent: LONG_NAME,
    teamAName: LONG_NAME,
    venueText: LONG_NAME,
    log,
  });
  const page = await openPhone(userId);
  await page.evaluate(() =>
    window.standIns.photoSettings.setState({ isUploadFailing: true, isLibraryDenied: true }),
  );
  await openMatch(page, LONG_NAME);
  await getControl(page, t('logbook:photos.add')).click();
  await getControl(page, t('logbook:photos.take')).click();
  await capture(page, 'logbook-camera');
  await getControl(page, t('logbook:camera.shutter')).click();
  await capture(page, 'logbook-camera-review');
  await getControl(page, t('logbook:camera.use')).click();
  await expect(getText(page, t('logbook:photos.failedMessage', { count: 1 }))).toBeVisible();
  await capture(page, 'logbook-detail-unfinished');
  await getControl(page, t('logbook:detail.share')).click();
  await capture(page, 'logbook-share-long-names');
});

test('shared with me', async ({ openPhone, capture, t }) => {
  const [{ userId }, friend] = await Promise.all([createTestAccount(), createTestAccount()]);
  await writeMatch(friend.userId, { participantIds: [userId], recipientIds: [userId] });
  const page = await openPhone(userId);
  await openTab(page, 'Logbook');
  await getControl(page, t('logbook:source.received'), 'radio').click();
  await expect(getControl(page, 'Old Town')).toBeVisible();
  await capture(page, 'logbook-received');
  await getControl(page, 'Old Town').click();
  await capture(page, 'logbook-received-detail');
});

test('stats', async ({ openPhone, capture, t }) => {
  const page = await openPhone(HARBOUR_ID);
  await openTab(page, 'Stats');
  await getControl(page, t('stats:period.long.90d'), 'radio').click();
  await capture(page, 'stats-overview');
  await scrollTo(page, t('stats:formulas'));
  await capture(page, 'stats-overview-end');
  await getControl(page, t('stats:period.long.all'), 'radio').click();
  await getControl(page, t('stats:view.rivalry'), 'radio').click();
  await capture(page, 'stats-rivalry');
  await getControl(page, 'North Stars').click();
  await capture(page, 'stats-head-to-head');
});
