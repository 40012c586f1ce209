import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the user leaves the screen while it holds unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    // A screen that is replaced has been submitted.
    if (action.type === 'REPLACE' || (await confirmDiscard())) navigation.dispatch(action);
  });
}
