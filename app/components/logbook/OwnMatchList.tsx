import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DEFAULT_FILTERS,
  filterMatches,
  hasActiveFilter,
  type LogbookFilters,
} from '../../../models/logbook/filters';
import { computeOverview } from '../../../models/stats';
import { sizes } from '../../config/theme';
import { useDeleteMatch } from '../../hooks/logbook/useDeleteMatch';
import { useOpenNewMatch } from '../../hooks/logbook/useOpenNewMatch';
import { useAreMatchesLoaded } from '../../hooks/matches/useAreMatchesLoaded';
import { useOwnMatches } from '../../hooks/matches/useOwnMatches';
import { useStatsText } from '../../hooks/stats/useStatsText';
import { useToday } from '../../hooks/stats/useToday';
import { Button, EmptyState, Skeleton, Text } from '../common';
import { FilterBar } from './FilterBar';
import { MatchList, type MatchListRef } from './MatchList';

export function OwnMatchList() {
  const { t } = useTranslation(['logbook', 'common']);
  const { formatRecord } = useStatsText();
  const allMatches = useOwnMatches();
  const isLoaded = useAreMatchesLoaded();
  const deleteMatch = useDeleteMatch();
  const openNewMatch = useOpenNewMatch();
  const today = useToday();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const matches = useMemo(
    () => filterMatches(allMatches, filters, today),
    [allMatches, filters, today],
  );
  const listRef = useRef<MatchListRef>(null);
  useScrollToTop(listRef);

  function changeFilters(nextFilters: LogbookFilters) {
    setFilters(nextFilters);
    listRef.current?.scrollToTop();
  }
  const clearAction = { label: t('filters.clear'), onPress: () => changeFilters(DEFAULT_FILTERS) };

  function renderEmptyState() {
    if (!isLoaded) return <Skeleton rowCount={7} />;
    if (allMatches.length > 0)
      return <EmptyState icon="funnel" title={t('filters.noResults')} action={clearAction} />;
    return (
      <EmptyState
        icon="book"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('newMatch'), icon: 'add', onPress: openNewMatch }}
      />
    );
  }

  return (
    <>
      {allMatches.length > 0 && (
        <FilterBar matches={allMatches} filters={filters} onChange={changeFilters} />
      )}
      {hasActiveFilter(filters) && matches.length > 0 && (
        <View style={styles.summary}>
          <Text variant="secondaryStrong" aria-live="polite" style={styles.record}>
            {formatRecord(computeOverview(matches))}
          </Text>
          <Button variant="text" isCompact {...clearAction} />
        </View>
      )}
      <MatchList
        ref={listRef}
        matches={matches}
        removeLabel={t('common:delete')}
        onRemove={deleteMatch}
        emptyState={renderEmptyState()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.pageMargin,
  },
  record: { flex: 1 },
});
