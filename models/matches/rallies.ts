import { z } from 'zod';
import {
  applyCommand,
  deriveRallies,
  teamSchema,
  type MatchCommand,
  type MatchLog,
  type Rally,
} from '../scoring';
import { idSchema } from '../text';

/** `matches/{matchId}/rallies/{seq}` */
export const rallyDocumentSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  setIndex: z.int(),
  seq: z.int(),
  winner: teamSchema,
  servingTeam: teamSchema,
  serverSlot: z.int(),
  createdAt: z.number(),
  deviceId: idSchema,
});
type RallyDocument = z.infer<typeof rallyDocumentSchema>;

type DerivedRallyFields = Pick<
  RallyDocument,
  'setIndex' | 'seq' | 'winner' | 'servingTeam' | 'serverSlot'
>;

interface RallyChanges {
  /** Fields to merge into each document. A corrected rally keeps its id, time and device. */
  writes: (DerivedRallyFields & Partial<RallyDocument>)[];
  deletedSeqs: number[];
}

function countCommonRallies(first: MatchLog, second: MatchLog): number {
  const maxCount = Math.min(first.rallyWinners.length, second.rallyWinners.length);
  let count = 0;
  while (count < maxCount && first.rallyWinners[count] === second.rallyWinners[count]) count += 1;
  return count;
}

/** Applies `commands`, and maps the seq of each rally that they left in the log to its command. */
export function traceRallyCommands(baseLog: MatchLog, commands: readonly MatchCommand[]) {
  const commandsBySeq = new Map<number, MatchCommand>();
  let log = baseLog;
  for (const command of commands) {
    const previousLog = log;
    log = applyCommand(previousLog, command);
    if (command.type === 'correctRally') continue;
    const firstSeq = countCommonRallies(previousLog, log) + 1;
    for (let seq = firstSeq; seq <= previousLog.rallyWinners.length; seq += 1)
      commandsBySeq.delete(seq);
    for (let seq = firstSeq; seq <= log.rallyWinners.length; seq += 1)
      commandsBySeq.set(seq, command);
  }
  return { log, commandsBySeq };
}

function getDerivedFields({
  setIndex,
  seq,
  winner,
  servingTeam,
  serverSlot,
}: Rally): DerivedRallyFields {
  return { setIndex, seq, winner, servingTeam, serverSlot };
}

/** Returns the rally documents that `commands` change, without reading any. */
export function getRallyChanges(
  matchId: string,
  baseLog: MatchLog,
  commands: readonly MatchCommand[],
): RallyChanges {
  const { log, commandsBySeq } = traceRallyCommands(baseLog, commands);
  const storedRallies = deriveRallies(baseLog).map(getDerivedFields);
  const rallies = deriveRallies(log).map(getDerivedFields);
  const writes = rallies.flatMap((rally, index) => {
    const command = commandsBySeq.get(rally.seq);
    if (command)
      return [
        {
          ...rally,
          matchId,
          id: command.id,
          deviceId: command.deviceId,
          createdAt: command.createdAt,
        },
      ];
    return JSON.stringify(rally) === JSON.stringify(storedRallies[index]) ? [] : [rally];
  });
  return { writes, deletedSeqs: storedRallies.slice(rallies.length).map((rally) => rally.seq) };
}
