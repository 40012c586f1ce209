import { useEffect, useRef, useState, type ComponentType } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Marker, UrlTile, type Region } from 'react-native-maps';
import { MapboxAttribution } from './MapboxAttribution';
import type { MapCamera, MapViewProps } from './mapView';

const KM_PER_LATITUDE_DEGREE = 111;
/** Android draws every tile 256 points wide, so Mapbox's 512-point tiles would halve the labels. */
const TILE_SIZE_POINTS = 256;
/** The size of an `@2x` image. MapKit misplaces tiles whose size differs from `tileSize`. */
const TILE_SIZE_PIXELS = 2 * TILE_SIZE_POINTS;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToRegion({ center, radiusKm }: MapCamera): Region {
  const delta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  return {
    latitude: center.lat,
    longitude: center.lon,
    latitudeDelta: delta,
    longitudeDelta: delta,
  };
}

/** Creates a map that draws Mapbox's Static Tiles in place of the phone's own map content. */
export function createMapboxMap(accessToken: string): ComponentType<MapViewProps> {
  return function MapboxMap({
    camera,
    markers = [],
    userPosition,
    onMarkerPress,
    onMove,
  }: MapViewProps) {
    const mapRef = useRef<MapView>(null);
    const [isMapReady, setIsMapReady] = useState(false);
    const styleId = useColorScheme() === 'dark' ? 'dark-v11' : 'streets-v12';

    // The native map ignores camera commands until it is ready.
    useEffect(() => {
      if (isMapReady) mapRef.current?.animateToRegion(convertToRegion(camera));
    }, [camera, isMapReady]);

    return (
      <View style={StyleSheet.absoluteFill}>
        <MapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          initialRegion={convertToRegion(camera)}
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          showsUserLocation={userPosition !== null}
          showsMyLocationButton={false}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => setIsMapReady(true)}
          onRegionChangeComplete={({ latitude, longitude }) =>
            onMove({ lat: latitude, lon: longitude })
          }
        >
          <UrlTile
            key={styleId}
            urlTemplate={`https://api.mapbox.com/styles/v1/mapbox/${styleId}/tiles/${TILE_SIZE_POINTS}/{z}/{x}/{y}@2x?access_token=${accessToken}`}
            tileSize={TILE_SIZE_PIXELS}
            shouldReplaceMapContent
          />
          {markers.map(({ id, coordinates, label, isSelected, content }) => (
            <Marker
              key={id}
              coordinate={{ latitude: coordinates.lat, longitude: coordinates.lon }}
              anchor={MARKER_ANCHOR}
              zIndex={isSelected ? 2 : 1}
              accessibilityLabel={label}
              onPress={() => onMarkerPress?.(id)}
            >
              {content}
            </Marker>
          ))}
        </MapView>
        <MapboxAttribution />
      </View>
    );
  };
}
