import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createLeagueCallable,
  DEFAULT_POINTS_RULE,
  leagueKindSchema,
  leagueSetupSchema,
  type LeagueSetup,
} from '../../../models/leagues';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { FormField } from '../../components/common';
import { ChoiceField } from '../../components/leagues/ChoiceField';
import { FormatField } from '../../components/leagues/FormatField';
import { FormScreen } from '../../components/leagues/FormScreen';
import { PointsRuleFields } from '../../components/leagues/PointsRuleFields';
import { TeamNameField } from '../../components/leagues/TeamNameField';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import { useRequestPushPermission } from '../../hooks/notifications/useRequestPushPermission';
import type { ScreenProps } from '../../navigation/params';

export function CreateLeagueScreen({ navigation }: ScreenProps<'CreateLeague'>) {
  const { t } = useTranslation('leagues');
  const { createId } = useServices();
  const { displayName } = useAccount();
  const requestPushPermission = useRequestPushPermission();
  const [leagueId] = useState(() => createId());
  const form = useForm<LeagueSetup>({
    resolver: zodResolver(leagueSetupSchema),
    defaultValues: {
      name: '',
      kind: 'friends',
      town: '',
      format: 'bo3',
      teamName: displayName ?? '',
      ...DEFAULT_POINTS_RULE,
    },
  });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const creation = useLeagueMutation(createLeagueCallable, {
    onSuccess: () => {
      navigation.replace('LeagueDetail', { leagueId });
      requestPushPermission();
    },
  });
  const invalidMessage = t('nameInvalid', { max: MAX_NAME_LENGTH });

  function changeKind(value: LeagueSetup['kind']) {
    kind.onChange(value);
    // A hidden field must not keep an error that blocks the form.
    if (value === 'friends') form.setValue('town', '');
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('create.title')}
        submitLabel={t('create.submit')}
        isDirty={form.formState.isDirty}
        submission={creation}
        onSubmit={form.handleSubmit((setup) => creation.mutate({ leagueId, setup }))}
      >
        <FormField
          control={control}
          name="name"
          label={t('create.name')}
          invalidMessage={invalidMessage}
          autoCapitalize="words"
        />
        <ChoiceField
          label={t('create.kind')}
          hint={t(`create.kindHint.${kind.value}`)}
          options={leagueKindSchema.options.map((value) => ({
            value,
            label: t(`create.kindOption.${value}`),
          }))}
          value={kind.value}
          onChange={changeKind}
        />
        {kind.value === 'local' && (
          <FormField
            control={control}
            name="town"
            label={t('create.town')}
            invalidMessage={invalidMessage}
            autoCapitalize="words"
            textContentType="addressCity"
          />
        )}
        <TeamNameField control={control} name="teamName" />
        <FormatField />
        <PointsRuleFields />
      </FormScreen>
    </FormProvider>
  );
}
