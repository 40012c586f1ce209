import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { useAreMatchesLoaded } from '../../hooks/matches/useAreMatchesLoaded';
import { EmptyState, ListGroup, SectionHeader, Skeleton } from '../common';
import { MatchRow } from './MatchRow';

interface LatestMatchesProps {
  matches: readonly MatchView[];
}

export function LatestMatches({ matches }: LatestMatchesProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const areMatchesLoaded = useAreMatchesLoaded();

  if (matches.length === 0) {
    return areMatchesLoaded ? (
      <EmptyState title={t('empty.title')} message={t('empty.message')} />
    ) : (
      <Skeleton />
    );
  }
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
