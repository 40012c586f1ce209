import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchTimer, Team } from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import { useCountdown } from '../../hooks/scoring/useCountdown';
import { Icon, Text } from '../common';
import { TEAM_COLORS } from './teamColors';

interface TimeoutCountdownProps {
  timer: MatchTimer & { team: Team };
  teamName: string;
}

export function TimeoutCountdown({ timer, teamName }: TimeoutCountdownProps) {
  const { t } = useTranslation('scoring');
  const colors = useColors();
  const { text, remainingFraction, hasEnded } = useCountdown(timer);
  if (hasEnded) return null;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${t('board.undoTimeout', { team: teamName })}, ${text}`}
      style={[styles.banner, { backgroundColor: colors.surface }]}
    >
      <Icon name="timer-outline" color={TEAM_COLORS[timer.team].text} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('board.timeout')}</Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {teamName}
        </Text>
      </View>
      <Text variant="number" size={36} maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
      <View
        style={[
          styles.progress,
          {
            right: `${(1 - remainingFraction) * 100}%`,
            backgroundColor: colors[TEAM_COLORS[timer.team].fill],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingTop: 6,
    paddingBottom: 10,
    borderRadius: radius.medium,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 4 },
});
