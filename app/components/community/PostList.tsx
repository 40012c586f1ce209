import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePosts } from '../../hooks/community/usePosts';
import { PagedList } from '../common/PagedList';
import { PostCard } from './PostCard';

export const POST_CARD_HEIGHT = 220;

interface PostListProps {
  /** Lists this player's matches instead of the feed. */
  ownerId?: string;
  header?: ReactElement;
  emptyState: ReactElement;
  /** Runs beside the list's own refresh. */
  onRefresh?(): Promise<unknown>;
}

export function PostList({ ownerId, onRefresh, ...listProps }: PostListProps) {
  const navigation = useNavigation();
  const { query, posts } = usePosts(ownerId);
  return (
    <PagedList
      {...listProps}
      query={query}
      items={posts}
      getKey={(post) => post.id}
      renderItem={(post) => (
        <PostCard
          post={post}
          onOpen={() => navigation.navigate('MatchPost', { matchId: post.id })}
        />
      )}
      skeletonCardHeight={POST_CARD_HEIGHT}
      onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
    />
  );
}
