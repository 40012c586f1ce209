// Builders for tests. The app and the functions never import them.
import type { MatchDocument, Scorer } from '../matches';
import { buildMatchDocument } from '../matches/testing';
import type { MatchCommand } from '../scoring';
import { createCommand, createRallyInputs } from '../scoring/testing';
import type { SyncDecision } from './server';

export const OWNER: Scorer = { userId: 'owner', deviceId: 'owner-phone' };
export const CO_SCORER: Scorer = { userId: 'co-scorer', deviceId: 'co-scorer-phone' };
export const VIEWER: Scorer = { userId: 'viewer', deviceId: 'viewer-phone' };

/** Returns a match at version 0 that `OWNER` controls, and that the other two have joined. */
export function buildSharedMatch(overrides: Partial<MatchDocument> = {}): MatchDocument {
  return buildMatchDocument({
    participantIds: [CO_SCORER.userId, VIEWER.userId],
    coScorerIds: [CO_SCORER.userId],
    ...overrides,
  });
}

export function createRallyCommands(winners: string): MatchCommand[] {
  return createRallyInputs(winners).map((input) => createCommand(input));
}

export function applyDecision(match: MatchDocument, { score }: SyncDecision): MatchDocument {
  return { ...match, ...score };
}
