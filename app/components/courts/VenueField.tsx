import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { useSavedCourts } from '../../hooks/courts/useSavedCourts';
import { Chip, TextField } from '../common';
import { SURFACE_ICONS } from './surfaceIcons';

export interface Venue {
  courtId: string | null;
  /** The court's name while `courtId` is set. */
  text: string;
}

interface VenueFieldProps {
  value: Venue;
  onChange(venue: Venue): void;
  onBlur?(): void;
  error?: string | null;
}

/** A match's venue: free text, or one of the saved courts. */
export function VenueField({ value, onChange, onBlur, error }: VenueFieldProps) {
  const { t } = useTranslation('courts');
  const { savedCourts } = useSavedCourts();
  const sortedCourts = [...savedCourts].sort((first, second) =>
    first.name.localeCompare(second.name),
  );

  return (
    <View style={styles.field}>
      <TextField
        label={t('venue.label')}
        placeholder={t('venue.placeholder')}
        icon={value.courtId ? 'location' : 'location-outline'}
        value={value.text}
        onChangeText={(text) => onChange({ courtId: null, text })}
        onBlur={onBlur}
        error={error}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {sortedCourts.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {sortedCourts.map(({ id, name, surface }) => {
            const isSelected = id === value.courtId;
            const selectVenue = () =>
              onChange(isSelected ? { courtId: null, text: '' } : { courtId: id, text: name });
            return (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                icon={SURFACE_ICONS[surface]}
                isSelected={isSelected}
                onPress={selectVenue}
              />
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 }, chips: { gap: 8 } });
