import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Overline, Text } from '../common';

interface MonthHeadingProps {
  monthStart: number;
  matchCount: number;
}

export const MonthHeading = memo(function MonthHeading({
  monthStart,
  matchCount,
}: MonthHeadingProps) {
  const { t } = useTranslation('stats');
  const { formatDate } = useFormatters();
  return (
    <View style={styles.row}>
      <Overline role="heading" size={13}>
        {formatDate(monthStart, { month: 'long', year: 'numeric' })}
      </Overline>
      <Text variant="caption" color="textMuted">
        {t('matchCount', { count: matchCount })}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.pageMargin,
    paddingTop: 20,
    paddingBottom: 4,
  },
});
