import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { generateProject, listCaptures, type GeneratedProject } from './generatedProject';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let project: GeneratedProject;

beforeAll(() => {
  project = generateProject('android', {
    EXPO_PUBLIC_LINK_ORIGIN: 'https://links.example.com',
    EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: 'maps-key',
  });
});

afterAll(() => project.remove());

async function listPermissions(isRemoved: boolean): Promise<string[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(project.directory, MANIFEST_PATH),
  );
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

test('requests only the permissions that the app uses', async () => {
  expect(await listPermissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('blocks the microphone and overlays', async () => {
  expect(await listPermissions(true)).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
});

test('opens every kind of link under the link origin', () => {
  expect(
    listCaptures(
      project.readFile(MANIFEST_PATH),
      /android:host="links.example.com" android:pathPrefix="(.*?)"/g,
    ),
  ).toEqual(['/join/', '/league/', '/match/', '/sign-in/']);
});

test.each([
  ['the maps key', 'android:value="maps-key"'],
  ['the Instagram query', '<package android:name="com.instagram.android"/>'],
  ['a portrait launch', 'android:screenOrientation="portrait"'],
  ['the notification icon', '@drawable/notification_icon'],
])('declares %s', (_title, expectedText) => {
  expect(project.readFile(MANIFEST_PATH)).toContain(expectedText);
});

test('enlarges AsyncStorage', () => {
  expect(project.readFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
});

test('allows http to a development server in debug builds only', () => {
  expect(project.readFile('android/app/src/debug/AndroidManifest.xml')).toContain(
    'android:usesCleartextTraffic="true"',
  );
  expect(project.readFile(MANIFEST_PATH)).not.toContain('usesCleartextTraffic');
});

test('leaves out the packages that only iOS uses', () => {
  const iosPackages = ['@expo/ui', 'expo-widgets', 'react-native-watch-connectivity'];

  expect(project.listLinkedPackages().filter((name) => iosPackages.includes(name))).toEqual([]);
});
