import { spawnSync } from 'node:child_process';

import { buildPreview } from '../../dev/server/build-preview';
import { listFiles } from '../../dev/server/list-files';

const testPaths = listFiles(__dirname, '.e2e.ts', process.argv.slice(2));
buildPreview();
const { status } = spawnSync(
  process.execPath,
  ['--import', 'tsx', '--test', '--test-reporter=spec', '--test-concurrency=2', ...testPaths],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
