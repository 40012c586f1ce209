import fc from 'fast-check';

import {
  computeRallyStats,
  createMatchLog,
  deriveMatchState,
  deriveRallies,
  matchLogSchema,
  MatchRuleError,
  TEAMS,
  type MatchCommandInput,
  type MatchFormat,
  type MatchLog,
} from './index';
import { applyInputs } from './testing';

const PARAMETERS = { seed: 20_270_111, numRuns: 25 };

const team = fc.constantFrom(...TEAMS);
const playerNumber = fc.integer({ min: 0, max: 12 });
const setIndex = fc.integer({ min: 1, max: 5 });

const rallyInput = fc.record({ type: fc.constant('addRally'), winner: team });
const playInput = fc.oneof(
  fc.record({
    type: fc.constant('correctRally'),
    seq: fc.integer({ min: 1, max: 220 }),
    winner: team,
  }),
  fc.record({ type: fc.constant('callTimeout'), team }),
  fc.record({ type: fc.constant('setFirstServer'), setIndex, team }),
  fc.record({ type: fc.constant('setFirstServer'), setIndex: fc.constantFrom(3, 5), team }),
  fc.record({
    type: fc.constant('setLineup'),
    setIndex,
    team,
    lineup: fc.uniqueArray(playerNumber, { minLength: 6, maxLength: 6 }),
  }),
  fc.record({
    type: fc.constant('substitutePlayer'),
    team,
    slot: fc.integer({ min: 1, max: 6 }),
    playerNumber,
  }),
  fc.record({ type: fc.constantFrom('skipBreak', 'resumeMatch') }),
);
const anyInput: fc.Arbitrary<MatchCommandInput> = fc.oneof(
  { weight: 70, arbitrary: rallyInput },
  { weight: 20, arbitrary: playInput },
  { weight: 5, arbitrary: fc.record({ type: fc.constant('undoLastAction') }) },
  { weight: 8, arbitrary: fc.record({ type: fc.constant('resumeMatch') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('pauseMatch', 'abandonMatch') }) },
);

interface Step {
  log: MatchLog;
  serializedLog: string;
  input: MatchCommandInput;
  /** Null if the engine refused `input`. */
  nextLog: MatchLog | null;
}

function tryInput(log: MatchLog, input: MatchCommandInput): MatchLog | null {
  try {
    return applyInputs(log, input);
  } catch (error) {
    if (error instanceof MatchRuleError) return null;
    throw error;
  }
}

function runInputs(initialLog: MatchLog, inputs: MatchCommandInput[]): Step[] {
  let log = initialLog;
  return inputs.map((input) => {
    const step = { log, serializedLog: JSON.stringify(log), input, nextLog: tryInput(log, input) };
    log = step.nextLog ?? log;
    return step;
  });
}

/** Random command sequences, long enough that most of them finish the match. */
function createStepsArbitrary(format: MatchFormat): fc.Arbitrary<Step[]> {
  const length = format === 'bo3' ? 300 : 480;
  return fc
    .tuple(team, fc.array(anyInput, { maxLength: length, minLength: length }))
    .map(([firstServer, inputs]) => runInputs(createMatchLog({ format, firstServer }), inputs));
}

describe.each(['bo3', 'bo5'] as const)('random %s matches', (format) => {
  const matches = fc.sample(createStepsArbitrary(format), PARAMETERS);
  const steps = matches.flat();
  const finalLogs = matches.flatMap((match) => match.at(-1)?.log ?? []);

  test('reach the deciding set and the end of the match', () => {
    const states = finalLogs.map(deriveMatchState);

    expect(states.some((state) => state.isDecidingSet && state.winner !== null)).toBe(true);
  });

  test('undo inverts a rally', () => {
    const violations = steps.filter(({ log, input, nextLog }) => {
      if (input.type !== 'addRally' || nextLog === null) return false;
      const undoneLog = applyInputs(nextLog, { type: 'undoLastAction' });
      return JSON.stringify(undoneLog) !== JSON.stringify({ ...log, timer: null });
    });

    expect(violations).toEqual([]);
  });

  test('a set is finished exactly when it has its target and a two-point lead', () => {
    const violations = steps
      .flatMap(({ log }) => deriveMatchState(log).sets)
      .filter(({ pointsA, pointsB, target, finished }) => {
        const isWon = Math.max(pointsA, pointsB) >= target && Math.abs(pointsA - pointsB) >= 2;
        const isOverrun = Math.max(pointsA, pointsB) > target && Math.abs(pointsA - pointsB) > 2;
        return finished !== isWon || isOverrun;
      });

    expect(violations).toEqual([]);
  });

  test('only undo follows the end of the match', () => {
    const acceptedTypes = steps
      .filter(({ log, nextLog }) => nextLog !== null && deriveMatchState(log).winner !== null)
      .map(({ input }) => input.type);

    expect(new Set(acceptedTypes)).toEqual(new Set(['undoLastAction']));
  });

  test('a refused command changes nothing', () => {
    const refusedSteps = steps.filter(({ nextLog }) => nextLog === null);

    expect(refusedSteps.length).toBeGreaterThan(0);
    expect(refusedSteps.filter((step) => JSON.stringify(step.log) !== step.serializedLog)).toEqual(
      [],
    );
  });

  test('every reachable log passes matchLogSchema', () => {
    expect(steps.filter(({ log }) => !matchLogSchema.safeParse(log).success)).toEqual([]);
  });

  test('computeRallyStats agrees with deriveRallies', () => {
    for (const log of finalLogs) {
      const servedRallies = deriveRallies(log).filter((rally) => rally.servingTeam === 'A');

      expect(computeRallyStats(log, 'A')).toMatchObject({
        serveCount: servedRallies.length,
        servePointCount: servedRallies.filter((rally) => rally.winner === 'A').length,
      });
    }
  });
});
