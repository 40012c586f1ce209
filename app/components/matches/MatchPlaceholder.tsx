import { useTranslation } from 'react-i18next';
import type { MissingMatchStatus } from '../../hooks/matches/useMatch';
import { EmptyState, Skeleton } from '../common';

interface MatchPlaceholderProps {
  status: MissingMatchStatus;
  onRetry(): void;
}

/** Takes the place of a match that `useMatch` cannot supply. */
export function MatchPlaceholder({ status, onRetry }: MatchPlaceholderProps) {
  const { t } = useTranslation(['matches', 'common']);
  if (status === 'loading') return <Skeleton rowCount={2} cardHeight={160} />;
  if (status === 'unavailable')
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    );
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common:loadFailed')}
      message={status === 'offline' ? t('common:errors.offline') : t('common:errors.unknown')}
      action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
