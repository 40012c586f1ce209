import { execSync } from 'node:child_process';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { PORTS } from '../../dev/config';

const PREVIEW_URL = `http://localhost:${PORTS.metro}`;

export const BROWSER_CONFIG = {
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--font-render-hinting=none',
        // After a stream fails, the Firestore SDK probes a Google host. Tests stay on loopback.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  webServer: {
    command: `npx expo start dev --localhost --port ${PORTS.metro}`,
    cwd: path.resolve(__dirname, '../..'),
    // Asking for the bundle makes Metro build it before the first test starts.
    url: `${PREVIEW_URL}/index.tsx.bundle?platform=web&dev=true&hot=false&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    timeout: 600_000,
    reuseExistingServer: true,
  },
} satisfies PlaywrightTestConfig;
