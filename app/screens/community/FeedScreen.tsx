import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '../../components/account/AccountGate';
import { IconButton, Screen } from '../../components/common';
import { FeedList } from '../../components/community/FeedList';
import { useAccount } from '../../hooks/account/useAccount';

export function FeedScreen() {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const { isSignedIn } = useAccount();
  const openSearch = () => navigation.navigate('FindPlayers');
  return (
    <Screen
      title={t('common:tabs.Feed')}
      isScrollable={!isSignedIn}
      actions={
        isSignedIn && <IconButton icon="search" label={t('search.title')} onPress={openSearch} />
      }
    >
      <AccountGate message={t('feed.guest')}>
        <FeedList onFindPlayers={openSearch} />
      </AccountGate>
    </Screen>
  );
}
