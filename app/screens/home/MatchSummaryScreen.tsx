import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, Button, IconButton, Screen, SetScoreChips } from '../../components/common';
import { LeadChart } from '../../components/home/LeadChart';
import { ResultHero } from '../../components/home/ResultHero';
import { SummaryActions } from '../../components/home/SummaryActions';
import { TeamComparison } from '../../components/home/TeamComparison';
import { LinkFixtureRow } from '../../components/leagues/LinkFixtureRow';
import { MatchNotesAndPhotos } from '../../components/logbook/MatchNotesAndPhotos';
import { MatchPlaceholder } from '../../components/matches/MatchPlaceholder';
import { SyncBanner } from '../../components/matches/SyncBanner';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useMatch } from '../../hooks/matches/useMatch';
import type { ScreenProps } from '../../navigation/params';

/** A longer match was paused overnight, so its duration says nothing about the play. */
const MAX_SHOWN_DURATION_MS = 6 * 60 * 60 * 1000;

export function MatchSummaryScreen({ navigation, route }: ScreenProps<'MatchSummary'>) {
  const { t } = useTranslation(['home', 'common']);
  const { formatDay, formatDuration } = useFormatters();
  const { matchId } = route.params;
  const { match, status, retry } = useMatch(matchId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!match) {
    return (
      <Screen title={t('summary.title')}>
        <MatchPlaceholder status={status} onRetry={retry} />
      </Screen>
    );
  }

  const isOwner = match.role === 'owner';
  const durationMs = (match.endedAt ?? Infinity) - match.startedAt;
  const subtitle = [
    formatDay(match.startedAt),
    durationMs <= MAX_SHOWN_DURATION_MS && formatDuration(durationMs),
    match.venueText,
  ];
  const openShareCard = (format: 'square' | 'story') =>
    navigation.navigate('ShareCard', { matchId, format });

  return (
    <Screen
      title={t('summary.title')}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      actions={
        isOwner && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common:more')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      contentStyle={styles.content}
      footer={
        <View style={styles.footer}>
          <Button
            label={t('summary.shareCard')}
            icon="share-outline"
            onPress={() => openShareCard('square')}
            style={styles.mainAction}
          />
          <Button
            label={t('summary.story')}
            variant="secondary"
            onPress={() => openShareCard('story')}
            style={styles.otherAction}
          />
        </View>
      }
    >
      <SyncBanner match={match} />
      <ResultHero match={match} />
      <SetScoreChips sets={match.sets} />
      <LeadChart match={match} />
      <TeamComparison match={match} />
      {isOwner && <MatchNotesAndPhotos matchId={matchId} />}
      <LinkFixtureRow matchId={matchId} />
      <SummaryActions match={match} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={match.opponent}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('summary.details'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('MatchDetail', { matchId }, { pop: true }),
          },
          {
            label: t('summary.send'),
            icon: 'qr-code-outline',
            onPress: () => navigation.navigate('SendMatch', { matchId }),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  footer: { flexDirection: 'row', gap: 8 },
  mainAction: { flex: 1 },
  otherAction: { minWidth: 96 },
});
