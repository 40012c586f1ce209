import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsBlocked } from '../../hooks/community/useBlockedIds';
import { useFollow } from '../../hooks/community/useFollow';
import { usePlayerActions } from '../../hooks/community/usePlayerActions';
import { Button } from '../common';

interface FollowButtonProps {
  userId: string;
  isCompact?: boolean;
}

/** Follows or unfollows a player. For a blocked player it offers Unblock instead. */
export function FollowButton({ userId, isCompact }: FollowButtonProps) {
  const { t } = useTranslation(['community', 'common']);
  const isBlocked = useIsBlocked(userId);
  const { isFollowing, isLoading, toggleFollow } = useFollow(userId);
  const { name, runAction, isPending } = usePlayerActions(userId);
  const sharedProps = { isCompact, style: isCompact && styles.compact };

  if (isLoading) {
    return (
      <Button
        {...sharedProps}
        variant="secondary"
        label=""
        aria-label={t('common:loading')}
        isLoading
        onPress={toggleFollow}
      />
    );
  }
  if (isBlocked) {
    return (
      <Button
        {...sharedProps}
        variant="secondary"
        label={t('unblock.confirm')}
        aria-label={t('unblock.label', { name })}
        isLoading={isPending}
        onPress={() => runAction('unblock')}
      />
    );
  }
  return (
    <Button
      {...sharedProps}
      variant={isFollowing ? 'secondary' : 'primary'}
      icon={isCompact ? undefined : isFollowing ? 'checkmark' : 'add'}
      label={t(isFollowing ? 'follow.following' : 'follow.follow')}
      aria-label={t(isFollowing ? 'follow.unfollowLabel' : 'follow.followLabel', { name })}
      onPress={toggleFollow}
    />
  );
}

const styles = StyleSheet.create({ compact: { minWidth: 96, maxWidth: '45%' } });
