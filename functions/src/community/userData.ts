import type { Query } from 'firebase-admin/firestore';
import { deleteQueryResults } from '../deleteQueryResults';
import { firestore } from '../firebase';
import { blocks, follows, reports } from './collections';

function getExportedQueries(userId: string): Record<string, Query> {
  return {
    following: follows.where('followerId', '==', userId),
    followers: follows.where('followeeId', '==', userId),
    blocks: blocks.where('blockerId', '==', userId),
    likes: firestore.collectionGroup('likes').where('userId', '==', userId),
    comments: firestore.collectionGroup('comments').where('userId', '==', userId),
    reports: reports
      .where('reporterId', '==', userId)
      .select('subject', 'reason', 'details', 'createdAt'),
  };
}

/** Omits other players' blocks and reports of the user, which would identify who made them. */
export async function exportCommunityData(userId: string): Promise<Record<string, unknown>> {
  const entries = Object.entries(getExportedQueries(userId)).map(async ([name, query]) => {
    const { docs } = await query.get();
    return [name, docs.map((snapshot) => snapshot.data())] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}

export async function deleteCommunityData(userId: string): Promise<void> {
  const queries = [
    ...Object.values(getExportedQueries(userId)),
    blocks.where('blockedId', '==', userId),
    reports.where('authorId', '==', userId),
  ];
  await Promise.all(queries.map(deleteQueryResults));
}
