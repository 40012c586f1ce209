import { callFunction } from '../../../app/api/callFunction';
import { addComment, fetchComments, setLike } from '../../../app/api/community/reactions';
import { setFollowing } from '../../../app/api/community/relations';
import { markAllNotificationsRead } from '../../../app/api/notifications/notifications';
import {
  handleCommentChange,
  handleFollowCreation,
  handleLikeChange,
} from '../../../functions/src/community/activityHandlers';
import { onCommentWritten, onFollowCreated } from '../../../functions/src/community/triggers';
import { readMatch } from '../../../functions/src/matches/matchDocuments';
import { deleteCommentCallable, type MatchComment } from '../../../models/community';
import { deleteMatchCallable } from '../../../models/sync';
import { readNotifications, writeComment, writeSharedMatch } from '../../support/community';
import { createTestUser, type TestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

let owner: TestUser;
let fan: TestUser;
let matchId: string;

beforeEach(async () => {
  [owner, fan] = await Promise.all([createTestUser(), createTestUser()]);
  matchId = await writeSharedMatch(owner);
});

const waitForMatch = (expected: object) =>
  waitUntil(async () => expect(await readMatch(matchId)).toMatchObject(expected));
const waitForNotifications = (expected: object[]) =>
  waitUntil(async () => expect(await readNotifications(owner)).toMatchObject(expected));
const deleteComment = (user: TestUser, { id }: MatchComment) =>
  callFunction(user.backend, deleteCommentCallable, { matchId, commentId: id });
const listComments = async () => (await fetchComments(owner.backend, matchId, null)).items;

describe('a like', () => {
  test('is counted and notifies the owner', async () => {
    await setLike(fan.backend, matchId, fan.userId, true);

    await waitForMatch({ likeCount: 1 });
    expect(await readNotifications(owner)).toMatchObject([
      { type: 'like', actorId: fan.userId, refId: matchId, read: false },
    ]);
  });

  test("of one's own match notifies nobody", async () => {
    await setLike(owner.backend, matchId, owner.userId, true);

    await waitForMatch({ likeCount: 1 });
    expect(await readNotifications(owner)).toEqual([]);
  });

  test('does not notify again when it is toggled', async () => {
    await setLike(fan.backend, matchId, fan.userId, true);
    await waitForMatch({ likeCount: 1 });
    await markAllNotificationsRead(owner.backend, owner.userId);

    await setLike(fan.backend, matchId, fan.userId, false);
    await waitForMatch({ likeCount: 0 });
    await setLike(fan.backend, matchId, fan.userId, true);
    await waitForMatch({ likeCount: 1 });

    expect(await readNotifications(owner)).toMatchObject([{ read: true }]);
  });
});

describe('a follow', () => {
  test('notifies the followed player', async () => {
    await setFollowing(fan.backend, fan.userId, owner.userId, true);

    await waitForNotifications([{ type: 'follow', actorId: fan.userId }]);
  });

  test('that has ended before its trigger runs notifies nobody', async () => {
    await handleFollowCreation({ followerId: fan.userId, followeeId: owner.userId });

    expect(await readNotifications(owner)).toEqual([]);
  });
});

describe('a comment', () => {
  test('is counted and notifies the owner with its text', async () => {
    await addComment(fan.backend, {
      id: 'comment',
      matchId,
      userId: fan.userId,
      body: '<b>{{name}}</b> 🏐',
      createdAt: Date.now(),
    });

    await waitForMatch({ commentCount: 1 });
    expect(await readNotifications(owner)).toMatchObject([
      { type: 'comment', body: '<b>{{name}}</b> 🏐' },
    ]);
  });

  test('that is sent twice is stored once', async () => {
    const comment = {
      id: 'comment',
      matchId,
      userId: fan.userId,
      body: 'Great set',
      createdAt: Date.now(),
    };

    await addComment(fan.backend, comment);
    await addComment(fan.backend, comment);

    expect(await listComments()).toEqual([comment]);
  });

  test.each([
    ['author', () => fan],
    ["match's owner", () => owner],
  ])('is deleted by the %s, with its notification', async (_, getUser) => {
    const comment = await writeComment(fan, matchId);
    await waitForMatch({ commentCount: 1 });

    await deleteComment(getUser(), comment);

    await waitForMatch({ commentCount: 0 });
    expect(await readNotifications(owner)).toEqual([]);
  });

  test('cannot be deleted by anyone else', async () => {
    const comment = await writeComment(fan, matchId);

    await expect(deleteComment(await createTestUser(), comment)).rejects.toMatchObject({
      reason: 'forbidden',
    });

    expect(await listComments()).toEqual([comment]);
  });
});

test.each([
  ['onFollowCreated', onFollowCreated],
  ['onCommentWritten', onCommentWritten],
])('%s ignores an event without a document', async (_, trigger) => {
  await expect(trigger.run({ data: undefined } as never)).resolves.toBeUndefined();
});

test('retried triggers change no count and repeat no notification', async () => {
  await setFollowing(fan.backend, fan.userId, owner.userId, true);
  await setLike(fan.backend, matchId, fan.userId, true);
  const comment = await writeComment(fan, matchId);
  await waitForNotifications([{}, {}, {}]);
  await markAllNotificationsRead(owner.backend, owner.userId);
  const expected = await readNotifications(owner);

  await handleFollowCreation({ followerId: fan.userId, followeeId: owner.userId });
  await handleLikeChange({ matchId, userId: fan.userId });
  await handleCommentChange(comment);

  expect(await readNotifications(owner)).toEqual(expected);
  expect(await readMatch(matchId)).toMatchObject({ likeCount: 1, commentCount: 1 });
});

test('deleting a match removes its notifications, and a late trigger restores nothing', async () => {
  await setLike(fan.backend, matchId, fan.userId, true);
  await waitForMatch({ likeCount: 1 });

  await callFunction(owner.backend, deleteMatchCallable, { matchId });
  await handleLikeChange({ matchId, userId: fan.userId });

  expect(await readNotifications(owner)).toEqual([]);
  expect(await readMatch(matchId)).toBeNull();
});
