import { createLogAtScore } from '../../../models/scoring/testing';
import { expect, getControl, getText, openTab, test } from '../../support/browser';
import { writeFollow, writeSharedMatch } from '../../support/community';
import { createTestAccount } from '../../support/users';

async function createFollowerAndOwner() {
  const [fan, owner] = await Promise.all([
    createTestAccount({ displayName: 'Riverside' }),
    createTestAccount(),
  ]);
  await writeFollow(fan, owner);
  return { fan, owner };
}

test("a comment from one phone reaches the owner's notifications on another", async ({
  openPhone,
}) => {
  const { fan, owner } = await createFollowerAndOwner();
  await writeSharedMatch(owner);
  const [fanPage, ownerPage] = [await openPhone(fan.userId), await openPhone(owner.userId)];
  await getControl(ownerPage, /^Notifications/).click();

  await openTab(fanPage, 'Feed');
  await getControl(fanPage, 'Comment').click();
  await getControl(fanPage, 'Add a comment', 'textbox').fill('Great set');
  await getControl(fanPage, 'Send comment').click();
  await getControl(ownerPage, 'Riverside commented on your match').click();

  await expect(getControl(ownerPage, 'Options for the comment by Riverside')).toBeVisible();
  await expect(getText(ownerPage, 'Great set')).toBeVisible();
});

test('a like shows at once and rolls back when the server is unreachable', async ({
  openPhone,
  expectedConsoleMessages,
}) => {
  expectedConsoleMessages.push(/Failed to load resource/, /RPC 'BatchGetDocuments'/);
  const { fan, owner } = await createFollowerAndOwner();
  await writeSharedMatch(owner);
  const page = await openPhone(fan.userId);
  await openTab(page, 'Feed');
  await page.route(/documents:batchGet/, (route) => route.abort());

  await getControl(page, 'Like', 'checkbox').click();

  await expect(getControl(page, '1 like', 'checkbox')).toBeChecked();
  await expect(getText(page, 'Can’t reach Rallyline')).toBeVisible();
  await expect(getControl(page, 'Like', 'checkbox')).not.toBeChecked();
});

test('a follower watches a live match from the feed without score buttons', async ({
  openPhone,
}) => {
  const { fan, owner } = await createFollowerAndOwner();
  await writeSharedMatch(owner, { visibility: 'followers', log: createLogAtScore(10, 8) });
  const page = await openPhone(fan.userId);
  await openTab(page, 'Feed');

  await getControl(page, 'Watch').click();

  await expect(getControl(page, 'Close')).toBeVisible();
  await expect(getText(page, /^10$/)).toBeVisible();
  await expect(getControl(page, /Undo|Point/)).toHaveCount(0);
});

test('the feed loads its second page while scrolling', async ({ openPhone }) => {
  const { fan, owner } = await createFollowerAndOwner();
  await Promise.all(
    Array.from({ length: 25 }, (_, index) =>
      writeSharedMatch(owner, {
        teamBName: `Rival ${index}`,
        startedAt: Date.now() - index * 86_400_000,
      }),
    ),
  );
  const page = await openPhone(fan.userId);
  await openTab(page, 'Feed');
  await getControl(page, 'Rival 0').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await getControl(page, 'Rival 24').isVisible()).toBe(true);
  }).toPass();
});
