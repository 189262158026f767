import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MIN_TARGET_SIZE } from '@/ui/tokens/layout';

import type { AppPage } from '../../dev/harness/app-page';
import type { Harness } from '../../dev/harness/harness';
import { PHONE_SIZES } from '../../dev/preview/phone-sizes';
import { loadScreenshotCases, type ScreenshotCase } from '../../dev/screenshots/screenshot-case';
import { findAccessibilityProblems } from './support/find-accessibility-problems';
import { getHarness, testApp } from './support/test-app';

const WORKER_COUNT = 2;

function auditScreen(app: AppPage): Promise<string[]> {
  return app.page.evaluate(findAccessibilityProblems, MIN_TARGET_SIZE);
}

/** Reaches the state at the default size, as the screenshots do, and audits it at the smallest. */
async function auditCase(
  harness: Harness,
  app: AppPage,
  screenshotCase: ScreenshotCase,
): Promise<string[]> {
  await app.page.setViewportSize(PHONE_SIZES.medium);
  await app.launch(harness.getLaunchUrl(screenshotCase));
  await screenshotCase.steps?.(app);
  await app.page.setViewportSize(PHONE_SIZES.small);
  await app.waitUntilSettled();
  return auditScreen(app);
}

void test('every screen has named, thumb-sized controls and fits 320 points', async () => {
  const harness = await getHarness();
  // The heavy scenario shows the same screens and takes several times as long to seed.
  const cases = (await loadScreenshotCases()).filter(({ scenario }) => scenario !== 'heavy');
  const problems = new Set<string>();

  // Each worker keeps one page, which halves the launch time.
  const sharedIterator = cases.values();
  const workers = Array.from({ length: WORKER_COUNT }, () =>
    harness.runApp({}, async (app) => {
      for (const screenshotCase of sharedIterator) {
        const caseProblems = await auditCase(harness, app, screenshotCase).catch((error) => [
          String(error),
        ]);
        for (const problem of [...caseProblems, ...app.consoleProblems.splice(0)]) {
          problems.add(`${screenshotCase.name}: ${problem}`);
        }
      }
    }),
  );
  await Promise.all(workers);
  assert.deepEqual([...problems].sort(), []);
});

testApp('the audit detects each kind of problem', {}, async (app) => {
  await app.page.setContent(`
    <div tabindex="0" style="cursor: pointer">Roleless</div>
    <button style="width: 44px; height: 44px"></button>
    <button style="width: 60px; height: 30px">Small</button>
    <div style="width: 2000px">Wide</div>`);
  assert.deepEqual(await auditScreen(app), [
    'div "Roleless" is pressable without a control role',
    'button "" has no name',
    'button "Small" is 60 × 30 points',
    'div "Wide" overflows the screen horizontally',
  ]);
});
