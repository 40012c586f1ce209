import { z } from 'zod';

import { matchFormatSchema } from '../scoring';
import { idSchema, MAX_NAME_LENGTH, nameSchema } from '../text';
import { roundRobinOptionsSchema } from './fixture';

/** The world ranking has members and fixtures under this id, but no league document. */
export const WORLD_LEAGUE_ID = 'world';

export const MAX_MEMBER_COUNT = 64;
export const MAX_POINTS_PER_MATCH = 10;

const matchPointsSchema = z.int().min(0).max(MAX_POINTS_PER_MATCH);

const pointsRuleSchema = z.object({
  /** `setScore` awards 3-2-1-0 by the set score, and ignores pointsWin and pointsLoss. */
  pointsSystem: z.enum(['winLoss', 'setScore']),
  pointsWin: matchPointsSchema,
  pointsLoss: matchPointsSchema,
});

export type PointsRule = z.infer<typeof pointsRuleSchema>;

export const DEFAULT_POINTS_RULE: PointsRule = {
  pointsSystem: 'winLoss',
  pointsWin: 3,
  pointsLoss: 0,
};

export const leagueKindSchema = z.enum(['friends', 'local']);

/** What the organiser enters at creation. */
export const leagueSetupSchema = z
  .object({
    name: nameSchema,
    kind: leagueKindSchema,
    town: z.string().trim().max(MAX_NAME_LENGTH),
    format: matchFormatSchema,
    teamName: nameSchema,
    ...pointsRuleSchema.shape,
  })
  .refine(({ kind, town }) => kind === 'friends' || town !== '', {
    path: ['town'],
    error: 'town is required when kind is local',
  })
  .refine(({ pointsWin, pointsLoss }) => pointsWin > pointsLoss, {
    path: ['pointsWin'],
    error: 'pointsWin must exceed pointsLoss',
  });

export type LeagueSetup = z.infer<typeof leagueSetupSchema>;

const roundRobinPlanSchema = z.object({
  id: idSchema,
  teamIds: z.array(idSchema),
  options: roundRobinOptionsSchema,
});

export type RoundRobinPlan = z.infer<typeof roundRobinPlanSchema>;

/** A `leagues/{id}` document. */
export const leagueSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: leagueKindSchema,
  town: z.string().nullable(),
  format: matchFormatSchema,
  ...pointsRuleSchema.shape,
  ownerId: idSchema,
  /** Current members, from the longest-standing to the newest. */
  memberIds: z.array(idSchema),
  inviteCode: z.string(),
  season: z.int(),
  nextSeasonId: idSchema.nullable(),
  roundCount: z.int(),
  /** Set until every fixture of the round robin is written, so that a failed run can be resumed. */
  pendingRoundRobin: roundRobinPlanSchema.nullable().default(null),
  /** Word prefixes of a local league's name and town, each mapped to true. */
  searchTerms: z.record(z.string(), z.literal(true)),
  createdAt: z.number(),
});

export type League = z.infer<typeof leagueSchema>;

/** What a player who is not a member may see. */
export const leaguePreviewSchema = leagueSchema
  .pick({ id: true, name: true, kind: true, town: true, format: true, season: true })
  .extend({ memberCount: z.int(), isMember: z.boolean() });

export type LeaguePreview = z.infer<typeof leaguePreviewSchema>;

export function toLeaguePreview(league: League, userId: string): LeaguePreview {
  const { id, name, kind, town, format, season, memberIds } = league;
  return {
    id,
    name,
    kind,
    town,
    format,
    season,
    memberCount: memberIds.length,
    isMember: memberIds.includes(userId),
  };
}
