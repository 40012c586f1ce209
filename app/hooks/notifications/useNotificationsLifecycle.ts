import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { AppNotification } from '../../../models/notifications';
import { getErrorReason } from '../../api/apiError';
import { watchUnreadNotifications } from '../../api/notifications/notifications';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../account/useAccount';
import { useLanguage } from '../common/useLanguage';
import { useToast } from '../common/useToast';
import { notificationKeys } from './queryKeys';
import { useOpenNotification } from './useOpenNotification';
import { usePushPermission, useRegisterPush } from './usePushPermission';

/** Offline, the next check delivers what this one missed. Sign-out ends the listener's access. */
const EXPECTED_REASONS = ['offline', 'forbidden'];

/** Keeps the unread count current, raises alerts and opens the ones that the user taps. */
export function useNotificationsLifecycle(): void {
  const { backend, push, notificationDelivery } = useServices();
  const { unreadCount } = useStores();
  const { userId } = useAccount();
  const { language } = useLanguage();
  const queryClient = useQueryClient();
  const permission = usePushPermission();
  const registerPush = useRegisterPush();
  const openNotification = useOpenNotification('alert');
  const { showError } = useToast();

  const reportError = useEffectEvent((error: unknown) => {
    if (!EXPECTED_REASONS.includes(getErrorReason(error))) showError(error);
  });

  useEffect(() => {
    const change = userId
      ? notificationDelivery.start(userId, language)
      : notificationDelivery.stop();
    change.catch(reportError);
  }, [notificationDelivery, userId, language]);

  // Registers again after a sign-in, a grant in the system's settings, or a change of language.
  useEffect(() => {
    if (userId && permission === 'granted') registerPush();
  }, [registerPush, userId, permission, language]);

  useEffect(() => {
    if (!userId) return;
    const handleUnread = (unread: AppNotification[]) => {
      unreadCount.setState(unread.length);
      void queryClient.invalidateQueries({ queryKey: notificationKeys.list });
      notificationDelivery.deliver(userId, unread).catch(reportError);
    };
    const stopWatching = watchUnreadNotifications(backend, userId, handleUnread, reportError);
    return () => {
      stopWatching();
      unreadCount.setState(0);
    };
  }, [backend, notificationDelivery, queryClient, unreadCount, userId]);

  useEffect(
    () =>
      push.onReceive((notification) => {
        if (notification.userId === userId) openNotification(notification);
      }),
    [push, userId, openNotification],
  );
}
