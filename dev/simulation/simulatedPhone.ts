import assert from 'node:assert/strict';
import type { MatchView, Scorer } from '../../models/matches';
import { MatchRuleError, type MatchCommandInput } from '../../models/scoring';
import { createCommand } from '../../models/scoring/testing';
import {
  appendCommands,
  createDeletionRecord,
  createMatchView,
  createRecordFromDocument,
  createSyncRequest,
  discardOutbox,
  keepLocalScore,
  receiveDocument,
  receiveScore,
  storedRecordSchema,
  type MatchRecord,
  type StoredRecord,
} from '../../models/sync';
import type { Message, Request } from './simulatedServer';

/** What the scorer did, kept apart from the record so that it can be checked against the server. */
export interface Journal {
  /** For each command, the rallies that the scorer was looking at when entering it. */
  shownWinners: Map<string, string>;
  persistedIds: Set<string>;
  /** The commands that the scorer gave up, or replaced, by choosing a score. */
  waivedIds: Set<string>;
}

/** One phone's record, in memory and in storage, driven by the functions of models/sync. */
export class SimulatedPhone {
  readonly scorer: Scorer;
  private readonly journal: Journal;
  private record: StoredRecord | null;
  private storedRecord: StoredRecord | null = null;
  private unpersistedWaivers: string[] = [];
  private isDeleted = false;

  constructor(scorer: Scorer, record: MatchRecord | null, journal: Journal) {
    this.scorer = scorer;
    this.record = record;
    this.journal = journal;
    this.persist();
  }

  getView(): MatchView | null {
    const record = this.getMatchRecord();
    return record && createMatchView(record, this.scorer);
  }

  enterCommand(input: MatchCommandInput): void {
    const [record, view] = [this.getMatchRecord(), this.getView()];
    if (!record || !view?.isController) return;
    const command = createCommand(input, { deviceId: this.scorer.deviceId });
    try {
      this.record = appendCommands(record, [command]);
      this.journal.shownWinners.set(command.id, view.log.rallyWinners);
    } catch (error) {
      if (!(error instanceof MatchRuleError)) throw error;
    }
  }

  /** Answers the conflict sheet or the refusal banner, if either is showing. */
  chooseScore(prefersLocal: boolean): void {
    const [record, view] = [this.getMatchRecord(), this.getView()];
    if (!record?.outbox || (view?.sync.status !== 'conflict' && view?.sync.status !== 'refused'))
      return;
    if (view.sync.status === 'refused' && prefersLocal) return;
    this.unpersistedWaivers.push(...record.outbox.commands.map(({ id }) => id));
    if (view.sync.status === 'conflict' && prefersLocal && view.canScore) {
      const header = createCommand({ type: 'skipBreak' }, { deviceId: this.scorer.deviceId });
      this.journal.shownWinners.set(header.id, view.sync.serverLog.rallyWinners);
      this.record = keepLocalScore(record, view.sync.serverVersion, header);
    } else {
      this.record = discardOutbox(record);
    }
  }

  deleteMatch(): void {
    if (this.getView()?.role === 'owner' && this.record)
      this.record = createDeletionRecord(this.record.id);
  }

  persist(): void {
    this.storedRecord = this.record;
    this.getMatchRecord()?.outbox?.commands.forEach(({ id }) => this.journal.persistedIds.add(id));
    this.unpersistedWaivers.splice(0).forEach((id) => this.journal.waivedIds.add(id));
  }

  restart(): void {
    this.storedRecord =
      this.storedRecord && storedRecordSchema.parse(JSON.parse(JSON.stringify(this.storedRecord)));
    this.record = this.storedRecord;
    this.unpersistedWaivers = [];
    this.isDeleted = false;
  }

  createUploadRequest(): Request | null {
    if (!this.record || this.record !== this.storedRecord) return null;
    if (this.record.kind === 'deletion') return { type: 'delete' };
    const request = createSyncRequest(this.record, this.scorer);
    return request && { type: 'sync', ...request };
  }

  createTakeOverRequest(): Request | null {
    const [record, view] = [this.getMatchRecord(), this.getView()];
    if (!record || !view?.canScore || view.isController || record.outbox) return null;
    return {
      type: 'takeOver',
      matchId: record.id,
      deviceId: this.scorer.deviceId,
      baseVersion: record.serverScore.version,
    };
  }

  receive(message: Message): void {
    const record = this.getMatchRecord();
    if (message.type === 'deleted') {
      this.record = null;
      this.isDeleted = true;
    } else if (record && message.type === 'response') {
      this.record = receiveScore(record, message.score, this.scorer);
    } else if (record?.outbox && message.type === 'refusal') {
      this.record = { ...record, refusal: message.reason };
    } else if (record && message.type === 'snapshot') {
      this.record = receiveDocument(record, message.match, this.scorer);
    } else if (!this.record && !this.isDeleted && message.type === 'snapshot') {
      this.record = createRecordFromDocument(message.match);
    }
    const version = this.getMatchRecord()?.serverScore.version ?? Infinity;
    assert.ok(
      version >= (record?.serverScore.version ?? 0),
      'a late message turned the score back',
    );
  }

  private getMatchRecord(): MatchRecord | null {
    return this.record?.kind === 'match' ? this.record : null;
  }
}
