import type { DeviceStorage } from '../../services/core';

const RETRY_DELAY_MS = 2000;

interface WriteQueueListener {
  onWritten(): void;
  onFailure(): void;
}

/** Parses stored JSON; returns undefined, which no schema accepts, for text that is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Writes JSON values to device storage in the background, one batch at a time. Only the latest
 * value of a key is written, and a failed batch is retried until it succeeds.
 */
export function createWriteQueue(storage: DeviceStorage, listener: WriteQueueListener) {
  /** Null removes the key. */
  const pendingValues = new Map<string, object | null>();
  let activeDrain: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeBatch(): Promise<void> {
    const batch = [...pendingValues];
    const entries = batch.flatMap(([key, value]): [string, string][] =>
      value ? [[key, JSON.stringify(value)]] : [],
    );
    const removedKeys = batch.filter(([, value]) => value === null).map(([key]) => key);
    // Removals come last, so that a record that moves to another key is never absent from both.
    if (entries.length > 0) await storage.multiSet(entries);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    for (const [key, value] of batch) {
      if (pendingValues.get(key) === value) pendingValues.delete(key);
    }
  }

  async function drain(): Promise<void> {
    // Lets the caller finish its synchronous changes, so that they share one batch.
    await Promise.resolve();
    try {
      while (pendingValues.size > 0) {
        await writeBatch();
        listener.onWritten();
      }
    } finally {
      activeDrain = null;
    }
  }

  function handleFailure(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(startWriting, RETRY_DELAY_MS);
    listener.onFailure();
  }

  /** Resolves once every queued value is stored, and rejects if a write fails. */
  function flush(): Promise<void> {
    if (activeDrain) return activeDrain;
    activeDrain = drain();
    activeDrain.catch(handleFailure);
    return activeDrain;
  }

  function startWriting(): void {
    void flush();
  }

  function write(key: string, value: object | null): void {
    pendingValues.set(key, value);
    startWriting();
  }

  /** Returns the values whose key starts with `prefix`, including those still queued. */
  async function read(prefix: string): Promise<Map<string, unknown>> {
    const queuedValues = [...pendingValues];
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    const values = new Map<string, unknown>();
    for (const [key, text] of entries) {
      if (text !== null) values.set(key, parseJson(text));
    }
    for (const [key, value] of [...queuedValues, ...pendingValues]) {
      if (value === null) values.delete(key);
      else if (key.startsWith(prefix)) values.set(key, value);
    }
    return values;
  }

  return {
    read,
    write,
    flush,
    startWriting,
    isPending: (key: string) => pendingValues.has(key),
    cancelRetry: () => clearTimeout(retryTimer),
  };
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;
