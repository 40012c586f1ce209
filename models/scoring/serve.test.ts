import {
  computeRallyStats,
  deriveMatchState,
  deriveRallies,
  getSlotAtPosition,
  swapLogTeams,
} from './index';
import { addRallies, applyInputs, createLogAtScore, createLogWithSets } from './testing';

const NEW_LOG = createLogAtScore(0, 0);
const LINEUP = [7, 8, 9, 10, 11, 12];

describe('serve order', () => {
  test.each([
    ['', 'A', 1],
    ['AA', 'A', 1],
    ['B', 'B', 2],
    ['BA', 'A', 2],
    ['BABABABABAB', 'B', 1],
  ])('after "%s", team %s serves from slot %i', (winners, servingTeam, serverSlot) => {
    expect(deriveMatchState(addRallies(NEW_LOG, winners))).toMatchObject({
      servingTeam,
      serverSlot,
    });
  });

  test('gives set 2 to the other first server and resets both rotations', () => {
    const state = deriveMatchState(createLogAtScore(25, 20));

    expect(state).toMatchObject({ servingTeam: 'B', rotations: { A: 1, B: 1 } });
  });

  test('has no server in the deciding set until the toss is entered', () => {
    const log = createLogWithSets([
      [25, 20],
      [20, 25],
    ]);
    const logAfterToss = applyInputs(log, { type: 'setFirstServer', setIndex: 3, team: 'B' });

    expect(deriveMatchState(log)).toMatchObject({ servingTeam: null, isAwaitingToss: true });
    expect(deriveMatchState(logAfterToss)).toMatchObject({
      servingTeam: 'B',
      isAwaitingToss: false,
    });
  });

  test('recomputes earlier serves when the first server is corrected', () => {
    const log = applyInputs(addRallies(NEW_LOG, 'AA'), {
      type: 'setFirstServer',
      setIndex: 1,
      team: 'B',
    });

    expect(deriveRallies(log).map((rally) => [rally.servingTeam, rally.serverSlot])).toEqual([
      ['B', 1],
      ['A', 2],
    ]);
  });

  test('moves the player from position 2 to position 1 in a rotation', () => {
    expect([1, 2, 3, 4, 5, 6].map((position) => getSlotAtPosition(position, 2))).toEqual([
      2, 3, 4, 5, 6, 1,
    ]);
  });
});

describe('line-ups', () => {
  const logWithLineup = applyInputs(NEW_LOG, {
    type: 'setLineup',
    setIndex: 1,
    team: 'A',
    lineup: LINEUP,
  });

  test('has no server number for an empty slot of a partial line-up', () => {
    const lineup = [7, null, 9, null, null, null];
    const log = applyInputs(NEW_LOG, { type: 'setLineup', setIndex: 1, team: 'A', lineup });

    expect(deriveMatchState(addRallies(log, 'BA'))).toMatchObject({
      serverSlot: 2,
      serverNumber: null,
    });
  });

  test('lets a substitute serve in the replaced slot', () => {
    const log = applyInputs(logWithLineup, {
      type: 'substitutePlayer',
      team: 'A',
      slot: 1,
      playerNumber: 0,
    });

    expect(deriveMatchState(log).serverNumber).toBe(0);
  });

  test('starts the next set with the starting line-up, without its substitutes', () => {
    const log = applyInputs(logWithLineup, {
      type: 'substitutePlayer',
      team: 'A',
      slot: 1,
      playerNumber: 20,
    });

    expect(deriveMatchState(addRallies(log, 'A'.repeat(25))).lineups.A).toEqual(LINEUP);
  });
});

describe('statistics', () => {
  test('counts serves and side-outs', () => {
    expect(computeRallyStats(addRallies(NEW_LOG, 'AABBA'), 'A')).toEqual({
      pointCount: 3,
      serveCount: 3,
      servePointCount: 2,
      receiveCount: 2,
      sideOutCount: 1,
    });
  });

  test('gives team B the figures of team A once the teams are swapped', () => {
    const log = createLogWithSets([
      [25, 20],
      [20, 25],
      [15, 9],
    ]);

    expect(computeRallyStats(swapLogTeams(log), 'B')).toEqual(computeRallyStats(log, 'A'));
  });
});
