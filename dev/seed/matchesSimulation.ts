import {
  applyCommand,
  createMatchLog,
  deriveMatchState,
  type MatchCommand,
  type MatchCommandInput,
  type MatchSetup,
  type MatchState,
  type Team,
} from '../../models/scoring';

const RALLY_INTERVAL_MS = 27_000;
const SET_BREAK_MS = 180_000;
const SIDE_OUT_CHANCE = 0.54;
const FAVOURITE_ADVANTAGE = 0.025;
/** Team A receives better in some rotations than in others, which the statistics then show. */
const ROTATION_ADVANTAGES = [0.08, -0.1, 0.03, 0.11, -0.05, -0.04];
const LINEUPS = { A: [7, 12, 2, 16, 1, 4], B: [9, 18, 10, 3, 23, 5] };

/** Returns a deterministic sequence of numbers from 0 to 1 (Park-Miller). */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

interface SimulatedMatch extends MatchSetup {
  id: string;
  startedAt: number;
  favourite: Team;
  /** Pauses the match after this many rallies. Without it, the favourite wins. */
  pausedAfterRallyCount?: number;
}

function getNextInput(state: MatchState, favourite: Team, random: () => number): MatchCommandInput {
  if (state.isAwaitingToss)
    return {
      type: 'setFirstServer',
      setIndex: state.currentSet.index,
      team: random() < 0.5 ? 'A' : 'B',
    };
  const receiveChance = SIDE_OUT_CHANCE + (ROTATION_ADVANTAGES[state.rotations.A - 1] ?? 0);
  const baseChance = state.servingTeam === 'A' ? 1 - SIDE_OUT_CHANCE : receiveChance;
  const chance = baseChance + (favourite === 'A' ? FAVOURITE_ADVANTAGE : -FAVOURITE_ADVANTAGE);
  return { type: 'addRally', winner: random() < chance ? 'A' : 'B' };
}

/** Plays a match rally by rally and returns its commands. */
export function simulateMatch(match: SimulatedMatch, random: () => number): MatchCommand[] {
  const commands: MatchCommand[] = [];
  let log = createMatchLog(match);
  let createdAt = match.startedAt;

  function enterCommand(input: MatchCommandInput): MatchState {
    const command = {
      ...input,
      id: `${match.id}-${commands.length + 1}`,
      deviceId: 'sample-device',
      createdAt,
    };
    commands.push(command);
    log = applyCommand(log, command);
    return deriveMatchState(log);
  }

  enterCommand({ type: 'setLineup', setIndex: 1, team: 'A', lineup: LINEUPS.A });
  let state = enterCommand({ type: 'setLineup', setIndex: 1, team: 'B', lineup: LINEUPS.B });
  while (state.winner === null && state.rallyCount !== match.pausedAfterRallyCount) {
    createdAt += state.isSetBreak ? SET_BREAK_MS : Math.round(RALLY_INTERVAL_MS * (0.5 + random()));
    state = enterCommand(getNextInput(state, match.favourite, random));
  }
  if (state.winner === null) enterCommand({ type: 'pauseMatch' });
  const isAsPlanned = state.winner === (match.pausedAfterRallyCount ? null : match.favourite);
  return isAsPlanned ? commands : simulateMatch(match, random);
}
