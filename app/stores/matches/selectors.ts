import type { MatchView } from '../../../models/matches';
import type { MatchData } from './matchState';

/** Returns a selector whose result, newest first, keeps its identity while its matches do. */
function createListSelector(isListed: (match: MatchView, userId: string | null) => boolean) {
  const results = new WeakMap<MatchData['matches'], readonly MatchView[]>();
  let lastResult: readonly MatchView[] = [];
  return ({ matches, userId }: MatchData): readonly MatchView[] => {
    const cachedResult = results.get(matches);
    if (cachedResult) return cachedResult;
    const list = [...matches.values()]
      .filter((match) => isListed(match, userId))
      .sort((first, second) => second.startedAt - first.startedAt);
    const isUnchanged =
      list.length === lastResult.length &&
      list.every((match, index) => match === lastResult[index]);
    if (!isUnchanged) lastResult = list;
    results.set(matches, lastResult);
    return lastResult;
  };
}

export const selectOwnMatches = createListSelector((match) => match.role === 'owner');

export const selectJoinedMatches = createListSelector(
  (match, userId) =>
    userId !== null &&
    match.participantIds.includes(userId) &&
    !match.recipientIds.includes(userId),
);

export const selectReceivedMatches = createListSelector(
  (match, userId) => userId !== null && match.recipientIds.includes(userId),
);
