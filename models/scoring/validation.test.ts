import { matchLogSchema } from './index';
import { applyInputs, createLogAtScore, createLogWithSets } from './testing';

const LOG = createLogAtScore(3, 2);
const FINISHED_LOG = createLogWithSets([
  [25, 0],
  [25, 0],
]);
const LINEUP_ENTRY = { setIndex: 1, team: 'A', lineup: [1, 2, 3, 4, 5, 6] };

function createTimeout(rallyCount: number) {
  return { type: 'timeout', team: 'A', rallyCount };
}

test.each([
  ['a winner other than A or B', { ...LOG, rallyWinners: 'ABC' }],
  ['more than 1,000 rallies', { ...LOG, rallyWinners: 'AB'.repeat(501) }],
  ['a missing field', { ...LOG, interruptions: undefined }],
  ['a rally after the match', { ...FINISHED_LOG, rallyWinners: 'A'.repeat(51) }],
  ['a deciding set without a toss', { ...LOG, rallyWinners: 'A'.repeat(25) + 'B'.repeat(26) }],
  ['a finished match that is paused', { ...FINISHED_LOG, suspension: 'paused' }],
  ['a line-up beyond the format', { ...LOG, lineups: [{ ...LINEUP_ENTRY, setIndex: 4 }] }],
  ['two line-ups for one team and set', { ...LOG, lineups: [LINEUP_ENTRY, LINEUP_ENTRY] }],
  ['a timeout after an unplayed rally', { ...LOG, interruptions: [createTimeout(6)] }],
  ['a timeout after the match', { ...FINISHED_LOG, interruptions: [createTimeout(50)] }],
  ['timeouts out of order', { ...LOG, interruptions: [createTimeout(3), createTimeout(2)] }],
  ['three timeouts in a set', { ...LOG, interruptions: [1, 2, 3].map(createTimeout) }],
  [
    'a substitute who is on court',
    {
      ...LOG,
      lineups: [LINEUP_ENTRY],
      interruptions: [{ type: 'substitution', team: 'A', rallyCount: 1, slot: 1, playerNumber: 2 }],
    },
  ],
  ['a break inside a set', { ...LOG, timer: { type: 'break', startedAt: 0 } }],
  [
    'a timeout timer without a timeout',
    { ...LOG, timer: { type: 'timeout', team: 'A', startedAt: 0 } },
  ],
])('rejects a log with %s', (_title, log) => {
  expect(matchLogSchema.safeParse(log).success).toBe(false);
});

test('drops unknown fields', () => {
  expect(matchLogSchema.parse({ ...LOG, winner: 'A' })).toEqual(LOG);
});

test('stores a five-set match with line-ups in under 1 KB', () => {
  const lineup = [11, 12, 13, 14, 15, 16];
  const log = applyInputs(
    createLogWithSets(
      [
        [25, 23],
        [23, 25],
        [25, 23],
        [23, 25],
        [14, 13],
      ],
      { format: 'bo5' },
    ),
    { type: 'setLineup', setIndex: 1, team: 'A', lineup },
    { type: 'setLineup', setIndex: 1, team: 'B', lineup },
  );

  expect(JSON.stringify(log).length).toBeLessThan(1024);
});
