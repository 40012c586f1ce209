import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';

/** Reloads the server data on screen when the app returns to the foreground or the network. */
export function useQueryRefresh(): void {
  const queryClient = useQueryClient();
  const { network } = useServices();

  useEffect(() => {
    const refetchStaleQueries = () =>
      void queryClient.refetchQueries({ type: 'active', stale: true });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refetchStaleQueries();
    });
    let wasConnected = true;
    const unsubscribeFromNetwork = network.subscribe((isConnected) => {
      if (isConnected && !wasConnected) refetchStaleQueries();
      wasConnected = isConnected;
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [network, queryClient]);
}
