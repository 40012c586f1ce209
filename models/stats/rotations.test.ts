import { createMatchLog, type Lineup, type MatchLog, type Team } from '../scoring';
import { addRallies, applyInputs } from '../scoring/testing';
import { computeRotationStats, findWeakestRotation } from './rotations';
import { buildStatsMatches, WON_LOG } from './testing';

const LINEUP = [7, 12, 2, 16, 1, 4];

function createReceivingLog(lineup: Lineup, team: Team = 'A'): MatchLog {
  const log = createMatchLog({ format: 'bo3', firstServer: 'B' });
  return applyInputs(log, { type: 'setLineup', setIndex: 1, team, lineup });
}

function computeForLogs(...logs: MatchLog[]) {
  return computeRotationStats(buildStatsMatches(logs));
}

test('credits a received rally to the number in position 1 before the team rotates', () => {
  // 7 in position 1: lost, lost, won. 12 serves and loses, then receives: won.
  const log = addRallies(createReceivingLog(LINEUP), 'BBABA');

  expect(computeForLogs(log)).toEqual([
    { playerNumber: 7, sideOut: { count: 1, total: 3 } },
    { playerNumber: 12, sideOut: { count: 1, total: 1 } },
  ]);
});

test('adds up a number that starts in different positions', () => {
  const firstLog = addRallies(createReceivingLog(LINEUP), 'BA');
  const secondLog = addRallies(createReceivingLog([4, 7, 12, 2, 16, 1]), 'ABA');

  expect(computeForLogs(firstLog, secondLog)).toContainEqual({
    playerNumber: 7,
    sideOut: { count: 2, total: 3 },
  });
});

test('uses the line-up of each set', () => {
  const afterFirstSet = addRallies(createReceivingLog(LINEUP), 'B'.repeat(25));
  const lineup = [9, 12, 2, 16, 1, 4];
  const log = applyInputs(afterFirstSet, { type: 'setLineup', setIndex: 2, team: 'A', lineup });

  expect(computeForLogs(addRallies(log, 'BA'))).toEqual([
    { playerNumber: 7, sideOut: { count: 0, total: 25 } },
    { playerNumber: 9, sideOut: { count: 1, total: 1 } },
  ]);
});

test("keeps the starter's number after a substitution", () => {
  const log = applyInputs(createReceivingLog(LINEUP), {
    type: 'substitutePlayer',
    team: 'A',
    slot: 1,
    playerNumber: 9,
  });

  expect(computeForLogs(addRallies(log, 'A'))[0]?.playerNumber).toBe(7);
});

test('skips the empty positions of a partial line-up and keeps shirt number 0', () => {
  const log = addRallies(createReceivingLog([null, 0, null, null, null, null]), 'ABA');

  expect(computeForLogs(log)).toEqual([{ playerNumber: 0, sideOut: { count: 1, total: 1 } }]);
});

test("ignores matches without the owner's line-up", () => {
  expect(computeForLogs(WON_LOG, addRallies(createReceivingLog(LINEUP, 'B'), 'BA'))).toEqual([]);
});

describe('findWeakestRotation', () => {
  const buildRotation = (playerNumber: number, count: number, total: number) => ({
    playerNumber,
    sideOut: { count, total },
  });

  test('compares rates, not counts', () => {
    const rotations = [buildRotation(7, 2, 3), buildRotation(12, 4, 10)];

    expect(findWeakestRotation(rotations)?.playerNumber).toBe(12);
  });

  test('names none in a tie', () => {
    expect(findWeakestRotation([buildRotation(7, 1, 2), buildRotation(12, 2, 4)])).toBeNull();
  });
});
