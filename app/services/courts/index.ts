import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { CoreServices } from '../core';
import { deviceLocation, type DeviceLocation } from './location';
import { createMapboxMap } from './mapboxMap';
import type { MapViewProps } from './mapView';

export interface CourtsServices {
  location: DeviceLocation;
  /** `MapView` is null in a build without map keys. */
  maps: { MapView: ComponentType<MapViewProps> | null };
}

export function createCourtsServices({ environment }: CoreServices): CourtsServices {
  const { mapboxToken, googleMapsApiKey } = environment;
  // Android's map view crashes without a Google key, even though it draws only Mapbox tiles.
  const canShowMap =
    mapboxToken !== null && (Platform.OS !== 'android' || googleMapsApiKey !== null);
  return {
    location: deviceLocation,
    maps: { MapView: canShowMap ? createMapboxMap(mapboxToken) : null },
  };
}
