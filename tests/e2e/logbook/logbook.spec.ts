import { writeSamplePhotos } from '../../../dev/seed/logbook';
import { readMatch } from '../../../functions/src/matches/matchDocuments';
import { LOST_LOG } from '../../../models/stats/testing';
import { expect, getControl, getText, openTab, test } from '../../support/browser';
import { getTimeDaysAgo, writeMatch } from '../../support/logbook';
import { createTestAccount } from '../../support/users';

test('a swipe reveals Delete, which removes the match', async ({ openPhone }) => {
  const { userId } = await createTestAccount();
  const matchId = await writeMatch(userId);
  const page = await openPhone(userId);
  await openTab(page, 'Logbook');
  const row = page.getByTestId('match-list').getByRole('button', { name: 'Old Town' });

  await row.hover();
  const { y } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(20, y + 30, { steps: 12 });
  await page.mouse.up();
  await getControl(page, 'Delete').click();
  await page.getByTestId('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getText(page, 'Your logbook is empty')).toBeVisible();
  await expect.poll(() => readMatch(matchId)).toBeNull();
});

test('touching the trend shows the match at that point', async ({ openPhone }) => {
  const { userId } = await createTestAccount();
  await writeMatch(userId);
  await writeMatch(userId, { opponent: 'Riverside', log: LOST_LOG, startedAt: getTimeDaysAgo(9) });
  const page = await openPhone(userId);
  await openTab(page, 'Stats');

  await page.getByRole('slider').click({ position: { x: 50, y: 50 } });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /Riverside/);
});

test('scrolling the viewer turns to the next photo', async ({ openPhone }) => {
  const { userId } = await createTestAccount();
  await writeSamplePhotos(await writeMatch(userId), userId);
  const page = await openPhone(userId);
  await openTab(page, 'Logbook');
  await page.getByTestId('match-list').getByRole('button', { name: 'Old Town' }).click();
  await getControl(page, 'Photo 2 of 3').click();
  await expect(getControl(page, 'Photo 2 of 3', 'heading')).toBeVisible();

  await page.mouse.move(150, 300);
  await page.mouse.wheel(page.viewportSize()!.width, 0);

  await expect(getControl(page, 'Photo 3 of 3', 'heading')).toBeVisible();
});
