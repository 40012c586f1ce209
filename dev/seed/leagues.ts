// Sample data: two leagues in play, a finished season, and the world ranking.
import { addDays, format, subDays } from 'date-fns';

import { firestore } from '../../functions/src/firebase';
import { leagues } from '../../functions/src/leagues/documents';
import { reportResult } from '../../functions/src/leagues/reports';
import { getRequestId, writeRequest } from '../../functions/src/leagues/requests';
import { findSide, isReported, WORLD_LEAGUE_ID, type Fixture } from '../../models/leagues';
import { withResult, writeLeague, writeWorldMembers } from './leagueWriter';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';

const { harbour, northStars, riverside, campusSix, oldTown, eastgate } = SAMPLE_ACCOUNTS;

const CITY_LEAGUE_ID = 'sample-city-league';
const PLAYED_ROUND_COUNT = 5;

/** Strongest first; the stronger team wins. */
const TEAMS_BY_STRENGTH = [northStars, harbour, riverside, campusSix, oldTown, eastgate];

const WINNING_SCORES = {
  bo3: ['25-19 25-22', '25-21 22-25 15-12', '26-24 25-17'],
  bo5: ['25-21 22-25 25-19 25-23', '25-18 25-20 27-25', '23-25 25-17 25-22 21-25 15-11'],
};

function getDate(dayOffset: number): string {
  return format(addDays(Date.now(), dayOffset), 'yyyy-MM-dd');
}

function getStrengthIndex(userId: string): number {
  return TEAMS_BY_STRENGTH.findIndex((team) => team.userId === userId);
}

function confirmFixture(fixture: Fixture, index: number): Fixture {
  const scores = WINNING_SCORES[fixture.format];
  const score = scores[(index + (fixture.round ?? 0)) % scores.length] ?? '';
  const isHomeWin = getStrengthIndex(fixture.homeId) < getStrengthIndex(fixture.awayId);
  return withResult(
    fixture,
    'confirmed',
    isHomeWin ? score : score.replace(/(\d+)-(\d+)/g, '$2-$1'),
  );
}

function playCityFixture(plan: Fixture, index: number): Fixture {
  const fixture = {
    ...plan,
    dueTime: '19:30',
    venue: `${plan.homeName?.replace(' VC', '')} Sports Hall`,
  };
  const round = fixture.round ?? 0;
  if (round > PLAYED_ROUND_COUNT) return fixture;
  const harbourSide = findSide(fixture, harbour.userId);
  if (round < PLAYED_ROUND_COUNT || !harbourSide) return confirmFixture(fixture, index);
  return withResult(fixture, 'reported', '25-21 22-25 25-19 25-23', {
    reporterSide: harbourSide === 'home' ? 'away' : 'home',
    reportedAt: subDays(Date.now(), 2).getTime(),
  });
}

async function seedCityLeague(): Promise<void> {
  const teams = [harbour, oldTown, campusSix, northStars, riverside, eastgate];
  const shared = { name: 'City League', town: 'Bristol', format: 'bo5', teams } as const;
  await writeLeague({
    ...shared,
    id: `${CITY_LEAGUE_ID}-season-1`,
    nextSeasonId: CITY_LEAGUE_ID,
    searchTerms: {},
    createdAt: subDays(Date.now(), 200).getTime(),
    roundRobin: { legCount: 1, startDate: getDate(-180), intervalDays: 14 },
    updateFixture: confirmFixture,
  });
  const { fixtures } = await writeLeague({
    ...shared,
    id: CITY_LEAGUE_ID,
    season: 2,
    inviteCode: 'TEAM7X4K',
    roundRobin: { legCount: 2, startDate: getDate(3 - 7 * PLAYED_ROUND_COUNT), intervalDays: 7 },
    updateFixture: playCityFixture,
  });
  // Reporting again adds the opponent's notification.
  await firestore.runTransaction(async (transaction) => {
    for (const fixture of fixtures.filter(isReported))
      reportResult(transaction, fixture, fixture.result, null);
  });
}

async function seedSmallLeagues(): Promise<void> {
  await writeLeague({
    id: 'sample-sunday-cup',
    name: 'Sunday Cup',
    inviteCode: 'GAME4WY7',
    pointsSystem: 'setScore',
    createdAt: subDays(Date.now(), 40).getTime(),
    teams: [riverside, harbour, campusSix, oldTown],
    roundRobin: { legCount: 1, startDate: getDate(-8), intervalDays: 21 },
    updateFixture: (fixture, index) =>
      fixture.round === 1 ? confirmFixture(fixture, index) : fixture,
  });
  await writeLeague({
    id: 'sample-campus-open',
    name: 'Campus Open',
    town: 'Bristol',
    teams: [campusSix, northStars],
  });
}

async function seedWorldRanking(): Promise<void> {
  await writeWorldMembers([
    { ...northStars, rating: 1071, winCount: 7, lossCount: 1 },
    { ...harbour, rating: 1038, winCount: 5, lossCount: 2 },
    { ...riverside, rating: 1004, winCount: 3, lossCount: 3 },
    { ...campusSix, rating: 962, winCount: 2, lossCount: 5 },
    { ...oldTown, rating: 925, winCount: 0, lossCount: 6 },
  ]);
  const userIds = [northStars.userId, riverside.userId];
  await firestore.runTransaction(async (transaction) =>
    writeRequest(transaction, {
      id: getRequestId('challenge', WORLD_LEAGUE_ID, userIds),
      type: 'challenge',
      leagueId: WORLD_LEAGUE_ID,
      senderId: northStars.userId,
      senderName: northStars.displayName,
      recipientId: riverside.userId,
      recipientName: riverside.displayName,
      userIds,
      terms: {
        format: 'bo3',
        dueDate: getDate(9),
        dueTime: '18:00',
        venue: 'North Stars Sports Hall',
      },
      createdAt: Date.now(),
    }),
  );
}

/** Does nothing once the City League exists, so that a second run undoes nothing. */
export async function seedLeagues(): Promise<void> {
  if ((await leagues.doc(CITY_LEAGUE_ID).get()).exists) return;
  await seedWorldRanking();
  await seedSmallLeagues();
  await seedCityLeague();
}
