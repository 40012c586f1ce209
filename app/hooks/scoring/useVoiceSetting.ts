import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { useToast } from '../common/useToast';

export function useVoiceSetting() {
  const { value, setValue } = useStore(useStores().voiceEnabled);
  const { showError } = useToast();
  return {
    isVoiceEnabled: value,
    setVoiceEnabled: (isEnabled: boolean) => void setValue(isEnabled).catch(showError),
  };
}
