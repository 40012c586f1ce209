import type { Page } from '@playwright/test';
import { expect, getControl, getText } from '../../tests/support/browser';
import { createTestAccount } from '../../tests/support/users';
import { test } from './fixtures';

async function startMatchOnWatch(page: Page, winners: string): Promise<void> {
  await page.waitForFunction(
    () => window.standIns.simulatedWatch.store.getState().watch.snapshot?.newMatch,
  );
  await page.evaluate((rallyWinners) => {
    window.standIns.simulatedWatch.startMatch({ format: 'bo5', firstServer: 'A' });
    window.standIns.simulatedWatch.scoreRallies(rallyWinners);
  }, winners);
}

test('scoring on the watch', async ({ openPhone, t, capture }) => {
  const page = await openPhone((await createTestAccount()).userId);
  await startMatchOnWatch(page, `${'AB'.repeat(20)}AAAAA${'BAA'.repeat(6)}`);
  await getControl(page, new RegExp(t('home:resume.action'))).click();
  await expect(getText(page, t('native:scoringOnWatch'))).toBeVisible();
  await capture(page, 'native-watch-scoring');

  await page.evaluate(() => {
    window.standIns.simulatedWatch.setStatus('outOfRange');
    window.standIns.simulatedWatch.scoreRallies('BBA');
  });
  await getControl(page, t('matches:takeOver')).click();
  await getControl(page, new RegExp(`^${t('scoring:board.undo')}`)).click();
  await page.evaluate(() => window.standIns.simulatedWatch.setStatus('connected'));
  await getControl(page, new RegExp(t('native:conflict.watch')), 'radio').click();
  await capture(page, 'native-conflict');

  await getControl(page, t('close')).click();
  await capture(page, 'native-conflict-banner');
});

test('watch settings', async ({ openPhone, t, capture }) => {
  const page = await openPhone();
  await getControl(page, t('account:welcome.guest')).click();
  await getControl(page, t('account:settings.title')).click();

  for (const status of [
    'connected',
    'outOfRange',
    'notInstalled',
    'notPaired',
    'unsupported',
  ] as const) {
    await page.evaluate((value) => window.standIns.simulatedWatch.setStatus(value), status);
    await getText(page, t(`native:settings.status.${status}.title`)).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
    await capture(page, `native-settings-${status}`);
  }

  await page.evaluate(() => {
    window.standIns.simulatedWatch.setStatus('connected');
    window.standIns.simulatedWatch.setHealthDenied(true);
    window.standIns.liveStatus.store.setState({ isAllowed: false });
  });
  await startMatchOnWatch(page, 'A');
  await getText(page, t('native:settings.lockScreenRefused')).waitFor();
  await page.evaluate(() => window.standIns.simulatedWatch.deliverReport('{}'));
  await getText(page, t('native:settings.healthDenied.title')).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await capture(page, 'native-settings-notes');
});
