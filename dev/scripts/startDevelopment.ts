// `npm run dev`: the emulators, the mail catcher, the sample data and Metro.
import { parseArgs } from 'node:util';
import { PORTS } from '../config';
import { runScript, startChild, waitForExitCode } from './childProcesses';
import { checkPorts } from './prerequisites';
import { EMULATOR_LOG_PATH, seedSampleData, startBackend } from './startBackend';

function printInstructions(isLan: boolean): void {
  const phoneHint = isLan
    ? 'join this Wi-Fi and scan the QR code below with a development build'
    : 'restart with "npm run dev -- --lan", then open a development build';
  console.log(`
Rallyline is starting.
  Browser preview  http://localhost:${PORTS.metro}
  Phone            ${phoneHint}
                   (make one in a second terminal: "npx expo run:ios --device --no-bundler",
                   or the same with run:android)
  Sample accounts  open the DEV tab at the edge of the app
  Sign-in mail     is printed here
  Function logs    ${EMULATOR_LOG_PATH}
Press Ctrl-C to stop everything.
`);
}

void runScript(async () => {
  const { lan: isLan } = parseArgs({
    options: { lan: { type: 'boolean', default: false } },
  }).values;
  await checkPorts({ metro: PORTS.metro });
  const functionsBuild = await startBackend({
    isLan,
    onMail: (mail) => console.log(`\nMail to ${mail.recipient}: ${mail.subject}\n${mail.text}`),
  });

  await seedSampleData();
  await functionsBuild.watch();

  printInstructions(isLan);
  const metro = startChild(
    'expo',
    [
      'start',
      'dev',
      '--dev-client',
      '--port',
      String(PORTS.metro),
      isLan ? '--lan' : '--localhost',
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }) },
    },
  );
  return waitForExitCode(metro);
});
