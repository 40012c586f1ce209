import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Post } from '../../../models/community';
import { useMatch } from '../matches/useMatch';
import { communityKeys } from './queryKeys';

/** Returns `post` with the match's current score, and reloads it once it is deleted or hidden. */
export function useLivePost(post: Post): Post {
  const queryClient = useQueryClient();
  const { match, status } = useMatch(post.id);

  useEffect(() => {
    if (status === 'unavailable')
      void queryClient.invalidateQueries({ queryKey: communityKeys.all });
  }, [queryClient, status]);

  if (!match) return post;
  return {
    ...post,
    status: match.status,
    winner: match.winner,
    sets: match.sets,
    updatedAt: match.updatedAt,
  };
}
