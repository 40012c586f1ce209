import { buildForfeitSets, findSheetProblem, parseTypedSets } from './result';
import { parseSets } from './testing';

test.each([
  ['bo3', '25-20 25-23'],
  ['bo3', '31-29 0-25 13-15'],
  ['bo5', '25-20 20-25 25-20 20-25 17-15'],
] as const)('accepts the %s sheet %s', (format, score) => {
  expect(findSheetProblem(format, parseSets(score))).toBeNull();
});

test.each([
  ['bo3', '25-24 25-20', { reason: 'sheet-set-invalid', setIndex: 1 }],
  ['bo3', '25-20 27-20', { reason: 'sheet-set-invalid', setIndex: 2 }],
  ['bo3', '25-20 25-25', { reason: 'sheet-set-invalid', setIndex: 2 }],
  ['bo3', '25-20 20-25 25-20', { reason: 'sheet-set-invalid', setIndex: 3 }],
  ['bo5', '25-20 20-25 15-10', { reason: 'sheet-set-invalid', setIndex: 3 }],
  ['bo3', '25-20 25-20 15-10', { reason: 'sheet-set-surplus', setIndex: 3 }],
  ['bo5', '25-20 25-20', { reason: 'sheet-incomplete', setIndex: 3 }],
] as const)('refuses the %s sheet %s', (format, score, expected) => {
  expect(findSheetProblem(format, parseSets(score))).toEqual(expected);
});

test('refuses a sheet without sets', () => {
  expect(findSheetProblem('bo3', [])).toEqual({ reason: 'sheet-incomplete', setIndex: 1 });
});

test('scores a forfeit in best of five as 3-0 and 75-0', () => {
  expect(buildForfeitSets('bo5', 'away')).toEqual(parseSets('25-0 25-0 25-0'));
});

test('scores a forfeit by the home team in best of three as 0-2', () => {
  expect(buildForfeitSets('bo3', 'home')).toEqual(parseSets('0-25 0-25'));
});

test('ignores typed sets that are left empty at the end', () => {
  expect(
    parseTypedSets([
      { home: '25', away: '0' },
      { home: '', away: '' },
    ]),
  ).toEqual(parseSets('25-0'));
});

test('does not read an empty field as zero', () => {
  const sets = parseTypedSets([
    { home: '25', away: '' },
    { home: '25', away: '20' },
  ]);

  expect(findSheetProblem('bo3', sets)).toEqual({ reason: 'sheet-set-invalid', setIndex: 1 });
});
