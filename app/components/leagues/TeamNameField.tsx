import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../../models/text';
import { FormField } from '../common';

interface TeamNameFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing?(): void;
}

export function TeamNameField<Values extends FieldValues, Output>(
  props: TeamNameFieldProps<Values, Output>,
) {
  const { t } = useTranslation('leagues');
  return (
    <FormField
      {...props}
      label={t('teamName.label')}
      invalidMessage={t('nameInvalid', { max: MAX_NAME_LENGTH })}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}
