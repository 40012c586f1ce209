import { WATCH_PROTOCOL_VERSION, watchReportSchema } from './protocol';
import { buildDraft } from './testing';

const draft = buildDraft('', 'A');
const report = {
  protocolVersion: WATCH_PROTOCOL_VERSION,
  watchId: 'watch',
  revision: 20,
  isHealthDenied: false,
  drafts: [draft],
};

test('reads a field that Swift omitted as null', () => {
  const json = JSON.stringify(report, (_key, value) => value ?? undefined);

  expect(watchReportSchema.parse(JSON.parse(json))).toEqual(report);
});

test.each([
  ['another protocol version', { protocolVersion: WATCH_PROTOCOL_VERSION + 1 }],
  [
    'rallies after the end of the match',
    { drafts: [{ ...draft, log: { ...draft.log, rallyWinners: 'A'.repeat(51) } }] },
  ],
  [
    'a rally winner that is no team',
    { drafts: [{ ...draft, log: { ...draft.log, rallyWinners: 'AC' } }] },
  ],
  ['a match id with a slash', { drafts: [{ ...draft, matchId: 'a/b' }] }],
])('refuses a report with %s', (_title, changes) => {
  expect(watchReportSchema.safeParse({ ...report, ...changes }).success).toBe(false);
});
