import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
  fetchNotifications,
  markAllNotificationsRead,
} from '../../api/notifications/notifications';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useUserId } from '../account/useUserId';
import { usePagedQuery } from '../common/usePagedQuery';
import { useToast } from '../common/useToast';
import { useRefetchOnFocus } from '../community/useRefetchOnFocus';
import { notificationKeys } from './queryKeys';

export function useNotifications() {
  const { backend } = useServices();
  const userId = useUserId();
  const query = usePagedQuery(notificationKeys.list, (cursor) =>
    fetchNotifications(backend, userId, cursor),
  );
  useRefetchOnFocus(query.refetch);
  return query;
}

export function useUnreadCount(): number {
  return useStore(useStores().unreadCount);
}

export function useMarkAllRead() {
  const { backend } = useServices();
  const userId = useUserId();
  const { showError } = useToast();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(backend, userId),
    onError: showError,
  });
}
