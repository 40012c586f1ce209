import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { parseLink } from '../../../models/sharing/links';
import { useServices } from '../../context/ServicesContext';
import { getInviteRoute } from './getInviteRoute';

/**
 * Replaces the current screen with the scanned or pasted invite's. A sign-in link counts as
 * foreign, so that a stranger's QR code cannot switch accounts.
 */
export function useInviteScanner() {
  const navigation = useNavigation();
  const { environment, haptics } = useServices();
  const [isCodeForeign, setIsCodeForeign] = useState(false);
  const lastScannedText = useRef<string | null>(null);
  const hasOpenedInvite = useRef(false);

  function openInvite(text: string): boolean {
    const route = getInviteRoute(parseLink(environment.linkOrigin, text));
    if (route && !hasOpenedInvite.current) {
      hasOpenedInvite.current = true;
      haptics.playSuccess();
      navigation.dispatch(StackActions.replace(route.name, route.params));
    }
    return route !== null;
  }

  function handleScan(text: string): void {
    if (text === lastScannedText.current) return;
    lastScannedText.current = text;
    if (openInvite(text)) return;
    haptics.playWarning();
    setIsCodeForeign(true);
  }

  return { isCodeForeign, handleScan, openInvite };
}
