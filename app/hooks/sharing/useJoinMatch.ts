import { useQuery } from '@tanstack/react-query';
import { joinMatchCallable } from '../../../models/sharing/invites';
import { getErrorReason } from '../../api/apiError';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';

const RETRYABLE_REASONS = ['offline', 'unknown'];

/** Joins on mount. The callable is idempotent, so it is a query, which runs again on reconnect. */
export function useJoinMatch(token: string) {
  const { backend } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['joinMatch', token],
    queryFn: () => callFunction(backend, joinMatchCallable, { token }),
    gcTime: 0,
  });
  const errorReason = error && getErrorReason(error);
  return {
    joinedMatch: data,
    error,
    isMatchOver: errorReason === 'invite-match-over',
    canRetry: errorReason !== null && RETRYABLE_REASONS.includes(errorReason),
    retry: refetch,
  };
}
