import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToLeagueChanges } from '../../api/leagues/subscribeToLeagueChanges';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../account/useAccount';
import { useToast } from '../common/useToast';
import { LEAGUES_QUERY_KEY, useOpenFixturesQuery } from './leagueQueries';

/** Reloads league data when an opponent, an organiser or an uploaded match changes it. */
function useLeagueSubscription(): void {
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

function useFixtureCaching(): void {
  const { cachedFixtures } = useStores();
  const { userId } = useAccount();
  const { showError } = useToast();
  const { data: fixtures } = useOpenFixturesQuery();

  useEffect(() => {
    if (userId && fixtures)
      cachedFixtures.getState().setValue({ userId, fixtures }).catch(showError);
  }, [cachedFixtures, fixtures, showError, userId]);
}

export function useLeaguesLifecycle(): void {
  useLeagueSubscription();
  useFixtureCaching();
}
