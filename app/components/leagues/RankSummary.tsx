import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RankedMember } from '../../../models/leagues';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Text } from '../common';

interface RankSummaryProps {
  /** Undefined until it has loaded. */
  member: RankedMember | undefined;
}

export function RankSummary({ member }: RankSummaryProps) {
  const { t } = useTranslation('leagues');
  const { formatNumber } = useFormatters();
  const figures = [
    { label: t('world.rank'), value: member && `#${formatNumber(member.rank)}` },
    { label: t('world.rating'), value: member?.rating },
    {
      label: t('world.record'),
      value: member && `${member.record.winCount}–${member.record.lossCount}`,
    },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }, index) => (
        <View key={label} accessible style={styles.figure}>
          <Text
            variant="number"
            size={36}
            color={index === 0 ? 'accentText' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {value ?? '–'}
          </Text>
          <Text variant="secondary" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  figure: { flexGrow: 1, flexShrink: 1 },
});
