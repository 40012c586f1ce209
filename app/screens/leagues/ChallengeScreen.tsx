import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  challengeTermsSchema,
  sendLeagueRequestCallable,
  type ChallengeTerms,
  type RankedMember,
} from '../../../models/leagues';
import { Text } from '../../components/common';
import { ChallengeStakes } from '../../components/leagues/ChallengeStakes';
import { FormatField } from '../../components/leagues/FormatField';
import { FormScreen } from '../../components/leagues/FormScreen';
import { createInitialSchedule, ScheduleFields } from '../../components/leagues/ScheduleFields';
import { SubjectPlaceholder } from '../../components/leagues/SubjectContent';
import { useToast } from '../../hooks/common/useToast';
import { useRankedMember } from '../../hooks/leagues/leagueQueries';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import type { ScreenProps } from '../../navigation/params';

export function ChallengeScreen({ route }: ScreenProps<'Challenge'>) {
  const query = useRankedMember(route.params.userId);
  return query.data ? (
    <ChallengeForm opponent={query.data} />
  ) : (
    <SubjectPlaceholder kind="opponent" query={query} />
  );
}

function ChallengeForm({ opponent }: { opponent: RankedMember }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { showMessage } = useToast();
  const form = useForm<ChallengeTerms>({
    resolver: zodResolver(challengeTermsSchema),
    defaultValues: { ...createInitialSchedule(), format: 'bo3' },
  });
  const challenge = useLeagueMutation(sendLeagueRequestCallable, {
    onSuccess: () => {
      navigation.dispatch(StackActions.popTo('WorldRanking'));
      showMessage(t('challenge.sent'));
    },
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('request.challenge')}
        submitLabel={t('challenge.submit')}
        isDirty={form.formState.isDirty}
        submission={challenge}
        onSubmit={form.handleSubmit((terms) =>
          challenge.mutate({ type: 'challenge', recipientId: opponent.userId, terms }),
        )}
      >
        <ChallengeStakes opponent={opponent} />
        <FormatField />
        <ScheduleFields />
        <Text variant="secondary" color="textMuted">
          {t('challenge.note')}
        </Text>
      </FormScreen>
    </FormProvider>
  );
}
