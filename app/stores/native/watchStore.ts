import { createStore } from 'zustand';
import {
  createDraftCommands,
  decideDraft,
  type WatchDraft,
  type WatchReport,
} from '../../../models/native';
import type { Services } from '../../services';
import type { WatchStatus } from '../../services/native/types';
import type { MatchStore } from '../matches/matchStore';
import { EMPTY_RELAY_RECORD, findReceipt, putReceipt, type RelayRecord } from './relayRecord';

interface WatchConflict {
  watchId: string;
  draft: WatchDraft;
}

interface WatchStoreState {
  /** Null until the system has answered. */
  status: WatchStatus | null;
  record: RelayRecord;
  /** Not persisted: the watch repeats a draft until it is acknowledged. */
  conflicts: WatchConflict[];
  /** True if the last report was malformed or of another protocol version. */
  hasRefusedReport: boolean;
  hasStorageFailure: boolean;
  /** Applies the report's drafts to the match store, or lists them as conflicts. */
  receiveReport(report: WatchReport): void;
  takeBackControl(matchId: string): void;
  /** Rejects with an `ApiError` if another phone has control and it cannot be taken over. */
  keepWatchScore(conflict: WatchConflict): Promise<void>;
  keepPhoneScore(conflict: WatchConflict): void;
}

export function createWatchStore({ createId }: Pick<Services, 'createId'>, matches: MatchStore) {
  return createStore<WatchStoreState>((set, get) => {
    const listOtherConflicts = (matchId: string) =>
      get().conflicts.filter(({ draft }) => draft.matchId !== matchId);

    function acknowledgeDraft(
      { matchId, revision, log }: WatchDraft,
      hasWatchControl: boolean,
    ): void {
      set({
        record: putReceipt(get().record, { matchId, revision, log, hasWatchControl }),
        conflicts: listOtherConflicts(matchId),
      });
    }

    function createMatch({
      matchId,
      teamAName,
      teamBName,
      startedAt,
      log: { format, firstServer },
    }: WatchDraft): void {
      matches.getState().startMatch({
        id: matchId,
        teamAName,
        teamBName,
        opponent: teamBName,
        format,
        firstServer,
        startedAt: startedAt ?? undefined,
      });
    }

    function applyDraft(watchId: string, draft: WatchDraft): void {
      const { matches: matchesById, applyCommands, getServerTime } = matches.getState();
      const match = matchesById.get(draft.matchId);
      if (!match) return;
      const commands = createDraftCommands(match.log, draft, {
        deviceId: watchId,
        now: getServerTime(),
        createId,
      });
      if (commands.length > 0) applyCommands(match.id, commands);
    }

    function receiveDraft(watchId: string, draft: WatchDraft): void {
      const { matchId } = draft;
      const decision = decideDraft(
        draft,
        findReceipt(get().record, matchId),
        matches.getState().matches.get(matchId),
      );
      if (decision.type === 'ignore') return;
      if (decision.type === 'conflict') {
        set({ conflicts: [...listOtherConflicts(matchId), { watchId, draft }] });
        return;
      }
      if (decision.type === 'create') createMatch(draft);
      if (decision.type !== 'acknowledge') applyDraft(watchId, draft);
      acknowledgeDraft(draft, decision.hasWatchControl);
    }

    return {
      status: null,
      record: EMPTY_RELAY_RECORD,
      conflicts: [],
      hasRefusedReport: false,
      hasStorageFailure: false,

      receiveReport({ watchId, revision, isHealthDenied, drafts }) {
        const { record } = get();
        if (record.lastReport?.watchId === watchId && revision < record.lastReport.revision) return;
        set({ record: { ...record, lastReport: { watchId, revision, isHealthDenied } } });
        drafts.forEach((draft) => receiveDraft(watchId, draft));
      },

      takeBackControl(matchId) {
        const receipt = findReceipt(get().record, matchId);
        if (receipt)
          set({ record: putReceipt(get().record, { ...receipt, hasWatchControl: false }) });
      },

      async keepWatchScore({ watchId, draft }) {
        const { matches: matchesById, takeOver } = matches.getState();
        if (matchesById.get(draft.matchId)?.isController === false) await takeOver(draft.matchId);
        applyDraft(watchId, draft);
        acknowledgeDraft(draft, true);
      },

      keepPhoneScore: ({ draft }) => acknowledgeDraft(draft, false),
    };
  });
}

export type WatchStore = ReturnType<typeof createWatchStore>;
