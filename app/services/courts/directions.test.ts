import { Platform } from 'react-native';
import { buildDirectionsUrl } from './directions';

test('opens the platform’s map app with the name as text', () => {
  const url = buildDirectionsUrl({
    name: 'Sand & Sun (Court #2)',
    surface: 'beach',
    lat: -33.5,
    lon: 1e-7,
  });

  expect(url).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=-33.500000,0.000000',
      android: 'geo:0,0?q=-33.500000,0.000000(Sand%20%26%20Sun%20Court%20%232)',
    }),
  );
});
