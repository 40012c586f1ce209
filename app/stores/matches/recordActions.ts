import { newMatchSchema, traceRallyCommands } from '../../../models/matches';
import type { MatchCommand, MatchCommandInput } from '../../../models/scoring';
import {
  appendCommands,
  canApplyCommands,
  createDeletionRecord,
  createLocalRecord,
  discardOutbox,
  editDetails,
  editNotes,
  GUEST_USER_ID,
  keepLocalScore,
  type MatchRecord,
} from '../../../models/sync';
import { idSchema } from '../../../models/text';
import type { MatchSession } from './matchSession';
import type { MatchActions } from './matchState';
import type { RecordTable } from './recordTable';

const DEFAULT_SETUP = {
  venueCourtId: null,
  venueText: null,
  visibility: 'private',
  leagueFixture: null,
};

interface RecordActionOptions {
  session: MatchSession;
  createId(): string;
  onMatchStart(): void;
}

/** The actions that change a record. Each is synchronous; storage and the server follow. */
export function createRecordActions({ session, createId, onMatchStart }: RecordActionOptions) {
  const { device } = session;

  function requireTable(): RecordTable {
    const table = session.getTable();
    if (!table) throw new Error('The match store has isLoaded=false');
    return table;
  }

  function requireRecord(matchId: string): MatchRecord {
    const record = requireTable().getMatch(matchId);
    if (!record) throw new Error(`matchId=${matchId} is not on this device`);
    return record;
  }

  function requireOwnRecord(matchId: string): MatchRecord {
    const record = requireRecord(matchId);
    if (record.info.ownerId !== requireTable().scorer.userId)
      throw new Error(`matchId=${matchId} belongs to another user`);
    return record;
  }

  function createCommandHeader() {
    return { id: createId(), deviceId: device.getDeviceId(), createdAt: device.getServerTime() };
  }

  function createCommand(input: MatchCommandInput): MatchCommand {
    return { ...input, ...createCommandHeader() };
  }

  function applyCommands(matchId: string, commands: MatchCommand[]): void {
    const table = requireTable();
    const record = requireRecord(matchId);
    if (!canApplyCommands(record, table.scorer))
      throw new Error(`This device does not control matchId=${matchId}`);
    table.put(appendCommands(record, commands));
  }

  return {
    applyCommands,
    applyCommand: (matchId, input) => applyCommands(matchId, [createCommand(input)]),

    startMatch({
      id = createId(),
      goals = '',
      commands = [],
      startedAt = device.getServerTime(),
      ...fields
    }) {
      const table = requireTable();
      if (table.getMatch(id) || table.isDeleted(id))
        throw new Error(`startMatch: id=${id} is already in use`);
      const givenFields = Object.entries(fields).filter(([, value]) => value !== undefined);
      const setup = newMatchSchema.parse({
        ...DEFAULT_SETUP,
        ...Object.fromEntries(givenFields),
        startedAt: Math.round(startedAt),
      });
      const record = editNotes(createLocalRecord(idSchema.parse(id), table.scorer, setup), {
        goals,
      });
      table.put(appendCommands(record, commands.map(createCommand)));
      onMatchStart();
      return id;
    },

    updateDetails: (matchId, changes) =>
      requireTable().put(editDetails(requireOwnRecord(matchId), changes)),

    updateNotes: (matchId, changes) =>
      requireTable().put(editNotes(requireOwnRecord(matchId), changes)),

    deleteMatch(matchId) {
      const table = requireTable();
      requireOwnRecord(matchId);
      // Even a match that is not uploaded needs a tombstone: its first request may be in flight.
      if (table.scorer.userId === GUEST_USER_ID) table.removeDeleted([matchId]);
      else table.put(createDeletionRecord(matchId));
    },

    keepLocalScore(matchId, shownVersion) {
      requireTable().update(matchId, (record) =>
        keepLocalScore(record, shownVersion, createCommandHeader()),
      );
    },

    discardLocalScore(matchId) {
      const table = requireTable();
      if (table.getMatch(matchId)?.refusal === 'not-participant') table.remove([matchId]);
      else table.update(matchId, discardOutbox);
    },

    retryUpload: (matchId) =>
      requireTable().update(matchId, (record) => ({ ...record, refusal: null })),

    dismissLostControl: (matchId) =>
      requireTable().update(matchId, (record) => ({ ...record, hasLostControl: false })),

    getUnsentRallyTimes(matchId) {
      const outbox = session.getTable()?.getMatch(matchId)?.outbox;
      if (!outbox) return new Map();
      const { commandsBySeq } = traceRallyCommands(outbox.baseLog, outbox.commands);
      return new Map([...commandsBySeq].map(([seq, command]) => [seq, command.createdAt]));
    },
  } satisfies Partial<MatchActions>;
}
