import { useTranslation } from 'react-i18next';

import { transferLeagueCallable } from '../../../models/leagues';
import { useConfirm } from '../common/useConfirm';
import { useToast } from '../common/useToast';
import { useLeagueAction } from './useLeagueMutation';
import type { Team } from './useTeams';

/** Returns a function that asks, and then makes a member the league's organiser. */
export function useHandOver(leagueId: string): (team: Team) => Promise<void> {
  const { t } = useTranslation('leagues');
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const transfer = useLeagueAction(transferLeagueCallable, () => showMessage(t('handOver.done')));

  return async ({ userId, teamName }) => {
    const isConfirmed = await confirm({
      title: t('handOver.confirmTitle', { team: teamName }),
      message: t('handOver.message'),
      confirmLabel: t('handOver.action'),
    });
    if (isConfirmed) transfer.mutate({ leagueId, memberId: userId });
  };
}
