import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countResults, type League } from '../../../models/leagues';
import { radius, useColors } from '../../config/theme';
import { useAccount } from '../../hooks/account/useAccount';
import { useStandings } from '../../hooks/leagues/leagueQueries';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { Icon, Text, Touchable } from '../common';

interface LeagueRowProps {
  league: League;
}

/** One of the user's leagues, with their place in its table once they have played. */
export function LeagueRow({ league }: LeagueRowProps) {
  const { t } = useTranslation('leagues');
  const colors = useColors();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { formatLeagueDetails } = useLeagueText();
  const ownRow = useStandings(league.id).data?.find(
    (row) => row.userId === userId && countResults(row.record) > 0,
  );
  const details = joinDetails(
    formatLeagueDetails({ ...league, memberCount: league.memberIds.length }),
    league.ownerId === userId && t('members.organiser'),
  );

  return (
    <Touchable
      aria-label={joinDetails(
        league.name,
        details,
        ownRow && t('standings.rank', { rank: ownRow.rank }),
      )}
      onPress={() => navigation.navigate('LeagueDetail', { leagueId: league.id })}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.badge, { backgroundColor: ownRow ? colors.accent : colors.raised }]}>
        {ownRow ? (
          <Text variant="number" color="onAccent" maxFontSizeMultiplier={1}>
            #{ownRow.rank}
          </Text>
        ) : (
          <Icon
            name={league.kind === 'local' ? 'location-outline' : 'people-outline'}
            color="textMuted"
          />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="section" numberOfLines={2}>
          {league.name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {details}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radius.medium,
  },
  badge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.medium,
  },
  texts: { flex: 1 },
});
