const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// Each layer may import only the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'api'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**', 'dev/screenshots/**'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `app/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `app/${upperLayer}`),
  })),
  { target: 'models', from: ['app', 'functions'] },
  { target: 'functions', from: 'app' },
  { target: 'app', from: 'functions' },
  {
    target: ['index.ts', 'app', 'models', 'functions', 'modules', 'plugins'],
    from: ['dev', 'tests', 'benchmarks'],
  },
];

module.exports = defineConfig([
  { ignores: ['**/lib/', 'dist/', 'ios/', 'android/', '.dev/', '**/.expo/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['app/**'],
    ignores: [...TEST_FILES, 'app/api/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase', message: 'Only app/api imports Firebase.' }] },
      ],
    },
  },
  {
    files: ['models/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!zod$|\\.)', message: 'models imports only zod.' }] },
      ],
    },
  },
  {
    // Lazy loading and Jest's mock factories need require; Playwright's fixtures need `{}`.
    files: [...TEST_FILES, 'dev/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
