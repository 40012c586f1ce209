import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MatchView } from '../../../models/matches';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { useMatchStore } from '../../hooks/matches/useMatchStore';
import { Banner } from '../common';
import { ConflictSheet } from './ConflictSheet';
import { RefusalBanner } from './RefusalBanner';

interface SyncBannerProps {
  /** Without a match, the banner reports on the phone's matches as a whole. */
  match?: MatchView;
}

/** Shows the most urgent problem with saving or syncing, or nothing. */
export function SyncBanner({ match }: SyncBannerProps) {
  const { t } = useTranslation('matches');
  const isScreenFocused = useIsFocused();
  const { dismissLostControl, dismissUnreadable } = useMatchActions();
  const storageFailure = useMatchStore((state) => state.storageFailure);
  const unreadableCount = useMatchStore((state) => state.unreadableCount);
  const isOffline = useMatchStore((state) => state.isOffline);

  if (match?.sync.status === 'conflict')
    return <ConflictSheet match={match} conflict={match.sync} isScreenFocused={isScreenFocused} />;
  if (storageFailure) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        title={t(`storage.${storageFailure}.title`)}
        message={t(`storage.${storageFailure}.message`)}
      />
    );
  }
  if (match?.sync.status === 'refused')
    return <RefusalBanner matchId={match.id} reason={match.sync.reason} />;
  if (isOffline) {
    const isFollowing =
      match !== undefined &&
      !match.isController &&
      match.sync.status === 'synced' &&
      match.endedAt === null;
    return (
      <Banner
        icon="cloud-offline-outline"
        title={isFollowing ? t('offline.following') : t('offline.saved')}
      />
    );
  }
  if (match?.hasLostControl && match.endedAt === null) {
    return (
      <Banner
        icon="phone-portrait-outline"
        tone="accent"
        title={t('takenOver')}
        onDismiss={() => dismissLostControl(match.id)}
      />
    );
  }
  if (!match && unreadableCount > 0) {
    return (
      <Banner
        icon="alert-circle-outline"
        title={t('unreadable.title', { count: unreadableCount })}
        message={t('unreadable.message')}
        onDismiss={dismissUnreadable}
      />
    );
  }
  return null;
}
