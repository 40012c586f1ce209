import { firestore } from '../firebase';
import { deleteLeagueNotifications } from '../notifications/notifications';
import { getFixturesCollection, getMembersCollection, leagues } from './documents';
import { leagueRequests } from './requests';

/** Deletes a league and all that refers to it. The league goes last, so a failed run can be repeated. */
export async function eraseLeague(leagueId: string): Promise<void> {
  await firestore.recursiveDelete(getFixturesCollection(leagueId));
  await deleteLeagueNotifications(leagueId);
  await firestore.runTransaction(async (transaction) => {
    const remainders = await Promise.all(
      [
        getFixturesCollection(leagueId),
        getMembersCollection(leagueId),
        leagueRequests.where('leagueId', '==', leagueId),
      ].map((query) => transaction.get(query.select())),
    );
    for (const { ref } of remainders.flatMap(({ docs }) => docs)) transaction.delete(ref);
    transaction.delete(leagues.doc(leagueId));
  });
}
