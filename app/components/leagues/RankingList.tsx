import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeRanksByRating, type Member } from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useOwnRank, useRankingPages } from '../../hooks/leagues/leagueQueries';
import { useLeagueRefresh } from '../../hooks/leagues/useLeagueRefresh';
import { ActionSheet, EmptyState } from '../common';
import { PagedList } from '../common/PagedList';
import { TableHeader, TableRow, type TableColumn } from './TableRow';
import { WorldRankingHeader } from './WorldRankingHeader';

export function RankingList() {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const refresh = useLeagueRefresh();
  const pages = useRankingPages();
  const ranks = computeRanksByRating(pages.data ?? []);
  const isRanked = Boolean(useOwnRank().data);
  // The member stays selected while the menu closes, because its action runs afterwards.
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const columns: TableColumn[] = [
    {
      title: `${t('standings.winsShort')}–${t('standings.lossesShort')}`,
      label: t('world.record'),
      width: 56,
      formatValue: ({ record }) => `${record.winCount}–${record.lossCount}`,
    },
    {
      title: t('world.rating'),
      label: t('world.rating'),
      width: 64,
      formatValue: ({ rating }) => `${rating}`,
    },
  ];

  function selectMember(member: Member) {
    if (!isRanked || member.userId === userId)
      return navigation.navigate('Profile', { userId: member.userId });
    setSelectedMember(member);
    setIsMenuOpen(true);
  }

  function renderMember(member: Member) {
    const rank = ranks.get(member.rating) ?? 0;
    return (
      <TableRow
        member={{ ...member, rank }}
        columns={columns}
        isOwn={member.userId === userId}
        onPress={() => selectMember(member)}
      />
    );
  }

  return (
    <>
      <PagedList
        query={pages}
        getKey={(member) => member.userId}
        renderItem={renderMember}
        header={
          <View>
            <WorldRankingHeader />
            {ranks.size > 0 && <TableHeader columns={columns} />}
          </View>
        }
        emptyState={<EmptyState icon="earth" title={t('world.empty')} />}
        onRefresh={refresh}
      />
      {selectedMember && (
        <OpponentMenu
          opponent={selectedMember}
          isVisible={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

interface OpponentMenuProps {
  opponent: Member;
  isVisible: boolean;
  onClose(): void;
}

function OpponentMenu({ opponent: { userId, teamName }, ...sheetProps }: OpponentMenuProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  return (
    <ActionSheet
      {...sheetProps}
      title={teamName ?? ''}
      actions={[
        {
          icon: 'flash-outline',
          label: t('challenge.action'),
          onPress: () => navigation.navigate('Challenge', { userId }),
        },
        {
          icon: 'person-outline',
          label: t('members.viewProfile'),
          onPress: () => navigation.navigate('Profile', { userId }),
        },
      ]}
    />
  );
}
