import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COURT_SURFACES, courtFormSchema, type CourtForm } from '../../../models/courts/court';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { Button, ErrorBanner, FormField, Screen, SegmentedControl } from '../../components/common';
import { PinPicker } from '../../components/courts/PinPicker';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useAddCourt } from '../../hooks/courts/useAddCourt';
import type { ScreenProps } from '../../navigation/params';

export function AddCourtScreen({ navigation, route }: ScreenProps<'AddCourt'>) {
  const { t } = useTranslation('courts');
  const [pinPosition, setPinPosition] = useState(route.params.center);
  const { mutate: addCourt, data: addedCourt, isPending, error } = useAddCourt();
  const { control, handleSubmit, formState } = useForm<CourtForm>({
    resolver: zodResolver(courtFormSchema),
    defaultValues: { name: '', surface: 'indoor' },
  });
  const { field: surface } = useController({ control, name: 'surface' });
  const submitForm = handleSubmit((form) => addCourt({ ...form, ...pinPosition }));

  useDiscardGuard(formState.isDirty && !addedCourt);
  useEffect(() => {
    if (addedCourt) navigation.popTo('Courts', { addedCourt });
  }, [addedCourt, navigation]);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('add.submit')} isLoading={isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t('add.title')} footer={footer}>
      <PinPicker
        initialCenter={route.params.center}
        surface={surface.value}
        onMove={setPinPosition}
      />
      <FormField
        control={control}
        name="name"
        label={t('add.name')}
        hint={t('add.public')}
        invalidMessage={t('add.invalidName', { maxLength: MAX_NAME_LENGTH })}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SegmentedControl
        label={t('add.surface')}
        options={COURT_SURFACES.map((value) => ({ value, label: t(`surface.${value}`) }))}
        value={surface.value}
        onChange={surface.onChange}
      />
    </Screen>
  );
}
