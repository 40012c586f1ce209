import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlayerProfile } from '../../../models/community';
import { radius, useColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Button, Icon, SectionHeader, Text, Touchable } from '../common';
import { FollowButton } from './FollowButton';
import { PlayerAvatar } from './PlayerAvatar';

const LONG_NAME_LENGTH = 20;

interface ProfileHeaderProps {
  profile: PlayerProfile;
  isOwn: boolean;
}

export function ProfileHeader({ profile, isOwn }: ProfileHeaderProps) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { player, followerCount, followingCount, isFollower } = profile;
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <PlayerAvatar userId={player.id} name={player.displayName} size={76} />
        <View style={styles.fill}>
          <Text
            variant="title"
            size={player.displayName.length > LONG_NAME_LENGTH ? 22 : undefined}
            role="heading"
            numberOfLines={3}
          >
            {player.displayName}
          </Text>
          <Text color="textMuted">@{player.username}</Text>
          {isFollower && (
            <Text variant="secondaryStrong" color="accentText">
              {t('profile.followsYou')}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.tiles}>
        <CountTile
          label={t('follows.followers')}
          count={followerCount}
          onPress={() =>
            navigation.navigate('FollowList', { userId: player.id, kind: 'followers' })
          }
        />
        <CountTile
          label={t('follows.following')}
          count={followingCount}
          onPress={() =>
            navigation.navigate('FollowList', { userId: player.id, kind: 'following' })
          }
        />
      </View>
      {isOwn ? (
        <Button
          variant="secondary"
          icon="search"
          label={t('search.title')}
          onPress={() => navigation.navigate('FindPlayers')}
        />
      ) : (
        <FollowButton key={player.id} userId={player.id} />
      )}
      <View style={styles.section}>
        <SectionHeader title={t(isOwn ? 'profile.ownMatches' : 'profile.matches')} />
      </View>
    </View>
  );
}

interface CountTileProps {
  label: string;
  count: number;
  onPress(): void;
}

function CountTile({ label, count, onPress }: CountTileProps) {
  const colors = useColors();
  const countText = useFormatters().formatNumber(count);
  return (
    <Touchable
      aria-label={`${label}: ${countText}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <View style={styles.fill}>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="number" size={30}>
          {countText}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 8 },
  fill: { flex: 1 },
  tiles: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
    borderRadius: radius.medium,
  },
  section: { paddingTop: 16 },
});
