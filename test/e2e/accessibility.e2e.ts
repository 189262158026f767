import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MIN_TARGET_SIZE } from '@/ui/tokens/layout';

import type { AppPage } from '../../dev/harness/app-page';
import type { Harness } from '../../dev/harness/harness';
import { PHONE_SIZES } from '../../dev/preview/phone-sizes';
import { loadShots, type Shot } from '../../dev/screenshots/shot';
import { findAccessibilityProblems } from './support/find-accessibility-problems';
import { getHarness, testApp } from './support/test-app';

const WORKER_COUNT = 2;

function auditScreen(app: AppPage): Promise<string[]> {
  return app.page.evaluate(findAccessibilityProblems, MIN_TARGET_SIZE);
}

/** Reaches the state at the default size, as the screenshots do, and audits it at the smallest. */
async function auditShot(harness: Harness, app: AppPage, shot: Shot): Promise<string[]> {
  await app.page.setViewportSize(PHONE_SIZES.medium);
  await app.launch(harness.getLaunchUrl(shot));
  await shot.steps?.(app);
  await app.page.setViewportSize(PHONE_SIZES.small);
  await app.waitUntilSettled();
  return auditScreen(app);
}

void test('every shot has named, thumb-sized controls and fits 320 points', async () => {
  const harness = await getHarness();
  // The heavy scenario shows the same screens and takes several times as long to seed.
  const shots = (await loadShots()).filter(({ scenario }) => scenario !== 'heavy');
  const problems = new Set<string>();

  // Each worker keeps one page, which halves the launch time.
  const sharedIterator = shots.values();
  const workers = Array.from({ length: WORKER_COUNT }, () =>
    harness.runApp({}, async (app) => {
      for (const shot of sharedIterator) {
        const shotProblems = await auditShot(harness, app, shot).catch((error) => [String(error)]);
        for (const problem of [...shotProblems, ...app.consoleProblems.splice(0)]) {
          problems.add(`${shot.name}: ${problem}`);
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
