import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from './tests/support/browserConfig';

export default defineConfig({
  ...BROWSER_CONFIG,
  testDir: 'tests/e2e',
  // The Firestore emulator can fail a write that races with a closing listener.
  retries: process.env.CI ? 2 : 0,
});
