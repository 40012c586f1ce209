import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

/** The clients of one Firebase app instance, which share its signed-in user. */
export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createBackend(options: FirebaseOptions, storage: ReactNativeAsyncStorage): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(storage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** Reopens Firestore's streams at once; its own reconnect backoff reaches 90 seconds. */
export async function reconnectFirestore({ firestore }: Backend): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
