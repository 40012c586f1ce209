import { countInterruptions, getSetInterruptions, getStartingLineup } from './lineups';
import { matchLogFieldsSchema, type MatchLog } from './matchLog';
import { MAX_SUBSTITUTIONS_PER_SET, TIMEOUTS_PER_SET } from './rules';
import { getFirstServer } from './serve';
import { getDecidingSetIndex, replayMatch, type ReplayedMatch } from './sets';
import { TEAMS } from './team';

/** Describes the first substitution that brings on a player who is on court, or returns null. */
export function findSubstitutionViolation(log: MatchLog, { sets }: ReplayedMatch): string | null {
  for (const set of sets) {
    const setIndex = set.score.index;
    const lineups = {
      A: [...getStartingLineup(log, setIndex, 'A')],
      B: [...getStartingLineup(log, setIndex, 'B')],
    };
    for (const interruption of getSetInterruptions(log, set)) {
      if (interruption.type !== 'substitution') continue;
      const { team, slot, playerNumber } = interruption;
      if (lineups[team].includes(playerNumber)) {
        return `playerNumber=${playerNumber} of team=${team} is already on court in setIndex=${setIndex}`;
      }
      lineups[team][slot - 1] = playerNumber;
    }
  }
  return null;
}

function findRallyViolation(log: MatchLog, { currentSet, winner }: ReplayedMatch): string | null {
  const { rallyOffset, rallyWinners, score } = currentSet;
  if (rallyOffset + rallyWinners.length < log.rallyWinners.length) {
    return `rallyWinners continues after the match ended at seq=${rallyOffset + rallyWinners.length}`;
  }
  const hasStarted = rallyWinners.length > 0 || getSetInterruptions(log, currentSet).length > 0;
  if (hasStarted && getFirstServer(log, score.index) === null) {
    return `setIndex=${score.index} has started without decidingSetFirstServer`;
  }
  if (winner !== null && log.suspension !== null) {
    return `a finished match has suspension=${log.suspension}`;
  }
  return null;
}

function findLineupViolation({ format, lineups }: MatchLog): string | null {
  if (lineups.some(({ setIndex }) => setIndex > getDecidingSetIndex(format))) {
    return `lineups has a setIndex beyond format=${format}`;
  }
  const keys = new Set(lineups.map(({ setIndex, team }) => `${setIndex}${team}`));
  return keys.size < lineups.length ? 'lineups has two entries for one setIndex and team' : null;
}

function findInterruptionViolation(log: MatchLog, { sets, winner }: ReplayedMatch): string | null {
  const maxRallyCount = log.rallyWinners.length - (winner === null ? 0 : 1);
  let minRallyCount = 0;
  for (const { rallyCount } of log.interruptions) {
    if (rallyCount < minRallyCount || rallyCount > maxRallyCount) {
      return `interruption rallyCount=${rallyCount} is outside ${minRallyCount}..${maxRallyCount}`;
    }
    minRallyCount = rallyCount;
  }

  for (const set of sets) {
    const interruptions = getSetInterruptions(log, set);
    const team = TEAMS.find(
      (candidate) =>
        countInterruptions(interruptions, 'timeout', candidate) > TIMEOUTS_PER_SET ||
        countInterruptions(interruptions, 'substitution', candidate) > MAX_SUBSTITUTIONS_PER_SET,
    );
    if (team) return `team=${team} has too many interruptions in setIndex=${set.score.index}`;
  }
  return null;
}

function findTimerViolation(log: MatchLog, { currentSet }: ReplayedMatch): string | null {
  const { timer } = log;
  if (timer === null) return null;
  if (timer.type === 'break') {
    const isBetweenSets = currentSet.score.index > 1 && currentSet.rallyWinners.length === 0;
    return isBetweenSets ? null : `a break timer runs inside setIndex=${currentSet.score.index}`;
  }
  const hasTimeout = log.interruptions.some(
    ({ type, team, rallyCount }) =>
      type === 'timeout' && team === timer.team && rallyCount === log.rallyWinners.length,
  );
  return hasTimeout ? null : `a timeout timer runs without a timeout by team=${timer.team}`;
}

/** Describes why no sequence of commands could have produced `log`, or returns null. */
function findLogViolation(log: MatchLog): string | null {
  const match = replayMatch(log);
  return (
    findRallyViolation(log, match) ??
    findLineupViolation(log) ??
    findInterruptionViolation(log, match) ??
    findSubstitutionViolation(log, match) ??
    findTimerViolation(log, match)
  );
}

/** Accepts only a log that is a legal match. */
export const matchLogSchema = matchLogFieldsSchema.superRefine(
  (log, context) => {
    const violation = findLogViolation(log);
    if (violation !== null) context.addIssue({ code: 'custom', message: violation });
  },
  { when: ({ issues }) => issues.length === 0 },
);
