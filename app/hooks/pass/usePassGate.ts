import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { canStartMatch, isPassActive } from '../../../models/pass';
import { useStores } from '../../context/StoresContext';

/** Each gate runs its action at once, or opens the paywall and runs it after a purchase. */
export function usePassGate() {
  const navigation = useNavigation();
  const { account, paywall } = useStores();

  return useMemo(() => {
    function runOrOpenPaywall(isAllowed: boolean, action: () => void): void {
      if (isAllowed) return action();
      paywall.setState({ continuation: action });
      navigation.navigate('Paywall');
    }
    return {
      requirePass: (action: () => void) =>
        runOrOpenPaywall(isPassActive(account.getState().entitlement, Date.now()), action),
      requireMatchAllowance: (action: () => void) =>
        runOrOpenPaywall(canStartMatch(account.getState(), Date.now()), action),
    };
  }, [account, navigation, paywall]);
}
