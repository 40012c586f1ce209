import { z } from 'zod';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/config';

const ROOT_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;

const resultsSchema = z.array(
  z.object({
    document: z
      .object({ name: z.string(), fields: z.record(z.string(), z.unknown()).default({}) })
      .optional(),
  }),
);

/** Lists every document at any depth, orphans included. The Admin SDK has no query without a collection id. */
export async function listAllDocuments() {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/${ROOT_PATH}:runQuery`,
    {
      method: 'POST',
      // The emulator's documented token for administrative access.
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return resultsSchema
    .parse(await response.json())
    .flatMap(({ document }) =>
      document
        ? [{ path: document.name.slice(ROOT_PATH.length + 1), fields: document.fields }]
        : [],
    );
}
