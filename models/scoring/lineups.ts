import type { Interruption, Lineup, MatchLog } from './matchLog';
import { SLOT_COUNT } from './rules';
import type { ReplayedSet } from './sets';
import type { Team } from './team';

export function createEmptyLineup(): Lineup {
  return new Array<null>(SLOT_COUNT).fill(null);
}

export function isLineupEmpty(lineup: Lineup): boolean {
  return lineup.every((playerNumber) => playerNumber === null);
}

/** Returns the line-up entered for `setIndex`, or else the previous set's starting one (FIVB 7.3). */
export function getStartingLineup(log: MatchLog, setIndex: number, team: Team): Lineup {
  if (setIndex < 1) return createEmptyLineup();
  const entry = log.lineups.find((item) => item.setIndex === setIndex && item.team === team);
  return entry?.lineup ?? getStartingLineup(log, setIndex - 1, team);
}

/** An interruption after a set's winning rally belongs to the next set. */
export function getSetInterruptions(log: MatchLog, set: ReplayedSet): Interruption[] {
  const endOffset = set.score.finished ? set.rallyOffset + set.rallyWinners.length : Infinity;
  return log.interruptions.filter(
    ({ rallyCount }) => rallyCount >= set.rallyOffset && rallyCount < endOffset,
  );
}

export function countInterruptions(
  interruptions: Interruption[],
  type: Interruption['type'],
  team: Team,
): number {
  return interruptions.filter((item) => item.type === type && item.team === team).length;
}

/** Returns `lineup` after those of `interruptions` that are substitutions by `team`. */
export function applySubstitutions(
  lineup: Lineup,
  interruptions: Interruption[],
  team: Team,
): Lineup {
  const currentLineup = [...lineup];
  for (const interruption of interruptions) {
    if (interruption.type === 'substitution' && interruption.team === team) {
      currentLineup[interruption.slot - 1] = interruption.playerNumber;
    }
  }
  return currentLineup;
}

/** Returns the slot of the player who stands in court `position` (1 to 6) during `rotation`. */
export function getSlotAtPosition(position: number, rotation: number): number {
  return ((position + rotation - 2) % SLOT_COUNT) + 1;
}
