import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import type { CourtExplorer } from '../../hooks/courts/useCourtExplorer';
import { Chip } from '../common';
import { CourtPin } from './CourtPin';

interface CourtsMapProps {
  explorer: CourtExplorer;
}

/** Renders nothing without map keys, or before there is a place to show. */
export function CourtsMap({ explorer }: CourtsMapProps) {
  const { t } = useTranslation('courts');
  const { MapView } = useServices().maps;
  const {
    camera,
    courts,
    selectedCourt,
    selectCourt,
    position,
    movedCenter,
    setMovedCenter,
    searchAroundPoint,
  } = explorer;
  if (!MapView || !camera) return null;

  const otherCourts = courts.filter(({ id }) => id !== selectedCourt?.id);
  const pinnedCourts = selectedCourt ? [...otherCourts, selectedCourt] : otherCourts;
  const markers = pinnedCourts.map((court) => {
    const isSelected = court === selectedCourt;
    return {
      id: court.id,
      coordinates: court,
      label: t('pin', { name: court.name }),
      isSelected,
      content: <CourtPin surface={court.surface} isSelected={isSelected} />,
    };
  });

  return (
    <View style={styles.map}>
      <MapView
        camera={camera}
        markers={markers}
        userPosition={position}
        onMarkerPress={(courtId) =>
          selectCourt(pinnedCourts.find(({ id }) => id === courtId) ?? null)
        }
        onMove={setMovedCenter}
      />
      {movedCenter && (
        <Chip
          label={t('searchArea')}
          icon="search"
          background="background"
          onPress={() => searchAroundPoint(movedCenter)}
          style={styles.searchArea}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 2.2,
    marginHorizontal: sizes.pageMargin,
    borderRadius: radius.large,
    overflow: 'hidden',
  },
  searchArea: { position: 'absolute', top: 4, alignSelf: 'center', zIndex: 3 },
});
