// The watch's side of the protocol, for the simulated watch. Generated test vectors hold
// targets/watch/Core/WatchState.swift to the same behaviour.
import {
  toWatchLog,
  WATCH_PROTOCOL_VERSION,
  type PhoneSnapshot,
  type WatchDraft,
  type WatchMatch,
  type WatchReport,
} from '../../models/native';
import { createMatchLog, type MatchSetup } from '../../models/scoring';
import { applyWatchAction, type WatchAction } from './watchActions';

export interface WatchState {
  watchId: string;
  revision: number;
  isHealthDenied: boolean;
  snapshot: PhoneSnapshot | null;
  drafts: WatchDraft[];
  lastEditedMatchId: string | null;
}

export type WatchEvent =
  | { type: 'receiveSnapshot'; snapshot: PhoneSnapshot }
  | { type: 'startMatch'; matchId: string; setup: MatchSetup }
  | { type: 'takeOver' }
  | { type: 'score'; action: WatchAction }
  | { type: 'setHealthDenied'; isHealthDenied: boolean };

export function createWatchState(watchId: string): WatchState {
  return {
    watchId,
    revision: 0,
    isHealthDenied: false,
    snapshot: null,
    drafts: [],
    lastEditedMatchId: null,
  };
}

export function createReport({
  watchId,
  revision,
  isHealthDenied,
  drafts,
}: WatchState): WatchReport {
  return { protocolVersion: WATCH_PROTOCOL_VERSION, watchId, revision, isHealthDenied, drafts };
}

/** Returns the match on the watch's screen: its own unacknowledged score, or else the phone's. */
export function getCurrentMatch({
  drafts,
  snapshot,
  lastEditedMatchId,
}: WatchState): WatchMatch | null {
  const phoneMatch = snapshot?.match ?? null;
  const draft =
    drafts.find(({ matchId }) => matchId === lastEditedMatchId) ??
    drafts.find(({ matchId }) => matchId === phoneMatch?.id);
  if (!draft) return phoneMatch;

  const { matchId, teamAName, teamBName, log, claimRevision } = draft;
  const isClaimSettled = (snapshot?.acknowledgedRevisions[matchId] ?? 0) >= claimRevision;
  const scorer = phoneMatch?.id === matchId && isClaimSettled ? phoneMatch.scorer : 'watch';
  return { id: matchId, teamAName, teamBName, log, scorer };
}

export function canStartWatchMatch({ snapshot, drafts }: WatchState): boolean {
  if (!snapshot?.newMatch) return false;
  const { remainingCount } = snapshot.newMatch;
  const uncountedDrafts = drafts.filter(
    ({ matchId, startedAt }) => startedAt !== null && !(matchId in snapshot.acknowledgedRevisions),
  );
  return remainingCount === null || remainingCount > uncountedDrafts.length;
}

/** Starts from the clock, so that revisions keep rising after the watch app is reinstalled. */
function getNextRevision(state: WatchState, now: number): number {
  return Math.max(state.revision + 1, now);
}

function editDraft(
  state: WatchState,
  { id, teamAName, teamBName, log }: WatchMatch,
  revision: number,
  getChanges: (draft: WatchDraft) => Partial<WatchDraft>,
): WatchState {
  const draft = state.drafts.find(({ matchId }) => matchId === id) ?? {
    matchId: id,
    teamAName,
    teamBName,
    startedAt: null,
    claimRevision: 0,
    baseRevision: revision - 1,
    baseLog: log,
    revision,
    log,
    rallyTimes: [],
  };
  const otherDrafts = state.drafts.filter(({ matchId }) => matchId !== id);
  const drafts = [...otherDrafts, { ...draft, ...getChanges(draft), revision }];
  return { ...state, revision, drafts, lastEditedMatchId: id };
}

function receiveSnapshot(state: WatchState, snapshot: PhoneSnapshot): WatchState {
  if (state.snapshot && snapshot.sequence <= state.snapshot.sequence) return state;
  const drafts = state.drafts.filter(
    ({ matchId, revision }) => revision > (snapshot.acknowledgedRevisions[matchId] ?? 0),
  );
  return { ...state, snapshot, drafts };
}

function startMatch(state: WatchState, id: string, setup: MatchSetup, now: number): WatchState {
  const names = state.snapshot?.newMatch;
  if (!names || !canStartWatchMatch(state)) return state;
  const match: WatchMatch = {
    ...names,
    id,
    log: toWatchLog(createMatchLog(setup)),
    scorer: 'watch',
  };
  const revision = getNextRevision(state, now);
  return editDraft(state, match, revision, () => ({ startedAt: now, claimRevision: revision }));
}

function takeOver(state: WatchState, now: number): WatchState {
  const match = getCurrentMatch(state);
  if (match?.scorer !== 'phone') return state;
  const revision = getNextRevision(state, now);
  return editDraft(state, match, revision, () => ({ claimRevision: revision }));
}

function scoreMatch(state: WatchState, action: WatchAction, now: number): WatchState {
  const match = getCurrentMatch(state);
  if (match?.scorer !== 'watch') return state;
  const log = applyWatchAction(match.log, action, now);
  if (!log) return state;
  return editDraft(state, match, getNextRevision(state, now), ({ rallyTimes }) => {
    if (action.type === 'addRally') return { log, rallyTimes: [...rallyTimes, now] };
    if (action.type === 'undoLastAction') return { log, rallyTimes: rallyTimes.slice(0, -1) };
    return { log };
  });
}

export function applyWatchEvent(state: WatchState, event: WatchEvent, now: number): WatchState {
  switch (event.type) {
    case 'receiveSnapshot':
      return receiveSnapshot(state, event.snapshot);
    case 'startMatch':
      return startMatch(state, event.matchId, event.setup, now);
    case 'takeOver':
      return takeOver(state, now);
    case 'score':
      return scoreMatch(state, event.action, now);
    case 'setHealthDenied':
      if (event.isHealthDenied === state.isHealthDenied) return state;
      return {
        ...state,
        isHealthDenied: event.isHealthDenied,
        revision: getNextRevision(state, now),
      };
  }
}
