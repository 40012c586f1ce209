import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { context, type BuildContext } from 'esbuild';
import firebaseConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../config';
import { startMailCatcher, type CaughtMail } from '../mail/mailCatcher';
import { startChild, waitForExitCode } from './childProcesses';
import { checkCommands, checkPorts } from './prerequisites';

export const EMULATOR_LOG_PATH = '.dev/emulators.log';
const LAN_CONFIG_PATH = 'firebase.lan.json';

interface BackendOptions {
  /** Opens the Auth, Firestore and Functions emulators to the local network. */
  isLan?: boolean;
  onMail?(mail: CaughtMail): void;
}

async function writeLanConfig(): Promise<string> {
  const config = structuredClone(firebaseConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const)
    config.emulators[name].host = '0.0.0.0';
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(config));
  return LAN_CONFIG_PATH;
}

async function startEmulators(configPath: string): Promise<void> {
  const emulators = startChild(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
    ],
    // Detached, so that Ctrl-C reaches the CLI once: a second signal makes it abandon its children.
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
      env: { ...process.env, npm_config_offline: 'true', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    },
  );
  const log = createWriteStream(EMULATOR_LOG_PATH);
  emulators.stderr?.pipe(log, { end: false });
  await new Promise<void>((resolve, reject) => {
    const fail = () =>
      reject(new Error(`The Firebase emulators did not start; see ${EMULATOR_LOG_PATH}.`));
    waitForExitCode(emulators).then(fail, fail);
    if (!emulators.stdout) return;
    createInterface(emulators.stdout).on('line', (line) => {
      log.write(`${line}\n`);
      if (line.includes('Failed to load function definition')) fail();
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

/** Starts the emulators and the mail catcher, and returns the build context of the functions. */
export async function startBackend({ isLan, onMail }: BackendOptions = {}): Promise<BuildContext> {
  checkCommands();
  await checkPorts({
    auth: PORTS.auth,
    firestore: PORTS.firestore,
    functions: PORTS.functions,
    smtp: PORTS.smtp,
  });
  await mkdir('.dev', { recursive: true });
  const functionsBuild = await context({
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
  await functionsBuild.rebuild();
  await startMailCatcher(onMail);
  console.error(
    `Starting the Firebase emulators on ${isLan ? 'the local network' : LOOPBACK_HOST}`,
  );
  await startEmulators(isLan ? await writeLanConfig() : 'firebase.dev.json');
  return functionsBuild;
}

export async function seedSampleData(): Promise<void> {
  const exitCode = await waitForExitCode(
    startChild('tsx', ['dev/seed/index.ts'], { stdio: 'inherit' }),
  );
  if (exitCode !== 0) throw new Error(`dev/seed/index.ts failed with exitCode=${exitCode}`);
}
