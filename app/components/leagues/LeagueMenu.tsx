import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { League } from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useIsRoundRobinStarted } from '../../hooks/leagues/leagueQueries';
import { useHandOver } from '../../hooks/leagues/useHandOver';
import { useLeagueActions } from '../../hooks/leagues/useLeagueActions';
import { useTeams } from '../../hooks/leagues/useTeams';
import { ActionSheet, IconButton } from '../common';
import { RenameTeamSheet } from './RenameTeamSheet';

interface LeagueMenuProps {
  league: League;
}

/** The header button with what the organiser or a member can do to the league. */
export function LeagueMenu({ league }: LeagueMenuProps) {
  const { t } = useTranslation(['leagues', 'common']);
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { data: teams = [] } = useTeams(league.id);
  const { startSeason, deleteLeague, leaveLeague, isPending } = useLeagueActions(league);
  const { data: isRoundRobinStarted } = useIsRoundRobinStarted(league.id);
  const handOver = useHandOver(league.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'handOver' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const params = { leagueId: league.id };
  const isOrganiser = league.ownerId === userId;
  const organisesOthers = isOrganiser && league.memberIds.length > 1;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:more')}
        disabled={isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={league.name}
        onClose={closeSheet}
        actions={[
          organisesOthers &&
            !isRoundRobinStarted && {
              icon: 'repeat-outline',
              label: t('roundRobin.title'),
              onPress: () => navigation.navigate('RoundRobin', params),
            },
          organisesOthers && {
            icon: 'calendar-outline',
            label: t('fixtures.add'),
            onPress: () => navigation.navigate('AddFixture', params),
          },
          {
            icon: 'create-outline',
            label: t('teamName.rename'),
            onPress: () => setOpenSheet('rename'),
          },
          isOrganiser && {
            icon: 'flag-outline',
            label: t('newSeason.action'),
            onPress: startSeason,
          },
          organisesOthers && {
            icon: 'key-outline',
            label: t('handOver.title'),
            onPress: () => setOpenSheet('handOver'),
          },
          isOrganiser
            ? {
                icon: 'trash-outline',
                label: t('deleteLeague.action'),
                isDestructive: true,
                onPress: deleteLeague,
              }
            : {
                icon: 'exit-outline',
                label: t('leave.action'),
                isDestructive: true,
                onPress: leaveLeague,
              },
        ]}
      />
      <ActionSheet
        isVisible={openSheet === 'handOver'}
        title={t('handOver.title')}
        onClose={closeSheet}
        actions={teams.map(
          (team) =>
            team.userId !== userId && {
              icon: 'person-outline',
              label: team.teamName,
              onPress: () => handOver(team),
            },
        )}
      />
      <RenameTeamSheet
        isVisible={openSheet === 'rename'}
        leagueId={league.id}
        initialName={teams.find((team) => team.userId === userId)?.teamName}
        onClose={closeSheet}
      />
    </>
  );
}
