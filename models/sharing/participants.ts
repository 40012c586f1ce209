import { transferControl, type MatchDocument, type MatchInfo } from '../matches';
import type { InviteRole, LiveRole } from './invites';

export const MAX_PARTICIPANT_COUNT = 200;

type Membership = Pick<MatchInfo, 'participantIds' | 'coScorerIds' | 'recipientIds'>;

function addId(ids: string[], userId: string): string[] {
  return ids.includes(userId) ? ids : [...ids, userId];
}

function removeId(ids: string[], userId: string): string[] {
  return ids.filter((id) => id !== userId);
}

export function isMatchOver({ status }: Pick<MatchDocument, 'status'>): boolean {
  return status === 'finished' || status === 'abandoned';
}

/** Returns whether `userId` already has everything that an invite for `role` grants. */
export function hasRole(match: MatchInfo, userId: string, role: InviteRole): boolean {
  const idsByRole = {
    viewer: match.participantIds,
    coScorer: match.coScorerIds,
    recipient: match.recipientIds,
  };
  return userId === match.ownerId || idsByRole[role].includes(userId);
}

/** Returns the match fields after `userId` joins as `role`. Joining never lowers a role. */
export function addParticipant(match: Membership, userId: string, role: InviteRole): Membership {
  return {
    participantIds: addId(match.participantIds, userId),
    coScorerIds: role === 'coScorer' ? addId(match.coScorerIds, userId) : match.coScorerIds,
    recipientIds: role === 'recipient' ? addId(match.recipientIds, userId) : match.recipientIds,
  };
}

/** Returns the match fields that change; control held by a demoted user goes to `ownerDeviceId`. */
export function changeParticipantRole(
  match: MatchDocument,
  userId: string,
  role: LiveRole,
  ownerDeviceId: string,
): Partial<MatchDocument> {
  if (role === 'coScorer') return { coScorerIds: addId(match.coScorerIds, userId) };
  const coScorerIds = removeId(match.coScorerIds, userId);
  if (match.controllerUserId !== userId) return { coScorerIds };
  const owner = { userId: match.ownerId, deviceId: ownerDeviceId };
  return { coScorerIds, ...transferControl(match, owner) };
}

/** Stands for the owner's device when the owner is not the caller; the owner then takes over. */
const UNKNOWN_DEVICE_ID = 'unknown';

/** Returns the match fields that change when `userId` is removed or leaves. */
export function dropParticipant(
  match: MatchDocument,
  userId: string,
  ownerDeviceId = UNKNOWN_DEVICE_ID,
): Partial<MatchDocument> {
  return {
    ...changeParticipantRole(match, userId, 'viewer', ownerDeviceId),
    participantIds: removeId(match.participantIds, userId),
    recipientIds: removeId(match.recipientIds, userId),
  };
}
