import { set, subDays } from 'date-fns';
import { firestore } from '../../functions/src/firebase';
import {
  getMatchReference,
  getNotesCollection,
  getProfileReference,
} from '../../functions/src/matches/matchDocuments';
import {
  advanceScore,
  createMatchDocument,
  getRallyChanges,
  type MatchNotes,
  type Visibility,
} from '../../models/matches';
import type { MatchFormat } from '../../models/scoring';
import { createRandom, simulateMatch } from './matchesSimulation';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';

const RANDOM_SEED = 20_250_913;
const PAUSED_RALLY_COUNT = 112;

type SampleMatch = [
  ageInDays: number,
  opponent: string,
  result: 'won' | 'lost' | 'paused',
  format: MatchFormat,
  visibility: Visibility,
];

/** Sample data, newest first. A match's id is its owner's user id and its position, from 1. */
const SEASONS: Partial<Record<keyof typeof SAMPLE_ACCOUNTS, SampleMatch[]>> = {
  harbour: [
    [1, 'Old Town', 'won', 'bo5', 'public'],
    [3, 'Riverside', 'won', 'bo3', 'followers'],
    [6, 'North Stars', 'lost', 'bo5', 'public'],
    [10, 'Campus Six', 'won', 'bo3', 'followers'],
    [13, 'Eastgate', 'won', 'bo5', 'public'],
    [17, 'Lakeside', 'lost', 'bo3', 'private'],
    [22, 'Old Town', 'won', 'bo5', 'public'],
    [27, 'North Stars', 'won', 'bo5', 'public'],
    [34, 'Riverside', 'lost', 'bo5', 'followers'],
    [41, 'Hillcrest', 'won', 'bo3', 'private'],
    [48, 'Campus Six', 'won', 'bo5', 'followers'],
    [55, 'North Stars', 'lost', 'bo5', 'public'],
    [62, 'Eastgate', 'won', 'bo3', 'private'],
    [71, 'Old Town', 'lost', 'bo5', 'private'],
    [78, 'Lakeside', 'won', 'bo3', 'private'],
    [86, 'Riverside', 'won', 'bo5', 'followers'],
    [104, 'North Stars', 'lost', 'bo5', 'private'],
    [118, 'Hillcrest', 'won', 'bo3', 'private'],
    [139, 'Old Town', 'won', 'bo5', 'private'],
    [167, 'Campus Six', 'lost', 'bo3', 'private'],
    [202, 'Riverside', 'lost', 'bo5', 'private'],
    [244, 'Eastgate', 'won', 'bo3', 'private'],
    [293, 'North Stars', 'lost', 'bo5', 'private'],
    [384, 'Old Town', 'won', 'bo3', 'private'],
    [0, 'North Stars', 'paused', 'bo5', 'private'],
  ],
  northStars: [
    [2, 'Campus Six', 'won', 'bo5', 'public'],
    [9, 'Lakeside', 'won', 'bo3', 'followers'],
    [16, 'Riverside', 'lost', 'bo5', 'public'],
    [30, 'Eastgate', 'won', 'bo3', 'public'],
    [44, 'Hillcrest', 'won', 'bo5', 'private'],
  ],
  riverside: [
    [1, 'Eastgate', 'won', 'bo3', 'public'],
    [8, 'Hillcrest', 'lost', 'bo5', 'followers'],
    [24, 'Old Town', 'won', 'bo5', 'public'],
  ],
  campusSix: [
    [4, 'Lakeside', 'won', 'bo5', 'public'],
    [19, 'Old Town', 'lost', 'bo3', 'followers'],
    [38, 'Eastgate', 'won', 'bo3', 'private'],
  ],
  oldTown: [
    [5, 'Hillcrest', 'won', 'bo3', 'public'],
    [33, 'Lakeside', 'lost', 'bo3', 'private'],
  ],
};

const NOTES_BY_MATCH_ID: Record<string, MatchNotes> = {
  'sample-harbour-1': {
    goals: 'Serve deep to zone 5. Fewer than three errors a set.',
    notes: 'The block held up well. Reception dipped whenever 12 was in position 1.',
  },
  'sample-harbour-3': {
    goals: 'Stay in system on float serves.',
    notes: 'Too many runs conceded. Call the first timeout earlier.',
  },
};

function getStartTime(ageInDays: number): number {
  if (ageInDays === 0) return Date.now() - 70 * 60_000;
  return set(subDays(Date.now(), ageInDays), {
    hours: 19,
    minutes: 30,
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}

async function seedSeason(
  account: { userId: string; displayName: string },
  season: SampleMatch[],
  random: () => number,
): Promise<void> {
  const { userId, displayName } = account;
  const batch = firestore.batch();
  for (const [index, [ageInDays, opponent, result, format, visibility]] of season.entries()) {
    const isPaused = result === 'paused';
    const isHomeMatch = index % 2 === 0;
    const id = `${userId}-${isPaused ? 'paused' : index + 1}`;
    const setup = {
      teamAName: displayName,
      teamBName: opponent,
      opponent,
      venueCourtId: null,
      venueText: `${isHomeMatch ? displayName.replace(' VC', '') : opponent} Sports Hall`,
      visibility,
      format,
      firstServer: isHomeMatch ? ('A' as const) : ('B' as const),
      leagueFixture: null,
      startedAt: getStartTime(ageInDays),
    };
    const match = createMatchDocument(id, { userId, deviceId: 'sample-device' }, setup, Date.now());
    const favourite = result === 'lost' ? 'B' : 'A';
    const commands = simulateMatch(
      { ...setup, id, favourite, pausedAfterRallyCount: isPaused ? PAUSED_RALLY_COUNT : undefined },
      random,
    );
    const reference = getMatchReference(id);
    batch.create(reference, {
      ...match,
      ...advanceScore(match, commands),
      version: commands.length,
    });

    const notes = NOTES_BY_MATCH_ID[id];
    if (notes) batch.set(getNotesCollection(userId).doc(id), { ...notes, updatedAt: Date.now() });
    // Only the rally log of a match in play reads these, and a season has thousands.
    if (!isPaused) continue;
    for (const rally of getRallyChanges(id, match.log, commands).writes)
      batch.set(reference.collection('rallies').doc(String(rally.seq)), rally);
  }
  batch.update(getProfileReference(userId), { matchesStarted: season.length });
  await batch.commit();
}

/** Leaves an account alone once it has a match, so that a second run undoes nothing. */
export async function seedMatches(): Promise<void> {
  for (const [index, [name, account]] of Object.entries(SAMPLE_ACCOUNTS).entries()) {
    const season = SEASONS[name as keyof typeof SAMPLE_ACCOUNTS];
    const ownMatches = await firestore
      .collection('matches')
      .where('ownerId', '==', account.userId)
      .where('origin', '==', 'scored')
      .limit(1)
      .get();
    if (season && ownMatches.empty)
      await seedSeason(account, season, createRandom(RANDOM_SEED * (index + 1)));
  }
}
