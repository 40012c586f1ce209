import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { generateRoundRobinCallable, getFixtureKey, type League } from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useToast } from '../../hooks/common/useToast';
import { useDisputedFixtures, useOwnLeagues } from '../../hooks/leagues/leagueQueries';
import { BULK_WRITE_TIMEOUT_MS, useLeagueAction } from '../../hooks/leagues/useLeagueMutation';
import { Banner } from '../common';
import { ConfirmResultCards } from './ConfirmResultCards';
import { RequestCards } from './RequestCards';

interface LeagueNoticesProps {
  league: League;
}

/** Everything in a league that asks for the user's attention. */
export function LeagueNotices({ league }: LeagueNoticesProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const nextSeason = useOwnLeagues().data?.find(({ id }) => id === league.nextSeasonId);

  return (
    <>
      {nextSeason && (
        <Banner
          icon="flag-outline"
          title={t('newSeason.started', { season: nextSeason.season })}
          action={{
            label: t('open'),
            onPress: () => navigation.navigate('LeagueDetail', { leagueId: nextSeason.id }),
          }}
        />
      )}
      {league.memberIds.length === 1 && (
        <Banner
          tone="accent"
          icon="person-add-outline"
          title={t('invite.promptTitle')}
          message={t('invite.free')}
          action={{
            label: t('invite.action'),
            onPress: () => navigation.navigate('InviteToLeague', { leagueId: league.id }),
          }}
        />
      )}
      <ConfirmResultCards leagueId={league.id} />
      <RequestCards leagueId={league.id} />
      {league.ownerId === userId && <IncompleteScheduleBanner league={league} />}
      {league.ownerId === userId && <DisputeBanners league={league} />}
    </>
  );
}

function IncompleteScheduleBanner({ league }: LeagueNoticesProps) {
  const { t } = useTranslation('leagues');
  const { showMessage } = useToast();
  const generation = useLeagueAction(
    generateRoundRobinCallable,
    () => showMessage(t('roundRobin.done')),
    BULK_WRITE_TIMEOUT_MS,
  );
  const { id: leagueId, pendingRoundRobin: plan } = league;
  if (!plan) return null;
  if (generation.isPending) return <Banner icon="sync" title={t('roundRobin.resuming')} />;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('roundRobin.incomplete')}
      action={{
        label: t('roundRobin.resume'),
        onPress: () => generation.mutate({ leagueId, options: plan.options }),
      }}
    />
  );
}

function DisputeBanners({ league }: LeagueNoticesProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { data: fixtures = [] } = useDisputedFixtures(league.id);
  return fixtures.map((fixture) => (
    <Banner
      key={fixture.id}
      tone="danger"
      icon="alert-circle-outline"
      title={t('status.disputed')}
      message={t('fixture.teams', { home: fixture.homeName, away: fixture.awayName })}
      action={{
        label: t('open'),
        onPress: () => navigation.navigate('Fixture', getFixtureKey(fixture)),
      }}
    />
  ));
}
