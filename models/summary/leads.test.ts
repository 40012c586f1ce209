import { addRallies, createLogAtScore, createLogWithSets } from '../scoring/testing';
import { deriveLeadsBySet } from './leads';

test('follows the lead rally by rally', () => {
  const log = addRallies(createLogAtScore(0, 0), 'ABBBA');

  expect(deriveLeadsBySet(log)).toEqual([[1, 0, -1, -2, -1]]);
});

test('starts each set level', () => {
  const log = addRallies(createLogWithSets([[25, 20]]), 'B');

  expect(deriveLeadsBySet(log)[1]).toEqual([-1]);
});
