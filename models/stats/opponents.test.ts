import { computeRivalries, groupByOpponent } from './opponents';
import { buildStatsMatch, buildStatsMatches, LOST_LOG, UNFINISHED_LOG, WON_LOG } from './testing';

function groupNames(...names: string[]) {
  return groupByOpponent(
    names.map((opponent, startedAt) => buildStatsMatch({ opponent, startedAt })),
  );
}

test.each([
  ['Old Town', ' old town'],
  ['Old Town', 'OLD   TOWN '],
  ['İzmir Işık', 'izmir ışık'],
  ['Atlético', 'atletico'],
])('treats "%s" and "%s" as one opponent', (firstName, secondName) => {
  expect(groupNames(firstName, secondName)).toHaveLength(1);
});

test('keeps numbered teams of one club apart', () => {
  expect(groupNames('Old Town', 'Old Town 2')).toHaveLength(2);
});

test('shows the most recent spelling', () => {
  expect(groupNames('old town', 'Old Town')[0]?.name).toBe('Old Town');
});

test('orders opponents by match count, then by the most recent match', () => {
  const opponents = groupNames('Riverside', 'Riverside', 'Eastgate', 'Old Town');

  expect(opponents.map(({ name }) => name)).toEqual(['Riverside', 'Old Town', 'Eastgate']);
});

test('a rivalry counts finished matches, and the finished sets of every match', () => {
  const [rivalry] = computeRivalries(
    buildStatsMatches([WON_LOG, WON_LOG, LOST_LOG, UNFINISHED_LOG]),
  );

  expect(rivalry).toMatchObject({
    overview: { winRate: { count: 2, total: 3 } },
    sets: { count: 5, total: 7 },
  });
});
