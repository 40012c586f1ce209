import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/config';

/** Gives the calling test file a project of its own with firestore.rules, emptied before each test. */
export function setUpRulesTests() {
  let environment: RulesTestEnvironment;
  const clients = new Map<string | null, Firestore>();

  beforeAll(async () => {
    // The SDK logs every refused write, and these tests expect many.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    /** Returns the client of `userId`, or a signed-out client for null. */
    getClient(userId: string | null): Firestore {
      if (!clients.has(userId)) {
        const context = userId
          ? environment.authenticatedContext(userId)
          : environment.unauthenticatedContext();
        clients.set(userId, context.firestore() as unknown as Firestore);
      }
      return clients.get(userId)!;
    },
    /** Writes documents by path, as the server would. */
    writeDocuments(documents: Record<string, object>): Promise<void> {
      return environment.withSecurityRulesDisabled(async (context) => {
        const firestore = context.firestore() as unknown as Firestore;
        await Promise.all(
          Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)),
        );
      });
    },
  };
}
