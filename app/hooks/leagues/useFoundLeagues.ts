import { skipToken, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';

import { findLeaguesCallable } from '../../../models/leagues';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';

/** Looks leagues up once `input` is valid. Lookups are rate-limited, so none repeats by itself. */
export function useFoundLeagues(input: z.input<typeof findLeaguesCallable.request>) {
  const { backend } = useServices();
  const request = findLeaguesCallable.request.safeParse(input).data;
  return useQuery({
    queryKey: ['foundLeagues', request],
    queryFn: request ? () => callFunction(backend, findLeaguesCallable, request) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
