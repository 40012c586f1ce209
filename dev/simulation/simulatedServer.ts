import {
  createMatchDocument,
  getRallyChanges,
  serverScoreSchema,
  transferControl,
  type MatchDocument,
  type ServerScore,
} from '../../models/matches';
import type { MatchCommand } from '../../models/scoring';
import {
  decideSync,
  decideTakeOver,
  SyncRefusalError,
  type SyncDecision,
  type SyncRequest,
  type TakeOverRequest,
} from '../../models/sync';
import { CO_SCORER, OWNER } from '../../models/sync/testing';

export type Request =
  ({ type: 'sync' } & SyncRequest) | ({ type: 'takeOver' } & TakeOverRequest) | { type: 'delete' };

export type Message =
  | { type: 'response'; score: ServerScore }
  | { type: 'snapshot'; match: MatchDocument }
  | { type: 'refusal'; reason: SyncRefusalError['reason'] }
  | { type: 'deleted' };

/** The functions' transactions over one match in memory, with a history of what they applied. */
export class SimulatedServer {
  match: MatchDocument | null = null;
  hasTombstone = false;
  readonly rallyWinners = new Map<number, string>();
  /** Each applied command, with the rallies that the log had just before its batch. */
  readonly history: { commands: MatchCommand[]; baseWinners: string }[] = [];

  handleRequest(userId: string, request: Request): Message {
    if (request.type === 'delete') {
      this.match = null;
      this.hasTombstone = true;
    }
    if (request.type === 'delete' || this.hasTombstone) return { type: 'deleted' };
    if (request.type === 'sync' && request.setup && !this.match) {
      const match = createMatchDocument(
        request.matchId,
        { userId, deviceId: request.deviceId },
        request.setup,
        0,
      );
      this.match = {
        ...match,
        participantIds: [CO_SCORER.userId],
        coScorerIds: [CO_SCORER.userId],
      };
    }
    const { match } = this;
    if (!match) return { type: 'refusal', reason: 'not-participant' };
    try {
      this.commit(
        match,
        request.type === 'sync'
          ? decideSync(match, userId, request)
          : decideTakeOver(match, userId, request),
      );
      return { type: 'response', score: serverScoreSchema.parse(this.match) };
    } catch (error) {
      if (error instanceof SyncRefusalError) return { type: 'refusal', reason: error.reason };
      throw error;
    }
  }

  toggleCoScorerRole(): void {
    const { match } = this;
    if (!match) return;
    const isWithdrawn = match.coScorerIds.length > 0;
    const control =
      isWithdrawn && match.controllerUserId === CO_SCORER.userId
        ? transferControl(match, OWNER)
        : {};
    this.match = { ...match, ...control, coScorerIds: isWithdrawn ? [] : [CO_SCORER.userId] };
  }

  getSnapshot(): Message | null {
    if (this.hasTombstone) return { type: 'deleted' };
    return this.match && { type: 'snapshot', match: this.match };
  }

  private commit(match: MatchDocument, { score, appliedCommands }: SyncDecision): void {
    const { writes, deletedSeqs } = getRallyChanges(match.id, match.log, appliedCommands);
    writes.forEach(({ seq, winner }) => this.rallyWinners.set(seq, winner));
    deletedSeqs.forEach((seq) => this.rallyWinners.delete(seq));
    this.history.push({ commands: appliedCommands, baseWinners: match.log.rallyWinners });
    this.match = { ...match, ...score };
  }
}
