import { randomUUID } from 'node:crypto';
import { getMatchReference } from '../../functions/src/matches/matchDocuments';
import type { MatchDocument } from '../../models/matches';
import { buildMatchDocument } from '../../models/matches/testing';
import { applyCommand, type MatchCommandInput, type MatchLog } from '../../models/scoring';
import { createCommand } from '../../models/scoring/testing';
import { createTestAccount } from './users';

/** Stores a match of Harbour VC against North Stars that another account's phone is scoring. */
export async function createSharedMatch(
  initialLog: MatchLog,
  participants: Pick<MatchDocument, 'participantIds' | 'coScorerIds'>,
) {
  const owner = await createTestAccount();
  const fields = {
    id: randomUUID(),
    ownerId: owner.userId,
    startedAt: Date.now(),
    ...participants,
  };
  let log = initialLog;
  let version = 0;

  /** Applies `inputs` as that phone would, and writes the resulting match document. */
  async function sendCommands(...inputs: MatchCommandInput[]): Promise<void> {
    log = inputs.reduce(
      (current, input) => applyCommand(current, createCommand(input, { createdAt: Date.now() })),
      log,
    );
    version += inputs.length;
    await getMatchReference(fields.id).set(buildMatchDocument({ ...fields, log, version }));
  }

  await sendCommands();
  return { owner, sendCommands };
}
