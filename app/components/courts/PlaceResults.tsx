import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { Place } from '../../../models/courts/places';
import { sizes } from '../../config/theme';
import { Banner, ListGroup, ListRow } from '../common';

interface PlaceResultsProps {
  places: Place[];
  onSelect(place: Place): void;
}

export function PlaceResults({ places, onSelect }: PlaceResultsProps) {
  const { t } = useTranslation('courts');
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {places.length === 0 ? (
        <Banner icon="search" title={t('places.none')} message={t('places.noneHint')} />
      ) : (
        <ListGroup background={null} footnote={t('places.credit')}>
          {places.map((place) => (
            <ListRow
              key={`${place.name},${place.lat},${place.lon}`}
              icon="location-outline"
              title={place.name}
              subtitle={place.region}
              trailing={null}
              onPress={() => onSelect(place)}
            />
          ))}
        </ListGroup>
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.pageMargin, paddingBottom: 16 },
});
