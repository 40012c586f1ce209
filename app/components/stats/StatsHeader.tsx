import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Period } from '../../../models/stats';
import { sizes } from '../../config/theme';
import { SegmentedControl, Text } from '../common';
import { PeriodPicker } from './PeriodPicker';

const VIEWS = ['overview', 'rivalry'] as const;
export type StatsView = (typeof VIEWS)[number];

interface StatsHeaderProps {
  view: StatsView;
  /** Null hides the picker. */
  period: Period | null;
  onViewChange(view: StatsView): void;
  onPeriodChange(period: Period): void;
}

export function StatsHeader({ view, period, onViewChange, onPeriodChange }: StatsHeaderProps) {
  const { t } = useTranslation('stats');
  const options = VIEWS.map((value) => ({ value, label: t(`view.${value}`) }));
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {t('title')}
        </Text>
        <SegmentedControl
          label={t('view.label')}
          options={options}
          value={view}
          onChange={onViewChange}
          style={styles.views}
        />
      </View>
      {period && <PeriodPicker value={period} onChange={onPeriodChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: sizes.pageMargin, paddingTop: 8, paddingBottom: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  title: { flexGrow: 3 },
  views: { flexGrow: 1, flexBasis: 168 },
});
