import { useTranslation } from 'react-i18next';
import { AccountGate } from '../../components/account/AccountGate';
import { Button, Screen } from '../../components/common';
import { MatchPlaceholder } from '../../components/matches/MatchPlaceholder';
import { LiveInvite } from '../../components/sharing/LiveInvite';
import { ParticipantList } from '../../components/sharing/ParticipantList';
import { useAccount } from '../../hooks/account/useAccount';
import { useMatch } from '../../hooks/matches/useMatch';
import { useLeaveMatch } from '../../hooks/sharing/useLeaveMatch';
import type { ScreenProps } from '../../navigation/params';

export function ShareLiveScreen({ navigation, route }: ScreenProps<'ShareLive'>) {
  const { t } = useTranslation('sharing');
  const { matchId } = route.params;
  const { match, status, retry } = useMatch(matchId);
  const { userId } = useAccount();
  const leaveMatch = useLeaveMatch();

  async function confirmLeave() {
    if (await leaveMatch(matchId)) navigation.popToTop();
  }

  return (
    <Screen title={t('shareLive')}>
      <AccountGate message={t('guest.share')}>
        {match ? (
          <>
            <LiveInvite match={match} />
            <ParticipantList match={match} isLive />
            {userId && match.participantIds.includes(userId) && (
              <Button
                variant="danger"
                icon="exit-outline"
                label={t('leave.action')}
                onPress={confirmLeave}
              />
            )}
          </>
        ) : (
          <MatchPlaceholder status={status} onRetry={retry} />
        )}
      </AccountGate>
    </Screen>
  );
}
