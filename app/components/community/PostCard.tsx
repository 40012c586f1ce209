import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isBeingPlayed, type Post } from '../../../models/community';
import type { Visibility } from '../../../models/matches';
import { sizes } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useLivePost } from '../../hooks/community/useLivePost';
import { Icon, Text, Touchable, type IconName } from '../common';
import { PlayerAvatar } from './PlayerAvatar';
import { PostReactions } from './PostReactions';
import { PostScoreboard } from './PostScoreboard';

/** A typical card's height, for its skeleton. */
export const POST_CARD_HEIGHT = 220;

const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock-closed-outline',
  followers: 'people-outline',
  public: 'globe-outline',
};

interface PostCardProps {
  post: Post;
  /** Absent on the post's own screen. */
  onOpen?(): void;
}

export function PostCard(props: PostCardProps) {
  return props.post.status === 'live' ? <LivePostCard {...props} /> : <PostContent {...props} />;
}

function LivePostCard({ post, onOpen }: PostCardProps) {
  const livePost = useLivePost(post);
  return <PostContent post={livePost} onOpen={onOpen} />;
}

function PostContent({ post, onOpen }: PostCardProps) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const { owner } = post;
  const isLive = isBeingPlayed(post);
  const subtitle = [formatAge(post.startedAt), post.venueText].filter(Boolean).join(' · ');

  return (
    <View style={styles.post}>
      <Touchable
        aria-label={`${owner.displayName}, ${subtitle}, ${t(`post.visibility.${post.visibility}`)}`}
        onPress={() => navigation.navigate('Profile', { userId: owner.id })}
        style={styles.owner}
      >
        <PlayerAvatar userId={owner.id} name={owner.displayName} />
        <View style={styles.ownerTexts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {owner.displayName}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <Icon name={VISIBILITY_ICONS[post.visibility]} size={16} color="textMuted" />
      </Touchable>
      <PostScoreboard
        match={post}
        isLive={isLive}
        onPress={isLive ? () => navigation.navigate('LiveMatch', { matchId: post.id }) : onOpen}
      />
      {/* The key keeps a pending like from moving to another post when the list reuses this card. */}
      <PostReactions key={post.id} post={post} onOpenComments={onOpen} />
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: 4, paddingTop: 12, paddingBottom: 4 },
  owner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: 4,
  },
  ownerTexts: { flex: 1 },
});
