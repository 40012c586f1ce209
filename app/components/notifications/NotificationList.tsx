import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { EmptyState, PagedList } from '../common';
import { NotificationRow } from './NotificationRow';
import { PushPermissionBanner } from './PushPermissionBanner';

export function NotificationList() {
  const { t } = useTranslation(['notifications', 'community']);
  const navigation = useNavigation();
  const query = useNotifications();
  const openNotification = useOpenNotification('list');
  return (
    <PagedList
      query={query}
      getKey={(notification) => notification.id}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      header={<PushPermissionBanner />}
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{
            label: t('community:search.title'),
            icon: 'search',
            onPress: () => navigation.navigate('FindPlayers'),
          }}
        />
      }
    />
  );
}
