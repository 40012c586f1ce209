import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fonts, radius, useColors, type ColorName } from '../../config/theme';
import { Text } from './Text';

interface SetScoreChipsProps {
  /** A set that is not `finished` highlights no winner. */
  sets: readonly { pointsA: number; pointsB: number; finished?: boolean }[];
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function SetScoreChips({ sets, background = 'surface', style }: SetScoreChipsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.chips, style]}>
      {sets.map(({ pointsA, pointsB, finished = true }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={t('setScore', { index: index + 1, pointsA, pointsB })}
          style={[styles.chip, { backgroundColor: colors[background] }]}
        >
          <Text variant="number" size={16} color="textMuted" style={styles.digits}>
            <Text
              variant="number"
              size={16}
              color={finished && pointsA > pointsB ? 'accentText' : 'textMuted'}
            >
              {pointsA}
            </Text>
            {' – '}
            <Text
              variant="number"
              size={16}
              color={finished && pointsB > pointsA ? 'teamBText' : 'textMuted'}
            >
              {pointsB}
            </Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
  chip: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: radius.pill },
  digits: { fontFamily: fonts.condensed },
});
