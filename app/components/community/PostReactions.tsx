import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../../models/community';
import { sizes } from '../../config/theme';
import { useLike } from '../../hooks/community/useLike';
import { Icon, Text, Touchable } from '../common';

interface PostReactionsProps {
  post: Post;
  onOpenComments?(): void;
}

export function PostReactions({ post, onOpenComments }: PostReactionsProps) {
  const { t } = useTranslation('community');
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const likeText = likeCount > 0 ? t('post.likeCount', { count: likeCount }) : t('post.like');
  const commentText =
    post.commentCount > 0
      ? t('post.commentCount', { count: post.commentCount })
      : t('post.comment');
  return (
    <View style={styles.reactions}>
      <Touchable
        role="checkbox"
        aria-checked={isLiked}
        aria-label={likeText}
        onPress={toggleLike}
        style={styles.reaction}
      >
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={24}
          color={isLiked ? 'danger' : 'text'}
        />
        <Text variant="secondaryStrong">{likeText}</Text>
      </Touchable>
      {onOpenComments && (
        <Touchable aria-label={commentText} onPress={onOpenComments} style={styles.reaction}>
          <Icon name="chatbubble-outline" />
          <Text variant="secondaryStrong">{commentText}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reactions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  reaction: {
    minHeight: sizes.touchTarget,
    minWidth: 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
  },
});
