import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { Confirmation } from '../../services/core/dialogs';

type ConfirmOptions = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return useCallback(
    (options) => dialogs.confirm({ cancelLabel: t('cancel'), ...options }),
    [dialogs, t],
  );
}
