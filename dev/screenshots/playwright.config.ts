import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from '../../tests/support/browserConfig';

const { use } = BROWSER_CONFIG;

export default defineConfig({
  ...BROWSER_CONFIG,
  testMatch: '*.shots.ts',
  outputDir: '../../test-results',
  projects: [
    { name: 'en', use: { ...use, locale: 'en-GB', viewport: { width: 390, height: 844 } } },
    { name: 'de', use: { ...use, locale: 'de-DE', viewport: { width: 320, height: 568 } } },
    {
      name: 'tr',
      use: { ...use, locale: 'tr-TR', viewport: { width: 430, height: 932 }, colorScheme: 'dark' },
    },
  ],
});
