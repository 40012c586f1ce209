import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToLeagueChanges } from '../../api/leagues/subscribeToLeagueChanges';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../account/useAccount';
import { LEAGUES_QUERY_KEY } from './leagueQueries';

/** Reloads league data when an opponent, an organiser or an uploaded match changes it. */
export function useLeaguesLifecycle(): void {
  const { backend } = useServices();
  const { userId } = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!userId) return;
    return subscribeToLeagueChanges(
      backend,
      userId,
      () => void queryClient.invalidateQueries({ queryKey: LEAGUES_QUERY_KEY }),
    );
  }, [backend, queryClient, userId]);
}
