// Exports the production entry for iOS and Android, prints each bundle's size, and fails if a
// bundle holds a module from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const DEV_MODULE_PATTERN = /^\/?(dev|tests|benchmarks)\/|^\/?models\/.*\/testing\.ts$/;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!mapName) throw new Error(`checkBundle: no source map in directory=${directory}`);

  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  if (!sources.includes('/app/App.tsx'))
    throw new Error(`checkBundle: ${mapPath} does not list /app/App.tsx`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0)
    throw new Error(`The ${platform} bundle contains ${devModules.join(', ')}`);

  const byteCount = statSync(mapPath.replace(/\.map$/, '')).size;
  console.log(`bundle_size_${platform} ${(byteCount / 1e6).toFixed(1)} MB`);
}

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ],
  { stdio: 'inherit' },
);
PLATFORMS.forEach(checkBundle);
