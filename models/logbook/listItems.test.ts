import { buildLogbookItems } from './listItems';

test('starts each local calendar month with a heading that counts its matches', () => {
  const februaryStart = new Date(2026, 1).getTime();

  const items = buildLogbookItems([
    { id: 'third', startedAt: februaryStart + 1 },
    { id: 'second', startedAt: februaryStart },
    { id: 'first', startedAt: februaryStart - 1 },
  ]);

  expect(items).toMatchObject([
    { type: 'month', monthStart: februaryStart, matchCount: 2 },
    { key: 'third' },
    { key: 'second' },
    { type: 'month', monthStart: new Date(2026, 0).getTime(), matchCount: 1 },
    { key: 'first' },
  ]);
});
