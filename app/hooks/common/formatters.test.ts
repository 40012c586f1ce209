import { createI18n } from '../../locales';
import { createFormatters } from './formatters';

const NOW = new Date(2027, 0, 11, 0, 30).getTime();
const english = createFormatters('en-GB', createI18n('en').t);
const turkish = createFormatters('tr', createI18n('tr').t);

test.each([
  [new Date(2027, 0, 11, 0, 0), 'Today'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 9), 'Sat'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 11, 19), '19 Dec'],
  [new Date(2026, 2, 19), '19 Mar 2026'],
])('formats the day %s as %s', (date, expected) => {
  expect(english.formatDay(date.getTime(), NOW)).toBe(expected);
});

test('formats a duration in hours and minutes', () => {
  expect(english.formatDuration(112 * 60_000)).toBe('1 h 52 min');
});

test('shows a dash for a percentage of nothing', () => {
  expect(english.formatPercent(0, 0)).toBe('–');
});

test('puts the percent sign first in Turkish', () => {
  expect(turkish.formatPercent(306, 638)).toBe('%48');
});

test('keeps the dot on a capital i in Turkish', () => {
  expect(turkish.formatUpperCase('galibiyet')).toBe('GALİBİYET');
});
