import { DEFAULT_POINTS_RULE } from './league';
import { buildMember, EMPTY_RECORD, type Member, type TeamRecord } from './member';
import { addResult, rankStandings } from './standings';
import { parseSets } from './testing';

function buildTeam(userId: string, record: Partial<TeamRecord>, winCountsByOpponent = {}): Member {
  const member = buildMember({ userId, role: 'member', teamName: userId, joinedAt: 0 });
  return { ...member, record: { ...EMPTY_RECORD, ...record }, winCountsByOpponent };
}

function listOrder(...members: Member[]): string[] {
  return rankStandings(members).map(({ userId }) => userId);
}

describe('addResult', () => {
  test('totals sets and rallies from the given side', () => {
    const rules = { ...DEFAULT_POINTS_RULE, format: 'bo3' } as const;

    expect(addResult(EMPTY_RECORD, rules, parseSets('25-20 20-25 10-15'), 'away')).toEqual({
      points: 3,
      winCount: 1,
      lossCount: 0,
      setsWon: 2,
      setsLost: 1,
      ralliesWon: 60,
      ralliesLost: 55,
    });
  });

  test.each([
    { rule: {}, format: 'bo3', score: '25-20 20-25 15-10', expected: [3, 0] },
    {
      rule: { pointsWin: 2, pointsLoss: 1 },
      format: 'bo3',
      score: '25-20 25-20',
      expected: [2, 1],
    },
    {
      rule: { pointsSystem: 'setScore' },
      format: 'bo5',
      score: '25-20 20-25 25-20 25-20',
      expected: [3, 0],
    },
    {
      rule: { pointsSystem: 'setScore' },
      format: 'bo5',
      score: '25-20 20-25 25-20 20-25 15-9',
      expected: [2, 1],
    },
    {
      rule: { pointsSystem: 'setScore' },
      format: 'bo3',
      score: '25-20 20-25 15-10',
      expected: [2, 1],
    },
  ] as const)('awards $expected for $score under $rule', ({ rule, format, score, expected }) => {
    const rules = { ...DEFAULT_POINTS_RULE, ...rule, format };
    const points = (['home', 'away'] as const).map(
      (side) => addResult(EMPTY_RECORD, rules, parseSets(score), side).points,
    );

    expect(points).toEqual(expected);
  });
});

describe('rankStandings', () => {
  test('ranks points above wins', () => {
    expect(
      listOrder(
        buildTeam('second', { points: 6, winCount: 3 }),
        buildTeam('first', { points: 7, winCount: 2 }),
      ),
    ).toEqual(['first', 'second']);
  });

  test('ranks wins above the set ratio', () => {
    const second = buildTeam('second', { winCount: 2, setsWon: 6, setsLost: 1 });
    const first = buildTeam('first', { winCount: 3, setsWon: 9, setsLost: 6 });

    expect(listOrder(second, first)).toEqual(['first', 'second']);
  });

  test('ranks sets 6:3 above 7:5', () => {
    expect(
      listOrder(
        buildTeam('7:5', { setsWon: 7, setsLost: 5 }),
        buildTeam('6:3', { setsWon: 6, setsLost: 3 }),
      ),
    ).toEqual(['6:3', '7:5']);
  });

  test('ranks no set lost above any finite ratio', () => {
    expect(
      listOrder(buildTeam('99:1', { setsWon: 99, setsLost: 1 }), buildTeam('2:0', { setsWon: 2 })),
    ).toEqual(['2:0', '99:1']);
  });

  test('uses the point ratio when neither team has lost a set', () => {
    const second = buildTeam('second', { setsWon: 2, ralliesWon: 50, ralliesLost: 46 });
    const first = buildTeam('first', { setsWon: 2, ralliesWon: 50, ralliesLost: 20 });

    expect(listOrder(second, first)).toEqual(['first', 'second']);
  });

  test('counts only wins against tied teams in the head-to-head', () => {
    const second = buildTeam('second', { points: 6 }, { last: 2 });
    const first = buildTeam('first', { points: 6 }, { second: 1 });

    expect(listOrder(second, first, buildTeam('last', {}))).toEqual(['first', 'second', 'last']);
  });

  test('gives the same rank to three level teams that beat each other in a cycle', () => {
    const level = { points: 3 };
    const members = [
      buildTeam('a', level, { b: 1 }),
      buildTeam('b', level, { c: 1 }),
      buildTeam('c', level, { a: 1 }),
      buildTeam('d', {}),
    ];

    expect(rankStandings(members).map(({ rank }) => rank)).toEqual([1, 1, 1, 4]);
  });
});
