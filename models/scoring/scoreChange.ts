import type { MatchLog } from './matchLog';

type ScoreChange = 'rally' | 'correction' | 'timeout';

/** Classifies the step from `previousLog` to `log`; null if an umpire would not call it. */
export function getScoreChange(previousLog: MatchLog, log: MatchLog): ScoreChange | null {
  if (log.rallyWinners !== previousLog.rallyWinners) {
    return log.rallyWinners.startsWith(previousLog.rallyWinners) ? 'rally' : 'correction';
  }
  const hasNewInterruption = log.interruptions.length > previousLog.interruptions.length;
  return hasNewInterruption && log.interruptions.at(-1)?.type === 'timeout' ? 'timeout' : null;
}
