// `npm run screenshots`: captures every screen over fresh sample data. Arguments go to Playwright.
import { runScript, startChild, waitForExitCode } from './childProcesses';
import { seedSampleData, startBackend } from './startBackend';

void runScript(async () => {
  await startBackend();
  await seedSampleData();
  const args = ['test', '--config=dev/screenshots/playwright.config.ts', ...process.argv.slice(2)];
  return waitForExitCode(startChild('playwright', args, { stdio: 'inherit' }));
});
