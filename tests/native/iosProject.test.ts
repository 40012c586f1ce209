import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { IOSConfig } from 'expo/config-plugins';
import { LANGUAGES } from '../../models/language';
import { generateProject, listCaptures, type GeneratedProject } from './generatedProject';

const BUNDLE_ID = 'com.example.rallyline';
const APP_GROUP = `<string>group.${BUNDLE_ID}</string>`;
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let project: GeneratedProject;

beforeAll(() => {
  project = generateProject('ios', {
    APP_BUNDLE_ID: BUNDLE_ID,
    APPLE_TEAM_ID: 'ABCDE12345',
    EAS_BUILD_IOS_BUILD_NUMBER: '42',
    EXPO_PUBLIC_LINK_ORIGIN: 'https://links.example.com',
  });
});

afterAll(() => project.remove());

const listPlistKeys = (filePath: string) =>
  listCaptures(project.readFile(filePath), /<key>(.*)<\/key>/g);

/** Returns a target's embedded products and source directories. Xcode's comments hold the names. */
function describeTarget(name: string) {
  const { objects } = IOSConfig.XcodeUtils.getPbxproj(project.directory).hash.project;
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
  const bundleIds = listCaptures(
    project.readFile('ios/Rallyline.xcodeproj/project.pbxproj'),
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
  const { objects } = IOSConfig.XcodeUtils.getPbxproj(project.directory).hash.project;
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
  expect(project.readFile(filePath)).toContain(APP_GROUP);
});

test('associates the link origin', () => {
  expect(project.readFile('ios/Rallyline/Rallyline.entitlements')).toContain(
    'applinks:links.example.com',
  );
});

test('has only the usage descriptions that the app and the App Store need', () => {
  // expo-dev-client removes its local network description from release builds.
  const usageKeys = listPlistKeys('ios/Rallyline/Info.plist').filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(usageKeys).toEqual(USAGE_KEYS);
});

test.each(LANGUAGES)('translates every usage description into %s', (language) => {
  expect(
    listCaptures(
      project.readFile(`ios/Rallyline/Supporting/${language}.lproj/InfoPlist.strings`),
      /^"?(\w+)"? = ".+";$/gm,
    ),
  ).toEqual(USAGE_KEYS);
});

test.each([
  ['Live Activities', /NSSupportsLiveActivities<\/key>\s*<true/],
  [
    'one background mode',
    /UIBackgroundModes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/,
  ],
  ['http to a development server on the local network', /NSAllowsLocalNetworking<\/key>\s*<true/],
  ['the Instagram query', /<string>instagram-stories<\/string>/],
  ['a portrait launch', /<string>UIInterfaceOrientationMaskPortrait<\/string>/],
  ['landscape for the live match', /<string>UIInterfaceOrientationLandscapeLeft<\/string>/],
])('declares %s', (_title, expectedPattern) => {
  expect(project.readFile('ios/Rallyline/Info.plist')).toMatch(expectedPattern);
});

test.each(['watch', 'watch-widget'])('generates every colour that %s uses', (name) => {
  const directory = path.join(project.directory, 'targets', name);
  const colorLines = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.swift'))
    .flatMap(
      (fileName) =>
        readFileSync(path.join(directory, fileName), 'utf8').match(/Color\([^)]*"\)/g) ?? [],
    );
  const colorNames = listCaptures(colorLines.join(), /"(\w+)"/g);

  expect(colorNames).toContain('teamA');
  expect(
    colorNames.filter(
      (color) => !existsSync(path.join(directory, `Assets.xcassets/${color}.colorset`)),
    ),
  ).toEqual([]);
});

test('links the watch, Live Activity and billing modules', () => {
  expect(project.listLinkedPackages()).toEqual(
    expect.arrayContaining([
      'expo-widgets',
      'rallyline-billing',
      'react-native-watch-connectivity',
    ]),
  );
});

test('leaves out Google sign-in, which only Android uses', () => {
  expect(project.listLinkedPackages()).not.toContain('@react-native-google-signin/google-signin');
});

test('without settings, asks for no associated domains', () => {
  const defaultProject = generateProject('ios', {});
  const entitlements = defaultProject.readFile('ios/Rallyline/Rallyline.entitlements');
  defaultProject.remove();

  expect(listCaptures(entitlements, /<key>(.*)<\/key>/g)).toEqual([
    'com.apple.developer.applesignin',
    'com.apple.security.application-groups',
  ]);
});
