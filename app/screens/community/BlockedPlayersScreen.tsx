import { useTranslation } from 'react-i18next';
import { EmptyState, ListGroup, QueryContent, Screen } from '../../components/common';
import { FollowButton } from '../../components/community/FollowButton';
import { PlayerRow } from '../../components/community/PlayerRow';
import { useBlockedIds } from '../../hooks/community/useBlockedIds';

export function BlockedPlayersScreen() {
  const { t } = useTranslation('community');
  const query = useBlockedIds();
  return (
    <Screen title={t('blocked.title')} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(blockedIds) =>
          blockedIds.length === 0 ? (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('blocked.emptyTitle')}
              message={t('blocked.emptyMessage')}
            />
          ) : (
            <ListGroup background={null} footnote={t('blocked.footnote')}>
              {blockedIds.map((userId) => (
                <PlayerRow
                  key={userId}
                  userId={userId}
                  trailing={<FollowButton userId={userId} isCompact />}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
    </Screen>
  );
}
