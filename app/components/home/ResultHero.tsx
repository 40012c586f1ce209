import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { deriveMatchState } from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import { Ball, Icon, Overline, Text } from '../common';

const COLORS_BY_WINNER = {
  A: { background: 'teamA', foreground: 'onTeamA' },
  B: { background: 'teamB', foreground: 'onTeamB' },
  none: { background: 'hero', foreground: 'white' },
} as const;

interface ResultHeroProps {
  match: Pick<MatchView, 'log' | 'teamAName' | 'teamBName'>;
}

/** The sets won, in the winner's colour. */
export function ResultHero({ match }: ResultHeroProps) {
  const { t } = useTranslation(['home', 'common']);
  const colors = useColors();
  const { winner, setsWon } = deriveMatchState(match.log);
  const { background, foreground } = COLORS_BY_WINNER[winner ?? 'none'];
  const headline = winner
    ? t('summary.winner', { team: winner === 'A' ? match.teamAName : match.teamBName })
    : t('common:result.unfinished');
  const setsScore = `${setsWon.A}–${setsWon.B}`;

  return (
    <View
      accessible
      role="summary"
      aria-label={`${headline}, ${setsScore}`}
      style={[styles.hero, { backgroundColor: colors[background] }]}
    >
      <View style={styles.watermark}>
        <Ball
          size={220}
          color={background}
          seamColor={foreground}
          seamWidth={2}
          seamOpacity={0.1}
        />
      </View>
      <View style={styles.headline}>
        <Icon name={winner ? 'trophy' : 'pause'} size={15} color={foreground} />
        <Overline
          color={foreground}
          size={13}
          align="center"
          numberOfLines={2}
          style={styles.shrink}
        >
          {headline}
        </Overline>
      </View>
      <View style={styles.score}>
        <Text
          variant="bodyStrong"
          color={foreground}
          align="right"
          numberOfLines={3}
          style={styles.team}
        >
          {match.teamAName}
        </Text>
        <Text variant="number" size={72} color={foreground} allowFontScaling={false}>
          {setsScore}
        </Text>
        <Text variant="bodyStrong" color={foreground} numberOfLines={3} style={styles.team}>
          {match.teamBName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingTop: 16,
    paddingBottom: 12,
    borderRadius: radius.large,
  },
  watermark: { position: 'absolute', top: -48, right: -72 },
  headline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  shrink: { flexShrink: 1 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  team: { flex: 1 },
});
