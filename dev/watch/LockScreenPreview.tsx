import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ball, Text } from '../../app/components/common';
import { ColorsContext, darkColors, radius } from '../../app/config/theme';
import type { LiveScore } from '../../app/services/native/types';
import type { Team } from '../../models/scoring';

interface LockScreenPreviewProps {
  score: LiveScore;
}

function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Approximates the Live Activity's banner and Android's notification from the same content. */
export function LockScreenPreview({ score }: LockScreenPreviewProps) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);
  const { sides, countdown, notification } = score;
  const statusText = now >= score.staleAt ? score.staleLabel : score.phase;

  return (
    <ColorsContext value={darkColors}>
      <View style={styles.card}>
        <TeamPanel score={score} team="A" />
        <View style={styles.center}>
          <Text variant="bodyStrong">{score.title}</Text>
          {statusText ? (
            <Text variant="secondaryStrong" color="accentText" align="center">
              {statusText}
            </Text>
          ) : null}
          <Text variant="number" size={28} color={countdown ? 'text' : 'textMuted'}>
            {countdown
              ? formatCountdown(countdown.endsAt - now)
              : `${sides.A.setsWon}–${sides.B.setsWon}`}
          </Text>
        </View>
        <TeamPanel score={score} team="B" />
      </View>
      <View style={styles.card}>
        <Ball size={32} />
        <View style={styles.notificationText}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {notification.title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {notification.body}
          </Text>
        </View>
      </View>
    </ColorsContext>
  );
}

function TeamPanel({ score, team }: LockScreenPreviewProps & { team: Team }) {
  const { name, points, setsWon, isServing } = score.sides[team];
  const color = `onTeam${team}` as const;
  return (
    <View style={[styles.panel, { backgroundColor: darkColors[`team${team}`] }]}>
      <Text variant="secondaryStrong" color={color} numberOfLines={1}>
        {name}
      </Text>
      <View style={styles.pips}>
        {Array.from({ length: score.setsToWin }, (_, index) => (
          <View
            key={index}
            style={[
              styles.pip,
              { backgroundColor: darkColors[color], opacity: index < setsWon ? 1 : 0.25 },
            ]}
          />
        ))}
      </View>
      <Text variant="number" size={52} color={color}>
        {points}
      </Text>
      {isServing ? <Ball size={14} color={color} seamColor={`team${team}`} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 10,
    borderRadius: 24,
    backgroundColor: darkColors.hero,
  },
  center: { width: 92, alignItems: 'center', gap: 4 },
  panel: { flex: 1, height: 124, alignItems: 'center', gap: 2, padding: 8, borderRadius: 16 },
  pips: { flexDirection: 'row', gap: 3 },
  pip: { width: 12, height: 4, borderRadius: radius.pill },
  notificationText: { flex: 1 },
});
