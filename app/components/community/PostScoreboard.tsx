import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PostedMatch } from '../../../models/community';
import { getSetWinner, type Team } from '../../../models/scoring';
import { ColorsContext, darkColors, radius, useColors } from '../../config/theme';
import { Ball, Card, Icon, Overline, SetScoreChips, Text, Touchable } from '../common';

interface PostScoreboardProps {
  match: PostedMatch;
  isLive: boolean;
  onPress?(): void;
}

function countSetWins({ sets }: PostedMatch, team: Team): number {
  return sets.filter((set) => getSetWinner(set) === team).length;
}

export function PostScoreboard({ match, isLive, onPress }: PostScoreboardProps) {
  const { t } = useTranslation(['community', 'common']);
  const currentSet = isLive ? match.sets.at(-1) : undefined;
  const scoreA = currentSet?.pointsA ?? countSetWins(match, 'A');
  const scoreB = currentSet?.pointsB ?? countSetWins(match, 'B');
  const listedSets = currentSet ? match.sets.slice(0, -1) : match.sets;
  const result = match.winner === null ? 'unfinished' : match.winner === 'A' ? 'win' : 'loss';
  const statusText = currentSet
    ? t('post.liveSet', { index: currentSet.index })
    : t(`common:result.${result}`);
  const isWin = result === 'win';

  const scoreboard = (
    <Card background={isLive ? 'hero' : isWin ? 'accentSurface' : 'surface'} style={styles.card}>
      <ColorsContext value={isLive ? darkColors : null}>
        {isWin && (
          <View style={styles.watermark}>
            <Ball
              size={190}
              color="accentSurface"
              seamColor="accent"
              seamWidth={2}
              seamOpacity={0.22}
            />
          </View>
        )}
        <View style={styles.status}>
          {isLive && <Icon name="ellipse" size={10} color="success" />}
          {isWin && <Icon name="trophy" size={14} color="accentText" />}
          <Overline color={isLive || isWin ? 'accentText' : 'textMuted'} style={styles.fill}>
            {statusText}
          </Overline>
          {isLive && <Icon name="play" size={14} />}
          {isLive && <Text variant="secondaryStrong">{t('post.watch')}</Text>}
        </View>
        <View>
          <TeamLine team="A" name={match.teamAName} score={scoreA} hasLost={match.winner === 'B'} />
          <TeamLine team="B" name={match.teamBName} score={scoreB} hasLost={match.winner === 'A'} />
        </View>
        {listedSets.length > 0 && (
          <SetScoreChips
            sets={listedSets}
            background={isLive ? 'raised' : 'background'}
            style={styles.chips}
          />
        )}
      </ColorsContext>
    </Card>
  );

  if (!onPress) return scoreboard;
  const scoreText = `${statusText}, ${match.teamAName} ${scoreA}, ${match.teamBName} ${scoreB}`;
  return (
    <Touchable
      aria-label={isLive ? `${scoreText}, ${t('post.watch')}` : scoreText}
      onPress={onPress}
    >
      {scoreboard}
    </Touchable>
  );
}

interface TeamLineProps {
  team: Team;
  name: string;
  score: number;
  hasLost: boolean;
}

function TeamLine({ team, name, score, hasLost }: TeamLineProps) {
  const colors = useColors();
  const color = hasLost ? 'textMuted' : 'text';
  return (
    <View style={styles.team}>
      <View
        style={[
          styles.teamMark,
          { backgroundColor: team === 'A' ? colors.teamA : colors.teamBText },
        ]}
      />
      <Text variant="section" color={color} numberOfLines={2} style={styles.fill}>
        {name}
      </Text>
      <Text variant="number" size={34} color={color}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, borderRadius: radius.large, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -40, right: -36 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  chips: { justifyContent: 'flex-start', marginLeft: -4, marginRight: -12 },
  team: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
  teamMark: { width: 5, height: 26, borderRadius: radius.pill },
});
