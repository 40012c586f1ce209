import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates, Court } from '../../../models/courts/court';
import { sizes } from '../../config/theme';
import { useCourtActions } from '../../hooks/courts/useCourtActions';
import { useCourtSummary } from '../../hooks/courts/useCourtSummary';
import { Button, IconButton, Text } from '../common';
import { ReportSheet } from '../community/ReportSheet';
import { SaveCourtButton } from './SaveCourtButton';

interface CourtDetailsProps {
  court: Court;
  distanceOrigin: Coordinates | null;
  onClose(): void;
}

export function CourtDetails({ court, distanceOrigin, onClose }: CourtDetailsProps) {
  const { t } = useTranslation('courts');
  const summary = useCourtSummary(court, distanceOrigin);
  const { isOwnCourt, isDeleting, openDirections, openNewMatch, confirmDeletion } = useCourtActions(
    court,
    onClose,
  );
  const [isReporting, setIsReporting] = useState(false);

  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {court.name}
          </Text>
          <Text color="textMuted">{summary}</Text>
        </View>
        <SaveCourtButton court={court} background="surface" />
        <IconButton icon="close" label={t('backToList')} onPress={onClose} />
      </View>
      <View style={styles.row}>
        <Button
          label={t('directions')}
          icon="navigate"
          onPress={openDirections}
          style={styles.action}
        />
        <Button
          label={t('playHere')}
          icon="add"
          variant="secondary"
          onPress={openNewMatch}
          style={styles.action}
        />
      </View>
      {isOwnCourt ? (
        <Button
          variant="text"
          isCompact
          icon="trash-outline"
          label={t('delete.action')}
          isLoading={isDeleting}
          onPress={confirmDeletion}
          style={styles.minorAction}
        />
      ) : (
        <Button
          variant="text"
          isCompact
          icon="flag-outline"
          label={t('report')}
          onPress={() => setIsReporting(true)}
          style={styles.minorAction}
        />
      )}
      <ReportSheet
        subject={isReporting ? { kind: 'court', courtId: court.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 12, paddingHorizontal: sizes.pageMargin, paddingVertical: 4 },
  row: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
  minorAction: { marginTop: -8 },
});
