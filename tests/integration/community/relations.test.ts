import { callFunction } from '../../../app/api/callFunction';
import { searchPlayers } from '../../../app/api/community/players';
import {
  fetchBlockedIds,
  fetchFollowList,
  setFollowing,
  unblockPlayer,
} from '../../../app/api/community/relations';
import {
  blockPlayerCallable,
  getPlayerProfileCallable,
  removeFollowerCallable,
} from '../../../models/community';
import {
  isFollowing,
  readNotifications,
  writeFollow,
  writeNotification,
} from '../../support/community';
import { createTestAccount, createTestUser, type TestUser } from '../../support/users';

let user: TestUser;
let other: TestUser;

beforeEach(async () => {
  [user, other] = await Promise.all([createTestUser(), createTestUser()]);
});

const blockPlayer = (userId: string) => callFunction(user.backend, blockPlayerCallable, { userId });
const getProfile = (reader: TestUser, userId: string) =>
  callFunction(reader.backend, getPlayerProfileCallable, { userId });

test('finds a player by the start of the username', async () => {
  const players = await searchPlayers(user.backend, other.username.slice(0, -1));

  expect(players).toEqual([
    { id: other.userId, username: other.username, displayName: other.displayName },
  ]);
});

test('following twice counts once', async () => {
  await setFollowing(user.backend, user.userId, other.userId, true);
  await setFollowing(user.backend, user.userId, other.userId, true);

  expect(await getProfile(user, other.userId)).toMatchObject({
    followerCount: 1,
    followingCount: 0,
  });
});

test('a profile tells whether the player follows the reader', async () => {
  await writeFollow(other, user);

  expect(await getProfile(user, other.userId)).toMatchObject({
    isFollower: true,
    followingCount: 1,
  });
});

test('a deleted account has no profile', async () => {
  expect(await getProfile(user, 'deleted-user')).toBeNull();
});

test('lists followers and followed players apart', async () => {
  const followee = await createTestAccount();
  await Promise.all([writeFollow(other, user), writeFollow(user, followee)]);

  expect((await fetchFollowList(other.backend, user.userId, 'followers', null)).items).toEqual([
    other.userId,
  ]);
  expect((await fetchFollowList(other.backend, user.userId, 'following', null)).items).toEqual([
    followee.userId,
  ]);
});

test('removing a follower ends only their follow of the caller', async () => {
  const third = await createTestAccount();
  await Promise.all([
    writeFollow(other, user),
    writeFollow(user, other),
    writeFollow(other, third),
  ]);

  await callFunction(user.backend, removeFollowerCallable, { userId: other.userId });

  expect(
    await Promise.all([
      isFollowing(other, user),
      isFollowing(user, other),
      isFollowing(other, third),
    ]),
  ).toEqual([false, true, true]);
});

describe('blocking', () => {
  test('ends following both ways', async () => {
    await Promise.all([writeFollow(other, user), writeFollow(user, other)]);

    await blockPlayer(other.userId);

    expect(await Promise.all([isFollowing(other, user), isFollowing(user, other)])).toEqual([
      false,
      false,
    ]);
  });

  test("removes the blocked player's notifications", async () => {
    await writeNotification({ type: 'follow', userId: user.userId, actorId: other.userId });

    await blockPlayer(other.userId);

    expect(await readNotifications(user)).toEqual([]);
  });

  test("hides the blocker's profile from the blocked player only", async () => {
    await blockPlayer(other.userId);

    expect(await getProfile(other, user.userId)).toBeNull();
    expect(await getProfile(user, other.userId)).not.toBeNull();
  });

  test('prevents following until it is lifted', async () => {
    const follow = () => setFollowing(other.backend, other.userId, user.userId, true);
    await blockPlayer(other.userId);
    await expect(follow()).rejects.toMatchObject({ code: 'permission-denied' });

    await unblockPlayer(user.backend, user.userId, other.userId);
    await follow();

    expect(await isFollowing(other, user)).toBe(true);
  });

  test.each([
    ['the caller', () => user.userId, 'invalid-input'],
    ['a deleted account', () => 'deleted-user', 'subject-gone'],
  ])('refuses %s', async (_, getUserId, reason) => {
    await expect(blockPlayer(getUserId())).rejects.toMatchObject({ reason });

    expect(await fetchBlockedIds(user.backend, user.userId)).toEqual([]);
  });
});
