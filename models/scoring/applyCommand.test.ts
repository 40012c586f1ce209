import {
  applyCommand,
  deriveMatchState,
  getRemainingMs,
  MAX_RALLY_COUNT,
  type MatchCommandInput,
  type MatchLog,
  type MatchRuleCode,
} from './index';
import {
  addRallies,
  applyInputs,
  createCommand,
  createLogAtScore,
  createLogWithSets,
} from './testing';

const UNDO = { type: 'undoLastAction' } as const;
const TIMEOUT_A = { type: 'callTimeout', team: 'A' } as const;
const SUBSTITUTION = { type: 'substitutePlayer', team: 'A', slot: 2, playerNumber: 14 } as const;
const LINEUP = {
  type: 'setLineup',
  setIndex: 1,
  team: 'A',
  lineup: [1, 2, 3, 4, 5, 6],
} satisfies MatchCommandInput;

const NEW_LOG = createLogAtScore(0, 0);
const FINISHED_LOG = createLogWithSets([
  [25, 20],
  [25, 20],
]);
const LOG_BEFORE_TOSS = createLogWithSets([
  [25, 20],
  [20, 25],
]);

describe('undoLastAction', () => {
  test('reopens a finished match at match point', () => {
    const state = deriveMatchState(applyInputs(FINISHED_LOG, UNDO));

    expect(state).toMatchObject({
      status: 'live',
      currentSet: { index: 2, pointsA: 24, pointsB: 20 },
    });
  });

  test.each([TIMEOUT_A, SUBSTITUTION])(
    'removes a $type before the rally that preceded it',
    (input) => {
      const log = createLogAtScore(3, 1);

      expect(applyInputs(log, input, UNDO)).toEqual(log);
    },
  );

  test('passes over a line-up and keeps it', () => {
    const state = deriveMatchState(applyInputs(createLogAtScore(1, 0), LINEUP, UNDO));

    expect(state).toMatchObject({ rallyCount: 0, serverNumber: 1 });
  });

  test('keeps the toss when it returns to the previous set', () => {
    const log = applyInputs(
      LOG_BEFORE_TOSS,
      { type: 'setFirstServer', setIndex: 3, team: 'B' },
      UNDO,
    );

    expect(deriveMatchState(addRallies(log, 'B')).servingTeam).toBe('B');
  });
});

describe('correctRally', () => {
  test('moves the point to the other team', () => {
    const log = applyInputs(addRallies(NEW_LOG, 'AAB'), {
      type: 'correctRally',
      seq: 1,
      winner: 'B',
    });

    expect(log.rallyWinners).toBe('BAB');
  });

  test('starts the break when the corrected set ends with its last rally', () => {
    const log = applyInputs(addRallies(createLogAtScore(23, 23), 'BA'), {
      type: 'correctRally',
      seq: 47,
      winner: 'A',
    });

    expect(deriveMatchState(log)).toMatchObject({ isSetBreak: true, setsWon: { A: 1, B: 0 } });
  });

  test('does not charge the next set with a timeout that followed the corrected set', () => {
    const log = applyInputs(createLogAtScore(24, 24), TIMEOUT_A, {
      type: 'correctRally',
      seq: 48,
      winner: 'A',
    });

    expect(deriveMatchState(log).remainingTimeoutCounts).toEqual({ A: 2, B: 2 });
  });
});

describe('timers', () => {
  test('ends the break three minutes after the winning rally', () => {
    const log = applyCommand(
      createLogAtScore(24, 0),
      createCommand({ type: 'addRally', winner: 'A' }, { createdAt: 5000 }),
    );

    expect(deriveMatchState(log).timer).toEqual({
      type: 'break',
      startedAt: 5000,
      endsAt: 185_000,
    });
  });

  test.each<MatchCommandInput>([{ type: 'skipBreak' }, { type: 'addRally', winner: 'B' }])(
    'ends the break on $type',
    (input) => {
      expect(deriveMatchState(applyInputs(createLogAtScore(25, 0), input)).isSetBreak).toBe(false);
    },
  );

  test('restores both timeouts in the next set', () => {
    const log = addRallies(applyInputs(createLogAtScore(24, 0), TIMEOUT_A, TIMEOUT_A), 'A');

    expect(deriveMatchState(log).remainingTimeoutCounts.A).toBe(2);
  });

  test.each([
    [0, 30_000],
    [11_000, 20_000],
    [99_000, 0],
  ])('at now=%i has %i ms left of a timeout called at 1000', (now, expected) => {
    expect(
      getRemainingMs({ type: 'timeout', team: 'A', startedAt: 1000, endsAt: 31_000 }, now),
    ).toBe(expected);
  });
});

