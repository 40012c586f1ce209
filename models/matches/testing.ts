// Builders for tests, benchmarks and sample data. The app and the functions never import them.
import { createMatchDocument, type MatchDocument, type NewMatch } from './document';
import { createMatchScore } from './score';
import type { MatchView } from './view';

const MATCH_DURATION_MS = 90 * 60_000;

export const SAMPLE_SETUP: NewMatch = {
  teamAName: 'Harbour VC',
  teamBName: 'North Stars',
  opponent: 'North Stars',
  venueCourtId: null,
  venueText: null,
  visibility: 'private',
  format: 'bo3',
  firstServer: 'A',
  leagueFixture: null,
  startedAt: Date.UTC(2026, 0, 10, 18),
};

/** Derives status, winner, sets and format from `overrides.log`, if given. */
export function buildMatchDocument(overrides: Partial<MatchDocument> = {}): MatchDocument {
  const { id = 'match-1', ownerId = 'owner', startedAt = SAMPLE_SETUP.startedAt } = overrides;
  const match = createMatchDocument(
    id,
    { userId: ownerId, deviceId: 'owner-phone' },
    SAMPLE_SETUP,
    Date.now(),
  );
  const log = overrides.log ?? match.log;
  const score = createMatchScore(log, startedAt + MATCH_DURATION_MS);
  return { ...match, ...score, format: log.format, firstServer: log.firstServer, ...overrides };
}

export function buildMatchView(overrides: Partial<MatchView> = {}): MatchView {
  return {
    ...buildMatchDocument({ ...overrides, ownerId: overrides.ownerId ?? undefined }),
    ownerId: 'owner',
    notes: '',
    goals: '',
    role: 'owner',
    canScore: true,
    isController: true,
    hasLostControl: false,
    isUploaded: true,
    sync: { status: 'synced' },
    ...overrides,
  };
}
