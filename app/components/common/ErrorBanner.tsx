import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: unknown;
  onRetry?(): void;
}

/** Shows a failed action in place, where a toast would be hidden behind a sheet. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
