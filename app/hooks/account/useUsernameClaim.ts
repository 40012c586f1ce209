import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import {
  checkUsernameCallable,
  claimUsernameCallable,
  usernameSchema,
} from '../../../models/account';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useLanguage } from '../common/useLanguage';

const CHECK_TIMEOUT_MS = 10_000;

export type UsernameStatus =
  'empty' | 'length' | 'characters' | 'checking' | 'failed' | 'taken' | 'available';

/** Checks `text` as the user types, and claims it on request. */
export function useUsernameClaim(text: string) {
  const { backend } = useServices();
  const { language } = useLanguage();
  const { data: username, error: validationError } = usernameSchema.safeParse(text);
  const checkedUsername = useDebouncedValue(username);

  const check = useQuery({
    queryKey: ['account', 'username', checkedUsername],
    queryFn: checkedUsername
      ? () =>
          callFunction(
            backend,
            checkUsernameCallable,
            { username: checkedUsername },
            { timeoutMs: CHECK_TIMEOUT_MS },
          )
      : skipToken,
    retry: false,
    gcTime: 0,
  });

  const claim = useMutation({
    mutationFn: () => callFunction(backend, claimUsernameCallable, { username: text, language }),
    // Another user may have claimed the name since the check.
    onError: () => check.refetch(),
  });

  function getStatus(): UsernameStatus {
    if (text.trim() === '') return 'empty';
    if (validationError) {
      return validationError.issues.some((issue) => issue.code === 'invalid_format')
        ? 'characters'
        : 'length';
    }
    if (username !== checkedUsername || check.isFetching) return 'checking';
    if (!check.isSuccess) return 'failed';
    return check.data.isAvailable ? 'available' : 'taken';
  }

  return { username, status: getStatus(), retryCheck: () => void check.refetch(), claim };
}
