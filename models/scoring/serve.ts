import type { MatchLog } from './matchLog';
import { SLOT_COUNT } from './rules';
import { getDecidingSetIndex } from './sets';
import { getOpposingTeam, type Team } from './team';

export interface ServeState {
  servingTeam: Team;
  /** For each team, the slot of the player in court position 1. Shown as R1 to R6. */
  rotations: Record<Team, number>;
}

export const INITIAL_ROTATIONS: ServeState['rotations'] = { A: 1, B: 1 };

/** Returns null for a deciding set whose toss has not been entered (FIVB 7.1, 12.1). */
export function getFirstServer(log: MatchLog, setIndex: number): Team | null {
  if (setIndex === getDecidingSetIndex(log.format)) return log.decidingSetFirstServer;
  return setIndex % 2 === 1 ? log.firstServer : getOpposingTeam(log.firstServer);
}

/** Returns who serves the set's first rally, or null while the toss is missing. */
export function getInitialServe(log: MatchLog, setIndex: number): ServeState | null {
  const servingTeam = getFirstServer(log, setIndex);
  return servingTeam && { servingTeam, rotations: INITIAL_ROTATIONS };
}

/** A receiving team that wins the rally gains the serve and rotates first (FIVB 7.6.2). */
export function advanceServe(serve: ServeState, winner: Team): ServeState {
  if (winner === serve.servingTeam) return serve;
  const rotations = { A: serve.rotations.A, B: serve.rotations.B };
  rotations[winner] = (rotations[winner] % SLOT_COUNT) + 1;
  return { servingTeam: winner, rotations };
}
