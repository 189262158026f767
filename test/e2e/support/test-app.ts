import { after, test } from 'node:test';

import type { AppPage } from '../../../dev/harness/app-page';
import { startHarness, type AppOptions, type Harness } from '../../../dev/harness/harness';

const TEST_TIMEOUT_MS = 180_000;

let harnessPromise: Promise<Harness> | undefined;

/** Returns the harness that the tests of one file share. */
export function getHarness(): Promise<Harness> {
  return (harnessPromise ??= startHarness());
}

after(async () => (await harnessPromise)?.close());

/** Declares a test on a newly launched app. A console error or warning fails it. */
export function testApp(
  name: string,
  options: AppOptions,
  run: (app: AppPage) => Promise<void>,
): void {
  void test(name, { timeout: TEST_TIMEOUT_MS }, async () => {
    await (await getHarness()).runApp(options, run);
  });
}
