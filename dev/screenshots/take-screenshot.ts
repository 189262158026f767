import type { AppPage } from '../harness/app-page';
import type { AppOptions, Harness } from '../harness/harness';
import type { ScreenshotCase } from './screenshot-case';

const MAX_FULL_HEIGHT = 4000;

function getLargestScrollDistance(): number {
  const distances = [...document.querySelectorAll('div')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...distances);
}

async function expandWindow(app: AppPage): Promise<void> {
  const { width, height } = await app.page.evaluate(() => ({
    width: innerWidth,
    height: innerHeight,
  }));
  const fullHeight = height + (await app.page.evaluate(getLargestScrollDistance));
  await app.page.setViewportSize({ width, height: Math.min(MAX_FULL_HEIGHT, fullHeight) });
  await app.waitUntilSettled();
}

/** Writes the PNG to `path`. If a step fails, it writes the screen at that point and rejects. */
export function takeScreenshot(
  harness: Harness,
  screenshotCase: ScreenshotCase,
  display: AppOptions,
  path: string,
): Promise<void> {
  return harness.runApp({ ...display, ...screenshotCase }, async (app) => {
    try {
      await screenshotCase.steps?.(app);
      await app.waitUntilSettled();
      if (screenshotCase.isFullHeight) await expandWindow(app);
    } finally {
      await app.page.screenshot({ path });
    }
  });
}
