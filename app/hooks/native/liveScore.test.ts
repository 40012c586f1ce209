import { LANGUAGES, type Language } from '../../../models/language';
import type { MatchLog } from '../../../models/scoring';
import { applyInputs, createLogAtScore, createLogWithSets } from '../../../models/scoring/testing';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { darkColors } from '../../config/colors';
import { createI18n } from '../../locales';
import { createLiveScore } from './liveScore';

type Options = Partial<Parameters<typeof createLiveScore>[1]> & {
  language?: Language;
  teamName?: string;
};

function createScore(log: MatchLog, { language = 'en', teamName, ...context }: Options = {}) {
  const match = {
    id: 'match-1',
    teamAName: teamName ?? 'Harbour VC',
    teamBName: teamName ?? 'North Stars',
    log,
  };
  const t = createI18n(language).getFixedT(language, 'native');
  return createLiveScore(match, {
    t,
    formatTime: (time) => `${time} ms`,
    source: 'phone',
    now: 1000,
    clockOffsetMs: 0,
    ...context,
  });
}

test('links to the match', () => {
  expect(createScore(createLogAtScore(0, 0)).link).toBe('rallyline://match/match-1');
});

test('words the score, the sets and the server for a notification', () => {
  expect(
    createScore(
      createLogWithSets([
        [25, 20],
        [24, 22],
      ]),
    ).notification,
  ).toMatchObject({
    title: '24–22 · Harbour VC – North Stars',
    body: 'Set 2 · Sets 1–0 · Match point · Harbour VC serving',
  });
});

test('counts the break down on the device’s clock', () => {
  expect(createScore(createLogAtScore(25, 20), { clockOffsetMs: -500 }).countdown).toEqual({
    startsAt: 500,
    endsAt: 180_500,
  });
});

test('drops a timeout that has run out', () => {
  const log = applyInputs(createLogAtScore(3, 1), { type: 'callTimeout', team: 'B' });

  expect(createScore(log, { now: 30_000 })).toMatchObject({ countdown: null, phase: null });
});

test.each([
  ['phone', 1_800_000],
  ['otherPhone', 120_000],
  ['disconnected', 0],
] as const)('marks a score from source %s as stale after %i ms', (source, expectedLifetimeMs) => {
  expect(createScore(createLogAtScore(1, 0), { source, now: 0 }).staleAt).toBe(expectedLifetimeMs);
});

test('keeps the watch’s score current through a set break', () => {
  const { staleAt, countdown } = createScore(createLogAtScore(25, 20), { source: 'watch' });

  expect(staleAt).toBeGreaterThan(countdown?.endsAt ?? Infinity);
});

test.each(LANGUAGES)('fits a Live Activity’s 4 KB in %s with the longest names', (language) => {
  const score = createScore(createLogAtScore(25, 20), {
    language,
    teamName: '排'.repeat(MAX_NAME_LENGTH),
    source: 'otherPhone',
  });

  // ActivityKit encodes the props' JSON as a string inside its own JSON.
  expect(
    Buffer.byteLength(JSON.stringify(JSON.stringify({ score, colors: darkColors }))),
  ).toBeLessThan(3500);
});
