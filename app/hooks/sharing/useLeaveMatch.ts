import { useTranslation } from 'react-i18next';
import { leaveMatchCallable } from '../../../models/sharing/invites';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';
import { useConfirm } from '../common/useConfirm';
import { useToast } from '../common/useToast';

/** Returns a function that asks, leaves a joined or received match, and resolves to whether it left. */
export function useLeaveMatch(): (matchId: string) => Promise<boolean> {
  const { t } = useTranslation('sharing');
  const { backend } = useServices();
  const confirm = useConfirm();
  const { showError } = useToast();

  return async (matchId) => {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await callFunction(backend, leaveMatchCallable, { matchId });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
