import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { deriveMatchState } from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import { getTeamNames, shortenName } from '../../hooks/scoring/teamNames';
import { Ball, Icon, Overline, Text } from '../common';

const MAX_HEADLINE_NAME_LENGTH = 16;

const COLORS_BY_WINNER = {
  A: { background: 'teamA', foreground: 'onTeamA' },
  B: { background: 'teamB', foreground: 'onTeamB' },
  none: { background: 'hero', foreground: 'white' },
} as const;

// What a column beside the score holds on the narrowest phone without breaking a word.
const MAX_COLUMN_WORD_LENGTH = 9;
const MAX_COLUMN_NAME_LENGTH = 20;

function fitsBesideScore(name: string): boolean {
  return (
    name.length <= MAX_COLUMN_NAME_LENGTH &&
    name.split(' ').every((word) => word.length <= MAX_COLUMN_WORD_LENGTH)
  );
}

interface ResultHeroProps {
  match: Pick<MatchView, 'log' | 'teamAName' | 'teamBName'>;
}

/** The sets won, in the winner's colour. */
export function ResultHero({ match }: ResultHeroProps) {
  const { t } = useTranslation(['home', 'common']);
  const colors = useColors();
  const { winner, setsWon } = deriveMatchState(match.log);
  const { background, foreground } = COLORS_BY_WINNER[winner ?? 'none'];
  const getHeadline = (maxNameLength: number) =>
    winner
      ? t('summary.winner', { team: shortenName(getTeamNames(match)[winner], maxNameLength) })
      : t('common:result.unfinished');
  const setsScore = `${setsWon.A}–${setsWon.B}`;
  const teamNames = [match.teamAName, match.teamBName];
  const score = (
    <Text variant="number" size={72} color={foreground} align="center" allowFontScaling={false}>
      {setsScore}
    </Text>
  );

  return (
    <View
      accessible
      role="summary"
      aria-label={`${getHeadline(Infinity)}, ${setsScore}`}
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
          {getHeadline(MAX_HEADLINE_NAME_LENGTH)}
        </Overline>
      </View>
      {teamNames.every(fitsBesideScore) ? (
        <View style={styles.score}>
          <Text
            variant="bodyStrong"
            color={foreground}
            align="right"
            maxFontSizeMultiplier={1.1}
            style={styles.team}
          >
            {match.teamAName}
          </Text>
          {score}
          <Text
            variant="bodyStrong"
            color={foreground}
            maxFontSizeMultiplier={1.1}
            style={styles.team}
          >
            {match.teamBName}
          </Text>
        </View>
      ) : (
        <>
          {score}
          {teamNames.map((name, index) => (
            <Text
              key={index}
              variant="heading"
              size={18}
              color={foreground}
              align="center"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {name}
            </Text>
          ))}
        </>
      )}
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
