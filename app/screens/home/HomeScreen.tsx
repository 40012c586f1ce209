import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Screen } from '../../components/common';
import { HomeHeader } from '../../components/home/HomeHeader';
import { LatestMatches } from '../../components/home/LatestMatches';
import { ResumeCards } from '../../components/home/ResumeCards';
import { NextFixtureCard } from '../../components/leagues/NextFixtureCard';
import { SyncBanner } from '../../components/matches/SyncBanner';
import { WatchConflictBanner } from '../../components/native/WatchConflictBanner';
import { FreeMatchesNotice } from '../../components/pass/FreeMatchesNotice';
import { JoinedMatches } from '../../components/sharing/JoinedMatches';
import { useAccount } from '../../hooks/account/useAccount';
import { useOpenNewMatch } from '../../hooks/logbook/useOpenNewMatch';
import { useMatchActions } from '../../hooks/matches/useMatchActions';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { isSignedIn } = useAccount();
  const openNewMatch = useOpenNewMatch();
  const { refresh } = useMatchActions();

  return (
    <Screen
      header={<HomeHeader />}
      onRefresh={isSignedIn ? refresh : undefined}
      contentStyle={styles.content}
    >
      <SyncBanner />
      <WatchConflictBanner />
      <ResumeCards />
      <View style={styles.actions}>
        <Button label={t('newMatch')} icon="add" onPress={openNewMatch} style={styles.mainAction} />
        <Button
          label={t('courts')}
          icon="map-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Courts')}
        />
      </View>
      <FreeMatchesNotice />
      <NextFixtureCard />
      <JoinedMatches />
      <LatestMatches />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  actions: { flexDirection: 'row', gap: 8 },
  mainAction: { flex: 1 },
});
