import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAreMatchesLoaded } from '../../hooks/matches/useAreMatchesLoaded';
import { useHasOwnMatches, useLatestEndedMatches } from '../../hooks/matches/useHomeMatches';
import { EmptyState, ListGroup, SectionHeader, Skeleton } from '../common';
import { MatchRow } from './MatchRow';

export function LatestMatches() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const areMatchesLoaded = useAreMatchesLoaded();
  const hasMatches = useHasOwnMatches();
  const matches = useLatestEndedMatches();

  if (!hasMatches) {
    return areMatchesLoaded ? (
      <EmptyState title={t('empty.title')} message={t('empty.message')} />
    ) : (
      <Skeleton />
    );
  }
  if (matches.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('latest')}
        action={{
          label: t('seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Logbook' }),
        }}
      />
      <ListGroup background={null}>
        {matches.map((match) => (
          <MatchRow
            key={match.id}
            match={match}
            onPress={() => navigation.navigate('MatchSummary', { matchId: match.id })}
          />
        ))}
      </ListGroup>
    </View>
  );
}
