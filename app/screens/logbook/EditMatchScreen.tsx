import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { matchDetailsSchema, type MatchView } from '../../../models/matches';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { Button, FormField, Screen, SectionHeader } from '../../components/common';
import { VenueField } from '../../components/courts/VenueField';
import { MatchLoader } from '../../components/logbook/MatchLoader';
import { useSaveAndClose } from '../../hooks/logbook/useSaveAndClose';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import type { ScreenProps } from '../../navigation/params';

const formSchema = matchDetailsSchema.omit({ visibility: true });

export function EditMatchScreen({ route }: ScreenProps<'EditMatch'>) {
  const { t } = useTranslation('logbook');
  return (
    <MatchLoader matchId={route.params.matchId} title={t('edit.title')}>
      {(match) => <EditMatchForm match={match} />}
    </MatchLoader>
  );
}

function EditMatchForm({ match }: { match: MatchView }) {
  const { t } = useTranslation(['logbook', 'common']);
  const { updateDetails } = useMatchActions();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: formSchema.parse(match),
    mode: 'onTouched',
  });
  const { control, getValues, setValue } = form;
  const venueText = useController({ control, name: 'venueText' });
  const venueCourtId = useController({ control, name: 'venueCourtId' });
  const saveChanges = useSaveAndClose(form, (changes) => updateDetails(match.id, changes));

  // The scoreboard's name follows the opponent for as long as the two are equal.
  function changeOpponent(opponent: string) {
    const options = { shouldDirty: true, shouldValidate: true };
    if (getValues('teamBName') === getValues('opponent')) setValue('teamBName', opponent, options);
    setValue('opponent', opponent, options);
  }

  const nameProps = {
    control,
    invalidMessage: t('edit.invalidName', { max: MAX_NAME_LENGTH }),
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: 'done',
  } as const;
  return (
    <Screen
      title={t('edit.title')}
      footer={<Button label={t('common:save')} onPress={saveChanges} />}
    >
      <FormField
        {...nameProps}
        name="opponent"
        label={t('fields.opponent')}
        hint={t('edit.opponentHint')}
        onChangeText={changeOpponent}
      />
      <VenueField
        value={{ courtId: venueCourtId.field.value, text: venueText.field.value ?? '' }}
        onChange={({ courtId, text }) => {
          venueCourtId.field.onChange(courtId);
          venueText.field.onChange(text || null);
        }}
        onBlur={venueText.field.onBlur}
        error={
          venueText.fieldState.invalid ? t('edit.tooLong', { max: MAX_NAME_LENGTH }) : undefined
        }
      />
      <SectionHeader title={t('edit.scoreboard')} />
      <FormField {...nameProps} name="teamAName" label={t('fields.teamA')} />
      <FormField {...nameProps} name="teamBName" label={t('fields.teamB')} />
    </Screen>
  );
}
