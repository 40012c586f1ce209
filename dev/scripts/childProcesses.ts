import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

// These settings keep the Firebase and Expo tools from contacting their vendors.
Object.assign(process.env, {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_METRO_LAZY: '1',
});

const runningChildren = new Set<ChildProcess>();

/** Starts a child process that `runScript` stops before the script exits. */
export function startChild(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, options);
  runningChildren.add(child);
  child.once('close', () => runningChildren.delete(child));
  return child;
}

export async function waitForExitCode(child: ChildProcess): Promise<number> {
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  return exitCode ?? 1;
}

async function stopChildren(): Promise<void> {
  const children = [...runningChildren].filter(
    (child) => child.pid && child.exitCode === null && child.signalCode === null,
  );
  await Promise.all(
    children.map((child) => {
      child.kill('SIGINT');
      return waitForExitCode(child);
    }),
  );
}

/** Runs `main` until it ends or a signal arrives, stops every child and exits with its code. */
export async function runScript(main: () => Promise<number>): Promise<void> {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const exitCode = await Promise.race([main(), interruption]).catch((error: Error) => {
    console.error(error.message);
    return 1;
  });
  await stopChildren();
  process.exit(exitCode);
}
