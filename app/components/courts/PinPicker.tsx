import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates, CourtSurface } from '../../../models/courts/court';
import { radius, useColors } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { Banner, Text } from '../common';
import { CourtPin } from './CourtPin';

const PICKER_RADIUS_KM = 0.4;
const STEM_HEIGHT = 14;

interface PinPickerProps {
  initialCenter: Coordinates;
  surface: CourtSurface;
  onMove(center: Coordinates): void;
}

/** A map that moves under a pin fixed at its centre. */
export function PinPicker({ initialCenter, surface, onMove }: PinPickerProps) {
  const { t } = useTranslation('courts');
  const colors = useColors();
  const { MapView } = useServices().maps;
  const [camera] = useState({ center: initialCenter, radiusKm: PICKER_RADIUS_KM });
  if (!MapView) return <Banner icon="locate" title={t('add.atPosition')} />;

  return (
    <View style={styles.picker}>
      <View style={styles.map}>
        <MapView camera={camera} userPosition={null} onMove={onMove} />
        <View style={styles.pin}>
          <CourtPin surface={surface} isSelected />
          <View style={[styles.stem, { backgroundColor: colors.text }]} />
        </View>
      </View>
      <Text variant="secondary" color="textMuted" align="center">
        {t('add.moveMap')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, gap: 8 },
  map: { flexGrow: 1, minHeight: 180, borderRadius: radius.large, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    bottom: '50%',
    alignSelf: 'center',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  stem: { width: 3, height: STEM_HEIGHT, borderRadius: radius.pill },
});
