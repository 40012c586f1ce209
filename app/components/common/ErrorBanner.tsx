import { useTranslation } from 'react-i18next';
import { useErrorAnnouncement } from '../../hooks/common/useErrorAnnouncement';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: unknown;
  onRetry?(): void;
}

/** Shows a failed action in place, for as long as it stands. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;
  useErrorAnnouncement(message);
  if (message === null) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
