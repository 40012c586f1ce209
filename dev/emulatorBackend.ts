import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { Backend } from '../app/api/backend';
import { DEV_ENVIRONMENT, LOOPBACK_HOST, PORTS } from './config';

export interface EmulatorBackendOptions {
  appName: string;
  host?: string;
  /** Replaces emulator ports, for example with those of a proxy. */
  ports?: Partial<typeof PORTS>;
  persistence?: Persistence;
}

export function createEmulatorBackend({
  appName,
  host = LOOPBACK_HOST,
  ports,
  persistence = inMemoryPersistence,
}: EmulatorBackendOptions): Backend {
  const {
    auth: authPort,
    firestore: firestorePort,
    functions: functionsPort,
  } = { ...PORTS, ...ports };
  const app = initializeApp(DEV_ENVIRONMENT.firebase, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);
  return { auth, firestore, functions };
}

/** Signs in with an unsigned JSON token, which only the Auth emulator accepts. */
export async function signInAsUser(backend: Backend, userId: string): Promise<void> {
  await signInWithCustomToken(backend.auth, JSON.stringify({ uid: userId }));
}
