import { getNameLayout } from './nameLayout';

const SMALL_PANEL_WIDTH = 124;

test('sets short names on one line at the full size', () => {
  const layout = getNameLayout({ A: 'Harbour VC', B: 'Away' }, SMALL_PANEL_WIDTH, false);

  expect(layout).toMatchObject({ fontSize: 26, lineCount: 1 });
});

test('wraps a long name between its words', () => {
  const names = { A: 'Harbour Volleyball Club', B: 'Away' };

  const layout = getNameLayout(names, SMALL_PANEL_WIDTH, false);

  expect(layout).toMatchObject({ fontSize: 20, lineCount: 2, texts: names });
});

test('shortens a word that is wider than the panel', () => {
  const names = { A: 'Volleyballgemeinschaft Nord', B: 'Away' };

  const { texts } = getNameLayout(names, SMALL_PANEL_WIDTH, false);

  expect(texts.A).toBe('Volleyballgemeins… Nord');
});
