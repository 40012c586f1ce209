import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCommentCallable, type MatchComment } from '../../../models/community';
import { callFunction } from '../../api/callFunction';
import { addComment, fetchComments } from '../../api/community/reactions';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../account/useUserId';
import { useConfirm } from '../common/useConfirm';
import { usePagedQuery } from '../common/usePagedQuery';
import { useToast } from '../common/useToast';
import { communityKeys } from './queryKeys';
import { updateCachedPost } from './updateCachedPost';

export function useComments(matchId: string) {
  const { backend } = useServices();
  return usePagedQuery(communityKeys.comments(matchId), (cursor) =>
    fetchComments(backend, matchId, cursor),
  );
}

function useCommentCacheUpdate(matchId: string) {
  const queryClient = useQueryClient();
  return (countChange: number) => {
    updateCachedPost(queryClient, matchId, (post) => ({
      ...post,
      commentCount: Math.max(0, post.commentCount + countChange),
    }));
    return queryClient.invalidateQueries({ queryKey: communityKeys.comments(matchId) });
  };
}

export function useAddComment(matchId: string) {
  const { backend, createId } = useServices();
  const userId = useUserId();
  const updateCache = useCommentCacheUpdate(matchId);
  // Sending the same text again after a failure reuses its id, in case the first attempt arrived.
  const unconfirmed = useRef<MatchComment | null>(null);
  return useMutation({
    mutationFn(body: string) {
      if (unconfirmed.current?.body !== body) {
        unconfirmed.current = { id: createId(), matchId, userId, body, createdAt: Date.now() };
      }
      return addComment(backend, unconfirmed.current);
    },
    onSuccess() {
      unconfirmed.current = null;
      void updateCache(1);
    },
  });
}

/** Returns a function that deletes a comment after asking. */
export function useDeleteComment(matchId: string): (commentId: string) => Promise<void> {
  const { t } = useTranslation(['community', 'common']);
  const { backend } = useServices();
  const confirm = useConfirm();
  const { showError } = useToast();
  const updateCache = useCommentCacheUpdate(matchId);
  const { mutate } = useMutation({
    mutationFn: (commentId: string) =>
      callFunction(backend, deleteCommentCallable, { matchId, commentId }),
    onSuccess: () => updateCache(-1),
    onError: showError,
  });
  return async (commentId) => {
    if (
      await confirm({
        title: t('comments.deleteTitle'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    )
      mutate(commentId);
  };
}
