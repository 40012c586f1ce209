import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  answerLeagueRequestCallable,
  joinLeagueCallable,
  type LeagueRequest,
} from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useLeagueRequests } from '../../hooks/leagues/leagueQueries';
import { useLeagueAction, useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import { useRequestText } from '../../hooks/leagues/useRequestText';
import { useRequestPushPermission } from '../../hooks/notifications/useRequestPushPermission';
import { Card, Overline, Text } from '../common';
import { AnswerButtons } from './AnswerButtons';
import { TeamNameSheet } from './TeamNameSheet';

interface RequestCardsProps {
  /** Without it, the requests of all leagues are shown. */
  leagueId?: string;
}

/** One card for each invitation, join request or challenge that awaits the user's answer. */
export function RequestCards({ leagueId }: RequestCardsProps) {
  const { userId } = useAccount();
  const { data: requests = [] } = useLeagueRequests();
  return requests
    .filter(
      (request) => request.recipientId === userId && (!leagueId || request.leagueId === leagueId),
    )
    .map((request) => <RequestCard key={request.id} request={request} />);
}

function RequestCard({ request }: { request: LeagueRequest }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const requestPushPermission = useRequestPushPermission();
  const { title, subtitle } = useRequestText(request);
  const [isNaming, setIsNaming] = useState(false);
  const answer = useLeagueAction(answerLeagueRequestCallable);
  const join = useLeagueMutation(joinLeagueCallable, {
    onSuccess: ({ leagueId }) => {
      setIsNaming(false);
      navigation.navigate('LeagueDetail', { leagueId });
      requestPushPermission();
    },
  });
  const pendingAnswer = answer.isPending ? answer.variables.answer : null;

  function acceptRequest() {
    if (request.type === 'invitation') setIsNaming(true);
    else answer.mutate({ requestId: request.id, answer: 'accept' });
  }

  return (
    <Card background="accentSurface" style={styles.card}>
      <Overline role="heading">{t(`request.${request.type}`)}</Overline>
      <View>
        <Text variant="section" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <AnswerButtons
        refusal={{
          label: t('request.decline'),
          isLoading: pendingAnswer === 'decline',
          onPress: () => answer.mutate({ requestId: request.id, answer: 'decline' }),
        }}
        acceptance={{
          label: t('request.accept'),
          isLoading: pendingAnswer === 'accept',
          onPress: acceptRequest,
        }}
      />
      <TeamNameSheet
        isVisible={isNaming}
        title={title}
        submitLabel={t('join.submit')}
        submission={join}
        onSubmit={(teamName) =>
          join.mutate({ by: 'invitation', leagueId: request.leagueId, teamName })
        }
        onClose={() => setIsNaming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, padding: 12 } });
