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
