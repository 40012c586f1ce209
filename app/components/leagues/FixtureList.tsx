import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { League } from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useFixturePages, type FixtureFilter } from '../../hooks/leagues/leagueQueries';
import { Button, Chip, EmptyState, ErrorBanner, ListGroup, QueryContent } from '../common';
import { FixtureRow } from './FixtureRow';

const STAGES = ['upcoming', 'results'] as const;

interface FixtureListProps {
  league: League;
}

export function FixtureList({ league }: FixtureListProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [filter, setFilter] = useState<FixtureFilter>({ stage: 'upcoming', playerId: null });
  const pages = useFixturePages(league.id, filter);
  const canSchedule = league.ownerId === userId && filter.stage === 'upcoming';

  return (
    <>
      <View style={styles.filters}>
        {STAGES.map((stage) => (
          <Chip
            key={stage}
            role="radio"
            label={t(`fixtures.${stage}`)}
            isSelected={filter.stage === stage}
            onPress={() => setFilter({ ...filter, stage })}
          />
        ))}
        <Chip
          role="checkbox"
          icon={filter.playerId ? 'checkmark' : undefined}
          label={t('fixtures.mine')}
          isSelected={filter.playerId !== null}
          onPress={() => setFilter({ ...filter, playerId: filter.playerId ? null : userId })}
          style={styles.ownFilter}
        />
      </View>
      <QueryContent query={pages}>
        {(fixtures) =>
          fixtures.length > 0 ? (
            <ListGroup background={null}>
              {fixtures.map((fixture) => (
                <FixtureRow key={fixture.id} fixture={fixture} />
              ))}
            </ListGroup>
          ) : (
            <EmptyFixtureList league={league} stage={filter.stage} canSchedule={canSchedule} />
          )
        }
      </QueryContent>
      {pages.isFetchNextPageError && <ErrorBanner error={pages.error} />}
      {pages.hasNextPage && (
        <Button
          variant="secondary"
          label={t('fixtures.showMore')}
          isLoading={pages.isFetchingNextPage}
          onPress={() => void pages.fetchNextPage()}
        />
      )}
      {canSchedule && league.memberIds.length > 1 && (
        <Button
          variant="secondary"
          icon="add"
          label={t('fixtures.add')}
          onPress={() => navigation.navigate('AddFixture', { leagueId: league.id })}
        />
      )}
    </>
  );
}

interface EmptyFixtureListProps extends FixtureListProps {
  stage: FixtureFilter['stage'];
  canSchedule: boolean;
}

function EmptyFixtureList({ league, stage, canSchedule }: EmptyFixtureListProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const params = { leagueId: league.id };
  const title = t(`fixtures.empty.${stage}`);

  if (!canSchedule)
    return <EmptyState icon="calendar" title={title} message={t(`fixtures.emptyHint.${stage}`)} />;
  if (league.memberIds.length < 2) {
    const action = {
      label: t('invite.title'),
      onPress: () => navigation.navigate('InviteToLeague', params),
    };
    return (
      <EmptyState
        icon="calendar"
        title={title}
        message={t('errors.round-robin-too-few-teams')}
        action={action}
      />
    );
  }
  if (league.roundCount > 0) return <EmptyState icon="calendar" title={title} />;
  const action = {
    label: t('roundRobin.title'),
    onPress: () => navigation.navigate('RoundRobin', params),
  };
  return (
    <EmptyState icon="calendar" title={title} message={t('roundRobin.intro')} action={action} />
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  ownFilter: { marginLeft: 'auto' },
});
