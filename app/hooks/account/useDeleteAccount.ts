import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isLinkedToApple } from '../../api/account/authentication';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useConfirm } from '../common/useConfirm';
import { useToast } from '../common/useToast';

export function useDeleteAccount() {
  const { t } = useTranslation('account');
  const { backend, platformSignIn } = useServices();
  const { account } = useStores();
  const confirm = useConfirm();
  const { showMessage } = useToast();

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const appleAuthorizationCode = (await isLinkedToApple(backend))
        ? await platformSignIn.requestAppleAuthorizationCode?.()
        : undefined;
      const isCancelled = appleAuthorizationCode === null;
      if (isCancelled) return;
      await account.getState().deleteAccount(appleAuthorizationCode);
      showMessage(t('deletion.done'));
    },
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirmAction'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { requestDeletion, isDeleting: isPending, error };
}
