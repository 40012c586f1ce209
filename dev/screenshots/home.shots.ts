import { getControl, getText } from '../../tests/support/browser';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import { test } from './fixtures';

test('guest', async ({ openPhone, capture, t }) => {
  const page = await openPhone();
  await getControl(page, t('account:welcome.guest')).click();
  await getText(page, t('home:empty.title')).waitFor();
  await capture(page, 'home-empty');
});

test('season', async ({ openPhone, capture, t }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.harbour.userId);
  await getText(page, t('home:latest')).waitFor();
  await getControl(page, t('home:resume.action')).waitFor();
  await capture(page, 'home-season');

  await getControl(page, `, ${t('result.loss')}, `)
    .or(getControl(page, `, ${t('result.win')}, `))
    .first()
    .click();
  await getText(page, t('home:summary.lead')).waitFor();
  await capture(page, 'home-summary');
  await getControl(page, t('home:summary.rematch')).scrollIntoViewIfNeeded();
  await capture(page, 'home-summary-actions');
  await getControl(page, t('more')).click();
  await capture(page, 'home-summary-menu');
});

test('crash', async ({ openPhone, capture, t, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/simulated crash/);
  const page = await openPhone();
  await getControl(page, t('account:welcome.guest')).click();
  await page.evaluate(() => {
    window.standIns.scoreboardDisplay.activate = () => {
      throw new Error('simulated crash');
    };
  });
  await getControl(page, t('home:newMatch')).click();
  await getControl(page, t('scoring:newMatch.start')).click();
  await getText(page, t('crash.title')).waitFor();
  await capture(page, 'home-crash');
});
