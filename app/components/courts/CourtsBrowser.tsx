import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Court } from '../../../models/courts/court';
import type { Place } from '../../../models/courts/places';
import { sizes } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useCourtExplorer } from '../../hooks/courts/useCourtExplorer';
import { usePlaceSearch } from '../../hooks/courts/usePlaceSearch';
import { IconButton, Screen, TextField } from '../common';
import { CourtDetails } from './CourtDetails';
import { CourtList } from './CourtList';
import { CourtsMap } from './CourtsMap';
import { PlaceResults } from './PlaceResults';

interface CourtsBrowserProps {
  /** A court that the user has just added, which is then shown. */
  addedCourt?: Court;
}

/** The Courts screen of a signed-in user. */
export function CourtsBrowser({ addedCourt }: CourtsBrowserProps) {
  const { t } = useTranslation('courts');
  const navigation = useNavigation();
  const hasMap = useServices().maps.MapView !== null;
  const explorer = useCourtExplorer();
  const [query, setQuery] = useState('');
  const places = usePlaceSearch(query);
  const { selectedCourt, selectCourt, camera, movedCenter, position } = explorer;

  useEffect(() => {
    if (addedCourt) selectCourt(addedCourt);
  }, [addedCourt, selectCourt]);

  // Going back from a court's details returns to the list.
  usePreventRemove(selectedCourt !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') selectCourt(null);
    else navigation.dispatch(action);
  });

  // Without a map, the only position that can be given to a new court is the user's own.
  const pinCenter = hasMap ? (movedCenter ?? camera?.center) : position;
  const openAddCourt = pinCenter
    ? () => navigation.navigate('AddCourt', { center: { lat: pinCenter.lat, lon: pinCenter.lon } })
    : undefined;

  function selectPlace(place: Place) {
    Keyboard.dismiss();
    setQuery('');
    explorer.searchAroundPlace(place);
  }

  const searchAction = query ? (
    <IconButton
      icon="close-circle"
      color="textMuted"
      background={null}
      label={t('places.clear')}
      onPress={() => setQuery('')}
      style={styles.searchAction}
    />
  ) : (
    explorer.positionStatus !== 'denied' && (
      <IconButton
        icon="locate"
        color="accentText"
        background={null}
        label={t('location.use')}
        onPress={explorer.searchAroundUser}
        style={styles.searchAction}
      />
    )
  );

  return (
    <Screen
      title={t('title')}
      actions={
        openAddCourt && <IconButton icon="add" label={t('add.title')} onPress={openAddCourt} />
      }
      isScrollable={false}
      contentStyle={styles.content}
    >
      <View style={styles.search}>
        <TextField
          label={t('places.search')}
          placeholder={t('places.search')}
          isLabelHidden
          icon="search"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => places?.[0] && selectPlace(places[0])}
          autoCorrect={false}
          returnKeyType="search"
          trailing={searchAction}
        />
      </View>
      {places ? (
        <PlaceResults places={places} onSelect={selectPlace} />
      ) : (
        <>
          <CourtsMap explorer={explorer} />
          {selectedCourt && (
            <CourtDetails
              key={selectedCourt.id}
              court={selectedCourt}
              distanceOrigin={explorer.distanceOrigin}
              onClose={() => selectCourt(null)}
            />
          )}
          {(!selectedCourt || !hasMap) && (
            <CourtList explorer={explorer} onAddCourt={openAddCourt} />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  search: { paddingHorizontal: sizes.pageMargin },
  searchAction: { marginRight: -8 },
});