describe('suspension', () => {
  test.each([
    ['pauseMatch', 'paused'],
    ['abandonMatch', 'abandoned'],
  ] as const)('%s leaves the match %s with its rallies and no winner', (type, status) => {
    const state = deriveMatchState(
      applyInputs(
        createLogWithSets([
          [25, 20],
          [12, 9],
        ]),
        { type },
      ),
    );

    expect(state).toMatchObject({ status, winner: null, rallyCount: 66 });
  });

  test('resumes an abandoned match where it stopped', () => {
    const log = createLogAtScore(12, 9);

    expect(applyInputs(log, { type: 'abandonMatch' }, { type: 'resumeMatch' })).toEqual(log);
  });
});

describe('refused commands', () => {
  const substitutions = Array.from({ length: 30 }, (_, playerNumber) => ({
    ...SUBSTITUTION,
    playerNumber,
  }));

  test.each<[string, MatchRuleCode, MatchLog, MatchCommandInput]>([
    ['a rally after the match', 'match-finished', FINISHED_LOG, { type: 'addRally', winner: 'B' }],
    ['a pause after the match', 'match-finished', FINISHED_LOG, { type: 'pauseMatch' }],
    [
      'a rally while paused',
      'match-suspended',
      applyInputs(NEW_LOG, { type: 'pauseMatch' }),
      { type: 'addRally', winner: 'A' },
    ],
    [
      'a rally before the toss',
      'toss-required',
      LOG_BEFORE_TOSS,
      { type: 'addRally', winner: 'A' },
    ],
    [
      'rally 1,001',
      'rally-limit',
      { ...NEW_LOG, rallyWinners: 'AB'.repeat(MAX_RALLY_COUNT / 2) },
      { type: 'addRally', winner: 'A' },
    ],
    ['undo at 0-0', 'nothing-to-undo', NEW_LOG, UNDO],
    ['a third timeout', 'timeout-limit', applyInputs(NEW_LOG, TIMEOUT_A, TIMEOUT_A), TIMEOUT_A],
    [
      'substitution 31',
      'substitution-limit',
      applyInputs(NEW_LOG, ...substitutions),
      { ...SUBSTITUTION, playerNumber: 99 },
    ],
    [
      'a substitute who is on court',
      'player-on-court',
      applyInputs(NEW_LOG, LINEUP),
      { ...SUBSTITUTION, playerNumber: 5 },
    ],
    [
      'a line-up with a later substitute in it',
      'player-on-court',
      applyInputs(NEW_LOG, SUBSTITUTION),
      { ...LINEUP, lineup: [14, 2, 3, 4, 5, 6] },
    ],
    [
      'a line-up with a number twice',
      'invalid-command',
      NEW_LOG,
      { ...LINEUP, lineup: [1, 1, 3, 4, 5, 6] },
    ],
    ['a line-up of five', 'invalid-command', NEW_LOG, { ...LINEUP, lineup: [1, 2, 3, 4, 5] }],
    ['slot 7', 'invalid-command', NEW_LOG, { ...SUBSTITUTION, slot: 7 }],
    ['a line-up for set 4 of three', 'invalid-set', NEW_LOG, { ...LINEUP, setIndex: 4 }],
    [
      'a first server for set 2',
      'invalid-set',
      NEW_LOG,
      { type: 'setFirstServer', setIndex: 2, team: 'A' },
    ],
    [
      'a correction in a finished set',
      'rally-not-in-current-set',
      createLogWithSets([
        [25, 0],
        [1, 0],
      ]),
      { type: 'correctRally', seq: 25, winner: 'B' },
    ],
    [
      'a correction of an unplayed rally',
      'rally-not-in-current-set',
      NEW_LOG,
      { type: 'correctRally', seq: 1, winner: 'B' },
    ],
    [
      'a correction that ends the set early',
      'set-would-end-early',
      createLogAtScore(25, 25),
      { type: 'correctRally', seq: 2, winner: 'A' },
    ],
    [
      'a replacement in another format',
      'invalid-log',
      NEW_LOG,
      { type: 'replaceLog', log: { ...NEW_LOG, format: 'bo5' } },
    ],
    [
      'a replacement that is no legal match',
      'invalid-log',
      NEW_LOG,
      { type: 'replaceLog', log: { ...NEW_LOG, rallyWinners: 'A'.repeat(51) } },
    ],
  ])('refuses %s with %s', (_title, code, log, input) => {
    expect(() => applyInputs(log, input)).toThrow(
      expect.objectContaining({ name: 'MatchRuleError', code }),
    );
  });
});

test('replaceLog replaces a finished match', () => {
  const log = createLogAtScore(10, 8);

  expect(applyInputs(FINISHED_LOG, { type: 'replaceLog', log })).toEqual(log);
});
