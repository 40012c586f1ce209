// Writes community data through the Admin SDK, for tests, screenshots and benchmarks.
import '../../dev/emulatorEnvironment';
import { randomUUID } from 'node:crypto';
import {
  getBlockReference,
  getCommentCollection,
  getFollowReference,
} from '../../functions/src/community/collections';
import { firestore } from '../../functions/src/firebase';
import { getMatchReference } from '../../functions/src/matches/matchDocuments';
import { createNotification, notifications } from '../../functions/src/notifications/notifications';
import type { MatchComment } from '../../models/community';
import type { MatchDocument } from '../../models/matches';
import { buildMatchDocument } from '../../models/matches/testing';
import {
  notificationSchema,
  type AppNotification,
  type NotificationInput,
} from '../../models/notifications';
import { createLogWithSets } from '../../models/scoring/testing';

interface User {
  userId: string;
}

const WON_LOG = createLogWithSets([
  [25, 20],
  [25, 18],
]);

/** Builds a public match that Harbour VC won 2-0, unless `overrides` says otherwise. */
export function buildSharedMatch(
  owner: User,
  overrides: Partial<MatchDocument> = {},
): MatchDocument {
  return buildMatchDocument({
    id: randomUUID(),
    ownerId: owner.userId,
    visibility: 'public',
    log: WON_LOG,
    startedAt: Date.now() - 7_200_000,
    ...overrides,
  });
}

export async function writeSharedMatch(
  owner: User,
  overrides: Partial<MatchDocument> = {},
): Promise<string> {
  const match = buildSharedMatch(owner, overrides);
  await getMatchReference(match.id).set(match);
  return match.id;
}

export async function writeFollow(
  { userId: followerId }: User,
  { userId: followeeId }: User,
): Promise<void> {
  await getFollowReference(followerId, followeeId).set({
    followerId,
    followeeId,
    createdAt: Date.now(),
  });
}

export async function writeBlock(
  { userId: blockerId }: User,
  { userId: blockedId }: User,
): Promise<void> {
  await getBlockReference(blockerId, blockedId).set({
    blockerId,
    blockedId,
    createdAt: Date.now(),
  });
}

export async function writeComment(
  author: User,
  matchId: string,
  body = 'Great set',
): Promise<MatchComment> {
  const comment = { id: randomUUID(), matchId, userId: author.userId, body, createdAt: Date.now() };
  await getCommentCollection(matchId).doc(comment.id).set(comment);
  return comment;
}

export function writeNotification(input: NotificationInput): Promise<void> {
  return firestore.runTransaction(async (transaction) => createNotification(transaction, input));
}

export async function readNotifications({ userId }: User): Promise<AppNotification[]> {
  const { docs } = await notifications.where('userId', '==', userId).get();
  return docs.map((snapshot) => notificationSchema.parse(snapshot.data()));
}

export async function isFollowing(follower: User, followee: User): Promise<boolean> {
  return (await getFollowReference(follower.userId, followee.userId).get()).exists;
}
