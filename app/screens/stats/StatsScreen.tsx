import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByPeriod, type Period } from '../../../models/stats';
import { EmptyState, Screen, Skeleton } from '../../components/common';
import { OverviewCards } from '../../components/stats/OverviewCards';
import { RivalryList } from '../../components/stats/RivalryList';
import { RivalryLock } from '../../components/stats/RivalryLock';
import { StatsHeader, type StatsView } from '../../components/stats/StatsHeader';
import { useOpenNewMatch } from '../../hooks/logbook/useOpenNewMatch';
import { useAreMatchesLoaded } from '../../hooks/matches/useAreMatchesLoaded';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { useOwnMatches } from '../../hooks/matches/useOwnMatches';
import { usePass } from '../../hooks/pass/usePass';
import { useToday } from '../../hooks/stats/useToday';

export function StatsScreen() {
  const { t } = useTranslation('stats');
  const [view, setView] = useState<StatsView>('overview');
  const [period, setPeriod] = useState<Period>('all');
  const allMatches = useOwnMatches();
  const isLoaded = useAreMatchesLoaded();
  const { refresh } = useMatchActions();
  const pass = usePass();
  const openNewMatch = useOpenNewMatch();
  const today = useToday();
  const matches = useMemo(
    () => filterByPeriod(allMatches, period, today),
    [allMatches, period, today],
  );

  const isLocked = view === 'rivalry' && !pass.isActive;
  const hasPeriodPicker = !isLocked && allMatches.length > 0;
  const header = (
    <StatsHeader
      view={view}
      period={hasPeriodPicker ? period : null}
      onViewChange={setView}
      onPeriodChange={setPeriod}
    />
  );

  function renderPage() {
    if (isLocked) return <RivalryLock />;
    if (matches.length > 0) return <OverviewCards matches={matches} />;
    if (!isLoaded) return <Skeleton rowCount={3} cardHeight={140} />;
    if (allMatches.length > 0) {
      const action = { label: t('emptyPeriod.action'), onPress: () => setPeriod('all') };
      return <EmptyState icon="calendar-outline" title={t('emptyPeriod.title')} action={action} />;
    }
    const action = { label: t('empty.action'), icon: 'add' as const, onPress: openNewMatch };
    return (
      <EmptyState
        icon="stats-chart"
        title={t('empty.title')}
        message={t('empty.message')}
        action={action}
      />
    );
  }

  const showsRivalries = view === 'rivalry' && !isLocked && matches.length > 0;
  return (
    <Screen header={header} isScrollable={!showsRivalries} onRefresh={refresh}>
      {showsRivalries ? <RivalryList matches={matches} period={period} /> : renderPage()}
    </Screen>
  );
}
