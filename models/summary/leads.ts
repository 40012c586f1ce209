import { deriveRallies, type MatchLog } from '../scoring';

/** Returns, for each set with a rally, team A's lead after each of its rallies. */
export function deriveLeadsBySet(log: MatchLog): number[][] {
  const leadsBySet: number[][] = [];
  for (const { setIndex, pointsA, pointsB } of deriveRallies(log)) {
    (leadsBySet[setIndex - 1] ??= []).push(pointsA - pointsB);
  }
  return leadsBySet;
}
