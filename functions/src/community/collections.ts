import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { getRelationId } from '../../../models/community';
import { firestore } from '../firebase';

export const follows = firestore.collection('follows');
export const blocks = firestore.collection('blocks');
export const reports = firestore.collection('reports');

export function getFollowReference(followerId: string, followeeId: string): DocumentReference {
  return follows.doc(getRelationId(followerId, followeeId));
}

export function getBlockReference(blockerId: string, blockedId: string): DocumentReference {
  return blocks.doc(getRelationId(blockerId, blockedId));
}

export function getLikeCollection(matchId: string): CollectionReference {
  return firestore.collection(`matches/${matchId}/likes`);
}

export function getCommentCollection(matchId: string): CollectionReference {
  return firestore.collection(`matches/${matchId}/comments`);
}
