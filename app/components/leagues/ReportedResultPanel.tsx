import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  awaitsAnswerFrom,
  findSide,
  getOtherSide,
  getTeamName,
  type ReportedFixture,
} from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { useResultAnswers } from '../../hooks/leagues/useResultAnswers';
import { Button, Card, Text } from '../common';
import { AnswerButtons } from './AnswerButtons';

interface ReportedResultPanelProps {
  fixture: ReportedFixture;
}

/** Says who must answer a reported result, with the answers that the user may give. */
export function ReportedResultPanel({ fixture }: ReportedResultPanelProps) {
  const { t } = useTranslation('leagues');
  const { userId } = useAccount();
  const { formatDeadline } = useLeagueText();
  const { pendingAnswer, confirmResult, disputeResult, withdrawResult } = useResultAnswers(fixture);
  const { reporterSide } = fixture.result;
  const mustAnswer = awaitsAnswerFrom(fixture, userId);

  return (
    <Card background="accentSurface">
      <View>
        <Text variant="bodyStrong">
          {mustAnswer
            ? t('answer.title')
            : t('answer.waitingFor', { team: getTeamName(fixture, getOtherSide(reporterSide)) })}
        </Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails(
            t('answer.reportedBy', { team: getTeamName(fixture, reporterSide) }),
            formatDeadline(fixture.result),
          )}
        </Text>
      </View>
      {mustAnswer && (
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
      )}
      {findSide(fixture, userId) === reporterSide && (
        <Button
          variant="raised"
          isCompact
          label={t('answer.withdraw.action')}
          isLoading={pendingAnswer !== null}
          onPress={withdrawResult}
        />
      )}
    </Card>
  );
}
