import fc from 'fast-check';

import { createMatchLog, deriveRallies } from '../scoring';
import { addRallies, applyInputs, createLogWithSets } from '../scoring/testing';
import { computeOverview } from './overview';
import { getFraction } from './ratio';
import { buildStatsMatches, LOST_LOG, UNFINISHED_LOG, WON_LOG } from './testing';

const createEmptyLog = () => createMatchLog({ format: 'bo3', firstServer: 'A' });

describe('worked example', () => {
  // Team A serves first in set 1, and team B in set 2.
  //                                        served  won   received  won
  // Won        set 1: AB x 20, then A x 5    25    5        20      20
  //            set 2: AB x 20, then A x 5    24    4        21      21
  // Lost       set 1: AB x 20, then B x 5    21    1        24      19
  //            set 2: AB x 20, then B x 5    20    0        25      20
  // Paused     set 1: A A B B A B             4    2         2       1
  const pausedLog = applyInputs(addRallies(createEmptyLog(), 'AABBAB'), { type: 'pauseMatch' });
  const overview = computeOverview(buildStatsMatches([WON_LOG, LOST_LOG, pausedLog]));

  test('win rate is finished wins of finished matches', () => {
    expect(overview.winRate).toEqual({ count: 1, total: 2 });
  });

  test('points won are rally wins', () => {
    expect(overview.points).toEqual({ count: 93, total: 186 });
  });

  test('serve is rallies won while serving of rallies served', () => {
    expect(overview.serve).toEqual({ count: 12, total: 94 });
  });

  test('side-out is rallies won while receiving of rallies received', () => {
    expect(overview.sideOut).toEqual({ count: 81, total: 92 });
  });
});

test.each(['pauseMatch', 'abandonMatch'] as const)(
  'a trailing match after %s is no loss',
  (type) => {
    const log = applyInputs(
      createLogWithSets([
        [10, 25],
        [3, 24],
      ]),
      { type },
    );

    const overview = computeOverview(buildStatsMatches([log]));

    expect(overview).toMatchObject({ winRate: { total: 0 }, lossCount: 0, unfinishedCount: 1 });
  },
);

test('form holds the last five finished matches, oldest first', () => {
  const logs = [LOST_LOG, WON_LOG, WON_LOG, UNFINISHED_LOG, LOST_LOG, WON_LOG, LOST_LOG];

  const { form } = computeOverview(buildStatsMatches(logs).reverse());

  expect(form).toEqual(['win', 'win', 'loss', 'win', 'loss']);
});

test('has no percentage without matches', () => {
  const { winRate, serve, sideOut } = computeOverview([]);

  expect([winRate, serve, sideOut].map(getFraction)).toEqual([null, null, null]);
});

test('rally figures equal a count over the rally list', () => {
  const winnersArbitrary = fc.string({
    unit: fc.constantFrom('A', 'B'),
    maxLength: 49,
    size: 'max',
  });
  const property = fc.property(fc.array(winnersArbitrary, { maxLength: 4 }), (allWinners) => {
    const logs = allWinners.map((winners) => addRallies(createEmptyLog(), winners));
    const received = logs.flatMap(deriveRallies).filter(({ servingTeam }) => servingTeam === 'B');

    expect(computeOverview(buildStatsMatches(logs)).sideOut).toEqual({
      count: received.filter(({ winner }) => winner === 'A').length,
      total: received.length,
    });
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
