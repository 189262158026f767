import type { Browser } from 'playwright-core';

import type { PrintJob } from '@/platform/printer';

import { addLaunchOptions, type LaunchOptions } from '../preview/launch-options';
import { buildPreview } from '../server/build-preview';
import { launchChromium } from '../server/chromium';
import { listenOnLoopback } from '../server/loopback';
import { printPdf } from '../server/print-pdf';
import { createStaticServer } from '../server/static-server';
import { AppPage } from './app-page';
import { PHONE_SIZES, type PhoneSize } from '../preview/phone-sizes';

const ACTION_TIMEOUT_MS = 15_000;

const DEFAULT_LAUNCH_OPTIONS: LaunchOptions = {
  scenario: 'first-launch',
  now: '2027-01-21T13:12',
  autosave: false,
};

export interface AppOptions extends LaunchOptions {
  /** The route, with any parameters of its own. The default is `/`. */
  path?: string;
  scheme?: 'light' | 'dark';
  size?: PhoneSize;
  /** An IANA name. The default is Europe/Berlin. */
  timeZone?: string;
  /** Device pixels per point. The default is 1. */
  pixelRatio?: number;
}

export interface Harness {
  browser: Browser;
  origin: string;
  getLaunchUrl(options: AppOptions): string;
  /** Calls `run` on the app in a new browser profile. A console error or warning rejects. */
  runApp<Result>(options: AppOptions, run: (app: AppPage) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function openPhonePage(browser: Browser, options: AppOptions): Promise<AppPage> {
  const { width, height, insets } = PHONE_SIZES[options.size ?? 'medium'];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: options.pixelRatio,
    colorScheme: options.scheme ?? 'light',
    reducedMotion: 'reduce',
    locale: 'en-GB',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // tsx wraps each named function in `__name`, also in the source that `page.evaluate` sends.
  await page.addInitScript('globalThis.__name = (target) => target;');
  await page.exposeFunction('printPdfToBase64', async (job: PrintJob) =>
    Buffer.from(await printPdf(browser, job)).toString('base64'),
  );
  const app = new AppPage(page, session);
  await app.setTimeZone(options.timeZone ?? 'Europe/Berlin');
  return app;
}

/** Builds the preview if a source changed, serves it on loopback and launches Chromium. */
export async function startHarness(): Promise<Harness> {
  const server = createStaticServer(buildPreview());
  const browser = await launchChromium();
  const origin = await listenOnLoopback(server);

  function getLaunchUrl(options: AppOptions): string {
    const url = new URL(options.path ?? '/', origin);
    return addLaunchOptions(url, { ...DEFAULT_LAUNCH_OPTIONS, ...options }).href;
  }

  return {
    browser,
    origin,
    getLaunchUrl,
    async runApp(options, run) {
      const app = await openPhonePage(browser, options);
      try {
        await app.launch(getLaunchUrl(options));
        const result = await run(app);
        app.assertNoConsoleProblems();
        return result;
      } finally {
        await app.page.close();
      }
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
