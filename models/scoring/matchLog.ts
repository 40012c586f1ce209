import { z } from 'zod';

import {
  MAX_PLAYER_NUMBER,
  MAX_RALLY_COUNT,
  MAX_SET_COUNT,
  MAX_SUBSTITUTIONS_PER_SET,
  SLOT_COUNT,
  TIMEOUTS_PER_SET,
} from './rules';
import { getOpposingTeam, TEAMS, teamSchema, type Team } from './team';

const MAX_DATE_MS = 8.64e15;
const MAX_LINEUP_COUNT = MAX_SET_COUNT * TEAMS.length;
const MAX_INTERRUPTION_COUNT = MAX_LINEUP_COUNT * (TIMEOUTS_PER_SET + MAX_SUBSTITUTIONS_PER_SET);

export const matchFormatSchema = z.enum(['bo3', 'bo5']);
export type MatchFormat = z.infer<typeof matchFormatSchema>;

export const matchSetupSchema = z.object({ format: matchFormatSchema, firstServer: teamSchema });
export type MatchSetup = z.infer<typeof matchSetupSchema>;

export const timestampSchema = z.number().min(0).max(MAX_DATE_MS);
export const setIndexSchema = z.int().min(1).max(MAX_SET_COUNT);
export const slotSchema = z.int().min(1).max(SLOT_COUNT);
export const playerNumberSchema = z.int().min(0).max(MAX_PLAYER_NUMBER);

/** Returns the first shirt number that `lineup` holds twice, or null. */
function findDuplicateNumber(lineup: readonly (number | null)[]): number | null {
  return lineup.find((value, index) => value !== null && lineup.indexOf(value) < index) ?? null;
}

/** Shirt numbers in court positions 1 to 6 at the start of a set; null where none was entered. */
export const lineupSchema = z
  .array(playerNumberSchema.nullable())
  .length(SLOT_COUNT)
  .refine((lineup) => findDuplicateNumber(lineup) === null, 'duplicate-player');
export type Lineup = z.infer<typeof lineupSchema>;

const interruptionFields = {
  team: teamSchema,
  /** The number of rallies that the match had when the interruption was entered. */
  rallyCount: z.int().min(0).max(MAX_RALLY_COUNT),
};

const interruptionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('timeout'), ...interruptionFields }),
  z.object({
    type: z.literal('substitution'),
    ...interruptionFields,
    slot: slotSchema,
    playerNumber: playerNumberSchema,
  }),
]);
export type Interruption = z.infer<typeof interruptionSchema>;

/** The log's fields and bounds. `matchLogSchema` adds the rules of the game. */
export const matchLogFieldsSchema = matchSetupSchema.extend({
  decidingSetFirstServer: teamSchema.nullable(),
  rallyWinners: z
    .string()
    .max(MAX_RALLY_COUNT)
    .regex(/^[AB]*$/),
  lineups: z
    .array(z.object({ setIndex: setIndexSchema, team: teamSchema, lineup: lineupSchema }))
    .max(MAX_LINEUP_COUNT),
  interruptions: z.array(interruptionSchema).max(MAX_INTERRUPTION_COUNT),
  timer: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('break'), startedAt: timestampSchema }),
      z.object({ type: z.literal('timeout'), startedAt: timestampSchema, team: teamSchema }),
    ])
    .nullable(),
  suspension: z.enum(['paused', 'abandoned']).nullable(),
});

/** What the scorer entered. Everything else about a match is derived from it. */
export type MatchLog = z.infer<typeof matchLogFieldsSchema>;

export function createMatchLog({ format, firstServer }: MatchSetup): MatchLog {
  return {
    format,
    firstServer,
    decidingSetFirstServer: null,
    rallyWinners: '',
    lineups: [],
    interruptions: [],
    timer: null,
    suspension: null,
  };
}

/** Returns the same match as the opponent would have logged it: team A becomes team B. */
export function swapLogTeams(log: MatchLog): MatchLog {
  const swapTeam = <Entry extends { team: Team }>(entry: Entry): Entry => ({
    ...entry,
    team: getOpposingTeam(entry.team),
  });
  return {
    ...log,
    firstServer: getOpposingTeam(log.firstServer),
    decidingSetFirstServer:
      log.decidingSetFirstServer && getOpposingTeam(log.decidingSetFirstServer),
    rallyWinners: log.rallyWinners.replace(/[AB]/g, (winner) => (winner === 'A' ? 'B' : 'A')),
    lineups: log.lineups.map(swapTeam),
    interruptions: log.interruptions.map(swapTeam),
    timer: log.timer?.type === 'timeout' ? swapTeam(log.timer) : log.timer,
  };
}
