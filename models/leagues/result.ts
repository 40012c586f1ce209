import { z } from 'zod';

import {
  getSetTarget,
  getSetWinner,
  getSetsToWin,
  type MatchFormat,
  type SetScore,
} from '../scoring';

export const MAX_SET_POINTS = 99;

export const sideSchema = z.enum(['home', 'away']);

export type Side = z.infer<typeof sideSchema>;

const setPointsSchema = z.int().min(0).max(MAX_SET_POINTS);

/** A set as typed from a paper sheet. A scored match has no such bound on points. */
export const sheetSetSchema = z.object({ home: setPointsSchema, away: setPointsSchema });

export type ResultSet = Record<Side, number>;

export type SheetProblem =
  | { reason: 'sheet-set-invalid' | 'sheet-set-surplus'; setIndex: number }
  | { reason: 'sheet-incomplete' };

export function getOtherSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

export function countSetsWon(sets: readonly ResultSet[], side: Side): number {
  return sets.filter((set) => set[side] > set[getOtherSide(side)]).length;
}

export function getWinningSide(sets: readonly ResultSet[]): Side {
  return countSetsWon(sets, 'home') > countSetsWon(sets, 'away') ? 'home' : 'away';
}

export function isMatchDecided(format: MatchFormat, sets: readonly ResultSet[]): boolean {
  return countSetsWon(sets, getWinningSide(sets)) >= getSetsToWin(format);
}

/** A score is final when it wins the set and the score one rally earlier did not. */
export function isFinalSetScore(format: MatchFormat, setIndex: number, set: ResultSet): boolean {
  const target = getSetTarget(format, setIndex);
  const pointsA = Math.max(set.home, set.away);
  const pointsB = Math.min(set.home, set.away);
  const isWon = getSetWinner({ pointsA, pointsB, target }) !== null;
  const wasWonEarlier = getSetWinner({ pointsA: pointsA - 1, pointsB, target }) !== null;
  return isWon && !wasWonEarlier;
}

/** Returns the first reason why `sets` cannot be a finished match, or null. setIndex starts at 1. */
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
  return isMatchDecided(format, sets) ? null : { reason: 'sheet-incomplete' };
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
