import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchView } from '../../../models/matches';
import { useConfirm } from '../common/useConfirm';
import { useToast } from '../common/useToast';
import { useMatchActions } from '../matches/useMatchActions';
import { usePass } from '../pass/usePass';

/** Returns a function that asks, deletes an own match, and resolves to whether it did. */
export function useDeleteMatch(): (match: MatchView) => Promise<boolean> {
  const { t } = useTranslation(['logbook', 'common']);
  const confirm = useConfirm();
  const { showMessage, showError } = useToast();
  const { deleteMatch } = useMatchActions();
  const { isActive: hasPass } = usePass();

  return useCallback(
    async ({ id, opponent, origin }) => {
      const hasUsedFreeMatch = !hasPass && origin === 'scored';
      const isConfirmed = await confirm({
        title: t('delete.title', { opponent }),
        message: hasUsedFreeMatch
          ? `${t('delete.message')} ${t('delete.freeMatch')}`
          : t('delete.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      try {
        deleteMatch(id);
        showMessage(t('delete.done'));
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [confirm, deleteMatch, hasPass, showError, showMessage, t],
  );
}
