import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { callFunction } from '../../../app/api/callFunction';
import { getMatchReference, readMatch } from '../../../functions/src/matches/matchDocuments';
import { listPostsCallable } from '../../../models/community';
import { createMatchScore } from '../../../models/matches';
import { createLogAtScore } from '../../../models/scoring/testing';
import { deleteMatchCallable } from '../../../models/sync';
import { writeFollow, writeSharedMatch } from '../../support/community';
import { answerDialog, openTab, pressButton, renderApp } from '../../support/renderApp';
import { createTestUser, type TestUser } from '../../support/users';
import { findButton, openApp, POST_LABEL } from './communityActions';

let user: TestUser;
let friend: TestUser;

beforeEach(async () => {
  [user, friend] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: 'Riverside' }),
  ]);
});

async function openFeedOfFollower() {
  await writeFollow(user, friend);
  openApp(user);
  await openTab('Feed');
}

test('acceptance check 11: Delete from logbook (gone from the feed)', async () => {
  await writeSharedMatch(user);
  await writeFollow(friend, user);
  const listFollowerFeed = async () =>
    (await callFunction(friend.backend, listPostsCallable, { cursor: null })).posts;
  expect(await listFollowerFeed()).toHaveLength(1);
  openApp(user);
  await openTab('Feed');
  await findButton(POST_LABEL);

  await openTab('Logbook');
  await pressButton(/North Stars/);
  await pressButton('Delete match');
  await answerDialog('Delete');
  await openTab('Feed');

  expect(await screen.findByText('Your feed is quiet')).toBeOnTheScreen();
  await waitFor(async () => expect(await listFollowerFeed()).toEqual([]));
});

test('a guest is asked to sign in', async () => {
  renderApp();
  await pressButton('Score without an account');

  await openTab('Feed');

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('the empty feed leads to a player whose matches then fill it', async () => {
  await writeSharedMatch(friend, { visibility: 'followers' });
  openApp(user);
  await openTab('Feed');
  await screen.findByText('Your feed is quiet');

  fireEvent.press(screen.getByText('Find players'));
  fireEvent.changeText(
    await screen.findByLabelText('Search by username'),
    ` @${friend.username.toUpperCase()}`,
  );
  await pressButton('Follow Riverside');
  await pressButton('Back');

  expect(await findButton(POST_LABEL)).toBeOnTheScreen();
});

test('unfollowing takes the matches out of the feed', async () => {
  await writeSharedMatch(friend);
  await openFeedOfFollower();

  await pressButton(/^Riverside, /);
  await pressButton('Unfollow Riverside');
  await pressButton('Back');

  expect(await screen.findByText('Your feed is quiet')).toBeOnTheScreen();
});

test('a like is stored', async () => {
  const matchId = await writeSharedMatch(friend);
  await openFeedOfFollower();

  await pressButton('Like', 'checkbox');

  await waitFor(async () => expect(await readMatch(matchId)).toMatchObject({ likeCount: 1 }));
  expect(screen.getByRole('checkbox', { name: '1 like' })).toBeChecked();
});

test('a refused like is rolled back with a message', async () => {
  const matchId = await writeSharedMatch(friend);
  await openFeedOfFollower();
  await findButton(POST_LABEL);
  await getMatchReference(matchId).update({ visibility: 'private' });

  await pressButton('Like', 'checkbox');

  expect(await screen.findByText('You don’t have access to this.')).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: 'Like' })).not.toBeChecked();
});

describe('a live match', () => {
  test('follows each rally', async () => {
    const matchId = await writeSharedMatch(friend, { log: createLogAtScore(10, 8) });
    await openFeedOfFollower();
    await findButton('Live · Set 1, Harbour VC 10, North Stars 8, Watch');

    await getMatchReference(matchId).update({
      ...createMatchScore(createLogAtScore(11, 8), Date.now()),
      version: 1,
    });

    expect(await findButton('Live · Set 1, Harbour VC 11, North Stars 8, Watch')).toBeOnTheScreen();
  });

  test('leaves the open feed when it is deleted', async () => {
    const matchId = await writeSharedMatch(friend, { log: createLogAtScore(10, 8) });
    await openFeedOfFollower();
    await findButton(/^Live/);

    await callFunction(friend.backend, deleteMatchCallable, { matchId });

    expect(await screen.findByText('Your feed is quiet')).toBeOnTheScreen();
  });

  test('is no longer marked after two hours without a change', async () => {
    await writeSharedMatch(friend, {
      log: createLogAtScore(10, 8),
      updatedAt: Date.now() - 3 * 3_600_000,
    });

    await openFeedOfFollower();

    expect(await findButton(/^Unfinished, Harbour VC/)).toBeOnTheScreen();
  });
});
