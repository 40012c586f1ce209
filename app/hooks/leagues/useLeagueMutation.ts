import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { CallableDefinition } from '../../../models/callable';
import { BULK_WRITE_TIMEOUT_SECONDS } from '../../../models/leagues';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../common/useToast';
import { LEAGUES_QUERY_KEY } from './leagueQueries';

export const BULK_WRITE_TIMEOUT_MS = BULK_WRITE_TIMEOUT_SECONDS * 1000;

interface MutationOptions<Input, Output> {
  timeoutMs?: number;
  onSuccess?(response: Output, input: Input): void;
  onError?(error: Error): void;
}

/** Calls a league function and reloads league data. The caller shows `error` beside its form. */
export function useLeagueMutation<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  { timeoutMs, onSuccess, onError }: MutationOptions<z.input<Request>, z.output<Response>> = {},
) {
  const { backend } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const reloadLeagues = () => queryClient.invalidateQueries({ queryKey: LEAGUES_QUERY_KEY });

  return useMutation({
    mutationFn: (input: z.input<Request>) =>
      callFunction(backend, definition, input, { timeoutMs }),
    onSuccess: (response, input) => {
      // A late response must not navigate once the user has moved to another screen.
      if (navigation.isFocused()) onSuccess?.(response, input);
      // Stays pending until the screen shows the change.
      return reloadLeagues();
    },
    onError: (error) => {
      onError?.(error);
      // A refusal often means that the screen is out of date.
      void reloadLeagues();
    },
  });
}

/** As useLeagueMutation, for a button without a form: a failure is shown as a toast. */
export function useLeagueAction<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  onSuccess?: (response: z.output<Response>, input: z.input<Request>) => void,
  timeoutMs?: number,
) {
  const { showError } = useToast();
  return useLeagueMutation(definition, { timeoutMs, onSuccess, onError: showError });
}
