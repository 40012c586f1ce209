import { useStores } from '../../context/StoresContext';
import { useToast } from '../common/useToast';
import { useRegisterPush } from './usePushPermission';

/** Returns a function to call after an action that others will answer. It prompts once per phone. */
export function useRequestPushPermission(): () => void {
  const { hasAskedForPush } = useStores();
  const registerPush = useRegisterPush();
  const { showError } = useToast();
  return () => {
    const { value: hasAsked, setValue } = hasAskedForPush.getState();
    if (hasAsked) return;
    setValue(true).catch(showError);
    registerPush();
  };
}
