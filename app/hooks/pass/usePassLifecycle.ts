import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../account/useAccount';

/** Sends the phone's purchases to the server, which picks up an interrupted purchase or a renewal. */
export function usePassLifecycle(): void {
  const { billing } = useServices();
  const { userId } = useAccount();
  // As a query, a failed check is repeated when the app or the network returns.
  const { refetch } = useQuery({
    queryKey: ['pass', 'current', userId],
    queryFn: userId ? () => billing.current() : skipToken,
    staleTime: millisecondsInHour,
  });

  useEffect(() => {
    if (userId) return billing.subscribe(() => void refetch());
  }, [billing, refetch, userId]);
}
