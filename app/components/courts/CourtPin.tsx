import { StyleSheet, View } from 'react-native';
import type { CourtSurface } from '../../../models/courts/court';
import { radius, useColors } from '../../config/theme';
import { Icon } from '../common';
import { SURFACE_ICONS } from './surfaceIcons';

interface CourtPinProps {
  surface: CourtSurface;
  isSelected: boolean;
}

export function CourtPin({ surface, isSelected }: CourtPinProps) {
  const colors = useColors();
  const size = isSelected ? 44 : 32;
  return (
    <View
      style={[
        styles.pin,
        {
          width: size,
          height: size,
          backgroundColor: isSelected ? colors.ink : colors.accent,
          borderColor: colors.white,
        },
      ]}
    >
      <Icon
        name={SURFACE_ICONS[surface]}
        size={size / 2}
        color={isSelected ? 'accent' : 'onAccent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
