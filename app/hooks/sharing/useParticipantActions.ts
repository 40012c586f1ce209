import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  removeParticipantCallable,
  setParticipantRoleCallable,
  type LiveRole,
} from '../../../models/sharing/invites';
import type { MatchView } from '../../../models/matches';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useConfirm } from '../common/useConfirm';

/** The owner's actions on one participant. The match's listener shows their result. */
export function useParticipantActions(match: MatchView, userId: string) {
  const { t } = useTranslation('sharing');
  const { backend } = useServices();
  const { matches } = useStores();
  const confirm = useConfirm();

  const { mutate, isPending, error } = useMutation({
    mutationFn(role: LiveRole | null) {
      const request = { matchId: match.id, userId, deviceId: matches.getState().getDeviceId() };
      return role
        ? callFunction(backend, setParticipantRoleCallable, { ...request, role })
        : callFunction(backend, removeParticipantCallable, request);
    },
  });

  async function confirmRemoval(name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('remove.action'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(null);
  }

  /** Asks first if the user is scoring, since their unsent points would not count. */
  async function makeViewer(name: string): Promise<void> {
    const isConfirmed =
      match.controllerUserId !== userId ||
      (await confirm({
        title: t('withdraw.title', { name }),
        message: t('withdraw.message'),
        confirmLabel: t('participants.makeViewer'),
      }));
    if (isConfirmed) mutate('viewer');
  }

  return { makeCoScorer: () => mutate('coScorer'), makeViewer, confirmRemoval, isPending, error };
}
