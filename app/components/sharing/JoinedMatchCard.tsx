import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { getPoints, getSetWinner, TEAMS, type Team } from '../../../models/scoring';
import { isMatchOver } from '../../../models/sharing/participants';
import { radius, useColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useLeaveMatch } from '../../hooks/sharing/useLeaveMatch';
import { Card, IconButton, Overline, Text, Touchable } from '../common';

interface JoinedMatchCardProps {
  match: MatchView;
}

/** Shows the current set's points while the match runs, and the sets won afterwards. */
export function JoinedMatchCard({ match }: JoinedMatchCardProps) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const colors = useColors();
  const { formatDay } = useFormatters();
  const leaveMatch = useLeaveMatch();
  const isOver = isMatchOver(match);
  const currentSet = isOver ? undefined : match.sets.at(-1);
  const teamNames = { A: match.teamAName, B: match.teamBName };
  const countSetsWon = (team: Team) =>
    match.sets.filter((set) => getSetWinner(set) === team).length;
  const getScore = (team: Team) => (currentSet ? getPoints(currentSet, team) : countSetsWon(team));
  const statusText = [
    t(`joined.${match.status}`),
    currentSet ? t('joined.set', { index: currentSet.index }) : formatDay(match.startedAt),
    ...(isOver ? [] : [t(`role.${match.role}`)]),
  ].join(' · ');
  const teamsText = `${teamNames.A} ${getScore('A')}–${getScore('B')} ${teamNames.B}`;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${teamsText}, ${statusText}`}
        onPress={() => navigation.navigate('LiveMatch', { matchId: match.id })}
        style={styles.content}
      >
        <Overline
          color={match.status === 'live' ? 'success' : 'textMuted'}
          numberOfLines={1}
          style={styles.status}
        >
          {statusText}
        </Overline>
        {TEAMS.map((team) => (
          <View key={team} style={styles.teamRow}>
            <View
              style={[
                styles.stripe,
                { backgroundColor: team === 'A' ? colors.teamA : colors.teamBText },
              ]}
            />
            <Text variant="bodyStrong" numberOfLines={1} style={styles.teamName}>
              {teamNames[team]}
            </Text>
            {currentSet && currentSet.index > 1 && (
              <Text variant="number" size={18} color="textMuted">
                {countSetsWon(team)}
              </Text>
            )}
            <Text variant="number" size={26} align="right" style={styles.score}>
              {getScore(team)}
            </Text>
          </View>
        ))}
      </Touchable>
      <IconButton
        icon="close"
        color="textMuted"
        background={null}
        label={`${t('leave.action')}, ${teamNames.A} – ${teamNames.B}`}
        onPress={() => leaveMatch(match.id)}
        style={styles.leave}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { padding: 16, paddingTop: 14, paddingBottom: 12 },
  status: { marginRight: 32, marginBottom: 10 },
  teamRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stripe: { width: 4, height: 20, borderRadius: radius.pill },
  teamName: { flex: 1 },
  score: { minWidth: 32 },
  leave: { position: 'absolute', top: 0, right: 2 },
});
