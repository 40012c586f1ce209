import { execFileSync } from 'node:child_process';

import { filterByPeriod, getPeriodStart, type Period } from './periods';

// Jest gives tests a copy of process.env, so another time zone needs another process.
function getPeriodStartInZone(timeZone: string, period: Period, now: string): string {
  const script = `
    const { getPeriodStart } = require(${JSON.stringify(require.resolve('./periods'))});
    process.stdout.write(new Date(getPeriodStart('${period}', Date.parse('${now}'))).toISOString());`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

test.each([
  ['Pacific/Kiritimati', '7d', '2026-06-15T11:00:00Z', '2026-06-09T10:00:00.000Z'],
  ['America/Los_Angeles', '7d', '2026-06-15T03:00:00Z', '2026-06-08T07:00:00.000Z'],
  ['Asia/Kathmandu', '30d', '2026-06-15T11:00:00Z', '2026-05-16T18:15:00.000Z'],
  // Summer time starts on 29 March and ends on 25 October.
  ['Europe/Berlin', '7d', '2026-03-30T22:30:00Z', '2026-03-24T23:00:00.000Z'],
  ['Europe/Berlin', '7d', '2026-10-26T22:30:00Z', '2026-10-19T22:00:00.000Z'],
  // 6 September has no midnight: the day starts at 01:00.
  ['America/Santiago', '7d', '2026-09-12T15:00:00Z', '2026-09-06T04:00:00.000Z'],
] as const)(
  'in %s, %s at %s starts with the local day at %s',
  (timeZone, period, now, expected) => {
    expect(getPeriodStartInZone(timeZone, period, now)).toBe(expected);
  },
);

const NOW = new Date(2026, 0, 10, 18, 30).getTime();

test.each([
  ['7d', new Date(2026, 0, 4)],
  ['30d', new Date(2025, 11, 12)],
  ['90d', new Date(2025, 9, 13)],
  ['year', new Date(2025, 0, 11)],
] as const)('%s counts today as its last day', (period, expected) => {
  expect(getPeriodStart(period, NOW)).toBe(expected.getTime());
});

test('includes the first millisecond of a period and excludes the one before', () => {
  const start = getPeriodStart('7d', NOW);

  const matches = filterByPeriod([{ startedAt: start }, { startedAt: start - 1 }], '7d', NOW);

  expect(matches).toEqual([{ startedAt: start }]);
});

test('keeps a match dated ahead of the device clock', () => {
  expect(filterByPeriod([{ startedAt: NOW + 60_000 }], '7d', NOW)).toHaveLength(1);
});

test('the period "all" has no lower bound', () => {
  expect(filterByPeriod([{ startedAt: 0 }], 'all', NOW)).toHaveLength(1);
});
