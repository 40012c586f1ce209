import { MAX_NOTE_LENGTH } from '../matches';
import {
  acknowledgeDetails,
  acknowledgeNotes,
  editDetails,
  editNotes,
  receiveNotes,
} from './edits';
import { createRecordFromDocument } from './record';
import { buildSharedMatch, OWNER } from './testing';
import { createMatchView } from './view';

const RECORD = createRecordFromDocument(buildSharedMatch());

test('queues only the details that changed, trimmed', () => {
  const record = editDetails(RECORD, {
    teamAName: RECORD.info.teamAName,
    opponent: ' Old Town ',
    visibility: undefined,
  });

  expect(record.unsentDetails).toEqual({ opponent: 'Old Town' });
});

test('turns a blank venue into null', () => {
  const record = editDetails(editDetails(RECORD, { venueText: 'Hall' }), { venueText: '  ' });

  expect(record.unsentDetails).toEqual({ venueText: null });
});

test.each(['', ' ', 'x'.repeat(41)])('refuses the opponent "%s"', (opponent) => {
  expect(() => editDetails(RECORD, { opponent })).toThrow();
});

test('refuses notes over the limit', () => {
  expect(() => editNotes(RECORD, { notes: 'x'.repeat(MAX_NOTE_LENGTH + 1) })).toThrow();
});

test('clears acknowledged notes from the queue and keeps showing them', () => {
  const record = acknowledgeNotes(editNotes(RECORD, { notes: 'Good block' }), {
    notes: 'Good block',
  });

  expect(createMatchView(record, OWNER)).toMatchObject({
    notes: 'Good block',
    sync: { status: 'synced' },
  });
});

test('keeps a field that was changed back while its edit was in flight', () => {
  const sentRecord = editDetails(RECORD, { opponent: 'Old Town' });

  const record = acknowledgeDetails(
    editDetails(sentRecord, { opponent: 'North Stars' }),
    sentRecord.unsentDetails,
  );

  expect(record.unsentDetails).toEqual({ opponent: 'North Stars' });
});

test("shows unsent notes together with another phone's goals", () => {
  const record = receiveNotes(editNotes(RECORD, { notes: 'Mine' }), {
    notes: 'Theirs',
    goals: 'Serve deep',
  });

  expect(createMatchView(record, OWNER)).toMatchObject({ notes: 'Mine', goals: 'Serve deep' });
});
