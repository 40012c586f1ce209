import { parse } from 'papaparse';
import type { MatchView } from '../../../models/matches';
import { buildMatchView } from '../../../models/matches/testing';
import { createLogAtScore, createLogWithSets } from '../../../models/scoring/testing';
import { createI18n } from '../../locales';
import { createMatchCsv, getCsvDelimiter } from './matchCsv';

const t = createI18n('en').getFixedT('en', 'account');

function exportRow(overrides: Partial<MatchView>) {
  const csv = createMatchCsv([buildMatchView(overrides)], ',', t);
  return parse<Record<string, string>>(csv, { header: true }).data[0];
}

test('writes each score as a number in its own column', () => {
  const log = createLogWithSets([
    [25, 20],
    [26, 24],
  ]);

  expect(exportRow({ log })).toMatchObject({
    Result: 'Won',
    'Sets won': '2',
    'Sets lost': '0',
    'Set 2 for': '26',
    'Set 2 against': '24',
    'Set 3 for': '',
  });
});

test('writes an unfinished match as neither won nor lost', () => {
  expect(exportRow({ log: createLogAtScore(10, 8) })).toMatchObject({
    Result: 'Unfinished',
    'Sets won': '0',
    'Set 1 for': '10',
  });
});

test('writes the start in local time', () => {
  expect(exportRow({ startedAt: new Date(2026, 0, 2, 19, 30).getTime() })?.Date).toBe(
    '2026-01-02 19:30',
  );
});

test('keeps accents, quotes, delimiters and line breaks', () => {
  const notes = 'Şişli, "Müller";\nsecond line';

  expect(exportRow({ notes })?.Notes).toBe(notes);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('keeps %j as text', (notes) => {
  expect(exportRow({ notes })?.Notes).toBe(`'${notes}`);
});

test('starts with a byte order mark', () => {
  expect(createMatchCsv([], ',', t)).toMatch(/^\uFEFFDate,/);
});

test.each([
  ['en-GB', ','],
  ['es-MX', ','],
  ['de-DE', ';'],
  ['tr-TR', ';'],
])('separates columns for %s with %s', (languageTag, expected) => {
  expect(getCsvDelimiter(languageTag)).toBe(expected);
});
