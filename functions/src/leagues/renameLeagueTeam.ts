import { renameLeagueTeamCallable } from '../../../models/leagues';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { getMemberReference, readPlayerFixtures, writeFixture } from './documents';
import { requireMember, requireUnusedTeamName } from './guards';

export const renameLeagueTeam = createCallable(
  renameLeagueTeamCallable,
  async ({ leagueId, teamName }, userId) => {
    await firestore.runTransaction(async (transaction) => {
      await requireMember(transaction, leagueId, userId);
      await requireUnusedTeamName(transaction, leagueId, { userId, teamName });
      const fixtures = await readPlayerFixtures(transaction, leagueId, userId);

      transaction.update(getMemberReference(leagueId, userId), { teamName });
      for (const fixture of fixtures) {
        const name = fixture.homeId === userId ? { homeName: teamName } : { awayName: teamName };
        writeFixture(transaction, { ...fixture, ...name });
      }
    });
    return null;
  },
);
