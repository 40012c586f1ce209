import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, ListGroup, ListRow, Screen } from '../../components/common';
import { LinkFixtureRow } from '../../components/leagues/LinkFixtureRow';
import { MatchDetailRows } from '../../components/logbook/MatchDetailRows';
import { MatchPhotos } from '../../components/logbook/MatchPhotos';
import { MatchScoreCard } from '../../components/logbook/MatchScoreCard';
import { NoteRow } from '../../components/logbook/NoteRow';
import { PhotoSection } from '../../components/logbook/PhotoSection';
import { MatchPlaceholder } from '../../components/matches/MatchPlaceholder';
import { SyncBanner } from '../../components/matches/SyncBanner';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useDeleteMatch } from '../../hooks/logbook/useDeleteMatch';
import { useMatch } from '../../hooks/matches/useMatch';
import { useReceivedMatches } from '../../hooks/matches/useReceivedMatches';
import { useLeaveMatch } from '../../hooks/sharing/useLeaveMatch';
import type { ScreenProps } from '../../navigation/params';

export function MatchDetailScreen({ navigation, route }: ScreenProps<'MatchDetail'>) {
  const { t } = useTranslation('logbook');
  const { formatDate, formatTime } = useFormatters();
  const { matchId } = route.params;
  const { match, status, retry } = useMatch(matchId);
  const isReceived = useReceivedMatches().some(({ id }) => id === matchId);
  const isFocused = useIsFocused();
  const deleteMatch = useDeleteMatch();
  const leaveMatch = useLeaveMatch();

  if (!match) {
    // A deleted match's screen is still visible while it slides away.
    return (
      <Screen title={t('detail.title')}>
        {isFocused && <MatchPlaceholder status={status} onRetry={retry} />}
      </Screen>
    );
  }

  // The screens below this one may show the same match.
  async function closeAfterRemoval(removal: Promise<boolean>) {
    if (await removal) navigation.popToTop();
  }

  const isOwner = match.role === 'owner';
  const date = formatDate(match.startedAt, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const subtitle = [date, isOwner ? formatTime(match.startedAt) : match.venueText]
    .filter(Boolean)
    .join(' · ');
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;

  return (
    <Screen title={isOwner ? match.opponent : t('detail.title')} subtitle={subtitle}>
      <SyncBanner match={match} />
      <View style={styles.result}>
        <MatchScoreCard match={match} />
        <View style={styles.buttons}>
          <Button
            {...buttonProps}
            label={t('detail.summary')}
            icon="stats-chart-outline"
            onPress={() => navigation.navigate('MatchSummary', { matchId }, { pop: true })}
          />
          <Button
            {...buttonProps}
            label={t('detail.share')}
            icon="share-outline"
            onPress={() => navigation.navigate('ShareCard', { matchId, format: 'square' })}
          />
        </View>
      </View>
      {isOwner ? (
        <>
          <PhotoSection matchId={matchId} />
          <ListGroup title={t('notes.title')} footnote={t('notes.private')}>
            <NoteRow match={match} field="goals" />
            <NoteRow match={match} field="notes" />
          </ListGroup>
          <MatchDetailRows match={match} />
          <LinkFixtureRow matchId={matchId} />
          <ListGroup>
            {match.isUploaded && match.visibility !== 'private' && (
              <ListRow
                icon="chatbubble-outline"
                title={t('detail.post')}
                onPress={() => navigation.navigate('MatchPost', { matchId })}
              />
            )}
            <ListRow
              icon="qr-code-outline"
              title={t('detail.send')}
              onPress={() => navigation.navigate('SendMatch', { matchId })}
            />
            <ListRow
              icon="trash-outline"
              title={t('delete.action')}
              isDestructive
              onPress={() => closeAfterRemoval(deleteMatch(match))}
            />
          </ListGroup>
        </>
      ) : (
        <MatchPhotos matchId={matchId} />
      )}
      {isReceived && (
        <>
          <Banner icon="people-outline" title={t('received.notice')} />
          <ListGroup>
            <ListRow
              icon="remove-circle-outline"
              title={t('received.removeMatch')}
              isDestructive
              onPress={() => closeAfterRemoval(leaveMatch(matchId))}
            />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { gap: 8 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
