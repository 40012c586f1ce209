import { buildMatchView } from '../matches/testing';
import {
  createMatchStart,
  createNewMatchForm,
  createRematchForm,
  getRecentOpponents,
  newMatchFormSchema,
} from './newMatchForm';
import { applyInputs, createLogWithSets } from './testing';

const DEFAULT_NAMES = { A: 'Home', B: 'Away' };
const BLANK_FORM = createNewMatchForm(undefined);

function withLineup(texts: string[]) {
  return { ...BLANK_FORM, lineups: { ...BLANK_FORM.lineups, A: texts } };
}

test('starts a match from a form whose names are only spaces', () => {
  const form = newMatchFormSchema.parse({ ...BLANK_FORM, teamAName: '  ' });

  expect(createMatchStart(form, DEFAULT_NAMES)).toMatchObject({
    teamAName: 'Home',
    teamBName: 'Away',
    opponent: 'Away',
    commands: [],
  });
});

test('reads a partial line-up, with 0 and leading zeros as numbers', () => {
  const form = newMatchFormSchema.parse(withLineup(['0', '', '07', ' ', '', '']));

  expect(form.lineups.A).toEqual([0, null, 7, null, null, null]);
});

test.each([
  ['a 41-character name', { ...BLANK_FORM, teamBName: 'x'.repeat(41) }],
  ['a number entered as 7 and 07', withLineup(['7', '07', '', '', '', ''])],
  ['a shirt number with a sign', withLineup(['-1', '', '', '', '', ''])],
])('rejects %s', (_title, form) => {
  expect(newMatchFormSchema.safeParse(form).success).toBe(false);
});

test('lists each recent opponent once, whatever the case or accents', () => {
  const matches = ['Étoile', 'Away', 'etoile', 'Old Town'].map((teamBName) => ({ teamBName }));

  expect(getRecentOpponents(matches, 'Away')).toEqual(['Étoile', 'Old Town']);
});

test('a rematch repeats the opponent, their line-up, the format and the venue', () => {
  const log = applyInputs(createLogWithSets([], { format: 'bo5' }), {
    type: 'setLineup',
    setIndex: 1,
    team: 'B',
    lineup: [4, null, null, null, null, 9],
  });

  const form = createRematchForm(
    buildMatchView({ log, teamBName: 'Old Town', venueText: 'Harbour Hall' }),
  );

  expect(form).toMatchObject({
    teamBName: 'Old Town',
    format: 'bo5',
    venue: { text: 'Harbour Hall' },
    lineups: { B: ['4', '', '', '', '', '9'] },
  });
});
