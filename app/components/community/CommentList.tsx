import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBlockedIds } from '../../hooks/community/useBlockedIds';
import { useComments } from '../../hooks/community/useComments';
import { Button, ErrorBanner, QueryContent, Skeleton, Text } from '../common';
import { CommentRow } from './CommentRow';

interface CommentListProps {
  matchId: string;
  matchOwnerId: string;
}

export function CommentList({ matchId, matchOwnerId }: CommentListProps) {
  const { t } = useTranslation('community');
  const query = useComments(matchId);
  const blockedIdsQuery = useBlockedIds();
  const skeleton = <Skeleton rowCount={2} />;
  return (
    <View style={styles.list}>
      <QueryContent query={query} skeleton={skeleton}>
        {(comments) => (
          <>
            {comments.length === 0 ? (
              <Text color="textMuted">{t('comments.empty')}</Text>
            ) : (
              <QueryContent query={blockedIdsQuery} skeleton={skeleton}>
                {(blockedIds) =>
                  comments.map((comment) => (
                    <CommentRow
                      key={comment.id}
                      comment={comment}
                      matchOwnerId={matchOwnerId}
                      isBlocked={blockedIds.includes(comment.userId)}
                    />
                  ))
                }
              </QueryContent>
            )}
            <ErrorBanner error={query.error} onRetry={query.refetch} />
          </>
        )}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('comments.showOlder')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 16 } });
