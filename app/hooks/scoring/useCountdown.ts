import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { getRemainingMs, type MatchTimer } from '../../../models/scoring';
import { useMatchActions } from '../matches/useMatchActions';

const SECOND_MS = 1000;
const SECONDS_PER_MINUTE = 60;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}

/** Re-renders its component each second until `timer` ends, so call it in a leaf component. */
export function useCountdown(timer: MatchTimer | null) {
  const { getServerTime } = useMatchActions();
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = timer ? getRemainingMs(timer, getServerTime()) : 0;

  useEffect(() => {
    if (remainingMs === 0) return;
    const timeoutId = setTimeout(refresh, remainingMs % SECOND_MS || SECOND_MS);
    // JavaScript timers are suspended while the phone is locked.
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  });

  return {
    text: formatCountdown(Math.ceil(remainingMs / SECOND_MS)),
    remainingFraction: timer ? remainingMs / (timer.endsAt - timer.startedAt) : 0,
    hasEnded: remainingMs === 0,
  };
}
