import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { matchFormatSchema, type MatchFormat } from '../../../models/scoring';
import { ChoiceField } from './ChoiceField';

/** The match format of the surrounding `FormProvider`'s form. */
export function FormatField() {
  const { t } = useTranslation('leagues');
  const { control } = useFormContext<{ format: MatchFormat }>();
  const { field } = useController({ control, name: 'format' });
  const options = matchFormatSchema.options.map((value) => ({
    value,
    label: t(`format.${value}`),
  }));
  return (
    <ChoiceField
      label={t('format.label')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
