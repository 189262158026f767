import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from './expo-cli';

const OUTPUT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');
const HASH_PATH = join(OUTPUT_DIRECTORY, 'source-hash.txt');

/** Everything that the bundle is built from, relative to the preview directory. */
const SOURCE_PATHS = [
  '../assets',
  '../package-lock.json',
  '../src',
  '../test/fakes',
  'app.json',
  'index.tsx',
  'metro.config.js',
  'panel',
  'preview',
  'public',
  'scenarios',
  'server/expo-cli.ts',
  'stand-ins',
];

function listFilePaths(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => listFilePaths(join(path, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const sourcePath of SOURCE_PATHS) {
    for (const path of listFilePaths(join(PREVIEW_DIRECTORY, sourcePath))) {
      hash.update(path).update(readFileSync(path));
    }
  }
  return hash.digest('hex');
}

/** Returns the directory of the production build, which it rebuilds only if a source changed. */
export function buildPreview(): string {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) {
    return OUTPUT_DIRECTORY;
  }
  console.log('Building the preview...');
  // Without minification the build is faster, and stack traces keep their names.
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify'],
    { cwd: PREVIEW_DIRECTORY, env: EXPO_ENVIRONMENT, encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`expo export exited with ${status}:\n${stdout}\n${stderr}`);
  writeFileSync(HASH_PATH, sourceHash);
  return OUTPUT_DIRECTORY;
}
