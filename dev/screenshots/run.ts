import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { startHarness, type AppOptions } from '../harness/harness';
import { runConcurrently } from '../harness/run-concurrently';
import { loadScreenshotCases } from './screenshot-case';
import { takeScreenshot } from './take-screenshot';

const OUTPUT_DIRECTORY = join(__dirname, '../../artifacts/screenshots');
const WORKER_COUNT = 2;

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    scheme: { type: 'string', default: 'light,dark' },
    size: { type: 'string', default: 'medium' },
    text: { type: 'string', default: '100' },
    'pixel-ratio': { type: 'string', default: '2' },
  },
});

/** Returns every combination of the comma-separated options, each with its file name suffix. */
function listDisplays(): (AppOptions & { suffix: string })[] {
  const schemes = z.enum(['light', 'dark']).array().parse(values.scheme.split(','));
  const sizes = z.enum(['small', 'medium', 'large']).array().parse(values.size.split(','));
  const textPercentages = z.coerce.number().positive().array().parse(values.text.split(','));
  const pixelRatio = z.coerce.number().positive().parse(values['pixel-ratio']);
  return schemes.flatMap((scheme) =>
    sizes.flatMap((size) =>
      textPercentages.map((percentage) => ({
        scheme,
        size,
        pixelRatio,
        textScale: percentage === 100 ? undefined : percentage / 100,
        suffix: [scheme, size !== 'medium' && size, percentage !== 100 && `text${percentage}`]
          .filter(Boolean)
          .join('-'),
      })),
    ),
  );
}

async function takeScreenshots(): Promise<void> {
  const displays = listDisplays();
  const cases = await loadScreenshotCases(filters);
  const jobs = cases.flatMap((screenshotCase) =>
    displays.map((display) => ({ screenshotCase, display })),
  );
  const harness = await startHarness();
  await runConcurrently(jobs, WORKER_COUNT, async ({ screenshotCase, display }) => {
    const path = relative(
      '.',
      join(OUTPUT_DIRECTORY, `${screenshotCase.name}-${display.suffix}.png`),
    );
    try {
      await takeScreenshot(harness, screenshotCase, display, path);
      console.log(path);
    } catch (error) {
      console.error(`FAILED ${path}\n${String(error)}`);
      process.exitCode = 1;
    }
  });
  await harness.close();
}

void takeScreenshots();
