import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useToast } from '../common/useToast';
import { usePass } from './usePass';

/** Closes the paywall once the pass is active, by any route, and continues what the user was doing. */
export function usePaywallExit(): void {
  const { t } = useTranslation('pass');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const { paywall } = useStores();
  const { showMessage } = useToast();
  const { isActive } = usePass();

  useEffect(
    () => navigation.addListener('beforeRemove', () => paywall.setState({ continuation: null })),
    [navigation, paywall],
  );

  useEffect(() => {
    if (!isActive || !isFocused) return;
    const { continuation } = paywall.getState();
    navigation.goBack();
    haptics.playSuccess();
    showMessage(t('activated'));
    continuation?.();
  }, [isActive, isFocused, navigation, paywall, haptics, showMessage, t]);
}
