import { createLogWithSets } from '../../models/scoring/testing';
import { expect, getControl, getText, openTab } from '../../tests/support/browser';
import {
  writeBlock,
  writeComment,
  writeFollow,
  writeSharedMatch,
} from '../../tests/support/community';
import { createTestAccount } from '../../tests/support/users';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import { test } from './fixtures';

const LONG_NAME = 'Volleyballgemeinschaft Oberschleißheim 2';

test('feed, post and profiles', async ({ openPhone, capture, t }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.harbour.userId);
  await openTab(page, 'Feed');
  await expect(getControl(page, /Campus Six 17/)).toBeVisible();
  await capture(page, 'community-feed');

  await getControl(page, /Harbour VC 3, Old Town/).click();
  await expect(getText(page, /want a rematch/)).toBeVisible();
  await capture(page, 'community-post');
  await getControl(page, t('community:post.sections.stats'), 'radio').click();
  await capture(page, 'community-post-stats');
  await getControl(page, t('community:post.sections.comments'), 'radio').click();

  await getControl(page, t('community:comments.actionsLabel', { name: 'North Stars' })).click();
  await capture(page, 'community-comment-actions');
  await getControl(page, t('community:report.title.comment')).click();
  await getControl(page, t('community:report.reasons.spam'), 'radio').click();
  await capture(page, 'community-report');
  await getControl(page, t('common:close')).click();

  await getControl(page, /^North Stars$/).click();
  await expect(getText(page, t('community:profile.followsYou'))).toBeVisible();
  await expect(getControl(page, /North Stars 3, Campus Six/)).toBeVisible();
  await capture(page, 'community-profile');
  await getControl(page, `${t('community:follows.following')}: `).click();
  await expect(getText(page, '@old_town')).toBeVisible();
  await capture(page, 'community-following');

  await getControl(page, /^Harbour VC, @/).click();
  await expect(getControl(page, /Harbour VC 3, Old Town/)).toBeVisible();
  await capture(page, 'community-own-profile');
  await getControl(page, `${t('community:follows.followers')}: `).click();
  await expect(
    getControl(page, t('community:removeFollower.label', { name: 'Old Town' })),
  ).toBeVisible();
  await capture(page, 'community-followers');
});

test('empty states and search', async ({ openPhone, capture, t }) => {
  const user = await createTestAccount({ displayName: 'Lakeside' });
  await writeBlock(user, SAMPLE_ACCOUNTS.oldTown);
  const page = await openPhone(user.userId);
  await openTab(page, 'Feed');
  await expect(getText(page, t('community:feed.emptyTitle'))).toBeVisible();
  await capture(page, 'community-feed-empty');

  await getControl(page, t('community:search.title')).click();
  await capture(page, 'community-search-start');
  await getControl(page, t('community:search.label'), 'textbox').fill('@North');
  await expect(getText(page, '@north_stars')).toBeVisible();
  await capture(page, 'community-search');
  await getControl(page, t('community:search.label'), 'textbox').fill('old t');
  await getControl(page, /^Old Town, @/).click();
  await expect(getText(page, t('community:profile.empty.blocked.title'))).toBeVisible();
  await capture(page, 'community-profile-blocked');
  await getControl(page, t('common:back')).click();
  await getControl(page, t('common:back')).click();

  await openTab(page, 'Home');
  await getControl(page, t('home:profile')).click();
  await expect(getText(page, t('community:profile.empty.own.title'))).toBeVisible();
  await capture(page, 'community-own-profile-empty');
  await getControl(page, t('community:profile.settings')).click();
  await getControl(page, t('community:blocked.title')).click();
  await expect(getText(page, '@old_town')).toBeVisible();
  await capture(page, 'community-blocked');
});

test('long text and failures', async ({ openPhone, capture, t, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/Failed to load resource/);
  const [user, owner] = await Promise.all([
    createTestAccount(),
    createTestAccount({ displayName: LONG_NAME }),
  ]);
  const log = createLogWithSets(
    [
      [25, 23],
      [28, 30],
      [25, 17],
      [19, 25],
      [14, 16],
    ],
    { format: 'bo5' },
  );
  const matchId = await writeSharedMatch(owner, {
    teamAName: LONG_NAME,
    teamBName: LONG_NAME,
    venueText: LONG_NAME,
    log,
  });
  await Promise.all([
    writeFollow(user, owner),
    writeComment(owner, matchId, `${LONG_NAME} ${'o'.repeat(80)}`),
  ]);
  const page = await openPhone(user.userId);

  await page.route('**/listPosts', (route) => route.abort());
  await openTab(page, 'Feed');
  await expect(getControl(page, t('common:retry'))).toBeVisible();
  await capture(page, 'community-feed-offline');
  await page.unroute('**/listPosts');
  await getControl(page, t('common:retry')).click();

  await getControl(page, `${LONG_NAME} 2,`).click();
  await getControl(page, t('community:comments.placeholder'), 'textbox').fill(
    'What a match! '.repeat(37),
  );
  await capture(page, 'community-post-long');
  await getControl(page, new RegExp(`^${LONG_NAME}$`)).click();
  await expect(
    getControl(page, t('community:follow.unfollowLabel', { name: LONG_NAME })),
  ).toBeVisible();
  await capture(page, 'community-profile-long');
});

test('guest', async ({ openPhone, capture, t }) => {
  const page = await openPhone();
  await getControl(page, t('account:welcome.guest')).click();
  await openTab(page, 'Feed');
  await capture(page, 'community-feed-guest');
});
