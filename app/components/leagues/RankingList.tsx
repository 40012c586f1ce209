import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RankedMember } from '../../../models/leagues';
import { sizes } from '../../config/theme';
import { useAccount } from '../../hooks/account/useAccount';
import { useOwnRank, useRankingPages } from '../../hooks/leagues/leagueQueries';
import { useLeagueRefresh } from '../../hooks/leagues/useLeagueRefresh';
import {
  ActionSheet,
  EmptyState,
  ErrorBanner,
  PullToRefresh,
  QueryContent,
  Skeleton,
} from '../common';
import { TableHeader, TableRow, type TableColumn } from './TableRow';
import { WorldRankingHeader } from './WorldRankingHeader';

export function RankingList() {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const refresh = useLeagueRefresh();
  const pages = useRankingPages();
  const isRanked = Boolean(useOwnRank().data);
  // The member stays selected while the menu closes, because its action runs afterwards.
  const [selectedMember, setSelectedMember] = useState<RankedMember | null>(null);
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

  function selectMember(member: RankedMember) {
    if (!isRanked || member.userId === userId)
      return navigation.navigate('Profile', { userId: member.userId });
    setSelectedMember(member);
    setIsMenuOpen(true);
  }

  function loadNextPage() {
    if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage();
  }

  return (
    <QueryContent
      query={pages}
      skeleton={
        <View style={styles.content}>
          <Skeleton rowCount={8} />
        </View>
      }
    >
      {(members) => (
        <>
          <FlashList
            data={members}
            keyExtractor={(member) => member.userId}
            renderItem={({ item }) => (
              <TableRow
                member={item}
                columns={columns}
                isOwn={item.userId === userId}
                onPress={() => selectMember(item)}
              />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <>
                <WorldRankingHeader />
                {members.length > 0 && <TableHeader columns={columns} />}
              </>
            }
            ListEmptyComponent={<EmptyState icon="earth" title={t('world.empty')} />}
            ListFooterComponent={
              pages.isFetchNextPageError ? (
                <ErrorBanner error={pages.error} onRetry={loadNextPage} />
              ) : pages.hasNextPage ? (
                <Skeleton rowCount={2} />
              ) : null
            }
            onEndReached={loadNextPage}
            refreshControl={<PullToRefresh onRefresh={refresh} />}
            contentContainerStyle={styles.content}
          />
          {selectedMember && (
            <OpponentMenu
              opponent={selectedMember}
              isVisible={isMenuOpen}
              onClose={() => setIsMenuOpen(false)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

interface OpponentMenuProps {
  opponent: RankedMember;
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.pageMargin, paddingBottom: 24 },
});
