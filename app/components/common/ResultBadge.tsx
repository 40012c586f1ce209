import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const RESULT_COLORS = {
  win: { background: 'successSurface', foreground: 'success' },
  loss: { background: 'dangerSurface', foreground: 'danger' },
  unfinished: { background: 'surface', foreground: 'textMuted' },
} as const;

interface ResultBadgeProps {
  result: keyof typeof RESULT_COLORS;
}

export function ResultBadge({ result }: ResultBadgeProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { background, foreground } = RESULT_COLORS[result];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`result.${result}`)}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {result === 'unfinished' ? (
        <Icon name="pause" size={14} color={foreground} />
      ) : (
        <Text variant="secondaryStrong" color={foreground} allowFontScaling={false}>
          {t(`resultLetter.${result}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
});
