import type { Query, Transaction } from 'firebase-admin/firestore';

import {
  fixtureSchema,
  leagueSchema,
  memberSchema,
  type Fixture,
  type FixtureKey,
  type League,
  type Member,
} from '../../../models/leagues';
import { firestore } from '../firebase';

export const leagues = firestore.collection('leagues');

/** Ratings of players who left the world ranking, so that rejoining does not reset them. */
export const retainedRatings = firestore.collection('retainedRatings');

export function getMembersCollection(leagueId: string) {
  return leagues.doc(leagueId).collection('members');
}

export function getFixturesCollection(leagueId: string) {
  return leagues.doc(leagueId).collection('fixtures');
}

export function getMemberReference(leagueId: string, userId: string) {
  return getMembersCollection(leagueId).doc(userId);
}

export function getFixtureReference({ leagueId, fixtureId }: FixtureKey) {
  return getFixturesCollection(leagueId).doc(fixtureId);
}

export async function readLeague(
  transaction: Transaction,
  leagueId: string,
): Promise<League | null> {
  const snapshot = await transaction.get(leagues.doc(leagueId));
  return snapshot.exists ? leagueSchema.parse(snapshot.data()) : null;
}

export async function readMember(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<Member | null> {
  const snapshot = await transaction.get(getMemberReference(leagueId, userId));
  return snapshot.exists ? memberSchema.parse(snapshot.data()) : null;
}

export async function readMembers(transaction: Transaction, leagueId: string): Promise<Member[]> {
  const { docs } = await transaction.get(getMembersCollection(leagueId));
  return docs.map((snapshot) => memberSchema.parse(snapshot.data()));
}

export async function readFixture(
  transaction: Transaction,
  key: FixtureKey,
): Promise<Fixture | null> {
  const snapshot = await transaction.get(getFixtureReference(key));
  return snapshot.exists ? fixtureSchema.parse(snapshot.data()) : null;
}

export async function readPlayerFixtures(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<Fixture[]> {
  const { docs } = await transaction.get(
    getFixturesCollection(leagueId).where('playerIds', 'array-contains', userId),
  );
  return docs.map((snapshot) => fixtureSchema.parse(snapshot.data()));
}

export async function hasDocuments(transaction: Transaction, query: Query): Promise<boolean> {
  return !(await transaction.get(query.limit(1))).empty;
}

export function writeFixture(transaction: Transaction, fixture: Fixture): void {
  transaction.set(getFixturesCollection(fixture.leagueId).doc(fixture.id), fixture);
}
