import { z } from 'zod';

import {
  getSetTarget,
  getSetWinner,
  getSetsToWin,
  type MatchFormat,
  type SetScore,
} from '../scoring';

export const MAX_SET_POINTS = 99;

export const SIDES = ['home', 'away'] as const;

export const sideSchema = z.enum(SIDES);

export type Side = z.infer<typeof sideSchema>;

const setPointsSchema = z.int().min(0).max(MAX_SET_POINTS);

/** A set as typed from a paper sheet. A scored match has no such bound on points. */
export const sheetSetSchema = z.object({ home: setPointsSchema, away: setPointsSchema });

export type ResultSet = Record<Side, number>;

/** A set as it stands in two text fields. */
export type TypedSet = Record<Side, string>;

export interface SheetProblem {
  reason: 'sheet-set-invalid' | 'sheet-set-surplus' | 'sheet-incomplete';
  /** The set that is wrong or missing, starting at 1. */
  setIndex: number;
}

export function getOtherSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

export function countSetsWon(sets: readonly ResultSet[], side: Side): number {
  return sets.filter((set) => set[side] > set[getOtherSide(side)]).length;
}

export function getWinningSide(sets: readonly ResultSet[]): Side {
  return countSetsWon(sets, 'home') > countSetsWon(sets, 'away') ? 'home' : 'away';
}

function isMatchDecided(format: MatchFormat, sets: readonly ResultSet[]): boolean {
  return countSetsWon(sets, getWinningSide(sets)) >= getSetsToWin(format);
}

/** A score is final when it wins the set and the score one rally earlier did not. */
function isFinalSetScore(format: MatchFormat, setIndex: number, set: ResultSet): boolean {
  const target = getSetTarget(format, setIndex);
  const pointsA = Math.max(set.home, set.away);
  const pointsB = Math.min(set.home, set.away);
  const isWon = getSetWinner({ pointsA, pointsB, target }) !== null;
  const wasWonEarlier = getSetWinner({ pointsA: pointsA - 1, pointsB, target }) !== null;
  return isWon && !wasWonEarlier;
}

/** Returns the first reason why `sets` cannot be a finished match, or null. */
export function findSheetProblem(
  format: MatchFormat,
  sets: readonly ResultSet[],
): SheetProblem | null {
  for (const [index, set] of sets.entries()) {
    const setIndex = index + 1;
    if (isMatchDecided(format, sets.slice(0, index)))
      return { reason: 'sheet-set-surplus', setIndex };
    if (!isFinalSetScore(format, setIndex, set)) return { reason: 'sheet-set-invalid', setIndex };
  }
  return isMatchDecided(format, sets)
    ? null
    : { reason: 'sheet-incomplete', setIndex: sets.length + 1 };
}

/** Drops the empty sets at the end. Any other empty field becomes NaN, which is no final score. */
export function parseTypedSets(typedSets: readonly TypedSet[]): ResultSet[] {
  const setCount =
    typedSets.map(({ home, away }) => home !== '' || away !== '').lastIndexOf(true) + 1;
  return typedSets
    .slice(0, setCount)
    .map(({ home, away }) => ({ home: parseInt(home, 10), away: parseInt(away, 10) }));
}

/** The team that forfeits loses every set 0-25 (FIVB 6.4.1). */
export function buildForfeitSets(format: MatchFormat, forfeitingSide: Side): ResultSet[] {
  return Array.from({ length: getSetsToWin(format) }, (_, index) => {
    const target = getSetTarget(format, index + 1);
    return forfeitingSide === 'home' ? { home: 0, away: target } : { home: target, away: 0 };
  });
}

/** Converts a match's sets, in which team A is the scorer's, to home and away. */
export function toResultSets(sets: readonly SetScore[], scorerSide: Side): ResultSet[] {
  return sets.map(({ pointsA, pointsB }) =>
    scorerSide === 'home' ? { home: pointsA, away: pointsB } : { home: pointsB, away: pointsA },
  );
}
