import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/account/useUserId';
import { usePosts } from '../../hooks/community/usePosts';
import { Banner, EmptyState } from '../common';
import { PostList } from './PostList';

interface FeedListProps {
  onFindPlayers(): void;
}

export function FeedList({ onFindPlayers }: FeedListProps) {
  const { t } = useTranslation('community');
  const userId = useUserId();
  const { query, posts = [] } = usePosts();
  const hasOnlyOwnPosts = posts.length > 0 && posts.every((post) => post.ownerId === userId);
  const action = { label: t('search.title'), onPress: onFindPlayers };
  return (
    <PostList
      query={query}
      posts={posts}
      header={
        hasOnlyOwnPosts ? (
          <Banner icon="people-outline" title={t('feed.emptyMessage')} action={action} />
        ) : undefined
      }
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('feed.emptyTitle')}
          message={t('feed.emptyMessage')}
          action={{ ...action, icon: 'search' }}
        />
      }
    />
  );
}
