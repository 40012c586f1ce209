import { deriveMatchState } from './index';
import { addRallies, applyInputs, createLogAtScore, createLogWithSets } from './testing';

const LEVEL_AFTER_TWO = [
  [25, 20],
  [20, 25],
] as const;
const LEVEL_AFTER_FOUR = [...LEVEL_AFTER_TWO, ...LEVEL_AFTER_TWO] as const;

describe('set end', () => {
  test.each([
    [24, 0, false],
    [25, 0, true],
    [25, 23, true],
    [25, 24, false],
    [26, 24, true],
    [24, 26, true],
    [41, 40, false],
    [42, 40, true],
  ])('at %i-%i, finished is %s', (pointsA, pointsB, finished) => {
    const { sets } = deriveMatchState(createLogAtScore(pointsA, pointsB));

    expect(sets[0]).toMatchObject({ pointsA, pointsB, finished });
  });

  test('plays set 3 of a best of three to 15', () => {
    expect(deriveMatchState(createLogWithSets(LEVEL_AFTER_TWO)).currentSet.target).toBe(15);
  });

  test('plays set 3 of a best of five to 25', () => {
    const log = createLogWithSets(LEVEL_AFTER_TWO, { format: 'bo5' });

    expect(deriveMatchState(log).currentSet.target).toBe(25);
  });
});

describe('match end', () => {
  test('ends a best of three after two set wins, with no further set or break', () => {
    const state = deriveMatchState(
      createLogWithSets([
        [25, 20],
        [25, 20],
      ]),
    );

    expect(state).toMatchObject({
      status: 'finished',
      winner: 'A',
      servingTeam: null,
      timer: null,
    });
    expect(state.sets).toHaveLength(2);
  });

  test('continues a best of five after two set wins', () => {
    const log = createLogWithSets(
      [
        [25, 20],
        [25, 20],
      ],
      { format: 'bo5' },
    );

    expect(deriveMatchState(log)).toMatchObject({ status: 'live', winner: null });
  });

  test('needs a two-point lead in the deciding set', () => {
    const log = createLogWithSets([...LEVEL_AFTER_FOUR, [14, 15]], { format: 'bo5' });

    expect(deriveMatchState(log).winner).toBeNull();
    expect(deriveMatchState(addRallies(log, 'B')).winner).toBe('B');
  });
});

describe('pointToWin', () => {
  test.each([
    [[[23, 20]], null],
    [[[24, 20]], { type: 'set', team: 'A' }],
    [[[24, 24]], null],
    [[[26, 27]], { type: 'set', team: 'B' }],
    [
      [
        [25, 20],
        [24, 20],
      ],
      { type: 'match', team: 'A' },
    ],
    [
      [
        [25, 20],
        [20, 24],
      ],
      { type: 'set', team: 'B' },
    ],
    [[...LEVEL_AFTER_TWO, [9, 14]], { type: 'match', team: 'B' }],
  ] as const)('at %j is %j', (sets, expected) => {
    expect(deriveMatchState(createLogWithSets(sets)).pointToWin).toEqual(expected);
  });
});

describe('sides', () => {
  test.each([
    [0, 'A'],
    [1, 'B'],
    [2, 'A'],
    [3, 'B'],
    [4, 'B'],
  ])('after %i sets of five, team %s is on the left', (setCount, leftTeam) => {
    const log = createLogWithSets(LEVEL_AFTER_FOUR.slice(0, setCount), { format: 'bo5' });

    expect(deriveMatchState(log).leftTeam).toBe(leftTeam);
  });

  test.each([
    [7, 7, 'B'],
    [8, 5, 'A'],
    [5, 8, 'A'],
    [8, 8, 'A'],
  ])('at %i-%i in the deciding set, team %s is on the left', (pointsA, pointsB, leftTeam) => {
    const log = createLogWithSets([...LEVEL_AFTER_TWO, [pointsA, pointsB]]);

    expect(deriveMatchState(log).leftTeam).toBe(leftTeam);
  });

  test('changes back when undo returns the leader to 7', () => {
    const log = applyInputs(createLogWithSets([...LEVEL_AFTER_TWO, [8, 5]]), {
      type: 'undoLastAction',
    });

    expect(deriveMatchState(log).leftTeam).toBe('B');
  });

  test('does not change at 8 in a regular set', () => {
    expect(deriveMatchState(createLogAtScore(8, 5)).leftTeam).toBe('A');
  });
});
