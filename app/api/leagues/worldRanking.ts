import { collection, doc, getCountFromServer, orderBy, query, where } from 'firebase/firestore';

import {
  memberSchema,
  WORLD_LEAGUE_ID,
  type Member,
  type RankedMember,
} from '../../../models/leagues';
import type { Backend } from '../backend';
import { fetchPage, type Page, type PageCursor } from '../fetchPage';
import { fetchDocument } from './documents';

function getRankingCollection({ firestore }: Backend) {
  return collection(firestore, 'leagues', WORLD_LEAGUE_ID, 'members');
}

export function fetchRankingPage(backend: Backend, cursor: PageCursor): Promise<Page<Member>> {
  return fetchPage(
    query(getRankingCollection(backend), orderBy('rating', 'desc'), orderBy('joinedAt')),
    memberSchema,
    cursor,
  );
}

/** Returns null for a player who has not joined. The rank is counted on the index, without reads. */
export async function fetchRankedMember(
  backend: Backend,
  userId: string,
): Promise<RankedMember | null> {
  const members = getRankingCollection(backend);
  const member = await fetchDocument(doc(members, userId), memberSchema);
  if (!member) return null;
  const higherRated = await getCountFromServer(query(members, where('rating', '>', member.rating)));
  return { ...member, rank: higherRated.data().count + 1 };
}
