import { useServices } from '../../context/ServicesContext';
import { useToast } from '../common/useToast';

/** Returns a function that opens `url` outside the app and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const { openUrl } = useServices();
  const { showError } = useToast();
  return (url) => void openUrl(url).catch(showError);
}
