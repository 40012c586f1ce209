import fc from 'fast-check';

import { countRoundRobin, createRoundRobin, type Pairing } from './roundRobin';

function createSchedule(teamCount: number, legCount: 1 | 2 = 1): Pairing[] {
  const teamIds = Array.from({ length: teamCount }, (_, index) => `team${index}`);
  return createRoundRobin(teamIds, { legCount, startDate: '2027-03-21', intervalDays: 7 });
}

function listTeamsInRound(schedule: Pairing[], round: number): string[] {
  return schedule
    .filter((pairing) => pairing.round === round)
    .flatMap(({ homeId, awayId }) => [homeId, awayId]);
}

function assertForTeamCounts(assertion: (teamCount: number) => void): void {
  fc.assert(fc.property(fc.integer({ min: 2, max: 64 }), assertion), {
    seed: 5,
    numRuns: 15,
    examples: [[2], [3], [64]],
  });
}

describe('a single round robin of 5 teams', () => {
  const schedule = createSchedule(5);
  const rounds = [1, 2, 3, 4, 5];

  test('has 10 fixtures in 5 rounds', () => {
    expect(schedule.map(({ round }) => round)).toEqual([1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
  });

  test('gives each team one bye', () => {
    const byeCounts = [0, 1, 2, 3, 4].map(
      (index) =>
        rounds.filter((round) => !listTeamsInRound(schedule, round).includes(`team${index}`))
          .length,
    );

    expect(byeCounts).toEqual([1, 1, 1, 1, 1]);
  });

  test('keeps the weekday across a month end and a clock change', () => {
    expect([...new Set(schedule.map(({ dueDate }) => dueDate))]).toEqual([
      '2027-03-21',
      '2027-03-28',
      '2027-04-04',
      '2027-04-11',
      '2027-04-18',
    ]);
  });
});

test('schedules no team twice in a round', () => {
  assertForTeamCounts((teamCount) => {
    const appearances = createSchedule(teamCount, 2).flatMap(({ round, homeId, awayId }) => [
      `${round}/${homeId}`,
      `${round}/${awayId}`,
    ]);

    expect(new Set(appearances).size).toBe(appearances.length);
  });
});

test('pairs every two teams once in a single round robin', () => {
  assertForTeamCounts((teamCount) => {
    const pairs = createSchedule(teamCount).map(({ homeId, awayId }) =>
      [homeId, awayId].sort().join(),
    );

    expect([pairs.length, new Set(pairs).size]).toEqual(
      Array(2).fill(countRoundRobin(teamCount, 1).fixtureCount),
    );
  });
});

test('lets every team host every other in a double round robin', () => {
  assertForTeamCounts((teamCount) => {
    const pairs = createSchedule(teamCount, 2).map(({ homeId, awayId }) => `${homeId}/${awayId}`);

    expect(new Set(pairs).size).toBe(teamCount * (teamCount - 1));
  });
});

test("keeps each team's home and away counts within one of each other", () => {
  assertForTeamCounts((teamCount) => {
    const balances = new Map<string, number>();
    for (const { homeId, awayId } of createSchedule(teamCount)) {
      balances.set(homeId, (balances.get(homeId) ?? 0) + 1);
      balances.set(awayId, (balances.get(awayId) ?? 0) - 1);
    }

    expect(Math.max(...[...balances.values()].map(Math.abs))).toBeLessThanOrEqual(1);
  });
});
