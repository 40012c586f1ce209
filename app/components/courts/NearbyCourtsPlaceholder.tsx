import { useTranslation } from 'react-i18next';
import type { CourtExplorer } from '../../hooks/courts/useCourtExplorer';
import { Banner, EmptyState, PermissionBanner, QueryContent } from '../common';
import { EmptyCourtList } from './EmptyCourtList';

interface NearbyCourtsPlaceholderProps {
  explorer: CourtExplorer;
  onAddCourt?(): void;
}

/** Says why the nearby list has no rows. */
export function NearbyCourtsPlaceholder({ explorer, onAddCourt }: NearbyCourtsPlaceholderProps) {
  const { t } = useTranslation(['courts', 'common']);
  const { area, positionStatus, nearbyCourts, searchAroundUser } = explorer;

  if (!area && (positionStatus === 'denied' || positionStatus === 'failed')) {
    return (
      <>
        {positionStatus === 'denied' ? (
          <PermissionBanner icon="navigate-outline" title={t('location.denied')} />
        ) : (
          <Banner
            icon="navigate-outline"
            title={t('location.failed')}
            action={{ label: t('common:retry'), onPress: searchAroundUser }}
          />
        )}
        <EmptyState icon="search" title={t('noArea.title')} message={t('noArea.message')} />
      </>
    );
  }
  return (
    <QueryContent query={nearbyCourts}>
      {() => (
        <EmptyCourtList
          icon="location"
          title={t('noCourts.title')}
          message={t('noCourts.message')}
          action={onAddCourt && { label: t('add.title'), icon: 'add', onPress: onAddCourt }}
        />
      )}
    </QueryContent>
  );
}
