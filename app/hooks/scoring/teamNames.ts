import type { MatchView } from '../../../models/matches';
import type { Team } from '../../../models/scoring';

const MAX_SHORT_NAME_LENGTH = 16;

export type TeamNames = Record<Team, string>;

export function getTeamNames({
  teamAName,
  teamBName,
}: Pick<MatchView, 'teamAName' | 'teamBName'>): TeamNames {
  return { A: teamAName, B: teamBName };
}

/** Shortens a name inside a sentence, where truncating the line would cut off the meaning. */
export function shortenName(name: string, maxLength = MAX_SHORT_NAME_LENGTH): string {
  const characters = [...name];
  if (characters.length <= maxLength) return name;
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}
