import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  awaitsAnswerFrom,
  INITIAL_RATING,
  joinLeagueCallable,
  WORLD_LEAGUE_ID,
} from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useOpenFixtures, useOwnRank } from '../../hooks/leagues/leagueQueries';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import { useRequestPushPermission } from '../../hooks/notifications/useRequestPushPermission';
import { Button, ErrorBanner, ListGroup, Overline, Skeleton, Text } from '../common';
import { ConfirmResultCards } from './ConfirmResultCards';
import { FixtureRow } from './FixtureRow';
import { HeroCard } from './HeroCard';
import { RankSummary } from './RankSummary';
import { RequestCards } from './RequestCards';
import { SentRequests } from './SentRequests';
import { TeamNameSheet } from './TeamNameSheet';

/** The user's own rank or the offer to join, with their challenges and fixtures. */
export function WorldRankingHeader() {
  const { t } = useTranslation('leagues');
  const { userId } = useAccount();
  const openFixtures = useOpenFixtures();
  const fixtures = openFixtures.filter(
    (fixture) => fixture.leagueId === WORLD_LEAGUE_ID && !awaitsAnswerFrom(fixture, userId),
  );

  return (
    <View style={styles.header}>
      <OwnRankCard />
      <ConfirmResultCards leagueId={WORLD_LEAGUE_ID} />
      <RequestCards leagueId={WORLD_LEAGUE_ID} />
      {fixtures.length > 0 && (
        <ListGroup title={t('world.fixtures')}>
          {fixtures.map((fixture) => (
            <FixtureRow key={fixture.id} fixture={fixture} />
          ))}
        </ListGroup>
      )}
      <SentRequests type="challenge" />
    </View>
  );
}

function OwnRankCard() {
  const { t } = useTranslation('leagues');
  const { data: member, error, refetch } = useOwnRank();
  if (member === undefined) {
    return error ? (
      <ErrorBanner error={error} onRetry={() => void refetch()} />
    ) : (
      <Skeleton rowCount={1} cardHeight={150} />
    );
  }
  if (member === null) return <JoinRankingCard />;
  return (
    <HeroCard>
      <Overline numberOfLines={1}>{member.teamName ?? ''}</Overline>
      <RankSummary member={member} />
      <Text variant="secondary" color="textMuted">
        {t('world.howTo')}
      </Text>
    </HeroCard>
  );
}

function JoinRankingCard() {
  const { t } = useTranslation('leagues');
  const requestPushPermission = useRequestPushPermission();
  const [isNaming, setIsNaming] = useState(false);
  const join = useLeagueMutation(joinLeagueCallable, {
    onSuccess: () => {
      setIsNaming(false);
      requestPushPermission();
    },
  });

  return (
    <HeroCard>
      <Text variant="heading">{t('world.joinTitle')}</Text>
      <Text color="textMuted">{t('world.pitch', { rating: INITIAL_RATING })}</Text>
      <Button label={t('world.join')} onPress={() => setIsNaming(true)} />
      <TeamNameSheet
        isVisible={isNaming}
        title={t('world.title')}
        message={t('world.publicNote')}
        submitLabel={t('world.joinSubmit')}
        submission={join}
        onSubmit={(teamName) => join.mutate({ by: 'worldRanking', teamName })}
        onClose={() => setIsNaming(false)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ header: { gap: 16, paddingTop: 4, paddingBottom: 16 } });
