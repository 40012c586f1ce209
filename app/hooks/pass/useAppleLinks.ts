import { useServices } from '../../context/ServicesContext';
import { useToast } from '../common/useToast';

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export function useAppleLinks() {
  const { openUrl } = useServices();
  const { showError } = useToast();
  return {
    openSubscriptions: () => void openUrl(SUBSCRIPTIONS_URL).catch(showError),
    openTerms: () => void openUrl(TERMS_URL).catch(showError),
  };
}
