import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Post, PostPage } from '../../../models/community';
import { communityKeys } from './queryKeys';

/** Changes a post in the feed, on profiles and on its own screen. */
export function updateCachedPost(
  queryClient: QueryClient,
  matchId: string,
  update: (post: Post) => Post,
): void {
  const updatePage = (page: PostPage) => ({
    ...page,
    posts: page.posts.map((post) => (post.id === matchId ? update(post) : post)),
  });
  queryClient.setQueryData<Post | null>(
    communityKeys.post(matchId),
    (post) => post && update(post),
  );
  queryClient.setQueriesData<InfiniteData<PostPage>>(
    { queryKey: communityKeys.postLists },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}
