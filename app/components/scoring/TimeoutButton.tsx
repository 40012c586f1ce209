import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TIMEOUTS_PER_SET, type Team } from '../../../models/scoring';
import { radius, sizes, useColors } from '../../config/theme';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Icon, Text, Touchable } from '../common';

interface TimeoutButtonProps {
  board: Scoreboard;
  team: Team;
}

/** The team's remaining timeouts. Only the scorer can press it. */
export function TimeoutButton({
  board: { state, names, canPlay, sendCommand },
  team,
}: TimeoutButtonProps) {
  const { t } = useTranslation('scoring');
  const colors = useColors();
  const remainingCount = state.remainingTimeoutCounts[team];
  const label = t('board.timeoutLabel', { team: names[team], remaining: remainingCount });

  const content = (
    <>
      <Icon name="timer-outline" size={18} color={canPlay ? 'text' : 'textMuted'} />
      <Text
        variant="bodyStrong"
        size={15}
        color={canPlay ? 'text' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t('board.timeout')}
      </Text>
      {Array.from({ length: TIMEOUTS_PER_SET }, (_, index) => (
        <View
          key={index}
          style={[
            styles.marker,
            index < remainingCount
              ? { backgroundColor: colors.text, borderColor: colors.text }
              : { borderColor: colors.textMuted },
          ]}
        />
      ))}
    </>
  );

  if (!canPlay)
    return (
      <View accessible role="img" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={label}
      disabled={remainingCount === 0}
      onPress={() => sendCommand({ type: 'callTimeout', team })}
      style={[styles.row, styles.button, { backgroundColor: colors.surface }]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
  },
  button: { minHeight: sizes.touchTarget, borderRadius: radius.medium },
  label: { flexShrink: 1 },
  marker: { width: 8, height: 8, borderWidth: 1, borderRadius: radius.pill },
});
