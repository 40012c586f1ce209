import { useTranslation } from 'react-i18next';
import { usePushPermission, useRegisterPush } from '../../hooks/notifications/usePushPermission';
import { Banner, PermissionBanner } from '../common';

export function PushPermissionBanner() {
  const { t } = useTranslation('notifications');
  const permission = usePushPermission();
  const registerPush = useRegisterPush();
  if (permission === 'denied') {
    return (
      <PermissionBanner
        icon="notifications-off-outline"
        title={t('permission.deniedTitle')}
        message={t('permission.deniedMessage')}
      />
    );
  }
  if (permission !== 'undetermined') return null;
  return (
    <Banner
      tone="accent"
      icon="notifications-outline"
      title={t('permission.askTitle')}
      action={{ label: t('permission.askAction'), onPress: registerPush }}
    />
  );
}
