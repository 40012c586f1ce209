import { useQuery } from '@tanstack/react-query';
import { fetchBlockedIds } from '../../api/community/relations';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../account/useUserId';
import { communityKeys } from './queryKeys';

export function useBlockedIds() {
  const { backend } = useServices();
  const userId = useUserId();
  return useQuery({
    queryKey: communityKeys.blockedIds,
    queryFn: () => fetchBlockedIds(backend, userId),
  });
}

export function useIsBlocked(playerId: string): boolean {
  return useBlockedIds().data?.includes(playerId) ?? false;
}
