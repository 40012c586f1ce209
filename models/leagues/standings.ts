import { getSetsToWin, type MatchFormat } from '../scoring';
import type { PointsRule } from './league';
import type { Member, RankedMember, TeamRecord } from './member';
import { countSetsWon, getOtherSide, getWinningSide, type ResultSet, type Side } from './result';

type TableRules = PointsRule & { format: MatchFormat };

function getMatchPoints(rules: TableRules, sets: readonly ResultSet[], side: Side): number {
  const isWinner = getWinningSide(sets) === side;
  if (rules.pointsSystem === 'winLoss') return isWinner ? rules.pointsWin : rules.pointsLoss;
  const hadDecidingSet = sets.length === getSetsToWin(rules.format) * 2 - 1;
  if (hadDecidingSet) return isWinner ? 2 : 1;
  return isWinner ? 3 : 0;
}

function countRallies(sets: readonly ResultSet[], side: Side): number {
  return sets.reduce((total, set) => total + set[side], 0);
}

/** Adds one confirmed result to the record of the team that played on `side`. */
export function addResult(
  record: TeamRecord,
  rules: TableRules,
  sets: readonly ResultSet[],
  side: Side,
): TeamRecord {
  const otherSide = getOtherSide(side);
  const isWinner = getWinningSide(sets) === side;
  return {
    points: record.points + getMatchPoints(rules, sets, side),
    winCount: record.winCount + (isWinner ? 1 : 0),
    lossCount: record.lossCount + (isWinner ? 0 : 1),
    setsWon: record.setsWon + countSetsWon(sets, side),
    setsLost: record.setsLost + countSetsWon(sets, otherSide),
    ralliesWon: record.ralliesWon + countRallies(sets, side),
    ralliesLost: record.ralliesLost + countRallies(sets, otherSide),
  };
}

/** Returns won / lost: Infinity when nothing was lost, and 0 when nothing was won. */
export function computeRatio(wonCount: number, lostCount: number): number {
  return wonCount === 0 ? 0 : wonCount / lostCount;
}

/** Scores a member among those it is still level with. A higher score ranks first. */
type Criterion = (member: Member, tiedMembers: readonly Member[]) => number;

const RANKING_CRITERIA: Criterion[] = [
  ({ record }) => record.points,
  ({ record }) => record.winCount,
  ({ record }) => computeRatio(record.setsWon, record.setsLost),
  ({ record }) => computeRatio(record.ralliesWon, record.ralliesLost),
  ({ winCountsByOpponent }, tiedMembers) =>
    tiedMembers.reduce((total, { userId }) => total + (winCountsByOpponent[userId] ?? 0), 0),
];

/** Splits `members` into groups of equal score, best first. */
function splitByCriterion(members: readonly Member[], criterion: Criterion): Member[][] {
  const groups = new Map<number, Member[]>();
  for (const member of members) {
    const score = criterion(member, members);
    groups.set(score, [...(groups.get(score) ?? []), member]);
  }
  return [...groups].sort(([first], [second]) => second - first).map(([, group]) => group);
}

/** Orders the table. Teams that no criterion separates share a rank, in order of joining. */
export function rankStandings(members: readonly Member[]): RankedMember[] {
  const membersByJoinTime = [...members].sort((first, second) => first.joinedAt - second.joinedAt);
  const tiedGroups = RANKING_CRITERIA.reduce(
    (groups, criterion) => groups.flatMap((group) => splitByCriterion(group, criterion)),
    [membersByJoinTime],
  );
  const rows: RankedMember[] = [];
  for (const group of tiedGroups) {
    const rank = rows.length + 1;
    rows.push(...group.map((member) => ({ ...member, rank })));
  }
  return rows;
}
