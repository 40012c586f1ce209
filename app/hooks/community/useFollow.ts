import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchFollowList,
  fetchIsFollowing,
  setFollowing,
  type FollowListKind,
} from '../../api/community/relations';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../account/useUserId';
import { usePagedQuery } from '../common/usePagedQuery';
import { useToast } from '../common/useToast';
import { useRequestPushPermission } from '../notifications/useRequestPushPermission';
import { communityKeys } from './queryKeys';

export function useFollow(playerId: string) {
  const { backend } = useServices();
  const userId = useUserId();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const requestPushPermission = useRequestPushPermission();
  const queryKey = communityKeys.isFollowing(playerId);
  const query = useQuery({ queryKey, queryFn: () => fetchIsFollowing(backend, userId, playerId) });
  const mutation = useMutation({
    scope: { id: `follow/${playerId}` },
    mutationFn: (isFollowing: boolean) => setFollowing(backend, userId, playerId, isFollowing),
    onSuccess(_, isFollowing) {
      queryClient.setQueryData(queryKey, isFollowing);
      // Follow lists stay as they are while open, so that an accidental unfollow can be reversed.
      for (const staleKey of [
        communityKeys.postLists,
        communityKeys.profile(playerId),
        communityKeys.profile(userId),
      ]) {
        void queryClient.invalidateQueries({ queryKey: staleKey });
      }
      if (isFollowing) requestPushPermission();
    },
    onError: showError,
  });
  const isFollowing = mutation.isPending ? mutation.variables : (query.data ?? false);
  return {
    isFollowing,
    isLoading: query.isPending,
    toggleFollow: () => mutation.mutate(!isFollowing),
  };
}

export function useFollowList(userId: string, kind: FollowListKind) {
  const { backend } = useServices();
  return usePagedQuery(communityKeys.followList(userId, kind), (cursor) =>
    fetchFollowList(backend, userId, kind, cursor),
  );
}
