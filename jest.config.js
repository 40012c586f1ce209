const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!(d3-.*|internmap)/)'],
  setupFiles: ['<rootDir>/dev/emulatorEnvironment.ts'],
};

const PACKAGES_TO_TRANSFORM = [
  '[^/]*(react-native|expo)[^/]*',
  '@react-navigation',
  '@shopify',
  'd3-[^/]*',
  'internmap',
  'standard-navigation',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/jest/phoneEnvironment.js',
    resolver: '<rootDir>/tests/support/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
    setupFiles: ['<rootDir>/dev/emulatorEnvironment.ts', 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/jest/phoneSetup.tsx',
      '<rootDir>/tests/support/jest/backendSetup.ts',
    ],
    testMatch: ['<rootDir>/app/**/*.test.ts?(x)', '<rootDir>/tests/acceptance/**/*.test.ts?(x)'],
  };
}

module.exports = {
  passWithNoTests: false,
  testTimeout: 120_000,
  // Most suites wait for the emulators, so even two cores keep three workers busy.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{models,functions/src,dev,plugins,tests/native}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/backendSetup.ts'],
      testMatch: ['<rootDir>/tests/{rules,integration}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
