import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches whenever the screen is shown. A request that is already running is shared. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => unknown): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
