import { buildMember, createLeagueCallable, type League } from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { consumeRateLimit } from '../rateLimit';
import { getMemberReference, leagues, readLeague } from './documents';
import { requirePass, requireProfile } from './guards';
import { createUnusedInviteCode } from './inviteCodes';
import { CREATION_LIMIT } from './limits';
import { buildSearchTerms } from './searchTerms';

export const createLeague = createCallable(
  createLeagueCallable,
  async ({ leagueId, setup }, userId) => {
    await consumeRateLimit(CREATION_LIMIT, userId);
    await firestore.runTransaction(async (transaction) => {
      const existingLeague = await readLeague(transaction, leagueId);
      if (existingLeague?.ownerId === userId) return;
      if (existingLeague) {
        throw createRequestError(
          'already-exists',
          'invalid-input',
          `leagueId=${leagueId} is in use`,
        );
      }
      await requirePass(transaction, userId);
      await requireProfile(transaction, userId);

      const { teamName, town, ...settings } = setup;
      const isLocal = setup.kind === 'local';
      const league: League = {
        ...settings,
        id: leagueId,
        town: isLocal ? town : null,
        ownerId: userId,
        memberIds: [userId],
        inviteCode: await createUnusedInviteCode(transaction),
        season: 1,
        nextSeasonId: null,
        roundCount: 0,
        pendingRoundRobin: null,
        searchTerms: isLocal ? buildSearchTerms(`${setup.name} ${town}`) : {},
        createdAt: Date.now(),
      };
      transaction.create(leagues.doc(leagueId), league);
      transaction.create(
        getMemberReference(leagueId, userId),
        buildMember({ userId, role: 'owner', teamName, joinedAt: league.createdAt }),
      );
    });
    return { leagueId };
  },
);
