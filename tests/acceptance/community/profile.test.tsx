import { screen } from '@testing-library/react-native';
import { isFollowing, writeBlock, writeFollow, writeSharedMatch } from '../../support/community';
import { answerDialog, pressButton } from '../../support/renderApp';
import {
  createTestAccount,
  createTestUser,
  type TestAccount,
  type TestUser,
} from '../../support/users';
import { findButton, openApp, POST_LABEL } from './communityActions';

let user: TestUser;
let follower: TestAccount;

beforeEach(async () => {
  [user, follower] = await Promise.all([
    createTestUser(),
    createTestAccount({ displayName: 'Riverside' }),
  ]);
  await writeFollow(follower, user);
});

async function openFollowers() {
  openApp(user);
  await pressButton('Your profile');
  await pressButton('Followers: 1');
}

test('a removed follower leaves the list and the count', async () => {
  await openFollowers();

  await pressButton('Remove Riverside');
  await answerDialog('Remove');
  await screen.findByText('No followers yet');
  await pressButton('Back');

  expect(await findButton('Followers: 0')).toBeOnTheScreen();
});

test('following a player reveals their matches for followers', async () => {
  await writeSharedMatch(follower, { visibility: 'followers' });
  await openFollowers();
  await pressButton(/^Riverside, @/);
  await screen.findByText('No matches to show');

  await pressButton('Follow Riverside');

  expect(await findButton(POST_LABEL)).toBeOnTheScreen();
});

test('blocking a player hides their matches and ends their follow', async () => {
  await writeSharedMatch(follower);
  await openFollowers();
  await pressButton(/^Riverside, @/);

  await pressButton('More');
  await pressButton('Block Riverside');
  await answerDialog('Block');

  expect(await screen.findByText('You blocked this player')).toBeOnTheScreen();
  expect(await isFollowing(follower, user)).toBe(false);
});

test('a blocked player is unblocked from Settings', async () => {
  await writeBlock(user, await createTestAccount({ displayName: 'Eastgate' }));
  openApp(user);
  await pressButton('Your profile');
  await pressButton('Settings');

  await pressButton('Blocked players');
  await pressButton('Unblock Eastgate');
  await answerDialog('Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
