import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceStorage } from '../services/core';

const SCHEMA_VERSION = 1;

export interface PersistedState<Value> {
  value: Value;
  isLoaded: boolean;
  /** Resolves when the stored value has been read. */
  loading: Promise<void>;
  /** Changes the value at once, and resolves when it is stored. */
  setValue(value: Value): Promise<void>;
}

export type PersistedStore<Value> = StoreApi<PersistedState<Value>>;

interface PersistedStoreOptions<Value> {
  key: string;
  schema: z.ZodType<Value>;
  initialValue: Value;
}

function parseRecord<Value>(text: string, schema: z.ZodType<Value>): { value: Value } | null {
  try {
    const record = z
      .object({ schemaVersion: z.literal(SCHEMA_VERSION), value: z.unknown() })
      .parse(JSON.parse(text));
    return { value: schema.parse(record.value) };
  } catch {
    return null;
  }
}

/**
 * Creates a store of one small value that survives a restart. An unreadable record is copied to
 * `<key>.unreadable`, where no later write reaches it.
 */
export function createPersistedStore<Value>(
  storage: DeviceStorage,
  { key, schema, initialValue }: PersistedStoreOptions<Value>,
): PersistedStore<Value> {
  let hasChanged = false;

  return createStore<PersistedState<Value>>((set) => {
    async function loadValue(): Promise<void> {
      const text = await storage.getItem(key);
      if (text === null) return;
      const record = parseRecord(text, schema);
      if (!record) await storage.setItem(`${key}.unreadable`, text);
      else if (!hasChanged) set({ value: record.value });
    }

    const loading = loadValue().finally(() => set({ isLoaded: true }));
    return {
      value: initialValue,
      isLoaded: false,
      loading,
      async setValue(value) {
        hasChanged = true;
        set({ value });
        await loading;
        await storage.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, value }));
      },
    };
  });
}
