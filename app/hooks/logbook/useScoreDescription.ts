import { useTranslation } from 'react-i18next';

import type { MatchView } from '../../../models/matches';
import { deriveMatchState } from '../../../models/scoring';

/** Returns the teams, status and sets of `match` as one sentence for screen readers. */
export function useScoreDescription(match: MatchView): string {
  const { t } = useTranslation(['logbook', 'common']);
  const { sets, setsWon } = deriveMatchState(match.log);
  return [
    t('versus', { teamA: match.teamAName, teamB: match.teamBName }),
    t(`detail.status.${match.status}`),
    `${setsWon.A}–${setsWon.B}`,
    ...sets.map(({ index, pointsA, pointsB }) => t('common:setScore', { index, pointsA, pointsB })),
  ].join(', ');
}
