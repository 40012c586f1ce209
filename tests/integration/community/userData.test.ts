import { callFunction } from '../../../app/api/callFunction';
import { setLike } from '../../../app/api/community/reactions';
import {
  deleteCommunityData,
  exportCommunityData,
} from '../../../functions/src/community/userData';
import { readMatch } from '../../../functions/src/matches/matchDocuments';
import {
  deleteNotificationsData,
  exportNotificationsData,
} from '../../../functions/src/notifications/userData';
import { submitReportCallable } from '../../../models/community';
import {
  readNotifications,
  writeBlock,
  writeComment,
  writeFollow,
  writeSharedMatch,
} from '../../support/community';
import { createTestUser, type TestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

let user: TestUser;
let friend: TestUser;
let rival: TestUser;
let matchId: string;

function reportPlayer(reporter: TestUser, { userId }: TestUser) {
  return callFunction(reporter.backend, submitReportCallable, {
    subject: { kind: 'player', userId },
    reason: 'spam',
    details: '',
  });
}

async function deleteUserData() {
  await deleteCommunityData(user.userId);
  await deleteNotificationsData(user.userId);
}

beforeEach(async () => {
  [user, friend, rival] = await Promise.all([createTestUser(), createTestUser(), createTestUser()]);
  matchId = await writeSharedMatch(friend);
  await Promise.all([
    writeFollow(user, friend),
    writeFollow(friend, user),
    setLike(user.backend, matchId, user.userId, true),
    writeComment(user, matchId, 'Mine'),
    writeComment(friend, matchId, 'Theirs'),
    writeBlock(user, rival),
    writeBlock(rival, user),
    reportPlayer(user, rival),
    reportPlayer(rival, user),
  ]);
  await waitUntil(async () => {
    expect(await readNotifications(friend)).toHaveLength(3);
    expect(await readNotifications(user)).toHaveLength(1);
  });
});

test("exports the user's own rows, without other players' blocks and reports", async () => {
  expect(await exportCommunityData(user.userId)).toMatchObject({
    following: [{ followeeId: friend.userId }],
    followers: [{ followerId: friend.userId }],
    likes: [{ matchId }],
    comments: [{ body: 'Mine' }],
    blocks: [{ blockedId: rival.userId }],
    reports: [{ subject: { userId: rival.userId } }],
  });
  expect(await exportNotificationsData(user.userId)).toMatchObject({
    notifications: [{ type: 'follow' }],
  });
});

test("deletion leaves the user's id in nobody's data, and can run twice", async () => {
  await deleteUserData();
  await deleteUserData();

  for (const { userId } of [user, friend, rival]) {
    const remainingData = [
      await exportCommunityData(userId),
      await exportNotificationsData(userId),
    ];
    expect(JSON.stringify(remainingData)).not.toContain(user.userId);
  }
});

test("deletion corrects the counts of other players' matches", async () => {
  await deleteUserData();

  await waitUntil(async () =>
    expect(await readMatch(matchId)).toMatchObject({ likeCount: 0, commentCount: 1 }),
  );
});
