import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, SegmentedControl } from '../../components/common';
import { FollowButton } from '../../components/community/FollowButton';
import { PlayerRow } from '../../components/community/PlayerRow';
import { RemoveFollowerButton } from '../../components/community/RemoveFollowerButton';
import { useUserId } from '../../hooks/account/useUserId';
import { useFollowList } from '../../hooks/community/useFollow';
import { usePlayerName } from '../../hooks/community/usePlayerName';
import type { ScreenProps } from '../../navigation/params';

const LIST_KINDS = ['followers', 'following'] as const;

export function FollowListScreen({ route, navigation }: ScreenProps<'FollowList'>) {
  const { t } = useTranslation('community');
  const { userId, kind } = route.params;
  const ownId = useUserId();
  const name = usePlayerName(userId);
  const query = useFollowList(userId, kind);
  const isOwn = userId === ownId;

  function renderAction(playerId: string) {
    if (playerId === ownId) return undefined;
    if (isOwn && kind === 'followers')
      return <RemoveFollowerButton key={playerId} userId={playerId} />;
    return <FollowButton key={playerId} userId={playerId} isCompact />;
  }

  return (
    <Screen title={name} isScrollable={false}>
      <PagedList
        query={query}
        getKey={(playerId) => playerId}
        renderItem={(playerId) => (
          <PlayerRow
            userId={playerId}
            trailing={renderAction(playerId)}
            onPress={() => navigation.navigate('Profile', { userId: playerId })}
          />
        )}
        header={
          <SegmentedControl
            label={name}
            options={LIST_KINDS.map((value) => ({ value, label: t(`follows.${value}`) }))}
            value={kind}
            onChange={(selectedKind) => navigation.setParams({ kind: selectedKind })}
          />
        }
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t(`follows.empty.${kind}`)}
            action={
              isOwn
                ? {
                    label: t('search.title'),
                    icon: 'search',
                    onPress: () => navigation.navigate('FindPlayers'),
                  }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}
