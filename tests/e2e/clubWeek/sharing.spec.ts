import type { Page } from '@playwright/test';
import { expect, getControl, getText, openTab, test } from '../../support/browser';
import { writeFollow, writeSharedMatch } from '../../support/community';
import { createTeams, goBack, sendLink } from './clubActions';

async function openFromLogbook(page: Page, opponent: string): Promise<void> {
  await openTab(page, 'Logbook');
  await page.getByTestId('match-list').getByRole('button', { name: opponent }).click();
}

test('a result sent to a friend is listed under Shared with me', async ({ openPhone }) => {
  const { harbour, riverside } = await createTeams();
  await writeSharedMatch(harbour, { visibility: 'private' });
  const [owner, friend] = await Promise.all([
    openPhone(harbour.userId),
    openPhone(riverside.userId),
  ]);
  await openFromLogbook(owner, 'North Stars');

  await getControl(owner, 'Send to a friend').click();
  await sendLink(owner, friend);
  await expect(getText(friend, /^Shared with you/)).toBeVisible();
  await goBack(friend);
  await openTab(friend, 'Logbook');
  await getControl(friend, 'Shared with me', 'radio').click();

  await expect(getControl(friend, /Harbour VC.*North Stars/)).toBeVisible();
});

test('a match shown to followers appears in a feed that was already opened', async ({
  openPhone,
}) => {
  const { harbour } = await createTeams();
  await writeSharedMatch(harbour, { visibility: 'private' });
  const page = await openPhone(harbour.userId);
  await openTab(page, 'Feed');
  await expect(getText(page, 'Your feed is quiet')).toBeVisible();
  await openFromLogbook(page, 'North Stars');

  await getControl(page, 'Who can see it').click();
  await getControl(page, /^Followers/, 'radio').click();
  await goBack(page);
  await openTab(page, 'Feed');

  await expect(getControl(page, 'Like', 'checkbox')).toBeVisible();
});

test('the feed counts a comment after going back from it', async ({ openPhone }) => {
  const { harbour, riverside } = await createTeams();
  await writeFollow(riverside, harbour);
  await writeSharedMatch(harbour, { visibility: 'followers' });
  const page = await openPhone(riverside.userId);
  await openTab(page, 'Feed');

  await getControl(page, 'Comment').click();
  await getControl(page, 'Add a comment', 'textbox').fill('Great set');
  await getControl(page, 'Send comment').click();
  await expect(getControl(page, 'Options for the comment by Riverside')).toBeVisible();
  await goBack(page);

  await expect(getControl(page, '1 comment')).toBeVisible();
});
