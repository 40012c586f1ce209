import { fetchOpenFixtures } from '../../../app/api/leagues/fixtures';
import { fetchRankedMember, fetchRankingPage } from '../../../app/api/leagues/worldRanking';
import { writeWorldMembers } from '../../../dev/seed/leagueWriter';
import { deleteLeaguesData } from '../../../functions/src/leagues/userData';
import {
  answerLeagueRequestCallable,
  getFixtureKey,
  joinLeagueCallable,
  removeLeagueMemberCallable,
  sendLeagueRequestCallable,
  WORLD_LEAGUE_ID,
} from '../../../models/leagues';
import { answerResult, callAs, getFixture, getMember, reportSheet } from '../../support/leagues';
import { createTestUser, type TestUser } from '../../support/users';

const TERMS = { format: 'bo3', dueDate: '2040-01-01', dueTime: null, venue: '' } as const;

let challenger: TestUser, opponent: TestUser;

beforeEach(async () => {
  [challenger, opponent] = await Promise.all([createTestUser(), createTestUser()]);
});

// There is one world ranking, which every test shares with the sample data.
afterEach(() => Promise.all([challenger, opponent].map(({ userId }) => deleteLeaguesData(userId))));

function writeRatings(challengerRating = 1000, opponentRating = 1000) {
  return writeWorldMembers([
    { ...challenger, rating: challengerRating },
    { ...opponent, rating: opponentRating },
  ]);
}

function sendChallenge(sender = challenger, recipient = opponent) {
  return callAs(sender, sendLeagueRequestCallable, {
    type: 'challenge',
    recipientId: recipient.userId,
    terms: TERMS,
  });
}

function joinRanking(user: TestUser) {
  return callAs(user, joinLeagueCallable, { by: 'worldRanking', teamName: user.displayName });
}

async function arrangeFixture() {
  const { requestId } = await sendChallenge();
  await callAs(opponent, answerLeagueRequestCallable, { requestId, answer: 'accept' });
  const [fixture] = await fetchOpenFixtures(challenger.backend, challenger.userId);
  return getFixtureKey(fixture);
}

async function getRatings() {
  return Promise.all(
    [challenger, opponent].map(async (user) => (await getMember(WORLD_LEAGUE_ID, user))!.rating),
  );
}

test('a player has no rank before opting in', async () => {
  expect(await fetchRankedMember(challenger.backend, challenger.userId)).toBeNull();
});

test('a player starts at 1000', async () => {
  await joinRanking(challenger);

  expect(await fetchRankedMember(challenger.backend, challenger.userId)).toMatchObject({
    rating: 1000,
  });
});

test('leaving and joining again keeps the rating', async () => {
  await writeRatings(900);
  await callAs(challenger, removeLeagueMemberCallable, {
    leagueId: WORLD_LEAGUE_ID,
    memberId: challenger.userId,
  });

  await joinRanking(challenger);

  expect((await getMember(WORLD_LEAGUE_ID, challenger))!.rating).toBe(900);
});

test('nobody can remove another player', async () => {
  await writeRatings();

  await expect(
    callAs(challenger, removeLeagueMemberCallable, {
      leagueId: WORLD_LEAGUE_ID,
      memberId: opponent.userId,
    }),
  ).rejects.toMatchObject({ reason: 'league-not-found' });
});

describe('a challenge', () => {
  test('creates no fixture until it is accepted', async () => {
    await writeRatings();

    await sendChallenge();

    expect(await fetchOpenFixtures(challenger.backend, challenger.userId)).toEqual([]);
  });

  test('cannot be accepted by the challenger', async () => {
    await writeRatings();
    const { requestId } = await sendChallenge();

    await expect(
      callAs(challenger, answerLeagueRequestCallable, { requestId, answer: 'accept' }),
    ).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('creates one fixture when Accept is tapped twice', async () => {
    await writeRatings();
    const { requestId } = await sendChallenge();

    await Promise.allSettled(
      [1, 2].map(() =>
        callAs(opponent, answerLeagueRequestCallable, { requestId, answer: 'accept' }),
      ),
    );

    expect(await fetchOpenFixtures(opponent.backend, opponent.userId)).toMatchObject([
      { ...TERMS, homeId: challenger.userId },
    ]);
  });

  test('does not reach a player outside the ranking', async () => {
    await joinRanking(challenger);

    await expect(sendChallenge()).rejects.toMatchObject({ reason: 'league-not-member' });
  });

  test('cannot be sent to oneself', async () => {
    await writeRatings();

    await expect(sendChallenge(challenger, challenger)).rejects.toMatchObject({
      reason: 'fixture-same-team',
    });
  });

  test('is refused while the two players have an open fixture', async () => {
    await writeRatings();
    await arrangeFixture();

    await expect(sendChallenge(opponent, challenger)).rejects.toMatchObject({
      reason: 'challenge-already-open',
    });
  });
});

describe('ratings', () => {
  test('do not change before confirmation', async () => {
    await writeRatings(1000, 1200);

    await reportSheet(challenger, await arrangeFixture());

    expect(await getRatings()).toEqual([1000, 1200]);
  });

  test('become 1024 and 1176 when 1000 beats 1200, even on a double tap', async () => {
    await writeRatings(1000, 1200);
    const key = await arrangeFixture();
    await reportSheet(challenger, key);

    await Promise.all([
      answerResult(opponent, key, 'confirm'),
      answerResult(opponent, key, 'confirm'),
    ]);

    expect(await getRatings()).toEqual([1024, 1176]);
    expect((await getFixture(key))!.ratingChange).toBe(24);
  });

  test('keep their sum over several results', async () => {
    await writeRatings(1013, 1190);

    for (const score of ['25-20 25-20', '20-25 20-25', '25-20 25-20']) {
      const key = await arrangeFixture();
      await reportSheet(challenger, key, score);
      await answerResult(opponent, key, 'confirm');
    }

    const [challengerRating, opponentRating] = await getRatings();
    expect(challengerRating + opponentRating).toBe(1013 + 1190);
  });
});

test('the first page starts with the highest rating, whose own rank is 1', async () => {
  await writeRatings(8000, 9000);

  const { items } = await fetchRankingPage(challenger.backend, null);
  const ranks = await Promise.all(
    [opponent, challenger].map(
      async (user) => (await fetchRankedMember(user.backend, user.userId))!.rank,
    ),
  );

  expect(items.slice(0, 2)).toMatchObject([
    { userId: opponent.userId },
    { userId: challenger.userId },
  ]);
  expect(ranks).toEqual([1, 2]);
});
