import { toMatchLog, toWatchLog, type WatchLog } from '../../models/native';
import {
  applyCommand,
  getDecidingSetIndex,
  MatchRuleError,
  type MatchCommandInput,
  type Team,
} from '../../models/scoring';

/** The watch's buttons. `ScoringAction` in targets/watch/Core has the same cases. */
export type WatchAction =
  | { type: 'addRally' | 'setToss'; team: Team }
  | { type: 'undoLastAction' | 'skipBreak' | 'pauseMatch' | 'resumeMatch' | 'abandonMatch' };

function toCommandInput(log: WatchLog, action: WatchAction): MatchCommandInput {
  switch (action.type) {
    case 'addRally':
      return { type: 'addRally', winner: action.team };
    case 'setToss':
      return {
        type: 'setFirstServer',
        setIndex: getDecidingSetIndex(log.format),
        team: action.team,
      };
    default:
      return { type: action.type };
  }
}

/** Applies `action` with the phone's engine. Returns null if the rules refuse it. */
export function applyWatchAction(log: WatchLog, action: WatchAction, now: number): WatchLog | null {
  const command = {
    ...toCommandInput(log, action),
    id: 'action',
    deviceId: 'watch',
    createdAt: now,
  };
  try {
    return toWatchLog(applyCommand(toMatchLog(log), command));
  } catch (error) {
    if (error instanceof MatchRuleError) return null;
    throw error;
  }
}
