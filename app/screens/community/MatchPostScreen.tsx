import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  SegmentedControl,
  Skeleton,
} from '../../components/common';
import { CommentComposer } from '../../components/community/CommentComposer';
import { CommentList } from '../../components/community/CommentList';
import { POST_CARD_HEIGHT, PostCard } from '../../components/community/PostCard';
import { PostStats } from '../../components/community/PostStats';
import { ReportSheet } from '../../components/community/ReportSheet';
import { MatchPhotos } from '../../components/logbook/MatchPhotos';
import { useUserId } from '../../hooks/account/useUserId';
import { usePost } from '../../hooks/community/usePosts';
import type { ScreenProps } from '../../navigation/params';

const SECTIONS = ['comments', 'stats'] as const;

export function MatchPostScreen({ route, navigation }: ScreenProps<'MatchPost'>) {
  const { t } = useTranslation('community');
  const { matchId } = route.params;
  const userId = useUserId();
  const { query, refreshPost } = usePost(matchId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('comments');
  const [isReporting, setIsReporting] = useState(false);

  const actions =
    query.data?.ownerId === userId ? (
      <IconButton
        icon="book-outline"
        label={t('post.openInLogbook')}
        onPress={() => navigation.navigate('MatchDetail', { matchId })}
      />
    ) : (
      <IconButton
        icon="flag-outline"
        label={t('report.title.match')}
        onPress={() => setIsReporting(true)}
      />
    );

  return (
    <Screen
      title={t('post.title')}
      actions={query.data && actions}
      footer={
        query.data && <CommentComposer matchId={matchId} onSent={() => setSection('comments')} />
      }
      onRefresh={refreshPost}
      contentStyle={styles.content}
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton rowCount={1} cardHeight={POST_CARD_HEIGHT} />}
      >
        {(post) =>
          post ? (
            <>
              <PostCard post={post} />
              <MatchPhotos matchId={matchId} />
              <SegmentedControl
                label={t('post.title')}
                options={SECTIONS.map((value) => ({ value, label: t(`post.sections.${value}`) }))}
                value={section}
                onChange={setSection}
              />
              {section === 'comments' ? (
                <CommentList matchId={matchId} matchOwnerId={post.ownerId} />
              ) : (
                <PostStats matchId={matchId} />
              )}
            </>
          ) : (
            <EmptyState
              icon="eye-off-outline"
              title={t('post.goneTitle')}
              message={t('post.goneMessage')}
              action={{ label: t('goBack'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
      <ReportSheet
        subject={isReporting ? { kind: 'match', matchId } : null}
        onClose={() => setIsReporting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingTop: 0 } });
