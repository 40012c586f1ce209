import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { darkColors } from '../../../app/config/colors';
import { layOutLiveActivity } from '../../../app/services/native/liveActivityLayout';
import type { LiveScore } from '../../../app/services/native/types';
import { SAMPLE_LIVE_SCORE } from './liveScoreSample';

/** Evaluates the layout's source as the widget extension does: with only the library's globals. */
function evaluateLayout(
  changes: Partial<LiveScore> = {},
  isStale = false,
): Record<string, unknown> {
  const createElement = (type: string, props: object) => ({ type, props });
  const views = Object.fromEntries(
    ['Capsule', 'HStack', 'Image', 'Text', 'VStack'].map((name) => [name, name]),
  );
  const globals = {
    ...modifiers,
    ...views,
    _jsx: createElement,
    _jsxs: createElement,
    _jsxDEV: createElement,
    _jsxFileName: 'widget',
  };
  const layOut = runInNewContext(`(${layOutLiveActivity})`, globals);
  return layOut({ score: { ...SAMPLE_LIVE_SCORE, ...changes }, colors: darkColors }, { isStale });
}

function listTexts(node: unknown): string[] {
  return [...JSON.stringify(node).matchAll(/"children":"([^"]*)"/g)].map(([, text]) => text);
}

test.each([
  ['banner', ['Harbour VC', '24', 'Set 2', 'Set point', '1–0', 'North Stars', '22']],
  ['bannerSmall', ['Set point', '24', '22']],
  ['compactLeading', ['24']],
  ['compactTrailing', ['22']],
  ['minimal', ['24', '22']],
  ['expandedLeading', ['24', 'Harbour VC']],
  ['expandedTrailing', ['22', 'North Stars']],
  ['expandedCenter', ['Set 2 · 1–0']],
  ['expandedBottom', ['Set point']],
])('fills %s', (region, expectedTexts) => {
  expect(listTexts(evaluateLayout()[region])).toEqual(expectedTexts);
});

test('says when the score is stale', () => {
  expect(listTexts(evaluateLayout({}, true).banner)).toContain('Not updating');
});

test.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom'])(
  'counts a break down in %s',
  (region) => {
    const layout = evaluateLayout({ countdown: { startsAt: 0, endsAt: 180_000 } });

    expect(JSON.stringify(layout[region])).toContain('"upper":"1970-01-01T00:03:00.000Z"');
  },
);
