import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Court } from '../../../models/courts/court';
import { deleteCourt } from '../../api/courts/courts';
import { useServices } from '../../context/ServicesContext';
import { buildDirectionsUrl } from '../../services/courts/directions';
import { useAccount } from '../account/useAccount';
import { useConfirm } from '../common/useConfirm';
import { useToast } from '../common/useToast';
import { usePassGate } from '../pass/usePassGate';
import { NEARBY_COURTS_KEY } from './useCourtSearch';
import { useSavedCourts } from './useSavedCourts';

export function useCourtActions(court: Court, onDeleted: () => void) {
  const { t } = useTranslation('courts');
  const navigation = useNavigation();
  const { backend, openUrl } = useServices();
  const { userId } = useAccount();
  const { requireMatchAllowance } = usePassGate();
  const { setCourtSaved } = useSavedCourts();
  const { showError } = useToast();
  const confirm = useConfirm();
  const queryClient = useQueryClient();

  const deletion = useMutation({
    mutationFn: () => deleteCourt(backend, court.id),
    async onSuccess() {
      setCourtSaved(court, false);
      await queryClient.invalidateQueries({ queryKey: [NEARBY_COURTS_KEY] });
      onDeleted();
    },
    onError: showError,
  });

  return {
    isOwnCourt: court.createdBy === userId,
    isDeleting: deletion.isPending,
    openDirections: () => openUrl(buildDirectionsUrl(court)).catch(showError),
    openNewMatch: () =>
      requireMatchAllowance(() =>
        navigation.navigate('NewMatch', { court: { id: court.id, name: court.name } }),
      ),
    async confirmDeletion(): Promise<void> {
      const isConfirmed = await confirm({
        title: t('delete.title', { name: court.name }),
        message: t('delete.message'),
        confirmLabel: t('delete.action'),
        isDestructive: true,
      });
      if (isConfirmed) deletion.mutate();
    },
  };
}
