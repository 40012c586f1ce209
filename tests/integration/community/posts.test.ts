import { httpsCallable } from 'firebase/functions';
import { callFunction } from '../../../app/api/callFunction';
import { setLike } from '../../../app/api/community/reactions';
import { setFollowing } from '../../../app/api/community/relations';
import {
  getMatchReference,
  getNotesCollection,
} from '../../../functions/src/matches/matchDocuments';
import {
  getPostCallable,
  listPostsCallable,
  POST_PAGE_SIZE,
  type PostCursor,
} from '../../../models/community';
import { deleteMatchCallable } from '../../../models/sync';
import { writeBlock, writeFollow, writeSharedMatch } from '../../support/community';
import { createTestAccount, createTestUser, type TestUser } from '../../support/users';

let reader: TestUser;
let owner: TestUser;

beforeEach(async () => {
  [reader, owner] = await Promise.all([createTestUser(), createTestUser()]);
});

const listPosts = (cursor: PostCursor | null = null, ownerId?: string) =>
  callFunction(reader.backend, listPostsCallable, { cursor, ownerId });
const listPostIds = async (ownerId?: string) =>
  (await listPosts(null, ownerId)).posts.map((post) => post.id);
const getPost = (matchId: string) => callFunction(reader.backend, getPostCallable, { matchId });

async function writeMatchOfEachVisibility(user: TestUser) {
  return {
    publicId: await writeSharedMatch(user, { visibility: 'public', startedAt: 3 }),
    followersId: await writeSharedMatch(user, { visibility: 'followers', startedAt: 2 }),
    privateId: await writeSharedMatch(user, { visibility: 'private', startedAt: 1 }),
  };
}

describe('the feed', () => {
  test("holds a followed player's shared matches, newest first", async () => {
    const { publicId, followersId } = await writeMatchOfEachVisibility(owner);
    await writeFollow(reader, owner);

    expect(await listPostIds()).toEqual([publicId, followersId]);
  });

  test("holds the reader's own shared matches", async () => {
    const { publicId, followersId } = await writeMatchOfEachVisibility(reader);

    expect(await listPostIds()).toEqual([publicId, followersId]);
  });

  test('omits the matches of a player who only follows the reader', async () => {
    await writeSharedMatch(owner);
    await writeFollow(owner, reader);

    expect(await listPostIds()).toEqual([]);
  });

  test.each<[string, (matchId: string) => Promise<unknown>]>([
    [
      'it becomes private',
      (matchId) => getMatchReference(matchId).update({ visibility: 'private' }),
    ],
    ['it is deleted', (matchId) => callFunction(owner.backend, deleteMatchCallable, { matchId })],
    [
      'the reader unfollows',
      () => setFollowing(reader.backend, reader.userId, owner.userId, false),
    ],
  ])('drops a match as soon as %s', async (_, change) => {
    const matchId = await writeSharedMatch(owner);
    await writeFollow(reader, owner);
    expect(await listPostIds()).toEqual([matchId]);

    await change(matchId);

    expect(await listPostIds()).toEqual([]);
  });

  test('pages through more followed players than one query allows, with equal start times', async () => {
    const followees = await Promise.all(
      Array.from({ length: 2 * POST_PAGE_SIZE }, () => createTestAccount()),
    );
    await Promise.all(followees.map((followee) => writeFollow(reader, followee)));
    const matchIds = await Promise.all(
      followees.map((followee) => writeSharedMatch(followee, { startedAt: 1 })),
    );

    const firstPage = await listPosts();
    const secondPage = await listPosts(firstPage.nextCursor);

    expect([...firstPage.posts, ...secondPage.posts].map((post) => post.id)).toEqual(
      matchIds.sort().reverse(),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  test('loads when a team name is a no-break space, which the rules accept', async () => {
    const matchId = await writeSharedMatch(owner);
    await getMatchReference(matchId).update({ teamBName: '\u00a0' });
    await writeFollow(reader, owner);

    expect(await listPostIds()).toEqual([matchId]);
  });

  test("marks the reader's like", async () => {
    const matchId = await writeSharedMatch(owner);
    await writeFollow(reader, owner);
    await setLike(reader.backend, matchId, reader.userId, true);

    expect((await listPosts()).posts).toMatchObject([
      { isLiked: true, likeCount: 1, owner: { username: owner.username } },
    ]);
  });
});

describe('a profile', () => {
  test('shows a stranger only the public matches', async () => {
    const { publicId } = await writeMatchOfEachVisibility(owner);

    expect(await listPostIds(owner.userId)).toEqual([publicId]);
  });

  test('shows a follower the matches for followers too', async () => {
    const { publicId, followersId } = await writeMatchOfEachVisibility(owner);
    await writeFollow(reader, owner);

    expect(await listPostIds(owner.userId)).toEqual([publicId, followersId]);
  });

  test('shows a blocked player no matches', async () => {
    await writeSharedMatch(owner);
    await writeBlock(owner, reader);

    expect(await listPostIds(owner.userId)).toEqual([]);
  });
});

describe('one post', () => {
  test.each(['private', 'followers'] as const)(
    'with visibility=%s looks deleted to a stranger',
    async (visibility) => {
      const matchId = await writeSharedMatch(owner, { visibility });

      expect(await getPost(matchId)).toBeNull();
      expect(await getPost('deleted-match')).toBeNull();
    },
  );

  test('of a private match is shown to a participant', async () => {
    const matchId = await writeSharedMatch(owner, {
      visibility: 'private',
      participantIds: [reader.userId],
    });

    expect(await getPost(matchId)).toMatchObject({ id: matchId });
  });

  test('is hidden from a blocked player', async () => {
    const matchId = await writeSharedMatch(owner);
    await writeBlock(owner, reader);

    expect(await getPost(matchId)).toBeNull();
  });

  test('carries no notes, goals or participants', async () => {
    const matchId = await writeSharedMatch(owner, { participantIds: ['secret-participant'] });
    await getNotesCollection(owner.userId)
      .doc(matchId)
      .set({ notes: 'secret notes', goals: 'secret goals', updatedAt: 1 });

    const { data } = await httpsCallable(
      reader.backend.functions,
      getPostCallable.name,
    )({ matchId });

    expect(data).toMatchObject({ id: matchId });
    expect(JSON.stringify(data)).not.toContain('secret');
  });
});
