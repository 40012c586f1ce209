export { applyCommand } from './applyCommand';
export { matchCommandSchema, type MatchCommand, type MatchCommandInput } from './commands';
export { MatchRuleError, type MatchRuleCode } from './errors';
export { createEmptyLineup, getSlotAtPosition, getStartingLineup, isLineupEmpty } from './lineups';
export {
  createMatchLog,
  matchFormatSchema,
  matchSetupSchema,
  swapLogTeams,
  type Lineup,
  type MatchFormat,
  type MatchLog,
  type MatchSetup,
} from './matchLog';
export {
  deriveMatchState,
  getRemainingMs,
  matchStatusSchema,
  type MatchState,
  type MatchTimer,
} from './matchState';
export { computeRallyStats, deriveRallies, type Rally } from './rallies';
export { MAX_RALLY_COUNT, SIDE_CHANGE_POINTS, TIMEOUTS_PER_SET } from './rules';
export { getFirstServer } from './serve';
export {
  getDecidingSetIndex,
  getPoints,
  getSetsToWin,
  getSetTarget,
  getSetWinner,
  setScoreSchema,
  type SetScore,
} from './sets';
export { getOpposingTeam, TEAMS, teamSchema, type Team } from './team';
export { matchLogSchema } from './validation';
export { getScoreChange } from './scoreChange';
export { deriveSetTimeline, type TimelineEntry } from './setTimeline';
