import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';
import type { Backend } from '../../app/api/backend';
import { createEmulatorBackend, type EmulatorBackendOptions } from '../../dev/emulatorBackend';

const openBackends: Backend[] = [];

/** Creates a signed-out client of the emulators, which is closed when the test file ends. */
export function createTestBackend(options: Partial<EmulatorBackendOptions> = {}): Backend {
  const backend = createEmulatorBackend({ appName: randomUUID(), ...options });
  openBackends.push(backend);
  return backend;
}

export async function closeTestBackends(): Promise<void> {
  for (const backend of openBackends.splice(0)) {
    await terminate(backend.firestore);
    await deleteApp(backend.auth.app);
  }
}
