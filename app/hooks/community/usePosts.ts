import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getPostCallable, listPostsCallable, type PostCursor } from '../../../models/community';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../account/useAccount';
import { communityKeys } from './queryKeys';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** Loads the feed, or with `ownerId` the matches on that player's profile. */
export function usePosts(ownerId?: string) {
  const { backend } = useServices();
  const { userId } = useAccount();
  const query = useInfiniteQuery({
    queryKey: communityKeys.postList(ownerId),
    queryFn: ({ pageParam }) =>
      callFunction(backend, listPostsCallable, { ownerId, cursor: pageParam }),
    initialPageParam: null as PostCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.posts),
  });
  useRefetchOnFocus(query.refetch);

  // The user's own deletions and visibility changes apply before the server has them.
  const posts = useStore(
    useStores().matches,
    useShallow(({ matches }) =>
      query.data?.filter((post) => {
        const match = matches.get(post.id);
        return post.ownerId !== userId || (match !== undefined && match.visibility !== 'private');
      }),
    ),
  );
  return { query, posts };
}

/** Loads one post. `data` is null when the match is deleted or hidden. */
export function usePost(matchId: string) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: communityKeys.post(matchId),
    queryFn: () => callFunction(backend, getPostCallable, { matchId }),
  });
  useRefetchOnFocus(query.refetch);

  const refreshPost = () =>
    Promise.all([
      query.refetch(),
      queryClient.refetchQueries({ queryKey: communityKeys.comments(matchId) }),
    ]);
  return { query, refreshPost };
}
