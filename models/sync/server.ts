import {
  advanceScore,
  canScoreMatch,
  isControlledBy,
  isOwnerOrParticipant,
  serverScoreSchema,
  transferControl,
  type MatchDocument,
  type MatchScore,
  type RefusalReason,
  type ServerScore,
} from '../matches';
import { MatchRuleError, type MatchCommand } from '../scoring';
import type { SyncRequest, SyncResponse, TakeOverRequest } from './callables';

export class SyncRefusalError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.name = 'SyncRefusalError';
    this.reason = reason;
  }
}

export interface SyncDecision {
  outcome: SyncResponse['outcome'];
  /** The score to store and to respond with. Its `version` is unchanged if nothing is to be written. */
  score: ServerScore;
  appliedCommands: MatchCommand[];
}

/** Returns the length of the prefix of `commands` that the server has already applied. */
export function countAcknowledgedCommands(
  commands: readonly MatchCommand[],
  score: ServerScore,
  deviceId: string,
): number {
  return commands.findIndex((command) => command.id === score.lastCommandIds[deviceId]) + 1;
}

/** A leading `replaceLog` is the scorer's choice in a conflict, and takes control with it. */
export function isTakingControl(commands: readonly MatchCommand[]): boolean {
  return commands[0]?.type === 'replaceLog';
}

function requireParticipant(match: MatchDocument, userId: string): void {
  if (isOwnerOrParticipant(match, userId)) return;
  throw new SyncRefusalError(
    'not-participant',
    `userId=${userId} has not joined matchId=${match.id}`,
  );
}

function requireScorer(match: MatchDocument, userId: string): void {
  if (canScoreMatch(match, userId)) return;
  throw new SyncRefusalError('not-scorer', `userId=${userId} may not score matchId=${match.id}`);
}

function applyOrRefuse(match: MatchDocument, commands: MatchCommand[]): MatchScore {
  try {
    return advanceScore(match, commands);
  } catch (error) {
    if (error instanceof MatchRuleError)
      throw new SyncRefusalError('invalid-command', error.message);
    throw error;
  }
}

/** Decides a `syncMatch` request against the stored match. */
export function decideSync(
  match: MatchDocument,
  userId: string,
  request: SyncRequest,
): SyncDecision {
  requireParticipant(match, userId);
  const scorer = { userId, deviceId: request.deviceId };
  const score = serverScoreSchema.parse(match);
  const skippedCount = countAcknowledgedCommands(request.commands, score, scorer.deviceId);
  const commands = request.commands.slice(skippedCount);
  const lastCommand = commands.at(-1);
  if (!lastCommand) return { outcome: 'applied', score, appliedCommands: [] };

  // The version comes before the role, so that a withdrawn co-scorer is shown both scores.
  const conflict: SyncDecision = { outcome: 'conflict', score, appliedCommands: [] };
  if (request.baseVersion + skippedCount !== score.version) return conflict;
  requireScorer(match, userId);
  if (!isControlledBy(score, scorer) && !isTakingControl(commands)) return conflict;

  return {
    outcome: 'applied',
    appliedCommands: commands,
    score: {
      ...applyOrRefuse(match, commands),
      version: score.version + commands.length,
      controllerUserId: scorer.userId,
      controllerDeviceId: scorer.deviceId,
      lastCommandIds: { ...score.lastCommandIds, [scorer.deviceId]: lastCommand.id },
    },
  };
}

/** Decides a `takeOver` request against the stored match. */
export function decideTakeOver(
  match: MatchDocument,
  userId: string,
  request: TakeOverRequest,
): SyncDecision {
  requireParticipant(match, userId);
  requireScorer(match, userId);
  const scorer = { userId, deviceId: request.deviceId };
  const score = serverScoreSchema.parse(match);
  if (isControlledBy(score, scorer)) return { outcome: 'applied', score, appliedCommands: [] };
  if (request.baseVersion !== score.version)
    return { outcome: 'conflict', score, appliedCommands: [] };
  return {
    outcome: 'applied',
    score: { ...score, ...transferControl(score, scorer) },
    appliedCommands: [],
  };
}
