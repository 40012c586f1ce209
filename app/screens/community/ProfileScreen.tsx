import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, QueryContent, Screen } from '../../components/common';
import { PostList } from '../../components/community/PostList';
import { ProfileHeader } from '../../components/community/ProfileHeader';
import { ProfileMenu } from '../../components/community/ProfileMenu';
import { useUserId } from '../../hooks/account/useUserId';
import { useIsBlocked } from '../../hooks/community/useBlockedIds';
import { usePlayerProfile } from '../../hooks/community/usePlayerProfile';
import { usePosts } from '../../hooks/community/usePosts';
import type { ScreenProps } from '../../navigation/params';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation('community');
  const { userId } = route.params;
  const isOwn = useUserId() === userId;
  const isBlocked = useIsBlocked(userId);
  const query = usePlayerProfile(userId);
  const postList = usePosts(userId);
  const logbookAction = {
    label: t('profile.openLogbook'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Logbook' }),
  };
  const emptyKey = isOwn ? 'own' : isBlocked ? 'blocked' : 'other';

  const actions = isOwn ? (
    <IconButton
      icon="settings-outline"
      label={t('profile.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  ) : (
    query.data && <ProfileMenu userId={userId} isFollower={query.data.isFollower} />
  );

  return (
    <Screen title={t('profile.title')} actions={actions} isScrollable={!query.data}>
      <QueryContent query={query}>
        {(profile) =>
          profile ? (
            <PostList
              {...postList}
              header={<ProfileHeader profile={profile} isOwn={isOwn} />}
              emptyState={
                <EmptyState
                  icon={isBlocked ? 'ban-outline' : undefined}
                  title={t(`profile.empty.${emptyKey}.title`)}
                  message={t(`profile.empty.${emptyKey}.message`)}
                  action={isOwn ? logbookAction : undefined}
                />
              }
              onRefresh={() => Promise.all([query.refetch(), postList.query.refetch()])}
            />
          ) : (
            <EmptyState
              icon="person-outline"
              title={t('profile.goneTitle')}
              message={t('profile.goneMessage')}
              action={{ label: t('goBack'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
