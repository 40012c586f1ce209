import { z } from 'zod';

import { matchCommandSchema, type CommandOfType, type MatchCommand } from './commands';
import { MatchRuleError } from './errors';
import { countInterruptions, getSetInterruptions } from './lineups';
import type { Interruption, MatchLog } from './matchLog';
import { getLastAction } from './matchState';
import { MAX_RALLY_COUNT, MAX_SUBSTITUTIONS_PER_SET, TIMEOUTS_PER_SET } from './rules';
import { getFirstServer } from './serve';
import { getDecidingSetIndex, replayMatch, type ReplayedSet } from './sets';
import { findSubstitutionViolation } from './validation';

/** Returns the set in progress, refusing the command if the match is over. */
function requireUnfinishedSet(log: MatchLog, { type }: MatchCommand): ReplayedSet {
  const { currentSet, winner } = replayMatch(log);
  if (winner !== null) {
    throw new MatchRuleError('match-finished', `${type}: the match has winner=${winner}`);
  }
  return currentSet;
}

function requireNotSuspended({ suspension }: MatchLog, { type }: MatchCommand): void {
  if (suspension !== null) {
    throw new MatchRuleError('match-suspended', `${type}: the match has suspension=${suspension}`);
  }
}

/** Returns the set in progress, refusing the command unless a rally could be played now. */
function requirePlayableSet(log: MatchLog, command: MatchCommand): ReplayedSet {
  const set = requireUnfinishedSet(log, command);
  requireNotSuspended(log, command);
  if (getFirstServer(log, set.score.index) === null) {
    throw new MatchRuleError(
      'toss-required',
      `${command.type}: setIndex=${set.score.index} has no first server`,
    );
  }
  return set;
}

function requireLegalSubstitutions(log: MatchLog, { type }: MatchCommand): MatchLog {
  const violation = findSubstitutionViolation(log, replayMatch(log));
  if (violation !== null) throw new MatchRuleError('player-on-court', `${type}: ${violation}`);
  return log;
}

/** Returns the break that starts if the log's last rally won a set but not the match. */
function getBreakTimer(log: MatchLog, startedAt: number): MatchLog['timer'] {
  const isBetweenSets = replayMatch(log).currentSet.rallyWinners.length === 0;
  return isBetweenSets ? { type: 'break', startedAt } : null;
}

function addRally(log: MatchLog, command: CommandOfType<'addRally'>): MatchLog {
  requirePlayableSet(log, command);
  if (log.rallyWinners.length >= MAX_RALLY_COUNT) {
    throw new MatchRuleError('rally-limit', `addRally: the match has ${MAX_RALLY_COUNT} rallies`);
  }
  const nextLog = { ...log, rallyWinners: log.rallyWinners + command.winner };
  return { ...nextLog, timer: getBreakTimer(nextLog, command.createdAt) };
}

function undoLastAction(log: MatchLog, command: MatchCommand): MatchLog {
  requireNotSuspended(log, command);
  const action = getLastAction(log);
  if (action === null) {
    throw new MatchRuleError(
      'nothing-to-undo',
      'undoLastAction: the log has no rally or interruption',
    );
  }
  if (action.type === 'rally') {
    return { ...log, rallyWinners: log.rallyWinners.slice(0, -1), timer: null };
  }
  const timer = action.type === 'timeout' ? null : log.timer;
  return { ...log, interruptions: log.interruptions.slice(0, -1), timer };
}

function correctRally(log: MatchLog, command: CommandOfType<'correctRally'>): MatchLog {
  const { seq, winner, createdAt } = command;
  const { rallyOffset, score } = requirePlayableSet(log, command);
  const rallyCount = log.rallyWinners.length;
  if (seq <= rallyOffset || seq > rallyCount) {
    throw new MatchRuleError(
      'rally-not-in-current-set',
      `correctRally: seq=${seq} is not in setIndex=${score.index}`,
    );
  }

  const rallyWinners = log.rallyWinners.slice(0, seq - 1) + winner + log.rallyWinners.slice(seq);
  const nextLog = { ...log, rallyWinners };
  const correctedSet = replayMatch(nextLog).sets[score.index - 1];
  if (!correctedSet?.score.finished) return nextLog;

  const lastSeq = rallyOffset + correctedSet.rallyWinners.length;
  if (lastSeq < rallyCount) {
    throw new MatchRuleError(
      'set-would-end-early',
      `correctRally: seq=${seq} would end setIndex=${score.index} at seq=${lastSeq}`,
    );
  }
  // The set now ends with its last rally, so later interruptions must not count against the next.
  const interruptions = log.interruptions.filter((item) => item.rallyCount < rallyCount);
  return { ...nextLog, interruptions, timer: getBreakTimer(nextLog, createdAt) };
}

function addInterruption(log: MatchLog, interruption: Interruption): MatchLog {
  return { ...log, interruptions: [...log.interruptions, interruption] };
}

