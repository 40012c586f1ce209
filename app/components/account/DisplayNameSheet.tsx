import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { displayNameFormSchema } from '../../../models/account';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { useUpdateDisplayName } from '../../hooks/account/useUpdateDisplayName';
import { Button, ErrorBanner, FormField, Sheet } from '../common';

interface DisplayNameSheetProps {
  userId: string;
  displayName: string;
  isVisible: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so that text typed before a dismissal is still there. */
export function DisplayNameSheet({
  userId,
  displayName,
  isVisible,
  onClose,
}: DisplayNameSheetProps) {
  const { t } = useTranslation(['account', 'common']);
  const { mutate: saveName, isPending, error } = useUpdateDisplayName(userId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    values: { displayName },
  });
  const submitForm = handleSubmit((values) => saveName(values.displayName, { onSuccess: onClose }));

  return (
    <Sheet
      isVisible={isVisible}
      title={t('displayName.title')}
      onClose={onClose}
      footer={<Button label={t('common:save')} isLoading={isPending} onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="displayName"
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        invalidMessage={t('displayName.invalid', { max: MAX_NAME_LENGTH })}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
    </Sheet>
  );
}
