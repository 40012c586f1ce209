import type { Page } from '@playwright/test';
import { PORTS } from '../../../dev/config';
import { firestore } from '../../../functions/src/firebase';
import { expect, getControl, getText, signIn, test } from '../../support/browser';
import { createTestAccount, createUniqueName } from '../../support/users';
import { expectScore, scoreRallies, startMatch } from '../scoring/matchActions';

const BACKEND_URL_PATTERN = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

const blockBackend = (page: Page) => page.route(BACKEND_URL_PATTERN, (route) => route.abort());
const unblockBackend = (page: Page) => page.unroute(BACKEND_URL_PATTERN);

async function countMatches(ownerId: string): Promise<number> {
  return (await firestore.collection('matches').where('ownerId', '==', ownerId).get()).size;
}

async function restartOffline(page: Page): Promise<void> {
  await getControl(page, 'Your profile').waitFor();
  await blockBackend(page);
  await page.reload();
}

test.beforeEach(({ expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/Failed to load resource/, /@firebase\/(firestore|auth)/);
});

test('a pass holder opens the app offline and scores a new match', async ({ openPhone }) => {
  const { userId } = await createTestAccount({ hasPass: true, matchesStarted: 50 });
  const page = await openPhone(userId);

  await restartOffline(page);
  await startMatch(page);
  await scoreRallies(page, 'AAB');

  await expectScore(page, 2, 1);
});

test('a match that is unsent at sign-out waits for its own account', async ({ openPhone }) => {
  const [owner, nextUser] = await Promise.all([createTestAccount(), createTestAccount()]);
  const page = await openPhone(owner.userId);
  await restartOffline(page);
  await startMatch(page);
  await page.reload();

  await getControl(page, 'Your profile').click();
  await getControl(page, 'Settings').click();
  await getControl(page, 'Sign out').click();
  await expect(getText(page, '1 match or photo isn’t uploaded yet.')).toBeVisible();
  await getControl(page, /^Sign out$/).click();
  await getControl(page, 'Score without an account').waitFor();

  await unblockBackend(page);
  await page.reload();
  await signIn(page, nextUser.userId);
  await expect(getText(page, 'No matches yet')).toBeVisible();
  expect(await countMatches(nextUser.userId)).toBe(0);

  await signIn(page, owner.userId);
  await expect.poll(() => countMatches(owner.userId)).toBe(1);
});

test('the username check blocks Continue offline and recovers on Retry', async ({ openPhone }) => {
  const username = createUniqueName();
  const page = await openPhone(username);
  const usernameField = getControl(page, 'Username', 'textbox');
  await usernameField.waitFor();

  await blockBackend(page);
  await usernameField.fill(username);
  await expect(getText(page, 'Couldn’t check this name.')).toBeVisible();
  await expect(getControl(page, 'Continue')).toBeDisabled();

  await unblockBackend(page);
  await getControl(page, 'Retry').click();
  await expect(getControl(page, 'Continue')).toBeEnabled();
});
