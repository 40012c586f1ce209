// Importing this module points the Admin SDK of this process at the emulators. It must be
// imported before any module under functions/src.
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './config';

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
