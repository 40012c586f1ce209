import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { darkColors, lightColors, radius, sizes, useColors } from '../../config/theme';
import type { MatchPhoto } from '../../hooks/logbook/mergePhotos';
import { Touchable } from '../common';
import { PhotoThumbnail } from './PhotoThumbnail';

const SWATCH_SIZE = 44;
const PALETTES = { dark: darkColors, light: lightColors };

interface BackgroundPickerProps {
  photos: readonly MatchPhoto[];
  /** `dark`, `light` or a photo's storage key. */
  value: string;
  onChange(value: string): void;
}

export function BackgroundPicker({ photos, value, onChange }: BackgroundPickerProps) {
  const { t } = useTranslation('logbook');
  const colors = useColors();

  const renderOption = (option: string, label: string, swatch: ReactNode) => (
    <Touchable
      key={option}
      role="radio"
      aria-label={label}
      aria-checked={option === value}
      onPress={() => onChange(option)}
      style={[styles.option, option === value && { borderColor: colors.accent }]}
    >
      {swatch}
    </Touchable>
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('share.background')}
      style={styles.picker}
      contentContainerStyle={styles.options}
    >
      {(['dark', 'light'] as const).map((name) =>
        renderOption(
          name,
          t(`share.${name}`),
          <View
            style={[
              styles.swatch,
              { backgroundColor: PALETTES[name].background, borderColor: colors.textMuted },
            ]}
          />,
        ),
      )}
      {photos.map((photo, index) =>
        renderOption(
          photo.storageKey,
          t('photos.position', { index: index + 1, total: photos.length }),
          <PhotoThumbnail photo={photo} size={SWATCH_SIZE} />,
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, flexShrink: 0 },
  options: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingHorizontal: sizes.pageMargin },
  option: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.medium + 4,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.medium,
  },
});
