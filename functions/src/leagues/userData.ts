import { fixtureSchema, leagueSchema, WORLD_LEAGUE_ID } from '../../../models/leagues';
import { deleteQueryResults } from '../deleteQueryResults';
import { firestore } from '../firebase';
import { getMemberReference, leagues, readLeague, readMember, retainedRatings } from './documents';
import { eraseLeague } from './eraseLeague';
import { handOverLeague } from './handOverLeague';
import { leagueRequests } from './requests';
import { retireLeagueMember, retireWorldMember } from './retireMember';

async function listLeagues(userId: string) {
  const { docs } = await leagues.where('memberIds', 'array-contains', userId).get();
  return docs.map((snapshot) => leagueSchema.parse(snapshot.data()));
}

function queryRequests(userId: string) {
  return leagueRequests.where('userIds', 'array-contains', userId);
}

async function readMembership(leagueId: string, userId: string) {
  return (await getMemberReference(leagueId, userId).get()).data();
}

export async function exportLeaguesData(userId: string): Promise<Record<string, unknown>> {
  const [memberLeagues, worldMember, retainedRating, fixtures, requests] = await Promise.all([
    listLeagues(userId),
    readMembership(WORLD_LEAGUE_ID, userId),
    retainedRatings.doc(userId).get(),
    firestore.collectionGroup('fixtures').where('playerIds', 'array-contains', userId).get(),
    queryRequests(userId).get(),
  ]);
  return {
    leagues: await Promise.all(
      memberLeagues.map(async ({ id, name, kind, town, format, season }) => ({
        id,
        name,
        kind,
        town,
        format,
        season,
        membership: await readMembership(id, userId),
      })),
    ),
    worldRanking: worldMember ?? retainedRating.data() ?? null,
    fixtures: fixtures.docs.map((snapshot) => fixtureSchema.parse(snapshot.data())),
    leagueRequests: requests.docs.map((snapshot) => snapshot.data()),
  };
}

/** Passes the user's league to its longest-standing member. Returns false if there is no other. */
function ensureOtherOrganiser(leagueId: string, userId: string): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const league = await readLeague(transaction, leagueId);
    if (league?.ownerId !== userId) return true;
    const successorId = league.memberIds.find((id) => id !== userId);
    if (successorId) await handOverLeague(transaction, league, successorId);
    return successorId !== undefined;
  });
}

function retireIfMember(leagueId: string, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [league, member] = await Promise.all([
      readLeague(transaction, leagueId),
      readMember(transaction, leagueId, userId),
    ]);
    if (!member) return;
    await (league
      ? retireLeagueMember(transaction, league, member)
      : retireWorldMember(transaction, member));
  });
}

export async function deleteLeaguesData(userId: string): Promise<void> {
  for (const { id } of await listLeagues(userId)) {
    if (await ensureOtherOrganiser(id, userId)) await retireIfMember(id, userId);
    else await eraseLeague(id);
  }
  await retireIfMember(WORLD_LEAGUE_ID, userId);
  await retainedRatings.doc(userId).delete();
  await deleteQueryResults(queryRequests(userId));
}
