import type { Transaction } from 'firebase-admin/firestore';

import {
  getFixtureKey,
  getOtherSide,
  getPlayerId,
  getTeamName,
  type ReportedFixture,
} from '../../../models/leagues';
import {
  createMatchDocument,
  createMatchScore,
  type MatchDocument,
  type NewMatch,
} from '../../../models/matches';
import { getOpposingTeam, swapLogTeams } from '../../../models/scoring';
import { firestore } from '../firebase';
import { hasDocuments } from './documents';

/**
 * Returns the read-only copy of `match` for the logbook of the member who did not report it, with
 * the teams swapped. Returns null when that member has scored the fixture too.
 */
export async function buildOpponentMatch(
  transaction: Transaction,
  fixture: ReportedFixture,
  match: MatchDocument,
): Promise<MatchDocument | null> {
  const { reporterSide } = fixture.result;
  const opponentSide = getOtherSide(reporterSide);
  const ownerId = getPlayerId(fixture, opponentSide);
  const ownMatches = firestore
    .collection('matches')
    .where('ownerId', '==', ownerId)
    .where('leagueFixture.leagueId', '==', fixture.leagueId)
    .where('leagueFixture.fixtureId', '==', fixture.id)
    .where('status', '==', 'finished');
  if (await hasDocuments(transaction, ownMatches)) return null;

  const reporterName = getTeamName(fixture, reporterSide) ?? match.teamAName;
  const setup: NewMatch = {
    teamAName: getTeamName(fixture, opponentSide) ?? match.teamBName,
    teamBName: reporterName,
    opponent: reporterName,
    venueCourtId: null,
    venueText: fixture.venue || null,
    visibility: 'private',
    format: match.format,
    firstServer: getOpposingTeam(match.firstServer),
    leagueFixture: getFixtureKey(fixture),
    startedAt: match.startedAt,
  };
  const now = Date.now();
  return {
    ...createMatchDocument(
      `league-${fixture.result.id}`,
      { userId: ownerId, deviceId: 'league' },
      setup,
      now,
    ),
    ...createMatchScore(swapLogTeams(match.log), match.endedAt ?? now),
    origin: 'league',
  };
}
