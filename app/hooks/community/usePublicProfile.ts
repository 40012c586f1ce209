import { useQuery } from '@tanstack/react-query';
import { fetchPlayer } from '../../api/community/players';
import { useServices } from '../../context/ServicesContext';
import { communityKeys } from './queryKeys';

const NAME_STALE_TIME_MS = 5 * 60_000;

/** Loads a player's names. `data` is null when the account is deleted. */
export function usePublicProfile(userId: string) {
  const { backend } = useServices();
  return useQuery({
    queryKey: communityKeys.player(userId),
    queryFn: () => fetchPlayer(backend, userId),
    staleTime: NAME_STALE_TIME_MS,
  });
}
