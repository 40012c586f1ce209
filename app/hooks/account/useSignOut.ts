import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { useConfirm } from '../common/useConfirm';
import { useToast } from '../common/useToast';

/** Asks a signed-in user first, and warns them about anything that is not uploaded. */
export function useSignOut() {
  const { t } = useTranslation('account');
  const { account, deviceData } = useStores();
  const confirm = useConfirm();
  const { showError } = useToast();

  function confirmSignOut(unsentCount: number): Promise<boolean> {
    return confirm({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: unsentCount > 0,
    });
  }

  return useMutation({
    async mutationFn() {
      const { userId, signOut } = account.getState();
      if (userId && !(await confirmSignOut(deviceData.countUnsent(userId)))) return;
      await signOut();
    },
    onError: showError,
  });
}
