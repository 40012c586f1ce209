import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from './tests/support/browserConfig';

export default defineConfig({ ...BROWSER_CONFIG, testDir: 'tests/e2e' });
