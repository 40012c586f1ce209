import { getPostCallable } from '../../../models/community';
import { createCallable } from '../callable';
import { buildPosts } from './buildPosts';
import { readVisibleMatch } from './visibility';

export const getPost = createCallable(getPostCallable, async ({ matchId }, userId) => {
  const match = await readVisibleMatch(matchId, userId);
  if (!match) return null;
  const [post] = await buildPosts([match], userId);
  return post ?? null;
});
