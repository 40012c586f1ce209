import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'app/config',
  'assets',
  'models',
  'modules',
  'plugins',
  'targets',
];

/** Runs `expo prebuild` on a temporary copy of the config, which has no .env but `variables`. */
export function generateProject(platform: 'ios' | 'android', variables: Record<string, string>) {
  const directory = mkdtempSync(path.join(tmpdir(), 'rallyline-prebuild-'));
  for (const input of CONFIG_INPUTS)
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );

  const runNode = (...args: string[]) =>
    execFileSync(process.execPath, args, {
      cwd: directory,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    });
  const runAutolinking = (command: string, autolinkingPlatform: string) =>
    JSON.parse(
      runNode('node_modules/expo/bin/autolinking', command, '-p', autolinkingPlatform, '--json'),
    );
  runNode('node_modules/expo/bin/cli', 'prebuild', '--no-install', '--platform', platform);

  return {
    directory,
    readFile: (filePath: string) => readFileSync(path.join(directory, filePath), 'utf8'),
    listLinkedPackages(): string[] {
      const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
      const { dependencies } = runAutolinking('react-native-config', platform);
      return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
    },
    remove: () => rmSync(directory, { recursive: true }),
  };
}

export type GeneratedProject = ReturnType<typeof generateProject>;

/** Returns the first capture group of every match of `pattern`, sorted. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, value]) => value).sort();
}
