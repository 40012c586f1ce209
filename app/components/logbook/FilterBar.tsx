import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { LogbookFilters } from '../../../models/logbook/filters';
import { PERIODS, type StatsMatch } from '../../../models/stats';
import { sizes } from '../../config/theme';
import { FilterChip } from './FilterChip';
import { OpponentFilter } from './OpponentFilter';

const RESULTS = ['all', 'win', 'loss', 'unfinished'] as const;

interface FilterBarProps {
  /** Unfiltered; the source of the opponents. */
  matches: readonly StatsMatch[];
  filters: LogbookFilters;
  onChange(filters: LogbookFilters): void;
}

export function FilterBar({ matches, filters, onChange }: FilterBarProps) {
  const { t } = useTranslation(['logbook', 'stats', 'common']);
  const resultOptions = RESULTS.map((value) => ({
    value,
    label: value === 'all' ? t('filters.allResults') : t(`common:result.${value}`),
  }));
  const periodOptions = PERIODS.map((value) => ({ value, label: t(`stats:period.long.${value}`) }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        title={t('filters.result')}
        options={resultOptions}
        value={filters.result}
        onChange={(result) => onChange({ ...filters, result })}
      />
      <OpponentFilter
        matches={matches}
        opponentKey={filters.opponentKey}
        onChange={(opponentKey) => onChange({ ...filters, opponentKey })}
      />
      <FilterChip
        title={t('stats:period.label')}
        options={periodOptions}
        value={filters.period}
        onChange={(period) => onChange({ ...filters, period })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: sizes.pageMargin },
});
