import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '../..');

let blockList: RegExp[];

function isBlocked(path: string): boolean {
  return blockList.some((pattern) => pattern.test(join(PROJECT_ROOT, path)));
}

beforeAll(() => {
  // Metro's configuration needs plain Node, without the React Native globals of this Jest project.
  const script =
    "JSON.stringify(require('./metro.config').resolver.blockList.map((p) => p.source))";
  const output = execFileSync(process.execPath, ['--print', script], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
  blockList = JSON.parse(output).map((source: string) => new RegExp(source));
});

test.each(['dev/index.ts', 'test/fixtures/data.json', 'bench/run.ts', 'scripts/render-icons.ts'])(
  'a phone bundle cannot import %s',
  (path) => {
    expect(isBlocked(path)).toBe(true);
  },
);

test.each(['src/platform/device.ts', 'node_modules/library/dev/index.js'])(
  'a phone bundle can import %s',
  (path) => {
    expect(isBlocked(path)).toBe(false);
  },
);
