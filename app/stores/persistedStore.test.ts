import { z } from 'zod';
import { createMemoryStorage } from '../../dev/services/memoryStorage';
import { createPersistedStore } from './persistedStore';

const OPTIONS = { key: 'count', schema: z.number(), initialValue: 0 };

test('restores a stored value', async () => {
  const storage = createMemoryStorage();
  await createPersistedStore(storage, OPTIONS).getState().setValue(7);

  const store = createPersistedStore(storage, OPTIONS);
  await store.getState().loading;

  expect(store.getState().value).toBe(7);
});

test('keeps a value that is set before the stored one has loaded', async () => {
  const storage = createMemoryStorage();
  await createPersistedStore(storage, OPTIONS).getState().setValue(7);

  const store = createPersistedStore(storage, OPTIONS);
  await store.getState().setValue(8);

  expect(store.getState().value).toBe(8);
});

test('keeps an unreadable record after a later write', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('count', '{"truncated');

  await createPersistedStore(storage, OPTIONS).getState().setValue(1);

  expect(await storage.getItem('count.unreadable')).toBe('{"truncated');
});
