import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Coordinates } from '../../../models/courts/court';
import type { Permission } from '../core/permission';

const RECENT_POSITION_OPTIONS = { maxAge: 60_000, requiredAccuracy: 100 };
const CURRENT_POSITION_OPTIONS = {
  accuracy: Accuracy.Balanced,
  // Declining Android's dialog foregrounds the app, which retries the request and reopens it.
  mayShowUserSettingsDialog: false,
};

export interface DeviceLocation extends Permission {
  /** Rejects if location services are off or no position is found. */
  getPosition(): Promise<Coordinates>;
}

export const deviceLocation: DeviceLocation = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
      (await getCurrentPositionAsync(CURRENT_POSITION_OPTIONS));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
