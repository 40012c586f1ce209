import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Scoreboard } from './useScoreboard';
import { useScreenReaderScore } from './useScreenReaderScore';

/** How long after a winning rally a tap still counts as part of a double tap. */
export const DOUBLE_TAP_WINDOW_MS = 600;

/** What the live screen does without being asked. */
export function useScoreboardEffects({ match, state, isScorer, sendCommand }: Scoreboard): void {
  const navigation = useNavigation();
  const { scoreboardDisplay } = useServices();
  useScreenReaderScore(match);

  useFocusEffect(
    useCallback(() => {
      void scoreboardDisplay.activate();
      return () => void scoreboardDisplay.deactivate();
    }, [scoreboardDisplay]),
  );

  const resumePausedMatch = useEffectEvent(() => {
    if (isScorer && state.status === 'paused') sendCommand({ type: 'resumeMatch' });
  });
  useEffect(() => resumePausedMatch(), []);

  const hasScoredToEnd = match.isController && state.status === 'finished';
  useFocusEffect(
    useCallback(() => {
      if (!hasScoredToEnd) return;
      // The final score stays for a moment, so that a second tap can't land on the summary.
      const timeoutId = setTimeout(
        () => navigation.dispatch(StackActions.replace('MatchSummary', { matchId: match.id })),
        DOUBLE_TAP_WINDOW_MS,
      );
      return () => clearTimeout(timeoutId);
    }, [hasScoredToEnd, match.id, navigation]),
  );
}
