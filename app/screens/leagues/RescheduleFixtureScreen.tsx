import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  fixtureDraftSchema,
  getFixtureKey,
  saveFixtureCallable,
  type Fixture,
  type FixtureDraft,
} from '../../../models/leagues';
import { FormScreen } from '../../components/leagues/FormScreen';
import { ScheduleFields } from '../../components/leagues/ScheduleFields';
import { SubjectPlaceholder } from '../../components/leagues/SubjectContent';
import { useFixture } from '../../hooks/leagues/leagueQueries';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import type { ScreenProps } from '../../navigation/params';

export function RescheduleFixtureScreen({ route }: ScreenProps<'RescheduleFixture'>) {
  const query = useFixture(route.params);
  return query.data ? (
    <RescheduleForm fixture={query.data} />
  ) : (
    <SubjectPlaceholder kind="fixture" query={query} />
  );
}

function RescheduleForm({ fixture }: { fixture: Fixture }) {
  const { t } = useTranslation(['leagues', 'common']);
  const navigation = useNavigation();
  const { homeId, awayId, dueDate, dueTime, venue } = fixture;
  const form = useForm<FixtureDraft>({
    resolver: zodResolver(fixtureDraftSchema),
    defaultValues: { homeId, awayId, dueDate, dueTime, venue },
  });
  const save = useLeagueMutation(saveFixtureCallable, { onSuccess: () => navigation.goBack() });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('fixture.reschedule')}
        subtitle={t('fixture.teams', { home: fixture.homeName, away: fixture.awayName })}
        submitLabel={t('common:save')}
        isDirty={form.formState.isDirty}
        submission={save}
        onSubmit={form.handleSubmit((draft) => save.mutate({ ...getFixtureKey(fixture), draft }))}
      >
        <ScheduleFields />
      </FormScreen>
    </FormProvider>
  );
}
