import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  runTransaction,
  where,
} from 'firebase/firestore';
import { blockSchema, followSchema, getRelationId, type Follow } from '../../../models/community';
import type { Backend } from '../backend';
import { fetchPage, type Page, type PageCursor } from '../fetchPage';
import { writeOwnDocument } from '../writeOwnDocument';

export type FollowListKind = 'followers' | 'following';

function getFollowReference({ firestore }: Backend, followerId: string, followeeId: string) {
  return doc(firestore, 'follows', getRelationId(followerId, followeeId));
}

export async function fetchIsFollowing(
  backend: Backend,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  return (await getDocFromServer(getFollowReference(backend, followerId, followeeId))).exists();
}

export function setFollowing(
  backend: Backend,
  followerId: string,
  followeeId: string,
  isFollowing: boolean,
): Promise<void> {
  const follow: Follow = { followerId, followeeId, createdAt: Date.now() };
  return writeOwnDocument(
    getFollowReference(backend, followerId, followeeId),
    isFollowing ? follow : null,
  );
}

/** Returns the ids of the user's followers, or of the players that the user follows, newest first. */
export function fetchFollowList(
  { firestore }: Backend,
  userId: string,
  kind: FollowListKind,
  cursor: PageCursor,
): Promise<Page<string>> {
  const [userField, listedField] =
    kind === 'followers'
      ? (['followeeId', 'followerId'] as const)
      : (['followerId', 'followeeId'] as const);
  return fetchPage(
    query(
      collection(firestore, 'follows'),
      where(userField, '==', userId),
      orderBy('createdAt', 'desc'),
    ),
    followSchema.transform((follow) => follow[listedField]),
    cursor,
  );
}

export async function fetchBlockedIds(
  { firestore }: Backend,
  blockerId: string,
): Promise<string[]> {
  const { docs } = await getDocsFromServer(
    query(collection(firestore, 'blocks'), where('blockerId', '==', blockerId)),
  );
  return docs.map((snapshot) => blockSchema.parse(snapshot.data()).blockedId);
}

/** Uses a transaction because that fails offline, where a plain write stays pending. */
export function unblockPlayer(
  { firestore }: Backend,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return runTransaction(firestore, async (transaction) => {
    transaction.delete(doc(firestore, 'blocks', getRelationId(blockerId, blockedId)));
  });
}
