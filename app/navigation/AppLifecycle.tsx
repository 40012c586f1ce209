import { useQueryRefresh } from '../hooks/common/useQueryRefresh';
import { useAccountLifecycle } from '../hooks/account/useAccountLifecycle';
import { usePassLifecycle } from '../hooks/pass/usePassLifecycle';
import { useMatchesLifecycle } from '../hooks/matches/useMatchesLifecycle';
import { useScoringLifecycle } from '../hooks/scoring/useScoringLifecycle';
import { useSharingLifecycle } from '../hooks/sharing/useSharingLifecycle';
import { useCourtsLifecycle } from '../hooks/courts/useCourtsLifecycle';
import { useLeaguesLifecycle } from '../hooks/leagues/useLeaguesLifecycle';
import { useLogbookLifecycle } from '../hooks/logbook/useLogbookLifecycle';
import { useNotificationsLifecycle } from '../hooks/notifications/useNotificationsLifecycle';
import { useNativeLifecycle } from '../hooks/native/useNativeLifecycle';

/** Runs the work that outlives any one screen. It renders nothing. */
export function AppLifecycle() {
  useQueryRefresh();
  useAccountLifecycle();
  usePassLifecycle();
  useMatchesLifecycle();
  useScoringLifecycle();
  useSharingLifecycle();
  useCourtsLifecycle();
  useLogbookLifecycle();
  useLeaguesLifecycle();
  useNotificationsLifecycle();
  useNativeLifecycle();
  return null;
}
