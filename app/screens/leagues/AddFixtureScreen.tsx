import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  fixtureDraftSchema,
  saveFixtureCallable,
  type FixtureDraft,
} from '../../../models/leagues';
import { ListGroup, QueryContent, Skeleton, Text } from '../../components/common';
import { FormScreen } from '../../components/leagues/FormScreen';
import { createInitialSchedule, ScheduleFields } from '../../components/leagues/ScheduleFields';
import { SelectRow } from '../../components/leagues/SelectRow';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../hooks/common/useToast';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import { useTeams } from '../../hooks/leagues/useTeams';
import type { ScreenProps } from '../../navigation/params';

export function AddFixtureScreen({ navigation, route }: ScreenProps<'AddFixture'>) {
  const { t } = useTranslation('leagues');
  const { leagueId } = route.params;
  const { createId } = useServices();
  const { showMessage } = useToast();
  const teams = useTeams(leagueId);
  const [fixtureId] = useState(() => createId());
  const form = useForm<FixtureDraft>({
    resolver: zodResolver(fixtureDraftSchema),
    defaultValues: { ...createInitialSchedule(), homeId: '', awayId: '' },
  });
  const { field: home } = useController({
    control: form.control,
    name: 'homeId',
    rules: { deps: ['awayId'] },
  });
  const { field: away } = useController({ control: form.control, name: 'awayId' });
  const { errors, isDirty } = form.formState;
  const save = useLeagueMutation(saveFixtureCallable, {
    onSuccess: () => {
      navigation.goBack();
      showMessage(t('fixture.saved'));
    },
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('fixtures.add')}
        submitLabel={t('fixtures.add')}
        isDirty={isDirty}
        submission={save}
        onSubmit={form.handleSubmit((draft) => save.mutate({ leagueId, fixtureId, draft }))}
      >
        <QueryContent query={teams} skeleton={<Skeleton rowCount={2} />}>
          {(members) => {
            const shared = {
              options: members.map(({ userId, teamName }) => ({ value: userId, label: teamName })),
              placeholder: t('schedule.chooseTeam'),
            };
            return (
              <ListGroup>
                <SelectRow
                  {...shared}
                  icon="home-outline"
                  title={t('schedule.homeTeam')}
                  value={home.value}
                  onChange={home.onChange}
                />
                <SelectRow
                  {...shared}
                  icon="bus-outline"
                  title={t('schedule.awayTeam')}
                  value={away.value}
                  onChange={away.onChange}
                />
              </ListGroup>
            );
          }}
        </QueryContent>
        {(errors.homeId ?? errors.awayId) && (
          <Text variant="secondary" color="danger" role="alert">
            {t('errors.fixture-same-team')}
          </Text>
        )}
        <ScheduleFields />
      </FormScreen>
    </FormProvider>
  );
}
