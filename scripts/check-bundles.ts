import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;

/** Source maps name each module by its path from the project root. */
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\//;
const ENTRY_SOURCE_PATTERN = /^\/?index\.ts$/;

/** The Hermes compiler has no build for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch.startsWith('arm'));

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

function formatMegabytes(paths: string[]): string {
  const byteCount = paths.reduce((total, path) => total + statSync(path).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function exportBundles(outputDirectory: string): void {
  const flags = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function assertOnlyAppSources(sourceMapPath: string): void {
  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`${sourceMapPath} does not list index.ts, so its paths cannot be checked.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle contains development code: ${forbiddenSources.join(', ')}`);
  }
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'jadewell-bundles-'));
try {
  exportBundles(outputDirectory);
  const { fileMetadata } = readJson<ExportMetadata>(join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const bundlePath = join(outputDirectory, bundle);
    assertOnlyAppSources(`${bundlePath}.map`);
    const format = canCompileBytecode ? 'Hermes bytecode' : 'JavaScript';
    const assetSize = formatMegabytes(assets.map(({ path }) => join(outputDirectory, path)));
    console.log(
      `${platform}: ${formatMegabytes([bundlePath])} of ${format}, ${assetSize} of assets`,
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
