import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isMatchOver } from '../../../models/sharing/participants';
import { useJoinedMatches } from '../../hooks/matches/useJoinedMatches';
import { SectionHeader } from '../common';
import { JoinedMatchCard } from './JoinedMatchCard';

const INITIAL_CARD_COUNT = 2;

/** Home's section of other users' matches, those in progress first. */
export function JoinedMatches() {
  const { t } = useTranslation('sharing');
  const joinedMatches = useJoinedMatches();
  const [isExpanded, setIsExpanded] = useState(false);
  if (joinedMatches.length === 0) return null;

  const matches = [
    ...joinedMatches.filter((match) => !isMatchOver(match)),
    ...joinedMatches.filter(isMatchOver),
  ];
  const visibleMatches = isExpanded ? matches : matches.slice(0, INITIAL_CARD_COUNT);
  const showAllAction = {
    label: t('participants.showAll', { total: matches.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('joined.title')}
        action={visibleMatches.length < matches.length ? showAllAction : undefined}
      />
      {visibleMatches.map((match) => (
        <JoinedMatchCard key={match.id} match={match} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 } });
