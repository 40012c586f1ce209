import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockPlayerCallable, removeFollowerCallable } from '../../../models/community';
import { callFunction } from '../../api/callFunction';
import { unblockPlayer } from '../../api/community/relations';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../account/useUserId';
import { useConfirm } from '../common/useConfirm';
import { useToast } from '../common/useToast';
import { communityKeys } from './queryKeys';
import { usePlayerName } from './usePlayerName';

type PlayerAction = 'block' | 'unblock' | 'removeFollower';

/** Blocks, unblocks or removes a follower, each after asking. */
export function usePlayerActions(playerId: string) {
  const { t } = useTranslation('community');
  const { backend } = useServices();
  const userId = useUserId();
  const name = usePlayerName(playerId);
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const { showMessage, showError } = useToast();

  const requests: Record<PlayerAction, () => Promise<unknown>> = {
    block: () => callFunction(backend, blockPlayerCallable, { userId: playerId }),
    unblock: () => unblockPlayer(backend, userId, playerId),
    removeFollower: () => callFunction(backend, removeFollowerCallable, { userId: playerId }),
  };
  const { mutate, isPending } = useMutation({
    mutationFn: (action: PlayerAction) => requests[action](),
    onSuccess(_, action) {
      showMessage(t(`${action}.done`, { name }));
      return queryClient.invalidateQueries({ queryKey: communityKeys.all });
    },
    onError: showError,
  });

  async function runAction(action: PlayerAction): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: action !== 'unblock',
    });
    if (isConfirmed) mutate(action);
  }

  return { name, runAction, isPending };
}
