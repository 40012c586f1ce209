import { useMutation, useQueryClient } from '@tanstack/react-query';
import { applyLike, type Post } from '../../../models/community';
import { setLike } from '../../api/community/reactions';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../account/useUserId';
import { useToast } from '../common/useToast';
import { updateCachedPost } from './updateCachedPost';

/** Shows a like at once. The cache changes only on success, so a failure needs no undoing. */
export function useLike(post: Post) {
  const { backend, haptics } = useServices();
  const userId = useUserId();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const mutation = useMutation({
    // Quick taps reach the server in their order.
    scope: { id: `like/${post.id}` },
    mutationFn: (isLiked: boolean) => setLike(backend, post.id, userId, isLiked),
    onSuccess: (_, isLiked) =>
      updateCachedPost(queryClient, post.id, (cachedPost) => applyLike(cachedPost, isLiked)),
    onError: showError,
  });
  const { isLiked, likeCount } = mutation.isPending ? applyLike(post, mutation.variables) : post;

  function toggleLike() {
    haptics.playTick();
    mutation.mutate(!isLiked);
  }

  return { isLiked, likeCount, toggleLike };
}
