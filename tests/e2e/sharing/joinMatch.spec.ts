import type { Page } from '@playwright/test';
import { expect, getControl, getText, test } from '../../support/browser';
import { createTestAccount } from '../../support/users';
import { expectScore, scoreRallies, startMatch } from '../scoring/matchActions';

/** Leaves Share live open on `ownerPage`, and pastes its message into Scan QR on `friendPage`. */
async function inviteFriend(
  ownerPage: Page,
  friendPage: Page,
  role: 'Viewer' | 'Co-scorer',
): Promise<void> {
  await getControl(ownerPage, 'Share').click();
  await getControl(ownerPage, role, 'radio').click();
  await getControl(ownerPage, 'Send link').click();
  const message = await ownerPage.evaluate(() => window.standIns.calls.sharedTexts.join());

  await getControl(friendPage, 'Scan QR').click();
  await getControl(friendPage, 'Invite link', 'textbox').fill(message);
  await getControl(friendPage, 'Join').click();
}

test('returns control to the owner when the scoring co-scorer is made a viewer', async ({
  openPhone,
}) => {
  const [owner, friend] = await Promise.all([createTestAccount(), createTestAccount()]);
  const [ownerPage, friendPage] = await Promise.all([
    openPhone(owner.userId),
    openPhone(friend.userId),
  ]);
  await startMatch(ownerPage);
  await inviteFriend(ownerPage, friendPage, 'Co-scorer');
  await getControl(friendPage, 'Take over').click();
  await scoreRallies(friendPage, 'BB');
  await expect(ownerPage.getByLabel('North Stars: 2 points')).toBeAttached();

  await getControl(ownerPage, /^Make viewer/).click();
  await ownerPage.getByTestId('dialog').getByRole('button', { name: 'Make viewer' }).click();
  await expect(getText(ownerPage, 'Scoring on this phone')).toBeVisible();
  await getControl(ownerPage, 'Close').click();
  await scoreRallies(ownerPage, 'A');

  await expectScore(friendPage, 1, 2);
  await expect(friendPage.getByRole('button', { name: /^(Point for|Take over)/ })).toHaveCount(0);
});

test('takes the match off a removed viewer’s phone', async ({ openPhone }) => {
  const [owner, friend] = await Promise.all([createTestAccount(), createTestAccount()]);
  const [ownerPage, friendPage] = await Promise.all([
    openPhone(owner.userId),
    openPhone(friend.userId),
  ]);
  await startMatch(ownerPage);
  await inviteFriend(ownerPage, friendPage, 'Viewer');
  await expectScore(friendPage, 0, 0);

  await getControl(ownerPage, `Remove @${friend.username}`).click();
  await ownerPage.getByTestId('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(getText(friendPage, /no longer shared with you/)).toBeVisible();
});
