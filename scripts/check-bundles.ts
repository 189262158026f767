import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;

/** The Hermes compiler has no build for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch.startsWith('arm'));

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

function formatMegabytes(paths: string[]): string {
  const byteCount = paths.reduce((total, path) => total + statSync(path).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Throws if a bundle imports development code, which metro.config.js blocks. */
function exportBundles(outputDirectory: string): void {
  const flags = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'jadewell-bundles-'));
try {
  exportBundles(outputDirectory);
  const metadataJson = readFileSync(join(outputDirectory, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataJson) as ExportMetadata;
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const bundlePath = join(outputDirectory, bundle);
    const format = canCompileBytecode ? 'Hermes bytecode' : 'JavaScript';
    const assetSize = formatMegabytes(assets.map(({ path }) => join(outputDirectory, path)));
    console.log(
      `${platform}: ${formatMegabytes([bundlePath])} of ${format}, ${assetSize} of assets`,
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
