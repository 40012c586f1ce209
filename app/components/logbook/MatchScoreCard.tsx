import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchView } from '../../../models/matches';
import { summarizeLog } from '../../../models/stats';
import { ColorsContext, darkColors, radius, useColors } from '../../config/theme';
import { useScoreDescription } from '../../hooks/logbook/useScoreDescription';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { Button, Overline, Text } from '../common';
import { ScoreTable } from './ScoreTable';

interface MatchScoreCardProps {
  match: MatchView;
}

export function MatchScoreCard({ match }: MatchScoreCardProps) {
  const { t } = useTranslation(['logbook', 'common']);
  const navigation = useNavigation();
  const colors = useColors();
  const { applyCommand } = useMatchActions();
  const description = useScoreDescription(match);
  const { result } = summarizeLog(match.log);
  const hasOwnResult = match.role === 'owner' && result !== 'unfinished';

  function resumeMatch() {
    if (match.isController && match.status !== 'live')
      applyCommand(match.id, { type: 'resumeMatch' });
    navigation.navigate('LiveMatch', { matchId: match.id });
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.hero }]}>
      <ColorsContext value={darkColors}>
        <View accessible role="summary" aria-label={description} style={styles.score}>
          <View style={styles.heading}>
            <Overline size={13} style={styles.status}>
              {hasOwnResult ? t(`common:result.${result}`) : t(`detail.status.${match.status}`)}
            </Overline>
            <Text variant="secondary" color="textMuted">
              {t(`detail.format.${match.format}`)}
            </Text>
          </View>
          <ScoreTable match={match} />
        </View>
        {result === 'unfinished' && match.canScore && (
          <Button label={t('detail.resume')} icon="play" onPress={resumeMatch} />
        )}
      </ColorsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderRadius: radius.large },
  score: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  status: { flex: 1 },
});
