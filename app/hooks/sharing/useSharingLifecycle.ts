import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { parseLink } from '../../../models/sharing/links';
import { ApiError } from '../../api/apiError';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../account/useAccount';
import { useDismissSheet } from '../common/useDismissSheet';
import { useToast } from '../common/useToast';
import { getInviteRoute } from './getInviteRoute';

const HELD_INVITE_LIFETIME_MS = 24 * 60 * 60_000;

/** Opens the held invite as soon as the user is signed in. */
function useHeldInvite(): void {
  const navigation = useNavigation();
  const { linkOrigin } = useServices().environment;
  const { isSignedIn } = useAccount();
  const { showError } = useToast();
  const dismissSheet = useDismissSheet();
  const { value: heldInvite, setValue: setHeldInvite } = useStore(useStores().heldInvite);

  const openHeldInvite = useEffectEvent((url: string, receivedAt: number) => {
    setHeldInvite(null).catch(showError);
    const route = getInviteRoute(parseLink(linkOrigin, url));
    const isExpired = Date.now() - receivedAt > HELD_INVITE_LIFETIME_MS;
    if (!route || isExpired) return;
    dismissSheet();
    navigation.dispatch(StackActions.push(route.name, route.params));
  });

  useEffect(() => {
    if (isSignedIn && heldInvite) openHeldInvite(heldInvite.url, heldInvite.receivedAt);
  }, [isSignedIn, heldInvite]);
}

/** Handles every URL that opens the app, from a cold start or while it runs. */
export function useSharingLifecycle(): void {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { environment, incomingLinks } = useServices();
  const { heldInvite, launchUrl } = useStores();
  const { status } = useAccount();
  const { showMessage, showError } = useToast();
  const dismissSheet = useDismissSheet();
  const isSignedOut = status === 'signedOut' || status === 'guest';

  useHeldInvite();

  const handleUrl = useEffectEvent((url: string) => {
    const link = parseLink(environment.linkOrigin, url);
    switch (link?.kind) {
      case 'matchInvite':
      case 'leagueInvite':
        heldInvite.getState().setValue({ url, receivedAt: Date.now() }).catch(showError);
        if (isSignedOut) showMessage(t('links.signInToJoin'));
        if (status === 'guest') navigation.navigate('SignIn');
        return;
      case 'emailSignIn':
        if (isSignedOut) navigation.navigate('EmailSignIn', { email: link.email, code: link.code });
        else showMessage(t('links.alreadySignedIn'));
        return;
      case 'openMatch':
        if (status !== 'guest' && status !== 'signedIn') return;
        dismissSheet();
        navigation.navigate('LiveMatch', { matchId: link.matchId }, { pop: true });
        return;
      default:
        // Other URLs, such as the development client's and sign-in callbacks, belong to libraries.
        if (url.startsWith(environment.linkOrigin))
          showError(
            new ApiError(
              'link-incomplete',
              'handleUrl: url is under linkOrigin but has no known path',
            ),
          );
    }
  });

  useEffect(() => {
    void launchUrl.takeUrl().then((url) => url && handleUrl(url));
    return incomingLinks.subscribe((url) => handleUrl(url));
  }, [incomingLinks, launchUrl]);
}
