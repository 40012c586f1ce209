import { useTranslation } from 'react-i18next';
import { useMarkAllRead } from '../../hooks/notifications/useNotifications';
import { IconButton } from '../common';

export function MarkAllReadButton() {
  const { t } = useTranslation('notifications');
  const { mutate, isPending } = useMarkAllRead();
  return (
    <IconButton
      icon="checkmark-done"
      label={t('markAllRead')}
      disabled={isPending}
      onPress={mutate}
    />
  );
}
