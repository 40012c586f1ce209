import { z } from 'zod';

const likeContentSchema = z.object({
  type: z.literal('like'),
  matchId: z.string(),
});

const commentContentSchema = z.object({
  type: z.literal('comment'),
  matchId: z.string(),
  commentId: z.string(),
  body: z.string(),
});

const followContentSchema = z.object({ type: z.literal('follow') });

/** `leagueName` is null for the world ranking, whose name is translated. */
const leagueShape = { leagueId: z.string(), leagueName: z.string().nullable() };

const leagueContentSchema = z.object({
  type: z.enum([
    'leagueInvite',
    'leagueJoinRequest',
    'leagueJoinAccepted',
    'leagueHandedOver',
    'leagueSeasonStarted',
    'challenge',
  ]),
  ...leagueShape,
});

const fixtureContentSchema = z.object({
  type: z.enum([
    'challengeAccepted',
    'resultReported',
    'resultDisputed',
    'resultWithdrawn',
    'resultSettled',
  ]),
  ...leagueShape,
  fixtureId: z.string(),
});

const notificationContentSchema = z.discriminatedUnion('type', [
  likeContentSchema,
  commentContentSchema,
  followContentSchema,
  leagueContentSchema,
  fixtureContentSchema,
]);

type NotificationContent = z.infer<typeof notificationContentSchema>;

/** A `notifications/{id}` document. `userId` is the recipient and `actorId` the user who acted. */
export const notificationSchema = notificationContentSchema.and(
  z.object({
    id: z.string(),
    userId: z.string(),
    actorId: z.string(),
    refId: z.string(),
    read: z.boolean(),
    createdAt: z.number(),
  }),
);

export type AppNotification = z.infer<typeof notificationSchema>;

export type NotificationInput = NotificationContent & { userId: string; actorId: string };

/** The fields that identify a notification. The most specific subject id is its `refId`. */
export type NotificationKey = Pick<AppNotification, 'userId' | 'type' | 'actorId'> &
  Partial<Record<'commentId' | 'matchId' | 'fixtureId' | 'leagueId', string>>;

function getRefId(key: NotificationKey): string {
  return key.commentId ?? key.matchId ?? key.fixtureId ?? key.leagueId ?? key.actorId;
}

export function getNotificationId(key: NotificationKey): string {
  return [key.userId, key.type, key.actorId, getRefId(key)].join('_');
}

export function buildNotification(input: NotificationInput, createdAt: number): AppNotification {
  return { ...input, id: getNotificationId(input), refId: getRefId(input), read: false, createdAt };
}
