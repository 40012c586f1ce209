import { FieldPath } from 'firebase-admin/firestore';
import {
  followSchema,
  listPostsCallable,
  mergePages,
  POST_PAGE_SIZE,
  postedMatchSchema,
  type PageSource,
  type PostCursor,
  type PostedMatch,
  type PostPage,
} from '../../../models/community';
import type { Visibility } from '../../../models/matches';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { buildPosts } from './buildPosts';
import { follows } from './collections';
import { getAdmittedVisibilities, SHARED_VISIBILITIES } from './visibility';

/** Firestore allows 30 disjunctions in a query: here, owners times visibilities. */
const OWNERS_PER_QUERY = 30 / SHARED_VISIBILITIES.length;

function createMatchSource(
  ownerIds: string[],
  visibilities: Visibility[],
): PageSource<PostedMatch> {
  const query = firestore
    .collection('matches')
    .where('ownerId', 'in', ownerIds)
    .where('visibility', 'in', visibilities)
    .orderBy('startedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .select(...postedMatchSchema.keyof().options);
  return async (cursor, limit) => {
    const { docs } = await (cursor ? query.startAfter(cursor.startedAt, cursor.id) : query)
      .limit(limit)
      .get();
    return docs.map((snapshot) => postedMatchSchema.parse(snapshot.data()));
  };
}

async function createFeedSources(userId: string): Promise<PageSource<PostedMatch>[]> {
  const { docs } = await follows.where('followerId', '==', userId).get();
  const ownerIds = [
    userId,
    ...docs.map((snapshot) => followSchema.parse(snapshot.data()).followeeId),
  ];
  const sources = [];
  for (let index = 0; index < ownerIds.length; index += OWNERS_PER_QUERY) {
    sources.push(
      createMatchSource(ownerIds.slice(index, index + OWNERS_PER_QUERY), SHARED_VISIBILITIES),
    );
  }
  return sources;
}

async function createProfileSources(
  userId: string,
  ownerId: string,
): Promise<PageSource<PostedMatch>[]> {
  const visibilities = await getAdmittedVisibilities(userId, ownerId);
  return visibilities.length > 0 ? [createMatchSource([ownerId], visibilities)] : [];
}

/** Returns a page of `userId`'s feed, or with `ownerId` of that player's profile. */
export async function readPostPage(
  { ownerId, cursor }: { ownerId?: string; cursor: PostCursor | null },
  userId: string,
): Promise<PostPage> {
  const sources = await (ownerId
    ? createProfileSources(userId, ownerId)
    : createFeedSources(userId));
  // One match beyond the page tells whether another page exists.
  const matches = await mergePages(sources, cursor, POST_PAGE_SIZE + 1);
  const lastMatch = matches.length > POST_PAGE_SIZE ? matches[POST_PAGE_SIZE - 1] : undefined;
  return {
    posts: await buildPosts(matches.slice(0, POST_PAGE_SIZE), userId),
    nextCursor: lastMatch ? { startedAt: lastMatch.startedAt, id: lastMatch.id } : null,
  };
}

export const listPosts = createCallable(listPostsCallable, readPostPage);
