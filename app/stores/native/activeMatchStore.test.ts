import type { MatchView } from '../../../models/matches';
import { buildMatchView } from '../../../models/matches/testing';
import { addRallies, createLogAtScore } from '../../../models/scoring/testing';
import { EMPTY_ACCOUNT_DATA, type MatchData } from '../matches/matchState';
import { advanceHistory, selectActiveMatch } from './activeMatchStore';

const buildLiveMatch = (id: string, isController: boolean) =>
  buildMatchView({ id, isController, log: createLogAtScore(1, 0), status: 'live' });
const ownMatch = buildLiveMatch('own', true);
const viewedMatch = buildLiveMatch('viewed', false);
const createHistory = (matchId: string) => [{ matchId, userId: null }];
const scoreRally = (match: MatchView) => ({ ...match, log: addRallies(match.log, 'A') });

function buildData(matches: MatchView[], watchedMatchIds: string[] = []): MatchData {
  return {
    ...EMPTY_ACCOUNT_DATA,
    isLoaded: true,
    storageFailure: null,
    watchedMatchIds,
    matches: new Map(matches.map((match) => [match.id, match])),
  };
}

test('activates a live match that a viewer opens', () => {
  expect(
    advanceHistory([], buildData([viewedMatch], ['viewed']), buildData([viewedMatch])),
  ).toEqual(createHistory('viewed'));
});

test('does not activate a changing match that is not on screen', () => {
  expect(
    advanceHistory([], buildData([scoreRally(viewedMatch)]), buildData([viewedMatch])),
  ).toEqual([]);
});

test('keeps the match being scored when another is viewed', () => {
  const previous = buildData([ownMatch, viewedMatch], ['viewed']);
  const current = buildData([ownMatch, scoreRally(viewedMatch)], ['viewed']);

  expect(advanceHistory(createHistory('own'), current, previous)).toEqual(createHistory('own'));
});

test('activates another own match when it is scored', () => {
  const otherMatch = buildLiveMatch('other', true);

  const [entry] = advanceHistory(
    createHistory('own'),
    buildData([ownMatch, scoreRally(otherMatch)]),
    buildData([ownMatch, otherMatch]),
  );

  expect(entry.matchId).toBe('other');
});

test('has no active match once the viewer leaves it', () => {
  expect(selectActiveMatch(createHistory('viewed'), buildData([viewedMatch]))).toBeNull();
});
