import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAreMatchesLoaded } from '../../hooks/matches/useAreMatchesLoaded';
import { useReceivedMatches } from '../../hooks/matches/useReceivedMatches';
import { useLeaveMatch } from '../../hooks/sharing/useLeaveMatch';
import { EmptyState, Skeleton } from '../common';
import { MatchList } from './MatchList';

export function ReceivedMatchList() {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const matches = useReceivedMatches();
  const isLoaded = useAreMatchesLoaded();
  const leaveMatch = useLeaveMatch();

  const emptyState = (
    <EmptyState
      icon="people"
      title={t('received.emptyTitle')}
      message={t('received.emptyMessage')}
      action={{
        label: t('received.scan'),
        icon: 'scan-outline',
        onPress: () => navigation.navigate('Scan'),
      }}
    />
  );
  return (
    <MatchList
      matches={matches}
      removeLabel={t('received.remove')}
      onRemove={({ id }) => leaveMatch(id)}
      emptyState={isLoaded ? emptyState : <Skeleton />}
    />
  );
}
