import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { deriveMatchState, getPoints, TEAMS } from '../../../models/scoring';
import { ColorsContext, darkColors, radius, useColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { getTeamNames } from '../../hooks/scoring/teamNames';
import { Button, Overline, Text } from '../common';
import { UploadStatusBadge } from '../matches/UploadStatusBadge';

interface ResumeCardProps {
  match: MatchView;
}

export function ResumeCard({ match }: ResumeCardProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const colors = useColors();
  const { formatAge } = useFormatters();
  const { sets, currentSet } = deriveMatchState(match.log);
  const isScoredElsewhere = match.status === 'live' && !match.isController;
  const teamNames = getTeamNames(match);
  const scoreLabel = `${match.teamAName} ${currentSet.pointsA}–${currentSet.pointsB} ${match.teamBName}`;

  return (
    <View style={[styles.card, { backgroundColor: colors.hero }]}>
      <ColorsContext value={darkColors}>
        <View style={styles.row}>
          <Overline numberOfLines={1} style={styles.fill}>
            {`${t(match.status === 'paused' ? 'resume.paused' : 'resume.live')} · ${t('set', { index: currentSet.index })}`}
          </Overline>
          <Text variant="secondary" color="textMuted">
            {formatAge(match.startedAt)}
          </Text>
        </View>
        <View accessible role="summary" aria-label={scoreLabel}>
          {TEAMS.map((team) => (
            <View key={team} style={styles.row}>
              <View
                style={[
                  styles.stripe,
                  { backgroundColor: team === 'A' ? darkColors.teamA : darkColors.teamBText },
                ]}
              />
              <Text variant="section" numberOfLines={1} style={styles.fill}>
                {teamNames[team]}
              </Text>
              <View style={styles.sets}>
                {sets.slice(0, -1).map((set) => (
                  <Text
                    key={set.index}
                    variant="number"
                    size={18}
                    color="textMuted"
                    align="right"
                    style={styles.setPoints}
                  >
                    {getPoints(set, team)}
                  </Text>
                ))}
              </View>
              <Text variant="number" size={38} align="right" style={styles.points}>
                {getPoints(currentSet, team)}
              </Text>
            </View>
          ))}
        </View>
        <UploadStatusBadge match={match} />
        <Button
          label={t(isScoredElsewhere ? 'resume.follow' : 'resume.action')}
          icon={isScoredElsewhere ? 'eye' : 'play'}
          variant="raised"
          isCompact
          onPress={() => navigation.navigate('LiveMatch', { matchId: match.id })}
        />
      </ColorsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16, borderRadius: radius.large },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  stripe: { width: 5, height: 28, borderRadius: radius.pill },
  sets: { flexDirection: 'row', gap: 4 },
  setPoints: { minWidth: 19 },
  points: { minWidth: 38 },
});
