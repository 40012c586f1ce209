import { deriveSetTimeline } from './index';
import { addRallies, applyInputs, createLogAtScore } from './testing';

test('names the server of each rally before and after a substitution', () => {
  const log = applyInputs(
    createLogAtScore(0, 0),
    { type: 'setLineup', setIndex: 1, team: 'A', lineup: [7, 8, 9, 10, 11, 12] },
    { type: 'addRally', winner: 'A' },
    { type: 'substitutePlayer', team: 'A', slot: 1, playerNumber: 20 },
    { type: 'addRally', winner: 'B' },
  );

  expect(deriveSetTimeline(log, 1)).toMatchObject([
    { type: 'rally', serverNumber: 7 },
    { type: 'substitution', playerNumber: 20, replacedNumber: 7 },
    { type: 'rally', serverNumber: 20 },
  ]);
});

test('lists a timeout at 0-0 in the set that it precedes', () => {
  const log = addRallies(
    applyInputs(createLogAtScore(25, 0), { type: 'callTimeout', team: 'B' }),
    'A',
  );

  expect(deriveSetTimeline(log, 1)).toHaveLength(25);
  expect(deriveSetTimeline(log, 2).map((entry) => entry.type)).toEqual(['timeout', 'rally']);
});
