import { expect, getControl, getText } from '../../tests/support/browser';
import { writeNotification } from '../../tests/support/community';
import { createTestAccount } from '../../tests/support/users';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import { test } from './fixtures';

const { northStars, riverside, campusSix, oldTown } = SAMPLE_ACCOUNTS;

test('empty, with alerts refused', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount();
  const page = await openPhone(userId);
  await page.evaluate(() => window.standIns.push.store.setState({ promptAnswer: 'denied' }));
  await getControl(page, t('notifications:title')).click();
  await getControl(page, t('notifications:permission.askAction')).click();
  await expect(getText(page, t('notifications:permission.deniedTitle'))).toBeVisible();
  await capture(page, 'notifications-empty');
});

test('list and a deleted subject', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount();
  const league = { userId, leagueId: 'league', leagueName: 'City League' };
  await writeNotification({ type: 'follow', userId, actorId: oldTown.userId });
  await writeNotification({ ...league, type: 'leagueInvite', actorId: campusSix.userId });
  await writeNotification({
    ...league,
    type: 'resultDisputed',
    actorId: oldTown.userId,
    fixtureId: 'fixture',
  });
  await writeNotification({
    ...league,
    type: 'challenge',
    actorId: northStars.userId,
    leagueName: null,
  });
  await writeNotification({ type: 'like', userId, actorId: campusSix.userId, matchId: 'deleted' });
  await writeNotification({
    type: 'comment',
    userId,
    actorId: northStars.userId,
    matchId: 'deleted',
    commentId: 'comment',
    body: 'That block is getting scary. See you in the league!',
  });
  await writeNotification({
    ...league,
    type: 'resultReported',
    actorId: riverside.userId,
    fixtureId: 'fixture',
  });
  const page = await openPhone(userId);
  await getControl(page, t('notifications:title')).click();

  await getControl(page, t('notifications:messages.like', { name: campusSix.displayName })).click();
  await expect(getText(page, t('community:post.goneTitle'))).toBeVisible();
  await capture(page, 'notifications-subject-gone');
  await getControl(page, t('community:goBack')).click();
  await capture(page, 'notifications-list');
});
