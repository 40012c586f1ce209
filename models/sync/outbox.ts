import {
  advanceScore,
  canScoreMatch,
  isAccessRefusal,
  isControlledBy,
  matchInfoSchema,
  newMatchSchema,
  serverScoreSchema,
  type MatchDocument,
  type MatchScore,
  type Scorer,
  type ServerScore,
} from '../matches';
import { applyCommand, type MatchCommand } from '../scoring';
import { MAX_COMMANDS_PER_REQUEST, type SyncRequest } from './callables';
import type { MatchRecord, Outbox } from './record';
import { countAcknowledgedCommands, isTakingControl } from './server';

/** Returns the score that this phone shows: its own while it holds unsent commands. */
export function getLocalScore(record: MatchRecord): MatchScore {
  return record.outbox?.score ?? record.serverScore;
}

/** Returns whether the server will refuse the outbox until the scorer chooses a score. */
export function hasConflict({ outbox, serverScore }: MatchRecord, scorer: Scorer): boolean {
  if (!outbox) return false;
  // The base advances only by this phone's own commands. Any other change of version may mean
  // that both phones scored the same rallies.
  if (outbox.baseVersion !== serverScore.version) return true;
  return !isControlledBy(serverScore, scorer) && !isTakingControl(outbox.commands);
}

export function canApplyCommands(record: MatchRecord, scorer: Scorer): boolean {
  if (!canScoreMatch(record.info, scorer.userId)) return false;
  if (isAccessRefusal(record.refusal)) return false;
  return record.outbox ? !hasConflict(record, scorer) : isControlledBy(record.serverScore, scorer);
}

/** Applies `commands` and queues them. Throws `MatchRuleError` if the engine refuses any. */
export function appendCommands(record: MatchRecord, commands: MatchCommand[]): MatchRecord {
  if (commands.length === 0) return record;
  const { outbox, serverScore } = record;
  return {
    ...record,
    outbox: {
      baseLog: outbox?.baseLog ?? serverScore.log,
      baseVersion: outbox?.baseVersion ?? serverScore.version,
      commands: [...(outbox?.commands ?? []), ...commands],
      score: advanceScore(getLocalScore(record), commands),
    },
  };
}

/** Returns the request that uploads the record's score, or null if there is nothing to send. */
export function createSyncRequest(record: MatchRecord, scorer: Scorer): SyncRequest | null {
  if (record.refusal !== null || hasConflict(record, scorer)) return null;
  if (record.isUploaded && !record.outbox) return null;
  return {
    matchId: record.id,
    deviceId: scorer.deviceId,
    baseVersion: record.outbox?.baseVersion ?? record.serverScore.version,
    setup: record.isUploaded
      ? undefined
      : newMatchSchema.parse({ ...record.info, ...record.unsentDetails }),
    commands: record.outbox?.commands.slice(0, MAX_COMMANDS_PER_REQUEST) ?? [],
  };
}

function dropAcknowledgedCommands(
  outbox: Outbox,
  score: ServerScore,
  deviceId: string,
): Outbox | null {
  const count = countAcknowledgedCommands(outbox.commands, score, deviceId);
  if (count === outbox.commands.length) return null;
  return {
    ...outbox,
    baseLog: outbox.commands.slice(0, count).reduce(applyCommand, outbox.baseLog),
    baseVersion: outbox.baseVersion + count,
    commands: outbox.commands.slice(count),
  };
}

/** Takes in a score from a response or a snapshot. Returns `record` itself if it is not news. */
export function receiveScore(
  record: MatchRecord,
  received: ServerScore,
  scorer: Scorer,
): MatchRecord {
  if (record.isUploaded && received.version <= record.serverScore.version) return record;
  const outbox =
    record.outbox && dropAcknowledgedCommands(record.outbox, received, scorer.deviceId);
  const hadControl = record.hasLostControl || isControlledBy(record.serverScore, scorer);
  const serverScore = serverScoreSchema.parse(received);
  return {
    ...record,
    serverScore,
    isUploaded: true,
    outbox,
    refusal: outbox && record.refusal,
    hasLostControl: hadControl && !isControlledBy(received, scorer),
  };
}

/** Takes in a snapshot. Returns `record` itself if it is not news. */
export function receiveDocument(
  record: MatchRecord,
  match: MatchDocument,
  scorer: Scorer,
): MatchRecord {
  const scored = receiveScore(record, match, scorer);
  const info = matchInfoSchema.parse(match);
  const hasRegainedAccess = isAccessRefusal(scored.refusal) && canScoreMatch(info, scorer.userId);
  if (hasRegainedAccess) return { ...scored, info, refusal: null };
  return JSON.stringify(info) === JSON.stringify(record.info) ? scored : { ...scored, info };
}

/**
 * Resolves a conflict with this phone's score. `shownVersion` is the server version that the
 * scorer saw: if the server has moved on since, the conflict is shown again.
 */
export function keepLocalScore(
  record: MatchRecord,
  shownVersion: number,
  commandHeader: Pick<MatchCommand, 'id' | 'deviceId' | 'createdAt'>,
): MatchRecord {
  if (!record.outbox) return record;
  const { score } = record.outbox;
  return {
    ...record,
    refusal: null,
    hasLostControl: false,
    outbox: {
      baseLog: record.serverScore.log,
      baseVersion: shownVersion,
      commands: [{ ...commandHeader, type: 'replaceLog', log: score.log }],
      score,
    },
  };
}

/** Resolves a conflict with the server's score. */
export function discardOutbox(record: MatchRecord): MatchRecord {
  return { ...record, outbox: null, refusal: null };
}
