import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { League } from '../../../models/leagues';
import { IconButton, Screen, SegmentedControl, Text } from '../../components/common';
import { FixtureList } from '../../components/leagues/FixtureList';
import { LeagueMenu } from '../../components/leagues/LeagueMenu';
import { LeagueNotices } from '../../components/leagues/LeagueNotices';
import { MemberList } from '../../components/leagues/MemberList';
import { StandingsTable } from '../../components/leagues/StandingsTable';
import { SubjectContent } from '../../components/leagues/SubjectContent';
import { useCurrentRound, useLeague } from '../../hooks/leagues/leagueQueries';
import { useLeagueRefresh } from '../../hooks/leagues/useLeagueRefresh';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import type { ScreenProps } from '../../navigation/params';

const SECTIONS = ['standings', 'fixtures', 'members'] as const;

export function LeagueDetailScreen({ navigation, route }: ScreenProps<'LeagueDetail'>) {
  const { t } = useTranslation('leagues');
  const { leagueId } = route.params;
  const refresh = useLeagueRefresh();
  const query = useLeague(leagueId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('standings');

  const actions = query.data && (
    <>
      <IconButton
        icon="person-add-outline"
        label={t('invite.title')}
        onPress={() => navigation.navigate('InviteToLeague', { leagueId })}
      />
      <LeagueMenu league={query.data} />
    </>
  );

  return (
    <Screen actions={actions} onRefresh={refresh}>
      <SubjectContent kind="league" query={query}>
        {(league) => (
          <>
            <LeagueTitle league={league} />
            <LeagueNotices league={league} />
            <SegmentedControl
              label={league.name}
              options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            {section === 'standings' && <StandingsTable league={league} />}
            {section === 'fixtures' && <FixtureList league={league} />}
            {section === 'members' && <MemberList league={league} />}
          </>
        )}
      </SubjectContent>
    </Screen>
  );
}

function LeagueTitle({ league }: { league: League }) {
  const { t } = useTranslation('leagues');
  const { formatLeagueDetails } = useLeagueText();
  const { data: round } = useCurrentRound(league.id);
  const { roundCount } = league;
  const hasProgress = roundCount > 0 && round !== undefined;
  const progress =
    hasProgress && (round === null ? t('finalTable') : t('roundProgress', { round, roundCount }));

  return (
    <View>
      <Text variant="title" role="heading">
        {league.name}
      </Text>
      <Text variant="secondary" color="textMuted">
        {joinDetails(
          formatLeagueDetails({ ...league, memberCount: league.memberIds.length }),
          progress,
        )}
      </Text>
    </View>
  );
}
