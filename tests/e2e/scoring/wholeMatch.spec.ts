import type { Page } from '@playwright/test';
import { expect, getControl, getText, test } from '../../support/browser';
import { expectScore, scoreRallies, scoreSet, startMatch, TEAM_NAMES } from './matchActions';

async function startGuestMatch(page: Page, format: 'bo3' | 'bo5'): Promise<void> {
  await getControl(page, 'Score without an account').click();
  await startMatch(page, { format });
}

async function reachDecidingSet(page: Page): Promise<void> {
  await scoreSet(page, 25, 0);
  await getControl(page, 'Start set 2').click();
  await scoreSet(page, 0, 25);
  await getControl(page, TEAM_NAMES.A, 'radio').click();
  await getControl(page, 'Start set 3').click();
}

test('a guest scores a best of five, reloads halfway and reads the summary', async ({
  openPhone,
}) => {
  test.slow();
  const page = await openPhone();
  await startGuestMatch(page, 'bo5');
  await scoreSet(page, 25, 20);
  await getControl(page, 'Start set 2').click();
  await scoreSet(page, 18, 25);
  await getControl(page, 'Start set 3').click();
  await scoreSet(page, 10, 8);

  await page.reload();
  await expect(page.getByLabel('Harbour VC 10–8 North Stars')).toBeVisible();
  await getControl(page, 'Resume').click();
  await expectScore(page, 10, 8);

  await scoreSet(page, 15, 7);
  await getControl(page, 'Start set 4').click();
  await scoreSet(page, 24, 26);
  await getControl(page, TEAM_NAMES.B, 'radio').click();
  await getControl(page, 'Start set 5').click();
  await scoreSet(page, 15, 6);

  await expect(page.getByLabel('Harbour VC win, 3–2')).toBeVisible();
  for (const label of [
    'Set 1: 25 to 20',
    'Set 2: 18 to 25',
    'Set 3: 25 to 15',
    'Set 4: 24 to 26',
    'Set 5: 15 to 6',
  ]) {
    await expect(getControl(page, label, 'img')).toBeVisible();
  }
});

test('on a small phone the side-change banner neither moves Undo nor covers a score', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await page.setViewportSize({ width: 320, height: 568 });
  await startGuestMatch(page, 'bo3');
  await reachDecidingSet(page);
  await scoreSet(page, 7, 0);
  const undoBox = await getControl(page, /^Undo/).boundingBox();

  await scoreRallies(page, 'A');

  const bannerBox = await getText(page, 'Harbour VC reached 8').boundingBox();
  const panelBox = await getControl(page, /^Point for/).boundingBox();
  expect(await getControl(page, /^Undo/).boundingBox()).toEqual(undoBox);
  expect(bannerBox.y + bannerBox.height).toBeLessThan(panelBox.y);
});

test('the landscape board scores, calls a timeout and undoes it', async ({ openPhone }) => {
  const page = await openPhone();
  await startGuestMatch(page, 'bo3');
  await page.setViewportSize({ width: 844, height: 390 });

  await scoreRallies(page, 'AAB');
  await getControl(page, /^Timeout$/).click();
  await getControl(page, /^Timeout for North Stars/).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await getControl(page, 'Undo: Timeout, North Stars').click();

  await expect(page.getByRole('timer')).toBeHidden();
  await expectScore(page, 2, 1);
});

test('a double tap on Start set in landscape scores no point', async ({ openPhone }) => {
  const page = await openPhone();
  await startGuestMatch(page, 'bo3');
  await page.setViewportSize({ width: 844, height: 390 });
  await scoreSet(page, 25, 0);

  await getControl(page, 'Start set 2').dblclick();

  await expectScore(page, 0, 0);
});
