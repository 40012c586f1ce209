import type { Environment } from '../app/config/environment';
import firebaseConfig from '../firebase.dev.json';

export const PROJECT_ID = 'demo-rallyline';
export const LOOPBACK_HOST = '127.0.0.1';

const { auth, firestore, functions } = firebaseConfig.emulators;
export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  smtp: 2525,
  metro: 8081,
};

export const DEV_ENVIRONMENT: Environment = {
  firebase: { apiKey: 'demo-api-key', projectId: PROJECT_ID, appId: 'demo-app-id' },
  linkOrigin: 'https://rallyline.example',
  googleWebClientId: 'demo-web-client-id',
  mapboxToken: null,
  googleMapsApiKey: null,
  facebookAppId: null,
  privacyPolicyUrl: 'https://rallyline.example/privacy',
  termsUrl: 'https://rallyline.example/terms',
  supportUrl: 'https://rallyline.example/support',
};
