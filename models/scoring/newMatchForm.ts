import { z } from 'zod';

import { matchDetailsSchema, noteTextSchema } from '../matches/details';
import { nameSchema, normalizeSearchText } from '../text';
import type { MatchCommandInput } from './commands';
import { createEmptyLineup, getStartingLineup, isLineupEmpty } from './lineups';
import { formatLineupText, lineupFormSchema } from './lineupText';
import { matchSetupSchema, type MatchLog } from './matchLog';
import { TEAMS, type Team } from './team';

const MAX_RECENT_OPPONENT_COUNT = 6;

const optionalNameSchema = z
  .string()
  .trim()
  .pipe(z.union([z.literal(''), nameSchema]));

export const newMatchFormSchema = matchSetupSchema.extend({
  teamAName: optionalNameSchema,
  teamBName: optionalNameSchema,
  opponent: optionalNameSchema,
  venue: z.object({ courtId: matchDetailsSchema.shape.venueCourtId, text: optionalNameSchema }),
  goals: noteTextSchema,
  ...lineupFormSchema.shape,
});
export type NewMatchFormInput = z.input<typeof newMatchFormSchema>;
export type NewMatchFormOutput = z.output<typeof newMatchFormSchema>;

type PreviousMatch = z.infer<typeof matchDetailsSchema> & { log: MatchLog };

/** Returns a form that repeats the user's own team, line-up and format from `lastMatch`. */
export function createNewMatchForm(lastMatch: PreviousMatch | undefined): NewMatchFormInput {
  const lineup = lastMatch ? getStartingLineup(lastMatch.log, 1, 'A') : createEmptyLineup();
  return {
    teamAName: lastMatch?.teamAName ?? '',
    teamBName: '',
    opponent: '',
    format: lastMatch?.log.format ?? 'bo3',
    firstServer: 'A',
    venue: { courtId: null, text: '' },
    goals: '',
    lineups: { A: formatLineupText(lineup), B: formatLineupText(createEmptyLineup()) },
  };
}

export function createRematchForm(match: PreviousMatch): NewMatchFormInput {
  const form = createNewMatchForm(match);
  return {
    ...form,
    teamBName: match.teamBName,
    opponent: match.opponent === match.teamBName ? '' : match.opponent,
    venue: { courtId: match.venueCourtId, text: match.venueText ?? '' },
    lineups: { ...form.lineups, B: formatLineupText(getStartingLineup(match.log, 1, 'B')) },
  };
}

/** Returns the distinct opposing team names of `matches` (newest first), except `defaultName`. */
export function getRecentOpponents(
  matches: readonly Pick<PreviousMatch, 'teamBName'>[],
  defaultName: string,
): string[] {
  const seenKeys = new Set([normalizeSearchText(defaultName)]);
  const names: string[] = [];
  for (const { teamBName } of matches) {
    const key = normalizeSearchText(teamBName);
    if (!seenKeys.has(key)) names.push(teamBName);
    if (names.length === MAX_RECENT_OPPONENT_COUNT) break;
    seenKeys.add(key);
  }
  return names;
}

/** Returns the match that the form describes, with `defaultNames` for teams left blank. */
export function createMatchStart(form: NewMatchFormOutput, defaultNames: Record<Team, string>) {
  const teamBName = form.teamBName || form.opponent || defaultNames.B;
  const commands = TEAMS.filter((team) => !isLineupEmpty(form.lineups[team])).map(
    (team): MatchCommandInput => ({
      type: 'setLineup',
      setIndex: 1,
      team,
      lineup: form.lineups[team],
    }),
  );
  return {
    teamAName: form.teamAName || defaultNames.A,
    teamBName,
    opponent: form.opponent || teamBName,
    format: form.format,
    firstServer: form.firstServer,
    venueCourtId: form.venue.courtId,
    venueText: form.venue.text || null,
    goals: form.goals,
    commands,
  };
}
