import {
  canScoreMatch,
  getMatchRole,
  type MatchView,
  type Scorer,
  type SyncState,
} from '../matches';
import { canApplyCommands, getLocalScore, hasConflict } from './outbox';
import { GUEST_USER_ID, hasUnsentChanges, type MatchRecord } from './record';

function getSyncState(record: MatchRecord, scorer: Scorer): SyncState {
  if (scorer.userId === GUEST_USER_ID) return { status: 'deviceOnly' };
  if (hasConflict(record, scorer)) {
    return {
      status: 'conflict',
      serverLog: record.serverScore.log,
      serverVersion: record.serverScore.version,
    };
  }
  if (record.refusal) return { status: 'refused', reason: record.refusal };
  if (!hasUnsentChanges(record)) return { status: 'synced' };
  const rallyCount =
    record.outbox?.commands.filter((command) => command.type === 'addRally').length ?? 0;
  return { status: 'pending', rallyCount };
}

export function createMatchView(record: MatchRecord, scorer: Scorer): MatchView {
  const { log, status, winner, sets, endedAt } = getLocalScore(record);
  const isController = canApplyCommands(record, scorer);
  return {
    id: record.id,
    ...record.info,
    ...record.unsentDetails,
    ...record.notes,
    ...record.unsentNotes,
    ownerId: record.info.ownerId === GUEST_USER_ID ? null : record.info.ownerId,
    log,
    status,
    winner,
    sets,
    endedAt,
    role: getMatchRole(record.info, scorer.userId),
    canScore: canScoreMatch(record.info, scorer.userId),
    isController,
    controllerUserId: isController ? scorer.userId : record.serverScore.controllerUserId,
    hasLostControl: record.hasLostControl,
    isUploaded: record.isUploaded,
    sync: getSyncState(record, scorer),
  };
}
