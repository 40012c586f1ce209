import { buildMatchView } from '../../../models/matches/testing';
import type { MatchCommandInput } from '../../../models/scoring';
import { applyInputs, createLogWithSets, type SetPoints } from '../../../models/scoring/testing';
import { createI18n } from '../../locales';
import { createAnnouncement } from './announcement';

const t = createI18n('en').getFixedT('en', 'scoring');
const POINT_A = { type: 'addRally', winner: 'A' } as const;
const POINT_B = { type: 'addRally', winner: 'B' } as const;
const UNDO = { type: 'undoLastAction' } as const;

test.each<[string, SetPoints[], MatchCommandInput, string | null]>([
  ['a point on serve', [[3, 1]], POINT_A, '4 to 1.'],
  ["a side-out, with the server's score first", [[3, 1]], POINT_B, '2 to 3. Stars to serve.'],
  ['a level score', [[3, 2]], POINT_B, '3 all. Stars to serve.'],
  ['a set point', [[23, 20]], POINT_A, '24 to 20. Set point, Harbour.'],
  [
    'a match point',
    [
      [25, 0],
      [23, 20],
    ],
    POINT_A,
    '24 to 20. Match point, Harbour.',
  ],
  ['a set', [[20, 24]], POINT_B, 'Set 1 goes to Stars, 25 to 20.'],
  [
    'the match',
    [
      [25, 0],
      [24, 20],
    ],
    POINT_A,
    'The match goes to Harbour, 2 to 0.',
  ],
  ['a timeout', [[3, 1]], { type: 'callTimeout', team: 'B' }, 'Timeout, Stars.'],
  ['an undo', [[4, 1]], UNDO, 'Correction. 3 to 1. Harbour to serve.'],
  [
    'an undone set',
    [[25, 20]],
    UNDO,
    'Correction. 24 to 20. Set point, Harbour. Harbour to serve.',
  ],
  [
    'an undone side change',
    [
      [25, 0],
      [0, 25],
      [8, 5],
    ],
    UNDO,
    'Correction. 7 to 5. Change sides. Harbour to serve.',
  ],
  ['a pause', [[3, 1]], { type: 'pauseMatch' }, null],
])('calls %s', (_title, sets, input, expected) => {
  const previousLog = createLogWithSets(sets);
  const match = buildMatchView({
    teamAName: 'Harbour',
    teamBName: 'Stars',
    log: applyInputs(previousLog, input),
  });

  expect(createAnnouncement(t, match, previousLog)).toBe(expected);
});
