import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { awaitsAnswerFrom, isReported, type ReportedFixture } from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useOpenFixtures } from '../../hooks/leagues/leagueQueries';
import { formatSetsWon, joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { useResultAnswers } from '../../hooks/leagues/useResultAnswers';
import { Card, Overline, Text } from '../common';
import { AnswerButtons } from './AnswerButtons';

interface ConfirmResultCardsProps {
  /** Without it, the results of all leagues are shown, each with its league's name. */
  leagueId?: string;
}

/** One card for each result that awaits the user's answer. */
export function ConfirmResultCards({ leagueId }: ConfirmResultCardsProps) {
  const { userId } = useAccount();
  const fixtures = useOpenFixtures();
  return fixtures
    .filter(isReported)
    .filter(
      (fixture) =>
        awaitsAnswerFrom(fixture, userId) && (!leagueId || fixture.leagueId === leagueId),
    )
    .map((fixture) => (
      <ConfirmResultCard key={fixture.result.id} fixture={fixture} hasLeagueName={!leagueId} />
    ));
}

function ConfirmResultCard({
  fixture,
  hasLeagueName,
}: {
  fixture: ReportedFixture;
  hasLeagueName: boolean;
}) {
  const { t } = useTranslation('leagues');
  const { formatDeadline, formatLeagueName, formatScore } = useLeagueText();
  const { pendingAnswer, confirmResult, disputeResult } = useResultAnswers(fixture);
  const { result } = fixture;

  return (
    <Card background="accentSurface" style={styles.card}>
      <Overline role="heading" numberOfLines={2}>
        {joinDetails(t('answer.title'), hasLeagueName && formatLeagueName(fixture))}
      </Overline>
      <View style={styles.score}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.team}>
          {fixture.homeName}
        </Text>
        <Text variant="number" size={32}>
          {formatSetsWon(result.sets)}
        </Text>
        <Text variant="bodyStrong" align="right" numberOfLines={2} style={styles.team}>
          {fixture.awayName}
        </Text>
      </View>
      <Text variant="secondary" color="textMuted" align="center">
        {joinDetails(formatScore(result), formatDeadline(result))}
      </Text>
      <AnswerButtons
        refusal={{
          label: t('answer.dispute.action'),
          isLoading: pendingAnswer === 'dispute',
          onPress: disputeResult,
        }}
        acceptance={{
          label: t('answer.confirm.action'),
          isLoading: pendingAnswer === 'confirm',
          onPress: confirmResult,
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  team: { flex: 1, minWidth: 0 },
});
