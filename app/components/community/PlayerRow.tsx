import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayerName } from '../../hooks/community/usePlayerName';
import { usePublicProfile } from '../../hooks/community/usePublicProfile';
import { ListRow } from '../common';
import { PlayerAvatar } from './PlayerAvatar';

interface PlayerRowProps {
  userId: string;
  /** Replaces the @username. */
  subtitle?: string;
  /** Lies beside the pressable part, so it may be a control. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function PlayerRow({ userId, subtitle, trailing, onPress }: PlayerRowProps) {
  const { data: player } = usePublicProfile(userId);
  const name = usePlayerName(userId);
  return (
    <View style={styles.row}>
      <View style={styles.player}>
        <ListRow
          title={name}
          subtitle={subtitle ?? (player ? `@${player.username}` : undefined)}
          leading={<PlayerAvatar userId={userId} name={player?.displayName ?? null} />}
          trailing={trailing ? null : undefined}
          onPress={onPress}
        />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 12 },
  player: { flex: 1 },
});
