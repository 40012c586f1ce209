import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { selectActiveMatch } from '../../stores/native/activeMatchStore';
import { hasWatchControl } from '../../stores/native/relayRecord';
import { createSerialRunner } from '../../stores/native/serialRunner';
import { useFormatters } from '../common/useFormatters';
import { createLiveScore, type ScoreSource } from './liveScore';

/** Renews the stale date and clears an expired countdown while the app is running. */
const REFRESH_INTERVAL_MS = 30_000;

/** Keeps the lock screen on the active match while it is live. It causes no render. */
export function useLiveStatus(): void {
  const { liveStatus } = useServices();
  const { matches, activeMatch, watch, lockScreen } = useStores();
  const { t } = useTranslation('native');
  const { formatTime } = useFormatters();

  useEffect(() => {
    let isStopped = false;

    function getLiveMatch(): MatchView | null {
      const match = selectActiveMatch(activeMatch.getState().value, matches.getState());
      return match?.status === 'live' ? match : null;
    }

    function getSource({ id, isController }: MatchView): ScoreSource {
      if (!isController) return matches.getState().isOffline ? 'disconnected' : 'otherPhone';
      return hasWatchControl(watch.getState().record, id) ? 'watch' : 'phone';
    }

    function describeContent(): string | null {
      if (!matches.getState().isLoaded || !activeMatch.getState().isLoaded) return null;
      const match = getLiveMatch();
      return JSON.stringify(
        match && [match.id, match.teamAName, match.teamBName, match.log, getSource(match)],
      );
    }

    async function updateDisplay(): Promise<void> {
      const match = getLiveMatch();
      if (!match) return liveStatus.hide();
      const now = Date.now();
      const clockOffsetMs = matches.getState().getServerTime() - now;
      await liveStatus.show(
        createLiveScore(match, { t, formatTime, source: getSource(match), now, clockOffsetMs }),
      );
      lockScreen.setState({ isRefused: false });
    }

    const scheduleUpdate = createSerialRunner(async () => {
      if (!isStopped) await updateDisplay().catch(() => lockScreen.setState({ isRefused: true }));
    });

    let shownContent: string | null = null;
    function updateIfChanged(): void {
      const content = describeContent();
      if (content === null || content === shownContent) return;
      shownContent = content;
      scheduleUpdate();
    }

    function refreshLiveMatch(): void {
      if (getLiveMatch()) scheduleUpdate();
    }

    updateIfChanged();
    const unsubscribers = [matches, activeMatch, watch].map((store) =>
      store.subscribe(updateIfChanged),
    );
    const appStateSubscription = AppState.addEventListener('change', refreshLiveMatch);
    const interval = setInterval(refreshLiveMatch, REFRESH_INTERVAL_MS);
    return () => {
      isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      appStateSubscription.remove();
      clearInterval(interval);
    };
  }, [liveStatus, matches, activeMatch, watch, lockScreen, t, formatTime]);
}
