import { StyleSheet, View } from 'react-native';
import type { Coordinates, Court } from '../../../models/courts/court';
import { radius, useColors } from '../../config/theme';
import { useCourtSummary } from '../../hooks/courts/useCourtSummary';
import { Icon, ListRow } from '../common';
import { SaveCourtButton } from './SaveCourtButton';
import { SURFACE_ICONS } from './surfaceIcons';

interface CourtRowProps {
  court: Court;
  distanceOrigin: Coordinates | null;
  onPress(): void;
}

export function CourtRow({ court, distanceOrigin, onPress }: CourtRowProps) {
  const colors = useColors();
  const summary = useCourtSummary(court, distanceOrigin);
  const badge = (
    <View style={[styles.badge, { backgroundColor: colors.accentSurface }]}>
      <Icon name={SURFACE_ICONS[court.surface]} size={20} color="accentText" />
    </View>
  );
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          title={court.name}
          subtitle={summary}
          leading={badge}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <SaveCourtButton court={court} background={null} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  content: { flex: 1 },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.medium,
  },
});
