import { useTranslation } from 'react-i18next';

import { isReported, WORLD_LEAGUE_ID, type Fixture } from '../../../models/leagues';
import { Banner, ListGroup, ListRow, Screen } from '../../components/common';
import { FixtureActions } from '../../components/leagues/FixtureActions';
import { FixtureHero } from '../../components/leagues/FixtureHero';
import { ReportedResultPanel } from '../../components/leagues/ReportedResultPanel';
import { SubjectContent } from '../../components/leagues/SubjectContent';
import { useFixture } from '../../hooks/leagues/leagueQueries';
import { useLeagueRefresh } from '../../hooks/leagues/useLeagueRefresh';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import type { ScreenProps } from '../../navigation/params';

export function FixtureScreen({ navigation, route }: ScreenProps<'Fixture'>) {
  const { t } = useTranslation('leagues');
  const { leagueId } = route.params;
  const { formatRound } = useLeagueText();
  const refresh = useLeagueRefresh();
  const query = useFixture(route.params);

  function openLeague() {
    if (leagueId === WORLD_LEAGUE_ID) navigation.navigate('WorldRanking', undefined, { pop: true });
    else navigation.navigate('LeagueDetail', { leagueId }, { pop: true });
  }

  return (
    <Screen
      title={t('fixture.title')}
      subtitle={(query.data && formatRound(query.data)) ?? undefined}
      onRefresh={refresh}
    >
      <SubjectContent kind="fixture" query={query}>
        {(fixture) => (
          <>
            <FixtureHero fixture={fixture} />
            {fixture.isDisputed && (
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                title={t('status.disputed')}
                message={t('fixture.disputedMessage')}
              />
            )}
            {isReported(fixture) && <ReportedResultPanel fixture={fixture} />}
            <FixtureFacts fixture={fixture} onOpenLeague={openLeague} />
            <FixtureActions fixture={fixture} />
          </>
        )}
      </SubjectContent>
    </Screen>
  );
}

function FixtureFacts({ fixture, onOpenLeague }: { fixture: Fixture; onOpenLeague(): void }) {
  const { t } = useTranslation('leagues');
  const { formatDueDate, formatDueTime, formatLeagueName } = useLeagueText();
  const { result } = fixture;
  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={joinDetails(formatDueDate(fixture.dueDate), formatDueTime(fixture))}
        subtitle={fixture.venue}
      />
      <ListRow
        icon="trophy-outline"
        title={formatLeagueName(fixture)}
        subtitle={t(`format.${fixture.format}`)}
        onPress={onOpenLeague}
      />
      {result && (
        <ListRow
          icon="document-text-outline"
          title={t(result.reporterSide ? `source.${result.source}` : 'source.organiser')}
        />
      )}
    </ListGroup>
  );
}
