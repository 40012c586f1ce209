import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../common/useToast';
import { notificationKeys } from './queryKeys';

/** Like every query, it is read again when the user returns from the system's settings. */
export function usePushPermission() {
  const { push } = useServices();
  return useQuery({ queryKey: notificationKeys.permission, queryFn: push.getPermission }).data;
}

export function useRegisterPush(): () => void {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  return useMutation({
    mutationFn: () => push.register(t('channelName')),
    onSuccess: (permission) => queryClient.setQueryData(notificationKeys.permission, permission),
    onError: showError,
  }).mutate;
}
