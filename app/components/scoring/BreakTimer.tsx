import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { MatchState } from '../../../models/scoring';
import { useColors } from '../../config/theme';
import { useCountdown } from '../../hooks/scoring/useCountdown';
import { Text } from '../common';

const RING_RADIUS = 47.5;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = { cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: 4.5 };

interface BreakTimerProps {
  state: MatchState;
  size: number;
}

export function BreakTimer({ state: { timer, isDecidingSet, currentSet }, size }: BreakTimerProps) {
  const { t } = useTranslation('scoring');
  const colors = useColors();
  const { text, remainingFraction, hasEnded } = useCountdown(timer);
  const nextSetText = isDecidingSet
    ? t('setBreak.untilDecidingSet')
    : t('setBreak.untilSet', { set: currentSet.index });
  const caption = hasEnded ? t('setBreak.over') : nextSetText;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${text} ${caption}`}
      style={[styles.timer, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden style={styles.ring}>
        <Circle {...RING} stroke={colors.border} />
        {!hasEnded && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text variant="number" size={Math.round(size * 0.36)} allowFontScaling={false}>
        {text}
      </Text>
      <Text
        variant={hasEnded ? 'secondaryStrong' : 'secondary'}
        color={hasEnded ? 'accentText' : 'textMuted'}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.caption}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  caption: { maxWidth: '64%', marginTop: -4 },
});
