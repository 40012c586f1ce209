import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  deleteLeagueCallable,
  removeLeagueMemberCallable,
  startLeagueSeasonCallable,
  type League,
} from '../../../models/leagues';
import { useAccount } from '../account/useAccount';
import { useConfirm } from '../common/useConfirm';
import { usePassGate } from '../pass/usePassGate';
import { BULK_WRITE_TIMEOUT_MS, useLeagueAction } from './useLeagueMutation';

/** The actions that end a user's stay on a league's screen. Each asks first. */
export function useLeagueActions({ id: leagueId, name, season }: League) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { userId } = useAccount();
  const { requirePass } = usePassGate();
  const seasonStart = useLeagueAction(startLeagueSeasonCallable, (params) =>
    navigation.dispatch(StackActions.replace('LeagueDetail', params)),
  );
  const deletion = useLeagueAction(
    deleteLeagueCallable,
    () => navigation.goBack(),
    BULK_WRITE_TIMEOUT_MS,
  );
  const removal = useLeagueAction(removeLeagueMemberCallable, () => navigation.goBack());

  async function startSeason() {
    const isConfirmed = await confirm({
      title: t('newSeason.confirmTitle', { season: season + 1 }),
      message: t('newSeason.message'),
      confirmLabel: t('newSeason.action'),
    });
    if (isConfirmed) requirePass(() => seasonStart.mutate({ leagueId }));
  }

  async function deleteLeague() {
    const isConfirmed = await confirm({
      title: t('deleteLeague.confirmTitle', { league: name }),
      message: t('deleteLeague.message'),
      confirmLabel: t('deleteLeague.action'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ leagueId });
  }

  async function leaveLeague() {
    const isConfirmed = await confirm({
      title: t('leave.confirmTitle', { league: name }),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      isDestructive: true,
    });
    if (isConfirmed && userId) removal.mutate({ leagueId, memberId: userId });
  }

  return {
    startSeason,
    deleteLeague,
    leaveLeague,
    isPending: seasonStart.isPending || deletion.isPending || removal.isPending,
  };
}
