import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { usePosts } from '../../hooks/community/usePosts';
import { PagedList } from '../common';
import { POST_CARD_HEIGHT, PostCard } from './PostCard';

interface PostListProps extends ReturnType<typeof usePosts> {
  header?: ReactElement;
  emptyState: ReactElement;
  onRefresh?(): Promise<unknown>;
}

export function PostList({ posts, ...listProps }: PostListProps) {
  const navigation = useNavigation();
  return (
    <PagedList
      {...listProps}
      items={posts}
      getKey={(post) => post.id}
      renderItem={(post) => (
        <PostCard
          post={post}
          onOpen={() => navigation.navigate('MatchPost', { matchId: post.id })}
        />
      )}
      skeletonCardHeight={POST_CARD_HEIGHT}
    />
  );
}
