import { skipToken, useQuery } from '@tanstack/react-query';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../account/useAccount';

/** Syncs the saved courts on mount, sign-in, reconnect and return to the foreground. */
export function useSavedCourtsSync() {
  const { savedCourts } = useStores();
  const { userId } = useAccount();
  return useQuery({
    queryKey: ['savedCourts', userId],
    queryFn: userId ? () => savedCourts.syncCourts(userId).then(() => null) : skipToken,
  });
}
