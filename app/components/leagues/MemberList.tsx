import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeLeagueMemberCallable, type League } from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useConfirm } from '../../hooks/common/useConfirm';
import { usePublicProfile } from '../../hooks/community/usePublicProfile';
import { useHandOver } from '../../hooks/leagues/useHandOver';
import { useLeagueAction } from '../../hooks/leagues/useLeagueMutation';
import { joinDetails } from '../../hooks/leagues/useLeagueText';
import { useTeams, type Team } from '../../hooks/leagues/useTeams';
import { ActionSheet, Avatar, Button, ListGroup, ListRow, QueryContent } from '../common';

interface MemberListProps {
  league: League;
}

export function MemberList({ league }: MemberListProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const teams = useTeams(league.id);
  return (
    <QueryContent query={teams}>
      {(members) => (
        <>
          <ListGroup background={null}>
            {members.map((team) => (
              <MemberRow key={team.userId} league={league} team={team} />
            ))}
          </ListGroup>
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t('invite.title')}
            onPress={() => navigation.navigate('InviteToLeague', { leagueId: league.id })}
          />
        </>
      )}
    </QueryContent>
  );
}

function MemberRow({ league, team }: MemberListProps & { team: Team }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { userId } = useAccount();
  const { data: player } = usePublicProfile(team.userId);
  const handOver = useHandOver(league.id);
  const remove = useLeagueAction(removeLeagueMemberCallable);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOwn = team.userId === userId;
  const canManage = league.ownerId === userId && !isOwn;
  const openProfile = () => navigation.navigate('Profile', { userId: team.userId });

  async function removeMember() {
    const isConfirmed = await confirm({
      title: t('members.removeTitle', { team: team.teamName }),
      message: t('members.removeMessage'),
      confirmLabel: t('members.remove'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate({ leagueId: league.id, memberId: team.userId });
  }

  return (
    <>
      <ListRow
        leading={
          <Avatar
            name={team.teamName}
            background={isOwn ? 'accent' : 'border'}
            color={isOwn ? 'onAccent' : 'text'}
          />
        }
        title={team.teamName}
        subtitle={joinDetails(
          player && `@${player.username}`,
          team.userId === league.ownerId && t('members.organiser'),
          isOwn && t('members.you'),
        )}
        disabled={remove.isPending}
        onPress={canManage ? () => setIsMenuOpen(true) : openProfile}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={team.teamName}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { icon: 'person-outline', label: t('members.viewProfile'), onPress: openProfile },
          { icon: 'key-outline', label: t('handOver.action'), onPress: () => handOver(team) },
          {
            icon: 'person-remove-outline',
            label: t('members.remove'),
            isDestructive: true,
            onPress: removeMember,
          },
        ]}
      />
    </>
  );
}
