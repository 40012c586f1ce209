import { useTranslation } from 'react-i18next';
import { AccountGate } from '../../components/account/AccountGate';
import { Screen } from '../../components/common';
import { MatchPlaceholder } from '../../components/matches/MatchPlaceholder';
import { MatchInvite } from '../../components/sharing/MatchInvite';
import { ParticipantList } from '../../components/sharing/ParticipantList';
import { useMatch } from '../../hooks/matches/useMatch';
import type { ScreenProps } from '../../navigation/params';

export function SendMatchScreen({ route }: ScreenProps<'SendMatch'>) {
  const { t } = useTranslation('sharing');
  const { match, status, retry } = useMatch(route.params.matchId);
  return (
    <Screen
      title={t('sendMatch')}
      subtitle={match ? `${match.teamAName} – ${match.teamBName}` : undefined}
    >
      <AccountGate message={t('guest.share')}>
        {match ? (
          <>
            <MatchInvite match={match} role="recipient" />
            <ParticipantList match={match} isLive={false} />
          </>
        ) : (
          <MatchPlaceholder status={status} onRetry={retry} />
        )}
      </AccountGate>
    </Screen>
  );
}
