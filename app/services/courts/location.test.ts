import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { deviceLocation } from './location';

// The library's native module exists only in a native build.
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 48, longitude: 11 } })),
}));

test('reads the current position when there is no recent one', async () => {
  expect(await deviceLocation.getPosition()).toEqual({ lat: 48, lon: 11 });
  expect(getLastKnownPositionAsync).toHaveBeenCalled();
});

test('never opens Android’s location settings dialog', async () => {
  await deviceLocation.getPosition();

  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
