import { decideDraft, type Receipt } from './merge';
import { buildDraft, createLogWithRallies } from './testing';
import { toWatchLog } from './watchLog';

function buildReceipt(revision: number, winners: string, hasWatchControl = true): Receipt {
  return {
    matchId: 'match',
    revision,
    log: toWatchLog(createLogWithRallies(winners)),
    hasWatchControl,
  };
}

function buildMatch(winners: string, isController = true) {
  return { log: createLogWithRallies(winners), isController };
}

test.each([20, 21])('ignores a draft at revision 20 after a receipt at revision %i', (revision) => {
  expect(decideDraft(buildDraft('', 'A'), buildReceipt(revision, 'A'), buildMatch('A'))).toEqual({
    type: 'ignore',
  });
});

test('creates a match that was started on the watch', () => {
  expect(decideDraft(buildDraft('', 'A', { startedAt: 1 }), undefined, undefined)).toEqual({
    type: 'create',
    hasWatchControl: true,
  });
});

test('does not recreate a match that was deleted on the phone', () => {
  expect(
    decideDraft(buildDraft('', 'AA', { startedAt: 1 }), buildReceipt(15, 'A'), undefined).type,
  ).toBe('acknowledge');
});

test('applies rallies while the phone has not scored', () => {
  expect(decideDraft(buildDraft('A', 'AB'), buildReceipt(10, 'A'), buildMatch('A'))).toEqual({
    type: 'apply',
    hasWatchControl: true,
  });
});

test('compares with the last applied log while its acknowledgement is in transit', () => {
  expect(decideDraft(buildDraft('A', 'ABB'), buildReceipt(15, 'AB'), buildMatch('AB')).type).toBe(
    'apply',
  );
});

test('leaves control with a phone that has taken it back', () => {
  expect(decideDraft(buildDraft('A', 'AB'), buildReceipt(10, 'A', false), buildMatch('A'))).toEqual(
    { type: 'apply', hasWatchControl: false },
  );
});

test('gives control to a watch that claims it', () => {
  const draft = buildDraft('A', 'A', { claimRevision: 20 });

  expect(decideDraft(draft, buildReceipt(10, 'A', false), buildMatch('A'))).toEqual({
    type: 'acknowledge',
    hasWatchControl: true,
  });
});

test('refuses a claim that was made at an outdated score', () => {
  const draft = buildDraft('A', 'A', { claimRevision: 20 });

  expect(decideDraft(draft, undefined, buildMatch('ABB'))).toEqual({
    type: 'acknowledge',
    hasWatchControl: false,
  });
});

test('finds no conflict when both scored the same rallies', () => {
  expect(decideDraft(buildDraft('A', 'AB'), undefined, buildMatch('AB')).type).toBe('apply');
});

test.each([
  ['both scored', 'AA', true],
  ['the phone undid a rally', '', true],
  ['another phone took over', 'A', false],
])('reports a conflict when %s', (_title, phoneWinners, isController) => {
  expect(
    decideDraft(buildDraft('A', 'AB'), undefined, buildMatch(phoneWinners, isController)),
  ).toEqual({ type: 'conflict' });
});

test('reports a conflict when the phone undid an applied rally that the watch built on', () => {
  expect(
    decideDraft(buildDraft('A', 'ABB'), buildReceipt(15, 'AB', false), buildMatch('A')),
  ).toEqual({ type: 'conflict' });
});
