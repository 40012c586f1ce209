import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { LEAGUES_QUERY_KEY } from './leagueQueries';

/** Reloads stale league data when the screen gains focus, and returns its pull-to-refresh action. */
export function useLeagueRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: LEAGUES_QUERY_KEY, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: LEAGUES_QUERY_KEY }),
    [queryClient],
  );
}
