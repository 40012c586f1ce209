import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { FollowButton } from '../../components/community/FollowButton';
import { PlayerSearch } from '../../components/community/PlayerSearch';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useToast } from '../../hooks/common/useToast';

export function FindPlayersScreen() {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { shareSheet } = useServices();
  const { username } = useAccount();
  const { showError } = useToast();
  const shareUsername = () =>
    shareSheet.shareText(t('search.shareText', { username })).catch(showError);
  return (
    <Screen title={t('search.title')}>
      <PlayerSearch
        autoFocus
        onSelect={(player) => navigation.navigate('Profile', { userId: player.id })}
        renderTrailing={(player) => <FollowButton userId={player.id} isCompact />}
        placeholder={
          <EmptyState
            icon="at"
            title={t('search.startTitle')}
            message={t('search.startMessage', { username })}
            action={{ label: t('search.share'), icon: 'share-outline', onPress: shareUsername }}
          />
        }
      />
    </Screen>
  );
}
