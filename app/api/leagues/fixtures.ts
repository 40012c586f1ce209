import { collection, collectionGroup, doc, limit, orderBy, query, where } from 'firebase/firestore';

import {
  fixtureSchema,
  OPEN_STATUSES,
  RESULT_STATUSES,
  type Fixture,
  type FixtureKey,
} from '../../../models/leagues';
import type { Backend } from '../backend';
import { fetchPage, type Page, type PageCursor } from '../fetchPage';
import { fetchDocument, fetchDocuments } from './documents';

export interface FixtureFilter {
  stage: 'upcoming' | 'results';
  /** Limits the list to one member's fixtures. */
  playerId: string | null;
}

function getFixturesCollection({ firestore }: Backend, leagueId: string) {
  return collection(firestore, 'leagues', leagueId, 'fixtures');
}

function getFilterConstraints({ stage, playerId }: FixtureFilter) {
  const direction = stage === 'upcoming' ? 'asc' : 'desc';
  return [
    ...(playerId ? [where('playerIds', 'array-contains', playerId)] : []),
    where('status', 'in', stage === 'upcoming' ? OPEN_STATUSES : ['confirmed']),
    orderBy('dueDate', direction),
    orderBy('dueTime', direction),
  ];
}

export function fetchFixture(
  backend: Backend,
  { leagueId, fixtureId }: FixtureKey,
): Promise<Fixture | null> {
  return fetchDocument(doc(getFixturesCollection(backend, leagueId), fixtureId), fixtureSchema);
}

export function fetchFixturePage(
  backend: Backend,
  leagueId: string,
  filter: FixtureFilter,
  cursor: PageCursor,
): Promise<Page<Fixture>> {
  return fetchPage(
    query(getFixturesCollection(backend, leagueId), ...getFilterConstraints(filter)),
    fixtureSchema,
    cursor,
  );
}

export function queryOpenFixtures({ firestore }: Backend, userId: string) {
  return query(
    collectionGroup(firestore, 'fixtures'),
    ...getFilterConstraints({ stage: 'upcoming', playerId: userId }),
  );
}

/** Returns the user's unconfirmed fixtures in all leagues, earliest first. */
export function fetchOpenFixtures(backend: Backend, userId: string): Promise<Fixture[]> {
  return fetchDocuments(queryOpenFixtures(backend, userId), fixtureSchema);
}

export function fetchDisputedFixtures(backend: Backend, leagueId: string): Promise<Fixture[]> {
  return fetchDocuments(
    query(getFixturesCollection(backend, leagueId), where('isDisputed', '==', true)),
    fixtureSchema,
  );
}

async function fetchFirstRound(
  backend: Backend,
  leagueId: string,
  statuses: Fixture['status'][],
): Promise<number | null> {
  const firstFixture = query(
    getFixturesCollection(backend, leagueId),
    where('status', 'in', statuses),
    where('round', '>=', 1),
    orderBy('round'),
    limit(1),
  );
  const [fixture] = await fetchDocuments(firstFixture, fixtureSchema);
  return fixture?.round ?? null;
}

/** Returns the earliest round with an unconfirmed fixture, or null when there is none. */
export function fetchCurrentRound(backend: Backend, leagueId: string): Promise<number | null> {
  return fetchFirstRound(backend, leagueId, OPEN_STATUSES);
}

/** A round robin with a result can no longer be replaced. */
export async function fetchIsRoundRobinStarted(
  backend: Backend,
  leagueId: string,
): Promise<boolean> {
  return (await fetchFirstRound(backend, leagueId, RESULT_STATUSES)) !== null;
}
