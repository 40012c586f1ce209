import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { League, RankedMember } from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useStandings } from '../../hooks/leagues/leagueQueries';
import { Card, ListGroup, QueryContent, Text } from '../common';
import { TableHeader, TableRow, type TableColumn } from './TableRow';
import { TeamRecordSheet } from './TeamRecordSheet';

interface StandingsTableProps {
  league: League;
}

export function StandingsTable({ league }: StandingsTableProps) {
  const { t } = useTranslation('leagues');
  const { userId } = useAccount();
  const standings = useStandings(league.id);
  const [selectedMember, setSelectedMember] = useState<RankedMember | null>(null);

  const columns: TableColumn[] = [
    {
      title: t('standings.winsShort'),
      label: t('standings.wins'),
      width: 28,
      formatValue: ({ record }) => `${record.winCount}`,
    },
    {
      title: t('standings.lossesShort'),
      label: t('standings.losses'),
      width: 28,
      formatValue: ({ record }) => `${record.lossCount}`,
    },
    {
      title: t('standings.sets'),
      label: t('standings.sets'),
      width: 56,
      formatValue: ({ record }) => `${record.setsWon}:${record.setsLost}`,
    },
    {
      title: t('standings.pointsShort'),
      label: t('standings.points'),
      width: 36,
      formatValue: ({ record }) => `${record.points}`,
    },
  ];

  return (
    <QueryContent query={standings}>
      {(members) => (
        <>
          <View>
            <TableHeader columns={columns} />
            <ListGroup background={null}>
              {members.map((member) => (
                <TableRow
                  key={member.userId}
                  member={member}
                  columns={columns}
                  isOwn={member.userId === userId}
                  onPress={() => setSelectedMember(member)}
                />
              ))}
            </ListGroup>
          </View>
          <Card style={styles.rules}>
            <Text variant="bodyStrong" role="heading">
              {t('standings.rulesTitle')}
            </Text>
            <Text variant="secondary" color="textMuted">
              {t(`pointsRule.${league.pointsSystem}`, {
                win: league.pointsWin,
                loss: league.pointsLoss,
              })}{' '}
              {t('standings.order')}
            </Text>
          </Card>
          {selectedMember && (
            <TeamRecordSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
          )}
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ rules: { gap: 4 } });
