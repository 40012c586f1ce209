import { collection, doc, orderBy, query } from 'firebase/firestore';
import { commentSchema, type Like, type MatchComment } from '../../../models/community';
import type { Backend } from '../backend';
import { fetchPage, type Page, type PageCursor } from '../fetchPage';
import { writeOwnDocument } from '../writeOwnDocument';

export function setLike(
  { firestore }: Backend,
  matchId: string,
  userId: string,
  isLiked: boolean,
): Promise<void> {
  const like: Like = { matchId, userId, createdAt: Date.now() };
  return writeOwnDocument(
    doc(firestore, 'matches', matchId, 'likes', userId),
    isLiked ? like : null,
  );
}

/** Sending the same `comment.id` again, as after a lost response, adds nothing. */
export function addComment({ firestore }: Backend, comment: MatchComment): Promise<void> {
  return writeOwnDocument(
    doc(firestore, 'matches', comment.matchId, 'comments', comment.id),
    comment,
  );
}

/** Returns a page of comments, newest first. */
export function fetchComments(
  { firestore }: Backend,
  matchId: string,
  cursor: PageCursor,
): Promise<Page<MatchComment>> {
  const comments = collection(firestore, 'matches', matchId, 'comments');
  return fetchPage(query(comments, orderBy('createdAt', 'desc')), commentSchema, cursor);
}
