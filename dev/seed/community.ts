import {
  getCommentCollection,
  getFollowReference,
  getLikeCollection,
} from '../../functions/src/community/collections';
import { firestore } from '../../functions/src/firebase';
import { getMatchReference } from '../../functions/src/matches/matchDocuments';
import { notifications } from '../../functions/src/notifications/notifications';
import { buildMatchDocument } from '../../models/matches/testing';
import { buildNotification, type NotificationInput } from '../../models/notifications';
import { createLogWithSets } from '../../models/scoring/testing';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';

type AccountName = keyof typeof SAMPLE_ACCOUNTS;

const HOUR_MS = 3_600_000;
const UNREAD_AGE_IN_HOURS = 6;
const LIVE_MATCH_ID = 'sample-campus-six-live';

/** Sample data. Eastgate follows nobody, so it shows the empty feed. */
const FOLLOWEES: Partial<Record<AccountName, AccountName[]>> = {
  harbour: ['northStars', 'riverside', 'campusSix'],
  northStars: ['harbour', 'riverside', 'campusSix', 'oldTown'],
  riverside: ['harbour', 'northStars', 'eastgate'],
  campusSix: ['harbour', 'northStars'],
  oldTown: ['harbour'],
};

/** Reactions to the match with this number in its owner's sample season. A text is a comment. */
const REACTIONS: [
  owner: AccountName,
  matchNumber: number,
  actor: AccountName,
  ageInHours: number,
  text?: string,
][] = [
  ['harbour', 1, 'northStars', 0.3, 'That block is getting scary. See you in the league!'],
  ['harbour', 1, 'riverside', 1],
  ['harbour', 1, 'oldTown', 2, 'Well played. We want a rematch at our place.'],
  ['harbour', 1, 'northStars', 3],
  ['harbour', 1, 'campusSix', 3.5],
  ['harbour', 2, 'campusSix', 50],
  ['harbour', 3, 'northStars', 120, 'Best rallies of our season so far.'],
  ['northStars', 1, 'harbour', 26],
  ['northStars', 1, 'riverside', 27],
  ['northStars', 1, 'campusSix', 27, 'Your serving was too good today.'],
  ['riverside', 1, 'northStars', 3],
  ['riverside', 1, 'harbour', 2, 'Strong finish!'],
];

function buildLiveMatch() {
  const { userId, displayName } = SAMPLE_ACCOUNTS.campusSix;
  return buildMatchDocument({
    id: LIVE_MATCH_ID,
    ownerId: userId,
    teamAName: displayName,
    teamBName: 'Hillcrest',
    opponent: 'Hillcrest',
    venueText: 'Campus Sports Hall',
    visibility: 'public',
    startedAt: Date.now() - 0.9 * HOUR_MS,
    log: createLogWithSets(
      [
        [25, 21],
        [22, 25],
        [17, 15],
      ],
      { format: 'bo5' },
    ),
  });
}

/** Writes the notifications too, with earlier times. The triggers keep those and set the counts. */
export async function seedCommunity(): Promise<void> {
  if ((await getMatchReference(LIVE_MATCH_ID).get()).exists) return;
  const batch = firestore.batch().set(getMatchReference(LIVE_MATCH_ID), buildLiveMatch());
  const getUserId = (name: AccountName) => SAMPLE_ACCOUNTS[name].userId;

  function addNotification(input: NotificationInput, ageInHours: number): number {
    const notification = buildNotification(input, Math.round(Date.now() - ageInHours * HOUR_MS));
    batch.set(notifications.doc(notification.id), {
      ...notification,
      read: ageInHours > UNREAD_AGE_IN_HOURS,
    });
    return notification.createdAt;
  }

  Object.entries(FOLLOWEES).forEach(([follower, followees], index) => {
    const followerId = getUserId(follower as AccountName);
    for (const followeeId of followees.map(getUserId)) {
      const createdAt = addNotification(
        { type: 'follow', userId: followeeId, actorId: followerId },
        130 + 40 * index,
      );
      batch.set(getFollowReference(followerId, followeeId), { followerId, followeeId, createdAt });
    }
  });

  REACTIONS.forEach(([owner, matchNumber, actor, ageInHours, body], index) => {
    const matchId = `${getUserId(owner)}-${matchNumber}`;
    const userId = getUserId(actor);
    const subject = { userId: getUserId(owner), actorId: userId, matchId };
    if (body) {
      const id = `sample-comment-${index}`;
      const createdAt = addNotification(
        { ...subject, type: 'comment', commentId: id, body },
        ageInHours,
      );
      batch.set(getCommentCollection(matchId).doc(id), { id, matchId, userId, body, createdAt });
    } else {
      const createdAt = addNotification({ ...subject, type: 'like' }, ageInHours);
      batch.set(getLikeCollection(matchId).doc(userId), { matchId, userId, createdAt });
    }
  });
  await batch.commit();
}
