import type { Team } from '../../../models/scoring';
import type { ColorName } from '../../config/theme';

/** `onFill` is for content on the team's colour, and `text` for text on the page. */
export const TEAM_COLORS = {
  A: { fill: 'teamA', onFill: 'onTeamA', text: 'accentText' },
  B: { fill: 'teamB', onFill: 'onTeamB', text: 'teamBText' },
} satisfies Record<Team, Record<string, ColorName>>;
