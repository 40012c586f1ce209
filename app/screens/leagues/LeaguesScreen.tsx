import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { League } from '../../../models/leagues';
import { AccountGate } from '../../components/account/AccountGate';
import {
  Button,
  EmptyState,
  ErrorBanner,
  IconButton,
  QueryContent,
  Screen,
  SectionHeader,
  Skeleton,
} from '../../components/common';
import { ConfirmResultCards } from '../../components/leagues/ConfirmResultCards';
import { LeagueRow } from '../../components/leagues/LeagueRow';
import { RequestCards } from '../../components/leagues/RequestCards';
import { SentRequests } from '../../components/leagues/SentRequests';
import { WorldRankingCard } from '../../components/leagues/WorldRankingCard';
import { useAccount } from '../../hooks/account/useAccount';
import { useOwnLeagues } from '../../hooks/leagues/leagueQueries';
import { useLeagueRefresh } from '../../hooks/leagues/useLeagueRefresh';
import { usePass } from '../../hooks/pass/usePass';
import { usePassGate } from '../../hooks/pass/usePassGate';

export function LeaguesScreen() {
  const { t } = useTranslation(['leagues', 'common']);
  const navigation = useNavigation();
  const { isSignedIn } = useAccount();
  const refresh = useLeagueRefresh();
  const ownLeagues = useOwnLeagues();

  return (
    <Screen
      title={t('common:tabs.Leagues')}
      actions={
        isSignedIn && (
          <IconButton
            icon="search"
            label={t('find.title')}
            onPress={() => navigation.navigate('FindLeague')}
          />
        )
      }
      onRefresh={isSignedIn ? refresh : undefined}
    >
      <AccountGate message={t('guestMessage')}>
        <QueryContent query={ownLeagues} skeleton={<Skeleton rowCount={4} cardHeight={72} />}>
          {(leagues) => (
            <>
              <ErrorBanner error={ownLeagues.error} onRetry={() => void refresh()} />
              <WorldRankingCard />
              <EntryButtons />
              <ConfirmResultCards />
              <RequestCards />
              <OwnLeagues leagues={leagues} />
              <SentRequests type="joinRequest" />
            </>
          )}
        </QueryContent>
      </AccountGate>
    </Screen>
  );
}

function EntryButtons() {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { isActive: hasPass } = usePass();
  const { requirePass } = usePassGate();
  return (
    <View style={styles.buttons}>
      <Button
        icon="keypad-outline"
        label={t('join.action')}
        onPress={() => navigation.navigate('JoinLeague')}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={hasPass ? 'add' : 'lock-closed-outline'}
        label={t('create.action')}
        accessibilityHint={hasPass ? undefined : t('errors.league-pass-required')}
        onPress={() => requirePass(() => navigation.navigate('CreateLeague'))}
        style={styles.button}
      />
    </View>
  );
}

function OwnLeagues({ leagues }: { leagues: League[] }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  if (leagues.length === 0) {
    return (
      <EmptyState
        icon="trophy"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('find.title'), onPress: () => navigation.navigate('FindLeague') }}
      />
    );
  }

  const isPastSeason = ({ nextSeasonId }: League) => leagues.some(({ id }) => id === nextSeasonId);
  const sections = [
    { title: t('ownLeagues'), items: leagues.filter((league) => !isPastSeason(league)) },
    { title: t('pastSeasons'), items: leagues.filter(isPastSeason) },
  ];
  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => (
      <View key={title} style={styles.section}>
        <SectionHeader title={title} />
        {items.map((league) => (
          <LeagueRow key={league.id} league={league} />
        ))}
      </View>
    ));
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1 },
  section: { gap: 8 },
});
