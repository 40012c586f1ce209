import { parseEnvironment } from './environment';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_LINK_ORIGIN: 'https://links.example/',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'client',
};

test('names every missing variable', () => {
  const variables = {
    ...VARIABLES,
    EXPO_PUBLIC_FIREBASE_API_KEY: '',
    EXPO_PUBLIC_LINK_ORIGIN: undefined,
  };

  expect(() => parseEnvironment(variables)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_LINK_ORIGIN.',
  );
});

test('removes the trailing slash of the link origin', () => {
  expect(parseEnvironment(VARIABLES).linkOrigin).toBe('https://links.example');
});

test('refuses a privacy policy address that is not an https URL', () => {
  const variables = { ...VARIABLES, EXPO_PUBLIC_PRIVACY_POLICY_URL: 'example.com/privacy' };

  expect(() => parseEnvironment(variables)).toThrow('EXPO_PUBLIC_PRIVACY_POLICY_URL');
});

test('reads an empty optional variable as null', () => {
  expect(parseEnvironment({ ...VARIABLES, EXPO_PUBLIC_MAPBOX_TOKEN: '' }).mapboxToken).toBeNull();
});
