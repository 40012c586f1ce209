import type { RoundRobinOptions } from './fixture';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface Pairing {
  round: number;
  dueDate: string;
  homeId: string;
  awayId: string;
}

export function countRoundRobin(teamCount: number, legCount: number) {
  const roundsPerLeg = teamCount % 2 === 0 ? teamCount - 1 : teamCount;
  return {
    roundCount: roundsPerLeg * legCount,
    fixtureCount: ((teamCount * (teamCount - 1)) / 2) * legCount,
  };
}

/** Adds days to a YYYY-MM-DD date in UTC, where no day is shortened by daylight saving time. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/**
 * Returns one round of the circle method as [home, away] indexes. With an odd teamCount the pivot
 * is not a team, and its opponent has the bye.
 */
function pairRound(teamCount: number, roundIndex: number): [number, number][] {
  const circleSize = countRoundRobin(teamCount, 1).roundCount;
  const pivot = circleSize;
  const pairs: [number, number][] = [
    roundIndex % 2 === 0 ? [roundIndex, pivot] : [pivot, roundIndex],
  ];
  for (let offset = 1; offset <= (circleSize - 1) / 2; offset++) {
    const ahead = (roundIndex + offset) % circleSize;
    const behind = (roundIndex - offset + circleSize) % circleSize;
    // Alternating by offset makes each team alternate between home and away.
    pairs.push(offset % 2 === 0 ? [ahead, behind] : [behind, ahead]);
  }
  return pairs;
}

/** Pairs every team with every other once per leg. The second leg swaps home and away. */
export function createRoundRobin(
  teamIds: readonly string[],
  { legCount, startDate, intervalDays }: RoundRobinOptions,
): Pairing[] {
  const { roundCount } = countRoundRobin(teamIds.length, legCount);
  const roundsPerLeg = roundCount / legCount;
  return Array.from({ length: roundCount }).flatMap((_, roundIndex) => {
    const isSecondLeg = roundIndex >= roundsPerLeg;
    const dueDate = addCalendarDays(startDate, roundIndex * intervalDays);
    return pairRound(teamIds.length, roundIndex % roundsPerLeg).flatMap((indexes) => {
      const [homeId, awayId] = (isSecondLeg ? indexes.reverse() : indexes).map(
        (index) => teamIds[index],
      );
      const isBye = homeId === undefined || awayId === undefined;
      return isBye ? [] : [{ round: roundIndex + 1, dueDate, homeId, awayId }];
    });
  });
}
