import { useTranslation } from 'react-i18next';
import { AccountGate } from '../../components/account/AccountGate';
import { Screen } from '../../components/common';
import { MarkAllReadButton } from '../../components/notifications/MarkAllReadButton';
import { NotificationList } from '../../components/notifications/NotificationList';
import { useAccount } from '../../hooks/account/useAccount';
import { useUnreadCount } from '../../hooks/notifications/useNotifications';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const { isSignedIn } = useAccount();
  const hasUnread = useUnreadCount() > 0;
  return (
    <Screen
      title={t('title')}
      isScrollable={!isSignedIn}
      actions={isSignedIn && hasUnread && <MarkAllReadButton />}
    >
      <AccountGate message={t('guest')}>
        <NotificationList />
      </AccountGate>
    </Screen>
  );
}
