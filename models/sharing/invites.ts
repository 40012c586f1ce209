import { z } from 'zod';

import { defineCallable } from '../callable';
import { idSchema } from '../text';

/** A recipient was sent the match to keep; the other two roles joined it live. */
export const inviteRoleSchema = z.enum(['viewer', 'coScorer', 'recipient']);
export type InviteRole = z.infer<typeof inviteRoleSchema>;

export const liveRoleSchema = inviteRoleSchema.exclude(['recipient']);
export type LiveRole = z.infer<typeof liveRoleSchema>;

/** The document at matchInvites/{token}. */
export const matchInviteSchema = z.object({
  matchId: idSchema,
  ownerId: idSchema,
  role: inviteRoleSchema,
  /** Set on a co-scorer invite by the first user who joins with it. */
  isUsed: z.boolean(),
  /** Users whom the owner removed while this invite existed. */
  excludedUserIds: z.array(idSchema),
  createdAt: z.number(),
});
export type MatchInvite = z.infer<typeof matchInviteSchema>;

const inviteRequestSchema = z.object({ matchId: idSchema, role: inviteRoleSchema });
const inviteTokenSchema = z.object({ token: idSchema });
const participantRequestSchema = z.object({
  matchId: idSchema,
  userId: idSchema,
  /** The owner's device, which receives control if `userId` holds it. */
  deviceId: idSchema,
});

export const getMatchInviteCallable = defineCallable({
  name: 'getMatchInvite',
  request: inviteRequestSchema,
  response: inviteTokenSchema,
});

export const resetMatchInviteCallable = defineCallable({
  name: 'resetMatchInvite',
  request: inviteRequestSchema,
  response: inviteTokenSchema,
});

export const joinMatchCallable = defineCallable({
  name: 'joinMatch',
  request: inviteTokenSchema,
  response: z.object({ matchId: idSchema, role: inviteRoleSchema }),
});

export const setParticipantRoleCallable = defineCallable({
  name: 'setParticipantRole',
  request: participantRequestSchema.extend({ role: liveRoleSchema }),
  response: z.null(),
});

export const removeParticipantCallable = defineCallable({
  name: 'removeParticipant',
  request: participantRequestSchema,
  response: z.null(),
});

export const leaveMatchCallable = defineCallable({
  name: 'leaveMatch',
  request: z.object({ matchId: idSchema }),
  response: z.null(),
});
