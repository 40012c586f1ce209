import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/useAccount';
import { useConfirm } from '../common/useConfirm';
import type { Scoreboard } from './useScoreboard';

/** The actions that leave the live screen. */
export function useScoreboardNavigation({ match, sendCommand }: Scoreboard) {
  const { t } = useTranslation('scoring');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const confirm = useConfirm();
  const params = { matchId: match.id };

  async function endMatch(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('menu.endTitle'),
      message: t('menu.endMessage'),
      confirmLabel: t('menu.end'),
      cancelLabel: t('menu.keepPlaying'),
      isDestructive: true,
    });
    if (isConfirmed && sendCommand({ type: 'abandonMatch' })) {
      navigation.dispatch(StackActions.replace('MatchSummary', params));
    }
  }

  function pauseMatch(): void {
    if (sendCommand({ type: 'pauseMatch' })) navigation.goBack();
  }

  return {
    endMatch,
    pauseMatch,
    canShare: match.role === 'owner',
    hasJoined: userId !== null && match.participantIds.includes(userId),
    openShare: () => navigation.navigate('ShareLive', params),
    openSummary: () => navigation.navigate('MatchSummary', params),
    closeBoard: () => navigation.goBack(),
  };
}
