import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  addCalendarDays,
  countRoundRobin,
  generateRoundRobinCallable,
  MAX_INTERVAL_DAYS,
  roundRobinOptionsSchema,
  type League,
  type RoundRobinOptions,
} from '../../../models/leagues';
import { Banner, ListGroup, Overline, Text } from '../../components/common';
import { ChoiceField } from '../../components/leagues/ChoiceField';
import { DateTimeRow, formatPickerDate } from '../../components/leagues/DateTimeRow';
import { FormScreen } from '../../components/leagues/FormScreen';
import { HeroCard } from '../../components/leagues/HeroCard';
import { StepperRow } from '../../components/leagues/StepperRow';
import { SubjectPlaceholder } from '../../components/leagues/SubjectContent';
import { useToast } from '../../hooks/common/useToast';
import { useLeague } from '../../hooks/leagues/leagueQueries';
import { BULK_WRITE_TIMEOUT_MS, useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import type { ScreenProps } from '../../navigation/params';

const DEFAULT_INTERVAL_DAYS = 7;

export function RoundRobinScreen({ route }: ScreenProps<'RoundRobin'>) {
  const query = useLeague(route.params.leagueId);
  return query.data ? (
    <RoundRobinForm league={query.data} />
  ) : (
    <SubjectPlaceholder kind="league" query={query} />
  );
}

function RoundRobinForm({ league }: { league: League }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { showMessage } = useToast();
  const { formatDueDate } = useLeagueText();
  const { control, handleSubmit, formState } = useForm<RoundRobinOptions>({
    resolver: zodResolver(roundRobinOptionsSchema),
    defaultValues: {
      legCount: 1,
      startDate: formatPickerDate(new Date()),
      intervalDays: DEFAULT_INTERVAL_DAYS,
    },
  });
  const { field: legCount } = useController({ control, name: 'legCount' });
  const { field: startDate } = useController({ control, name: 'startDate' });
  const { field: intervalDays } = useController({ control, name: 'intervalDays' });
  const generation = useLeagueMutation(generateRoundRobinCallable, {
    timeoutMs: BULK_WRITE_TIMEOUT_MS,
    onSuccess: () => {
      navigation.goBack();
      showMessage(t('roundRobin.done'));
    },
  });

  const teamCount = league.memberIds.length;
  const { roundCount, fixtureCount } = countRoundRobin(teamCount, legCount.value);
  const lastDate = addCalendarDays(startDate.value, (roundCount - 1) * intervalDays.value);

  return (
    <FormScreen
      title={t('roundRobin.title')}
      submitLabel={t('roundRobin.submit')}
      isDirty={formState.isDirty}
      submission={generation}
      onSubmit={handleSubmit((options) => generation.mutate({ leagueId: league.id, options }))}
    >
      <HeroCard>
        <Overline>{t('teamCount', { count: teamCount })}</Overline>
        <Text variant="title" size={30}>
          {joinDetails(
            t('roundRobin.roundCount', { count: roundCount }),
            t('roundRobin.fixtureCount', { count: fixtureCount }),
          )}
        </Text>
        <Text color="textMuted">
          {joinDetails(
            t('roundRobin.lastRound', { date: formatDueDate(lastDate) }),
            teamCount % 2 === 1 && t('roundRobin.bye'),
          )}
        </Text>
      </HeroCard>
      {league.roundCount > 0 && (
        <Banner tone="accent" icon="information-circle-outline" title={t('roundRobin.replaces')} />
      )}
      <ChoiceField
        label={t('roundRobin.legs')}
        options={[
          { value: 1, label: t('roundRobin.single') },
          { value: 2, label: t('roundRobin.double') },
        ]}
        value={legCount.value}
        onChange={legCount.onChange}
      />
      <ListGroup footnote={formState.errors.startDate && t('schedule.dateInvalid')}>
        <DateTimeRow
          mode="date"
          title={t('roundRobin.startDate')}
          value={startDate.value}
          valueLabel={formatDueDate(startDate.value)}
          onChange={startDate.onChange}
        />
        <StepperRow
          title={t('roundRobin.interval')}
          value={intervalDays.value}
          min={1}
          max={MAX_INTERVAL_DAYS}
          onChange={intervalDays.onChange}
        />
      </ListGroup>
    </FormScreen>
  );
}
