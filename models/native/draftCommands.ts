import {
  applyCommand,
  deriveMatchState,
  getDecidingSetIndex,
  teamSchema,
  type MatchCommand,
  type MatchCommandInput,
  type MatchLog,
} from '../scoring';
import type { WatchDraft } from './protocol';

interface CommandSource {
  deviceId: string;
  now: number;
  createId(): string;
}

/**
 * Returns the commands that turn `phoneLog` into the draft's score. Rallies that both logs begin
 * with are kept, along with their timeouts and substitutions and all line-ups.
 */
export function createDraftCommands(
  phoneLog: MatchLog,
  { log: target, rallyTimes }: Pick<WatchDraft, 'log' | 'rallyTimes'>,
  { deviceId, now, createId }: CommandSource,
): MatchCommand[] {
  const commands: MatchCommand[] = [];
  let log = phoneLog;
  function addCommand(input: MatchCommandInput, createdAt = now): void {
    const command = { ...input, id: createId(), deviceId, createdAt };
    log = applyCommand(log, command);
    commands.push(command);
  }

  const needsLiveMatch = log.rallyWinners !== target.rallyWinners || target.suspension === null;
  if (log.suspension !== null && needsLiveMatch) addCommand({ type: 'resumeMatch' });

  while (!target.rallyWinners.startsWith(log.rallyWinners)) addCommand({ type: 'undoLastAction' });
  if (deriveMatchState(log).winner !== null) return commands;

  const toss = target.decidingSetFirstServer;
  if (toss !== null && toss !== log.decidingSetFirstServer) {
    addCommand({ type: 'setFirstServer', setIndex: getDecidingSetIndex(log.format), team: toss });
  }

  const firstTimedIndex = target.rallyWinners.length - rallyTimes.length;
  for (let index = log.rallyWinners.length; index < target.rallyWinners.length; index += 1) {
    const winner = teamSchema.parse(target.rallyWinners[index]);
    addCommand({ type: 'addRally', winner }, rallyTimes[index - firstTimedIndex]);
  }

  if (log.timer?.type === 'break' && target.breakStartedAt === null)
    addCommand({ type: 'skipBreak' });
  if (target.suspension !== null && target.suspension !== log.suspension) {
    addCommand({ type: target.suspension === 'paused' ? 'pauseMatch' : 'abandonMatch' });
  }
  return commands;
}
