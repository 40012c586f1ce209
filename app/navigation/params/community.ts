import type { FollowListKind } from '../../api/community/relations';

export type CommunityParams = {
  FindPlayers: undefined;
  Profile: { userId: string };
  FollowList: { userId: string; kind: FollowListKind };
  MatchPost: { matchId: string };
  BlockedPlayers: undefined;
};
