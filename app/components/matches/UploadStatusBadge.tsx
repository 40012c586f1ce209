import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { useMatchStore } from '../../hooks/matches/useMatchStore';
import { Icon, Text } from '../common';

interface UploadStatusBadgeProps {
  match: MatchView;
}

/** Marks a list row whose match the server does not have in full, unless it is uploading now. */
export function UploadStatusBadge({ match: { sync } }: UploadStatusBadgeProps) {
  const { t } = useTranslation('matches');
  const isWaiting = useMatchStore((state) => state.isOffline && sync.status === 'pending');
  if (!isWaiting && sync.status !== 'refused' && sync.status !== 'conflict') return null;
  return (
    <View style={styles.badge}>
      <Icon name="cloud-offline-outline" size={14} color="accentText" />
      <Text variant="caption" color="accentText">
        {t('refused.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
