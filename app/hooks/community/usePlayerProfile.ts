import { useQuery } from '@tanstack/react-query';
import { getPlayerProfileCallable } from '../../../models/community';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';
import { communityKeys } from './queryKeys';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function usePlayerProfile(userId: string) {
  const { backend } = useServices();
  const query = useQuery({
    queryKey: communityKeys.profile(userId),
    queryFn: () => callFunction(backend, getPlayerProfileCallable, { userId }),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
