import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { radius, useColors, type ColorName } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { useMatchStore } from '../../hooks/matches/useMatchStore';
import { Text } from '../common';

const AGE_REFRESH_INTERVAL_MS = 15_000;

interface StatusLineProps {
  dotColor: ColorName;
  text: string;
}

function StatusLine({ dotColor, text }: StatusLineProps) {
  const colors = useColors();
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

interface ScoreAgeProps {
  updatedAt: number;
}

function ScoreAge({ updatedAt }: ScoreAgeProps) {
  const { t } = useTranslation('matches');
  const { formatAge } = useFormatters();
  const { getServerTime } = useMatchActions();
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), AGE_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getServerTime]);
  return (
    <StatusLine
      dotColor="accentText"
      text={t('status.scoreAge', { age: formatAge(updatedAt, now) })}
    />
  );
}

interface SyncStatusLineProps {
  match: MatchView;
}

export function SyncStatusLine({ match }: SyncStatusLineProps) {
  const { t } = useTranslation('matches');
  const isOffline = useMatchStore((state) => state.isOffline);
  const hasStorageFailed = useMatchStore((state) => state.storageFailure === 'write');
  const { sync, participantIds } = match;

  if (hasStorageFailed && match.isController)
    return <StatusLine dotColor="danger" text={t('status.notSaved')} />;
  if (sync.status === 'deviceOnly')
    return <StatusLine dotColor="textMuted" text={t('status.deviceOnly')} />;
  if (sync.status === 'refused' || sync.status === 'conflict')
    return <StatusLine dotColor="accentText" text={t('refused.title')} />;
  // Online, a point is uploaded too quickly for its pending state to be worth a flicker.
  if (isOffline && sync.status === 'pending') {
    const text =
      sync.rallyCount > 0
        ? t('status.pointsToUpload', { count: sync.rallyCount })
        : t('status.changesToUpload');
    return <StatusLine dotColor="accentText" text={text} />;
  }
  if (isOffline && !match.isController) return <ScoreAge updatedAt={match.updatedAt} />;
  if (isOffline || match.status !== 'live')
    return <StatusLine dotColor="textMuted" text={t('status.upToDate')} />;
  const text =
    participantIds.length > 0
      ? t('status.liveWithParticipants', { count: participantIds.length })
      : t('status.live');
  return <StatusLine dotColor="success" text={text} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  text: { flexShrink: 1 },
});
