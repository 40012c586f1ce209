import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { MatchView } from '../../../models/matches';
import {
  getMatchInviteCallable,
  resetMatchInviteCallable,
  type InviteRole,
} from '../../../models/sharing/invites';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';
import { useConfirm } from '../common/useConfirm';

/** Loads the open invite for `role` once the match is on the server. */
export function useMatchInvite(match: MatchView, role: InviteRole) {
  const { t } = useTranslation('sharing');
  const { backend } = useServices();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const request = { matchId: match.id, role };
  // A new co-scorer has used up the co-scorer invite, so the next one is loaded.
  const queryKey = ['matchInvite', request, role === 'coScorer' ? match.coScorerIds : null];

  const invite = useQuery({
    queryKey,
    queryFn: () => callFunction(backend, getMatchInviteCallable, request),
    enabled: match.isUploaded,
    // A cached token may have been used or reset since it was last shown.
    gcTime: 0,
  });
  const reset = useMutation({
    mutationFn: () => callFunction(backend, resetMatchInviteCallable, request),
    onSuccess: (newInvite) => queryClient.setQueryData(queryKey, newInvite),
  });

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reset.title'),
      message: t('reset.message'),
      confirmLabel: t('reset.action'),
      isDestructive: true,
    });
    if (isConfirmed) reset.mutate();
  }

  return { invite, reset, confirmReset };
}
