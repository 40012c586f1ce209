import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Coordinates } from '../../../models/courts/court';
import type { Permission } from '../core/permission';

const RECENT_POSITION = { maxAge: 60_000, requiredAccuracy: 100 };

export interface DeviceLocation extends Permission {
  /** Rejects if location services are off or no position is found. */
  getPosition(): Promise<Coordinates>;
}

export const deviceLocation: DeviceLocation = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_POSITION)) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
