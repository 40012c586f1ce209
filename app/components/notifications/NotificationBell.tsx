import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../hooks/notifications/useNotifications';
import { IconButton } from '../common';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('bellUnread', { count }) : t('title')}
      hasBadge={count > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