function callTimeout(log: MatchLog, command: CommandOfType<'callTimeout'>): MatchLog {
  const { team, createdAt } = command;
  const set = requirePlayableSet(log, command);
  const usedCount = countInterruptions(getSetInterruptions(log, set), 'timeout', team);
  if (usedCount >= TIMEOUTS_PER_SET) {
    throw new MatchRuleError(
      'timeout-limit',
      `callTimeout: team=${team} has used ${usedCount} timeouts in setIndex=${set.score.index}`,
    );
  }
  return {
    ...addInterruption(log, { type: 'timeout', team, rallyCount: log.rallyWinners.length }),
    timer: { type: 'timeout', team, startedAt: createdAt },
  };
}

function substitutePlayer(log: MatchLog, command: CommandOfType<'substitutePlayer'>): MatchLog {
  const { team, slot, playerNumber } = command;
  const set = requirePlayableSet(log, command);
  const usedCount = countInterruptions(getSetInterruptions(log, set), 'substitution', team);
  if (usedCount >= MAX_SUBSTITUTIONS_PER_SET) {
    throw new MatchRuleError(
      'substitution-limit',
      `substitutePlayer: team=${team} has made ${usedCount} substitutions in setIndex=${set.score.index}`,
    );
  }
  const rallyCount = log.rallyWinners.length;
  const nextLog = addInterruption(log, {
    type: 'substitution',
    team,
    rallyCount,
    slot,
    playerNumber,
  });
  return requireLegalSubstitutions(nextLog, command);
}

function setFirstServer(log: MatchLog, command: CommandOfType<'setFirstServer'>): MatchLog {
  const { setIndex, team } = command;
  requireUnfinishedSet(log, command);
  if (setIndex === 1) return { ...log, firstServer: team };
  if (setIndex === getDecidingSetIndex(log.format)) return { ...log, decidingSetFirstServer: team };
  throw new MatchRuleError(
    'invalid-set',
    `setFirstServer: setIndex=${setIndex} has no toss in format=${log.format}`,
  );
}

function setLineup(log: MatchLog, command: CommandOfType<'setLineup'>): MatchLog {
  const { setIndex, team, lineup } = command;
  requireUnfinishedSet(log, command);
  if (setIndex > getDecidingSetIndex(log.format)) {
    throw new MatchRuleError(
      'invalid-set',
      `setLineup: format=${log.format} has no setIndex=${setIndex}`,
    );
  }
  const otherLineups = log.lineups.filter(
    (item) => item.setIndex !== setIndex || item.team !== team,
  );
  return requireLegalSubstitutions(
    { ...log, lineups: [...otherLineups, { setIndex, team, lineup }] },
    command,
  );
}

function skipBreak(log: MatchLog, command: MatchCommand): MatchLog {
  requireUnfinishedSet(log, command);
  return log.timer?.type === 'break' ? { ...log, timer: null } : log;
}

function setSuspension(
  log: MatchLog,
  command: MatchCommand,
  suspension: MatchLog['suspension'],
): MatchLog {
  requireUnfinishedSet(log, command);
  return { ...log, suspension };
}

function replaceLog(log: MatchLog, command: CommandOfType<'replaceLog'>): MatchLog {
  if (command.log.format !== log.format) {
    throw new MatchRuleError(
      'invalid-log',
      `replaceLog: format=${command.log.format} differs from the match's format=${log.format}`,
    );
  }
  return command.log;
}

/** Parsing here as well means that a phone never queues a command that the server would reject. */
function parseCommand(command: MatchCommand): MatchCommand {
  const { data, error } = matchCommandSchema.safeParse(command);
  if (!error) return data;
  const code = command.type === 'replaceLog' ? 'invalid-log' : 'invalid-command';
  throw new MatchRuleError(code, `${command.type}: ${z.prettifyError(error)}`);
}

/** Returns the log after `uncheckedCommand`, or throws `MatchRuleError`. Never mutates `log`. */
export function applyCommand(log: MatchLog, uncheckedCommand: MatchCommand): MatchLog {
  const command = parseCommand(uncheckedCommand);
  switch (command.type) {
    case 'addRally':
      return addRally(log, command);
    case 'undoLastAction':
      return undoLastAction(log, command);
    case 'correctRally':
      return correctRally(log, command);
    case 'callTimeout':
      return callTimeout(log, command);
    case 'substitutePlayer':
      return substitutePlayer(log, command);
    case 'setFirstServer':
      return setFirstServer(log, command);
    case 'setLineup':
      return setLineup(log, command);
    case 'skipBreak':
      return skipBreak(log, command);
    case 'pauseMatch':
      return setSuspension(log, command, 'paused');
    case 'abandonMatch':
      return setSuspension(log, command, 'abandoned');
    case 'resumeMatch':
      return setSuspension(log, command, null);
    case 'replaceLog':
      return replaceLog(log, command);
  }
}
