import { deriveRallies, getStartingLineup } from '../scoring';
import { memoizeByLog, type StatsMatch } from './logSummary';
import { sortOldestFirst } from './overview';
import { getFraction, type Ratio } from './ratio';

export interface RotationStats {
  /** The shirt number in court position 1. */
  playerNumber: number;
  sideOut: Ratio;
}

type SideOutsByNumber = Map<number, Ratio>;

function addSideOuts(sideOuts: SideOutsByNumber, playerNumber: number, added: Ratio): void {
  const { count, total } = sideOuts.get(playerNumber) ?? { count: 0, total: 0 };
  sideOuts.set(playerNumber, { count: count + added.count, total: total + added.total });
}

// A rotation keeps the number of the set's starter: a substitution does not create a seventh one.
const countSideOutsByNumber = memoizeByLog((log) => {
  const sideOuts: SideOutsByNumber = new Map();
  if (!log.lineups.some(({ team }) => team === 'A')) return sideOuts;

  for (const { setIndex, servingTeam, winner, rotations } of deriveRallies(log)) {
    if (servingTeam === 'A') continue;
    const playerNumber = getStartingLineup(log, setIndex, 'A')[rotations.A - 1] ?? null;
    if (playerNumber === null) continue;
    addSideOuts(sideOuts, playerNumber, { count: winner === 'A' ? 1 : 0, total: 1 });
  }
  return sideOuts;
});

/**
 * Returns side-outs by the shirt number in position 1, for received rallies in which that number
 * is known. The order is the newest match's rotation order, then numbers of older matches.
 */
export function computeRotationStats(matches: readonly StatsMatch[]): RotationStats[] {
  const sideOuts: SideOutsByNumber = new Map();
  for (const { log } of sortOldestFirst(matches).reverse()) {
    countSideOutsByNumber(log).forEach((ratio, playerNumber) => {
      addSideOuts(sideOuts, playerNumber, ratio);
    });
  }
  return [...sideOuts].map(([playerNumber, sideOut]) => ({ playerNumber, sideOut }));
}

/** Returns the rotation with the lowest side-out rate, or null if it is tied or the only one. */
export function findWeakestRotation(rotations: readonly RotationStats[]): RotationStats | null {
  const getRate = ({ sideOut }: RotationStats) => getFraction(sideOut) ?? 0;
  const [weakest, runnerUp] = [...rotations].sort(
    (first, second) => getRate(first) - getRate(second),
  );
  if (!weakest || !runnerUp) return null;
  return getRate(weakest) < getRate(runnerUp) ? weakest : null;
}
