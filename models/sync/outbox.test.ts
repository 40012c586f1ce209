import { transferControl, type MatchDocument } from '../matches';
import { SAMPLE_SETUP } from '../matches/testing';
import { createLogAtScore } from '../scoring/testing';
import { editDetails } from './edits';
import {
  appendCommands,
  createSyncRequest,
  discardOutbox,
  keepLocalScore,
  receiveDocument,
  receiveScore,
} from './outbox';
import {
  createLocalRecord,
  createRecordFromDocument,
  storedRecordSchema,
  type MatchRecord,
} from './record';
import { decideSync } from './server';
import { applyDecision, buildSharedMatch, CO_SCORER, createRallyCommands, OWNER } from './testing';
import { createMatchView } from './view';

const MATCH = buildSharedMatch();
const TAKEN_OVER_MATCH = { ...MATCH, ...transferControl(MATCH, CO_SCORER) };
const COMMAND_HEADER = { id: 'choice', deviceId: OWNER.deviceId, createdAt: 0 };

function scoreRallies(winners: string, record = createRecordFromDocument(MATCH)): MatchRecord {
  return appendCommands(record, createRallyCommands(winners));
}

function upload(record: MatchRecord, match = MATCH): MatchDocument {
  return applyDecision(match, decideSync(match, OWNER.userId, createSyncRequest(record, OWNER)!));
}

const getView = (record: MatchRecord) => createMatchView(record, OWNER);

test('shows a command before the server has it', () => {
  expect(getView(scoreRallies('AB'))).toMatchObject({
    log: { rallyWinners: 'AB' },
    sync: { status: 'pending', rallyCount: 2 },
  });
});

test('survives a round trip through JSON', () => {
  const record = scoreRallies('AB');

  expect(storedRecordSchema.parse(JSON.parse(JSON.stringify(record)))).toEqual(record);
});

test('sends the setup, with edits, until the match is uploaded', () => {
  const record = editDetails(createLocalRecord('match', OWNER, SAMPLE_SETUP), {
    opponent: 'Old Town',
  });

  expect(createSyncRequest(record, OWNER)?.setup).toEqual({
    ...SAMPLE_SETUP,
    opponent: 'Old Town',
  });
});

test('empties the outbox when its last command is acknowledged', () => {
  const record = scoreRallies('AB');

  expect(receiveScore(record, upload(record), OWNER).outbox).toBeNull();
});

test('keeps the commands that were entered while a request was in flight', () => {
  const sentRecord = scoreRallies('AB');

  const record = receiveScore(scoreRallies('B', sentRecord), upload(sentRecord), OWNER);

  expect(record.outbox).toMatchObject({
    baseVersion: 2,
    baseLog: { rallyWinners: 'AB' },
    commands: [{ winner: 'B' }],
  });
});

test('ignores a lower version', () => {
  const record = createRecordFromDocument(
    buildSharedMatch({ version: 5, log: createLogAtScore(3, 2) }),
  );

  expect(receiveScore(record, MATCH, OWNER)).toBe(record);
});

test('takes the details, but not the score, of a snapshot with a lower version', () => {
  const record = createRecordFromDocument(
    buildSharedMatch({ version: 1, log: createLogAtScore(1, 0) }),
  );

  const view = getView(receiveDocument(record, { ...MATCH, opponent: 'Old Town' }, OWNER));

  expect(view).toMatchObject({ opponent: 'Old Town', log: { rallyWinners: 'A' } });
});

test('becomes a viewer, and is told, when another phone takes over', () => {
  const record = receiveScore(createRecordFromDocument(MATCH), TAKEN_OVER_MATCH, OWNER);

  expect(getView(record)).toMatchObject({
    isController: false,
    hasLostControl: true,
    sync: { status: 'synced' },
  });
});

describe('a takeover while the outbox holds rallies', () => {
  const record = receiveScore(scoreRallies('AAB'), TAKEN_OVER_MATCH, OWNER);

  test("keeps this phone's score beside the server's", () => {
    expect(getView(record)).toMatchObject({
      log: { rallyWinners: 'AAB' },
      sync: { status: 'conflict', serverLog: { rallyWinners: '' }, serverVersion: 1 },
    });
  });

  test('sends nothing until the scorer chooses', () => {
    expect(createSyncRequest(record, OWNER)).toBeNull();
  });

  test('stays a conflict when control returns to this phone', () => {
    const returnedMatch = { ...TAKEN_OVER_MATCH, ...transferControl(TAKEN_OVER_MATCH, OWNER) };

    expect(getView(receiveScore(record, returnedMatch, OWNER)).sync.status).toBe('conflict');
  });

  test("uploads this phone's score and takes control when it is kept", () => {
    const match = upload(keepLocalScore(record, 1, COMMAND_HEADER), TAKEN_OVER_MATCH);

    expect(match).toMatchObject({
      log: { rallyWinners: 'AAB' },
      controllerDeviceId: OWNER.deviceId,
    });
  });

  test('asks again if the server has moved on from the version shown', () => {
    const laterRecord = receiveScore(record, { ...TAKEN_OVER_MATCH, version: 2 }, OWNER);

    expect(getView(keepLocalScore(laterRecord, 1, COMMAND_HEADER)).sync.status).toBe('conflict');
  });

  test("shows the server's score when the outbox is discarded", () => {
    expect(getView(discardOutbox(record))).toMatchObject({
      log: { rallyWinners: '' },
      isController: false,
    });
  });
});

test('keeps scoring, but sends nothing, after a refusal for the free limit', () => {
  const record: MatchRecord = {
    ...scoreRallies('A', createLocalRecord('match', OWNER, SAMPLE_SETUP)),
    refusal: 'free-limit',
  };

  expect([getView(record).isController, createSyncRequest(record, OWNER)]).toEqual([true, null]);
});

test('sends a refused outbox again once a snapshot shows that the user may score', () => {
  const record: MatchRecord = { ...scoreRallies('A'), refusal: 'not-scorer' };

  expect(createSyncRequest(receiveDocument(record, MATCH, OWNER), OWNER)?.commands).toHaveLength(1);
});
