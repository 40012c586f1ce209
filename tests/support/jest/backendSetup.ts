import { closeTestBackends } from '../backend';

// The Firestore emulator sometimes sends a Node client a corrupt gRPC frame, after which the SDK
// backs off for a minute: https://github.com/firebase/firebase-tools/issues/8654
// Every retry prints the error that caused it; one without that symptom is a fault to fix.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

afterAll(closeTestBackends);
