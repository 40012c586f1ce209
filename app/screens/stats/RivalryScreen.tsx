import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterByPeriod, getOpponentKey } from '../../../models/stats';
import { EmptyState, Screen } from '../../components/common';
import { MatchList } from '../../components/logbook/MatchList';
import { OverviewCards } from '../../components/stats/OverviewCards';
import { PeriodPicker } from '../../components/stats/PeriodPicker';
import { RivalryLock } from '../../components/stats/RivalryLock';
import { sizes } from '../../config/theme';
import { useDeleteMatch } from '../../hooks/logbook/useDeleteMatch';
import { useOwnMatches } from '../../hooks/matches/useOwnMatches';
import { usePass } from '../../hooks/pass/usePass';
import { useToday } from '../../hooks/stats/useToday';
import type { ScreenProps } from '../../navigation/params';

/** The statistics and matches against one opponent. */
export function RivalryScreen({ route: { params } }: ScreenProps<'Rivalry'>) {
  const { t } = useTranslation(['stats', 'common']);
  const [period, setPeriod] = useState(params.period);
  const ownMatches = useOwnMatches();
  const pass = usePass();
  const deleteMatch = useDeleteMatch();
  const today = useToday();
  const allMatches = useMemo(
    () => ownMatches.filter((match) => getOpponentKey(match) === params.opponentKey),
    [ownMatches, params.opponentKey],
  );
  const matches = useMemo(
    () => filterByPeriod(allMatches, period, today),
    [allMatches, period, today],
  );
  const headerProps = { title: allMatches[0]?.opponent, subtitle: t('rivalry.title') };

  if (!pass.isActive) {
    return (
      <Screen {...headerProps}>
        <RivalryLock />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <PeriodPicker value={period} onChange={setPeriod} />
      {matches.length > 0 && <OverviewCards matches={matches} />}
    </View>
  );
  const emptyTitle = allMatches.length > 0 ? t('emptyPeriod.title') : t('rivalry.empty');
  return (
    <Screen {...headerProps} isScrollable={false}>
      <MatchList
        matches={matches}
        removeLabel={t('common:delete')}
        onRemove={deleteMatch}
        header={header}
        emptyState={<EmptyState icon="calendar-outline" title={emptyTitle} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: 8, paddingHorizontal: sizes.pageMargin } });
