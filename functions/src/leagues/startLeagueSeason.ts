import { buildMember, startLeagueSeasonCallable, type League } from '../../../models/leagues';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { createNotification } from '../notifications/notifications';
import { consumeRateLimit } from '../rateLimit';
import { getMemberReference, leagues, readLeague, readMembers } from './documents';
import { requireOwnedLeague, requirePass } from './guards';
import { createUnusedInviteCode } from './inviteCodes';
import { CREATION_LIMIT } from './limits';
import { buildSearchTerms } from './searchTerms';

export const startLeagueSeason = createCallable(
  startLeagueSeasonCallable,
  async ({ leagueId }, userId) => {
    await consumeRateLimit(CREATION_LIMIT, userId);
    return firestore.runTransaction(async (transaction) => {
      const league = await requireOwnedLeague(transaction, leagueId, userId);
      const existingSeason =
        league.nextSeasonId && (await readLeague(transaction, league.nextSeasonId));
      if (existingSeason) return { leagueId: existingSeason.id };
      await requirePass(transaction, userId);
      const members = await readMembers(transaction, leagueId);

      const season: League = {
        ...league,
        id: leagues.doc().id,
        inviteCode: await createUnusedInviteCode(transaction),
        season: league.season + 1,
        nextSeasonId: null,
        roundCount: 0,
        pendingRoundRobin: null,
        searchTerms: league.town === null ? {} : buildSearchTerms(`${league.name} ${league.town}`),
        createdAt: Date.now(),
      };
      transaction.create(leagues.doc(season.id), season);
      // Search lists only the latest season.
      transaction.update(leagues.doc(leagueId), { nextSeasonId: season.id, searchTerms: {} });
      for (const member of members.filter(({ role }) => role !== 'former')) {
        transaction.create(getMemberReference(season.id, member.userId), buildMember(member));
        createNotification(transaction, {
          type: 'leagueSeasonStarted',
          userId: member.userId,
          actorId: userId,
          leagueId: season.id,
          leagueName: season.name,
        });
      }
      return { leagueId: season.id };
    });
  },
);
