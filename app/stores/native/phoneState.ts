import { selectLanguage } from '../../../models/language';
import type { MatchView } from '../../../models/matches';
import { toWatchLog, type PhoneState, type WatchMatch } from '../../../models/native';
import { getRemainingFreeMatchCount, isPassActive } from '../../../models/pass';
import type { BaseStores } from '../baseStores';
import { selectOwnMatches } from '../matches/selectors';
import type { PersistedStore } from '../persistedStore';
import { selectActiveMatch, type ActiveMatchStore } from './activeMatchStore';
import { hasWatchControl, type RelayRecord } from './relayRecord';
import type { WatchStore } from './watchStore';

/** How long the watch keeps showing the result of a match. */
const RESULT_LIFETIME_MS = 3_600_000;

export interface WatchSources extends BaseStores {
  activeMatch: ActiveMatchStore;
  isHealthEnabled: PersistedStore<boolean>;
  watch: WatchStore;
}

/** Returns whether someone is signed in or scoring as a guest, and their matches are loaded. */
export function isAccountReady({ account, matches }: BaseStores): boolean {
  const { status, userId } = account.getState();
  const matchData = matches.getState();
  return (
    (status === 'signedIn' || status === 'guest') &&
    matchData.isLoaded &&
    matchData.userId === userId
  );
}

function createWatchMatch(match: MatchView | null, record: RelayRecord): WatchMatch | null {
  if (!match || (match.endedAt !== null && Date.now() - match.endedAt > RESULT_LIFETIME_MS))
    return null;
  const { id, teamAName, teamBName, log, isController } = match;
  const localScorer = hasWatchControl(record, id) ? 'watch' : 'phone';
  return {
    id,
    teamAName,
    teamBName,
    log: toWatchLog(log),
    scorer: isController ? localScorer : 'otherPhone',
  };
}

function createNewMatchDefaults({
  account,
  matches,
  language: { i18n },
}: BaseStores): PhoneState['newMatch'] {
  const { entitlement, matchesStarted } = account.getState();
  const [latestMatch] = selectOwnMatches(matches.getState());
  return {
    teamAName: latestMatch?.teamAName ?? i18n.t('scoring:newMatch.defaultNameA'),
    teamBName: i18n.t('scoring:newMatch.defaultNameB'),
    remainingCount: isPassActive(entitlement, Date.now())
      ? null
      : getRemainingFreeMatchCount(matchesStarted),
  };
}

export function createPhoneState(stores: WatchSources): PhoneState {
  const { record, conflicts } = stores.watch.getState();
  const isReady = isAccountReady(stores);
  const activeMatch = selectActiveMatch(
    stores.activeMatch.getState().value,
    stores.matches.getState(),
  );
  return {
    language: selectLanguage([stores.language.i18n.language]),
    isHealthEnabled: stores.isHealthEnabled.getState().value,
    newMatch: isReady ? createNewMatchDefaults(stores) : null,
    match: isReady ? createWatchMatch(activeMatch, record) : null,
    acknowledgedRevisions: Object.fromEntries(
      record.receipts.map(({ matchId, revision }) => [matchId, revision]),
    ),
    conflictMatchIds: conflicts.map(({ draft }) => draft.matchId),
  };
}
