import type { TFunction } from 'i18next';
import type { MatchView } from '../../../models/matches';
import {
  deriveMatchState,
  getOpposingTeam,
  getPoints,
  getScoreChange,
  getSetWinner,
  type MatchLog,
  type MatchState,
  type Team,
} from '../../../models/scoring';
import { getTeamNames, type TeamNames } from './teamNames';

type Translate = TFunction<'scoring'>;

/** Returns the call for a match or set that has just been won, or null. */
function describeResult(
  t: Translate,
  names: TeamNames,
  state: MatchState,
  previousState: MatchState,
): string | null {
  const { winner, setsWon } = state;
  if (winner !== null) {
    return t('voice.matchWon', {
      team: names[winner],
      first: setsWon[winner],
      second: setsWon[getOpposingTeam(winner)],
    });
  }
  const set = state.sets[previousState.currentSet.index - 1];
  const setWinner = set && getSetWinner(set);
  if (!set || !setWinner) return null;
  return t('voice.setWon', {
    set: set.index,
    team: names[setWinner],
    first: getPoints(set, setWinner),
    second: getPoints(set, getOpposingTeam(setWinner)),
  });
}

function describeScore(t: Translate, { currentSet }: MatchState, firstTeam: Team): string {
  const first = getPoints(currentSet, firstTeam);
  const second = getPoints(currentSet, getOpposingTeam(firstTeam));
  return first === second
    ? t('voice.level', { points: first })
    : t('voice.score', { first, second });
}

/** Returns what an umpire calls when `match` follows `previousLog`, or null for silence. */
export function createAnnouncement(
  t: Translate,
  match: MatchView,
  previousLog: MatchLog,
): string | null {
  const change = getScoreChange(previousLog, match.log);
  if (change === null) return null;

  const names = getTeamNames(match);
  const state = deriveMatchState(match.log);
  if (change === 'timeout')
    return state.lastAction && t('voice.timeout', { team: names[state.lastAction.team] });

  const previousState = deriveMatchState(previousLog);
  const result = describeResult(t, names, state, previousState);
  if (result !== null) return result;

  const { servingTeam, pointToWin, currentSet } = state;
  if (servingTeam === null) return null;
  const hasChangedSides =
    previousState.winner === null &&
    currentSet.sidesSwapped !== previousState.currentSet.sidesSwapped;
  const namesServer = change === 'correction' || servingTeam !== previousState.servingTeam;
  return [
    change === 'correction' && t('voice.correction'),
    describeScore(t, state, servingTeam),
    hasChangedSides && t('voice.changeSides'),
    pointToWin &&
      t(pointToWin.type === 'match' ? 'voice.matchPoint' : 'voice.setPoint', {
        team: names[pointToWin.team],
      }),
    namesServer && t('voice.serve', { team: names[servingTeam] }),
  ]
    .filter(Boolean)
    .join(' ');
}
