import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { LANGUAGES } from '../../models/language';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'app/config',
  'assets',
  'models',
  'modules',
  'plugins',
  'targets',
];
const BUNDLE_ID = 'com.example.rallyline';
const APP_GROUP = `<string>group.${BUNDLE_ID}</string>`;
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let projectDirectory: string;

const readProjectFile = (filePath: string) =>
  readFileSync(path.join(projectDirectory, filePath), 'utf8');
const listMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, value]) => value).sort();
const listPlistKeys = (filePath: string) =>
  listMatches(readProjectFile(filePath), /<key>(.*)<\/key>/g);

function runNode(...args: string[]): string {
  return execFileSync(process.execPath, args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_BUNDLE_ID: BUNDLE_ID,
      EAS_BUILD_IOS_BUILD_NUMBER: '42',
      APPLE_TEAM_ID: 'ABCDE12345',
      EXPO_PUBLIC_LINK_ORIGIN: 'https://links.example.com',
      EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: 'maps-key',
    },
  });
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'rallyline-prebuild-'));
  for (const input of CONFIG_INPUTS)
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runNode('node_modules/expo/bin/cli', 'prebuild', '--no-install');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  /** Returns a target's embedded products and source directories. Xcode's comments hold the names. */
  function describeTarget(name: string) {
    const { objects } = IOSConfig.XcodeUtils.getPbxproj(projectDirectory).hash.project;
    const target = Object.values(objects.PBXNativeTarget).find((item) => item.name === name);
    const embeddedFiles = target.buildPhases.flatMap(
      ({ value }) => objects.PBXCopyFilesBuildPhase[value]?.files ?? [],
    );
    return {
      embeddedProducts: embeddedFiles.map(({ comment }) => comment.split(' ')[0]).sort(),
      sourceDirectories: (target.fileSystemSynchronizedGroups ?? [])
        .map(({ comment }) => comment)
        .sort(),
    };
  }

  test('nests the bundle ids of the three extra targets under the app’s', () => {
    const bundleIds = listMatches(
      readProjectFile('ios/Rallyline.xcodeproj/project.pbxproj'),
      /PRODUCT_BUNDLE_IDENTIFIER = "?([^";]+)/g,
    );

    expect([...new Set(bundleIds)]).toEqual([
      BUNDLE_ID,
      `${BUNDLE_ID}.live-activity`,
      `${BUNDLE_ID}.watchkitapp`,
      `${BUNDLE_ID}.watchkitapp.complication`,
    ]);
  });

  test('gives the watch app and the complication the build number that EAS assigns', () => {
    const { objects } = IOSConfig.XcodeUtils.getPbxproj(projectDirectory).hash.project;
    const buildNumbers = Object.values(objects.XCBuildConfiguration)
      .filter(({ buildSettings }) => buildSettings?.SDKROOT === 'watchos')
      .map(({ buildSettings }) => String(buildSettings.CURRENT_PROJECT_VERSION));

    expect(buildNumbers).toEqual(['42', '42', '42', '42']);
  });

  test('embeds the Live Activity and the watch app in the phone app', () => {
    expect(describeTarget('Rallyline').embeddedProducts).toEqual([
      'ExpoWidgetsTarget.appex',
      'RallylineWatch.app',
    ]);
  });

  test('embeds the complication in the watch app', () => {
    expect(describeTarget('RallylineWatch').embeddedProducts).toEqual([
      'RallylineComplication.appex',
    ]);
  });

  test.each([
    ['RallylineWatch', 'watch'],
    ['RallylineComplication', 'watch-widget'],
  ])('compiles the shared sources into %s', (name, directory) => {
    expect(describeTarget(name).sourceDirectories).toEqual(['_shared', directory]);
  });

  test.each([
    [
      'Rallyline/Rallyline',
      ['com.apple.developer.applesignin', 'com.apple.developer.associated-domains'],
    ],
    ['ExpoWidgetsTarget/ExpoWidgetsTarget', []],
    ['.targets/RallylineWatch/generated', ['com.apple.developer.healthkit']],
    ['.targets/RallylineComplication/generated', []],
  ])('gives %s the app group and only its own entitlements', (name, expectedKeys) => {
    const filePath = `ios/${name}.entitlements`;

    expect(listPlistKeys(filePath)).toEqual([
      ...expectedKeys,
      'com.apple.security.application-groups',
    ]);
    expect(readProjectFile(filePath)).toContain(APP_GROUP);
  });

  test('associates the link origin', () => {
    expect(readProjectFile('ios/Rallyline/Rallyline.entitlements')).toContain(
      'applinks:links.example.com',
    );
  });

  test('asks only for the camera, photos and location while in use', () => {
    // expo-dev-client removes its local network description from release builds.
    const usageKeys = listPlistKeys('ios/Rallyline/Info.plist').filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(usageKeys).toEqual(USAGE_KEYS);
  });

  test.each(LANGUAGES)('translates every usage description into %s', (language) => {
    expect(
      listMatches(
        readProjectFile(`ios/Rallyline/Supporting/${language}.lproj/InfoPlist.strings`),
        /^"?(\w+)"? = ".+";$/gm,
      ),
    ).toEqual(USAGE_KEYS);
  });

  test.each([
    ['Live Activities', /NSSupportsLiveActivities<\/key>\s*<true/],
    ['the background task', /<string>processing<\/string>/],
    ['the Instagram query', /<string>instagram-stories<\/string>/],
    ['a portrait launch', /<string>UIInterfaceOrientationMaskPortrait<\/string>/],
    ['landscape for the live match', /<string>UIInterfaceOrientationLandscapeLeft<\/string>/],
  ])('declares %s', (_title, expectedPattern) => {
    expect(readProjectFile('ios/Rallyline/Info.plist')).toMatch(expectedPattern);
  });

  test.each(['watch', 'watch-widget'])('generates every colour that %s uses', (name) => {
    const directory = path.join(projectDirectory, 'targets', name);
    const colorLines = readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.swift'))
      .flatMap(
        (fileName) =>
          readFileSync(path.join(directory, fileName), 'utf8').match(/Color\([^)]*"\)/g) ?? [],
      );
    const colorNames = listMatches(colorLines.join(), /"(\w+)"/g);

    expect(colorNames).toContain('teamA');
    expect(
      colorNames.filter(
        (color) => !existsSync(path.join(directory, `Assets.xcassets/${color}.colorset`)),
      ),
    ).toEqual([]);
  });
});

describe('Android', () => {
  const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

  async function listPermissions(isRemoved: boolean): Promise<string[]> {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, MANIFEST_PATH),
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
      listMatches(
        readProjectFile(MANIFEST_PATH),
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
    expect(readProjectFile(MANIFEST_PATH)).toContain(expectedText);
  });

  test('enlarges AsyncStorage', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });

  test.each([
    ['android', false],
    ['ios', true],
  ])('on %s, links react-native-watch-connectivity: %s', (platform, expectedIsLinked) => {
    const { dependencies } = JSON.parse(
      runNode(
        'node_modules/expo/bin/autolinking',
        'react-native-config',
        '--platform',
        platform,
        '--json',
      ),
    );

    expect('react-native-watch-connectivity' in dependencies).toBe(expectedIsLinked);
  });
});
