import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INITIAL_RATING } from '../../../models/leagues';
import { useOwnRank } from '../../hooks/leagues/leagueQueries';
import { joinDetails } from '../../hooks/leagues/useLeagueText';
import { Icon, Text, Touchable } from '../common';
import { HeroCard } from './HeroCard';
import { RankSummary } from './RankSummary';

export function WorldRankingCard() {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { data: member } = useOwnRank();

  return (
    <Touchable
      aria-label={joinDetails(
        t('world.title'),
        member && t('standings.rank', { rank: member.rank }),
      )}
      onPress={() => navigation.navigate('WorldRanking')}
    >
      <HeroCard>
        <View style={styles.header}>
          <Icon name="earth" color="accentText" />
          <Text variant="heading" style={styles.title}>
            {t('world.title')}
          </Text>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
        {member !== null ? (
          <RankSummary member={member} />
        ) : (
          <Text color="textMuted">{t('world.pitch', { rating: INITIAL_RATING })}</Text>
        )}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
