import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Player } from '../../../models/community';
import { searchPlayers } from '../../api/community/players';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../account/useAccount';
import { communityKeys } from './queryKeys';

/** Finds other players whose username starts with `usernamePrefix`. */
export function usePlayerSearch(usernamePrefix: string) {
  const { backend } = useServices();
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  return useQuery<Player[]>({
    queryKey: communityKeys.search(usernamePrefix),
    async queryFn() {
      const players = await searchPlayers(backend, usernamePrefix);
      // Each row would otherwise read its profile again.
      players.forEach((player) =>
        queryClient.setQueryData(communityKeys.player(player.id), player),
      );
      return players.filter((player) => player.id !== userId);
    },
    enabled: usernamePrefix !== '',
    // The previous results stay on screen while the next ones load.
    placeholderData: (previous) => (previous?.length ? previous : undefined),
  });
}
