import type { FollowListKind } from '../../api/community/relations';

export const communityKeys = {
  /** Everything that a follow or block can change. */
  all: ['community'],
  postLists: ['community', 'posts'],
  postList: (ownerId?: string) => ['community', 'posts', ownerId ?? null],
  post: (matchId: string) => ['community', 'post', matchId],
  comments: (matchId: string) => ['community', 'comments', matchId],
  profile: (userId: string) => ['community', 'profile', userId],
  isFollowing: (userId: string) => ['community', 'isFollowing', userId],
  followList: (userId: string, kind: FollowListKind) => ['community', kind, userId],
  blockedIds: ['community', 'blockedIds'],
  player: (userId: string) => ['player', userId],
  search: (usernamePrefix: string) => ['playerSearch', usernamePrefix],
} as const;
