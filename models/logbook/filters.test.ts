import { getOpponentKey } from '../stats';
import { buildStatsMatch, LOST_LOG, UNFINISHED_LOG } from '../stats/testing';
import { DEFAULT_FILTERS, filterMatches, type LogbookFilters } from './filters';

const NOW = new Date(2026, 5, 15, 12).getTime();
const MATCHES = [
  buildStatsMatch({ id: 'recent-win', startedAt: NOW }),
  buildStatsMatch({ id: 'recent-loss', startedAt: NOW, log: LOST_LOG, opponent: 'Riverside' }),
  buildStatsMatch({ id: 'unfinished', startedAt: NOW, log: UNFINISHED_LOG, opponent: 'Eastgate' }),
  buildStatsMatch({
    id: 'old-win',
    startedAt: new Date(2026, 0, 1).getTime(),
    opponent: ' old town',
  }),
];
const OLD_TOWN_KEY = getOpponentKey(buildStatsMatch({ opponent: 'Old Town' }));

test.each<[Partial<LogbookFilters>, string[]]>([
  [{}, ['recent-win', 'recent-loss', 'unfinished', 'old-win']],
  [{ result: 'win' }, ['recent-win', 'old-win']],
  [{ result: 'loss' }, ['recent-loss']],
  [{ result: 'unfinished' }, ['unfinished']],
  [{ opponentKey: OLD_TOWN_KEY }, ['recent-win', 'old-win']],
  [{ period: '30d' }, ['recent-win', 'recent-loss', 'unfinished']],
  [{ result: 'win', opponentKey: OLD_TOWN_KEY, period: '30d' }, ['recent-win']],
])('%j selects %j', (filters, expectedIds) => {
  const matches = filterMatches(MATCHES, { ...DEFAULT_FILTERS, ...filters }, NOW);

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});
