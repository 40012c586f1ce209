import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useDiscardGuard } from '../common/useDiscardGuard';

/**
 * Returns the submit handler of a form that closes its screen once saved. `save` gets only the
 * edited fields, so an edit of another field from a second phone is not overwritten.
 */
export function useSaveAndClose<Values extends FieldValues, Output extends FieldValues>(
  { control, handleSubmit }: UseFormReturn<Values, unknown, Output>,
  save: (changes: Partial<Output>) => void,
) {
  const navigation = useNavigation();
  const { isDirty, dirtyFields, isSubmitSuccessful } = useFormState({ control });

  useDiscardGuard(isDirty && !isSubmitSuccessful);
  // In an effect, so that the guard is lifted first.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  return handleSubmit((values) => {
    const changes = Object.entries(values).filter(([name]) => name in dirtyFields);
    if (changes.length > 0) save(Object.fromEntries(changes) as Partial<Output>);
  });
}
