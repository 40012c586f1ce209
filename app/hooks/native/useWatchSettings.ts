import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { useToast } from '../common/useToast';

export function useWatchSettings() {
  const { watch, isHealthEnabled, lockScreen } = useStores();
  const { showError } = useToast();
  return {
    status: useStore(watch, (state) => state.status),
    hasRefusedReport: useStore(watch, (state) => state.hasRefusedReport),
    hasStorageFailure: useStore(watch, (state) => state.hasStorageFailure),
    isHealthDenied: useStore(watch, ({ record }) => record.lastReport?.isHealthDenied ?? false),
    isHealthEnabled: useStore(isHealthEnabled, (state) => state.value),
    isLockScreenRefused: useStore(lockScreen, (state) => state.isRefused),
    setHealthEnabled: (isEnabled: boolean) =>
      void isHealthEnabled.getState().setValue(isEnabled).catch(showError),
  };
}
