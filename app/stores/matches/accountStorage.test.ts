import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import { appendCommands, createRecordFromDocument, type MatchRecord } from '../../../models/sync';
import { buildSharedMatch, createRallyCommands, OWNER } from '../../../models/sync/testing';
import { loadAccountStorage } from './accountStorage';
import { createWriteQueue } from './writeQueue';

const SYNCED_RECORD = createRecordFromDocument(buildSharedMatch());
const UNSENT_RECORD = appendCommands(SYNCED_RECORD, createRallyCommands('AB'));
const ORIGINAL_KEY = `matches/${OWNER.userId}/records/${SYNCED_RECORD.id}`;

describe('a record that is readable again beside its downloaded copy', () => {
  async function loadDuplicates(original: MatchRecord, copy: MatchRecord) {
    const storage = createMemoryStorage();
    await storage.multiSet([
      [ORIGINAL_KEY, JSON.stringify(original)],
      [`${ORIGINAL_KEY}+`, JSON.stringify(copy)],
    ]);
    const queue = createWriteQueue(storage, { onWritten() {}, onFailure() {} });
    return { queue, accountStorage: await loadAccountStorage(queue, OWNER.userId) };
  }

  test.each([
    ['original', UNSENT_RECORD, SYNCED_RECORD],
    ['copy', SYNCED_RECORD, UNSENT_RECORD],
  ])('loads with the unsent rallies of the %s', async (_name, original, copy) => {
    const { accountStorage } = await loadDuplicates(original, copy);

    expect(accountStorage.records).toEqual([UNSENT_RECORD]);
  });

  test('does not return after its deletion', async () => {
    const { queue, accountStorage } = await loadDuplicates(SYNCED_RECORD, SYNCED_RECORD);

    accountStorage.writeRecord(SYNCED_RECORD.id, null);

    expect((await loadAccountStorage(queue, OWNER.userId)).records).toEqual([]);
  });
});
