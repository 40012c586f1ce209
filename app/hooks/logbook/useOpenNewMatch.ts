import { useNavigation } from '@react-navigation/native';

import { usePassGate } from '../pass/usePassGate';

/** Returns a function that opens New match, through the paywall once the free matches are used. */
export function useOpenNewMatch(): () => void {
  const navigation = useNavigation();
  const { requireMatchAllowance } = usePassGate();
  return () => requireMatchAllowance(() => navigation.navigate('NewMatch'));
}
