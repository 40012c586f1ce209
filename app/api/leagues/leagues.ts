import { collection, doc, query, where } from 'firebase/firestore';

import {
  leagueRequestSchema,
  leagueSchema,
  memberSchema,
  type League,
  type LeagueRequest,
  type Member,
} from '../../../models/leagues';
import type { Backend } from '../backend';
import { fetchDocument, fetchDocuments } from './documents';

function sortNewestFirst<Item extends { createdAt: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => second.createdAt - first.createdAt);
}

export function queryOwnLeagues({ firestore }: Backend, userId: string) {
  return query(collection(firestore, 'leagues'), where('memberIds', 'array-contains', userId));
}

export async function fetchOwnLeagues(backend: Backend, userId: string): Promise<League[]> {
  return sortNewestFirst(await fetchDocuments(queryOwnLeagues(backend, userId), leagueSchema));
}

export function fetchLeague({ firestore }: Backend, leagueId: string): Promise<League | null> {
  return fetchDocument(doc(firestore, 'leagues', leagueId), leagueSchema);
}

export function fetchMembers({ firestore }: Backend, leagueId: string): Promise<Member[]> {
  return fetchDocuments(collection(firestore, 'leagues', leagueId, 'members'), memberSchema);
}

export function queryRequests({ firestore }: Backend, userId: string) {
  return query(collection(firestore, 'leagueRequests'), where('userIds', 'array-contains', userId));
}

export async function fetchRequests(backend: Backend, userId: string): Promise<LeagueRequest[]> {
  return sortNewestFirst(await fetchDocuments(queryRequests(backend, userId), leagueRequestSchema));
}
