import type { Browser, Page } from 'playwright-core';

import type { PrintJob } from '@/platform/printer';

import { addLaunchOptions, type LaunchOptions } from '../preview/launch-options';
import { buildPreview } from '../server/build-preview';
import { launchChromium } from '../server/chromium';
import { listenOnLoopback } from '../server/loopback';
import { printPdf } from '../server/print-pdf';
import { createStaticServer } from '../server/static-server';
import { AppPage } from './app-page';
import { PHONE_SIZES, type PhoneSize } from './phone-sizes';

const ACTION_TIMEOUT_MS = 15_000;

/** The moment that the mock-ups show. */
const DEFAULT_NOW = '2027-01-21T13:12';

export interface AppOptions extends LaunchOptions {
  /** The route, with any parameters of its own. The default is `/`. */
  path?: string;
  scheme?: 'light' | 'dark';
  size?: PhoneSize;
  /** Device pixels per point. The default is 1. */
  pixelRatio?: number;
}

export interface Harness {
  browser: Browser;
  origin: string;
  /** Runs `use` on the app in a new browser profile. A console error or warning rejects. */
  runApp<Result>(options: AppOptions, use: (app: AppPage) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function openPhonePage(browser: Browser, options: AppOptions): Promise<Page> {
  const { width, height, insets } = PHONE_SIZES[options.size ?? 'medium'];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: options.pixelRatio,
    colorScheme: options.scheme ?? 'light',
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // tsx wraps each named function in `__name`, also in the source that `page.evaluate` sends.
  await page.addInitScript('globalThis.__name = (target) => target;');
  await page.exposeFunction('printPdfToBase64', async (job: PrintJob) =>
    Buffer.from(await printPdf(browser, job)).toString('base64'),
  );
  return page;
}

/** Builds the preview if a source changed, serves it on loopback and launches Chromium. */
export async function startHarness(): Promise<Harness> {
  const server = createStaticServer(buildPreview());
  const browser = await launchChromium();
  const origin = await listenOnLoopback(server);
  return {
    browser,
    origin,
    async runApp(options, use) {
      const url = addLaunchOptions(new URL(options.path ?? '/', origin), {
        autosave: false,
        now: DEFAULT_NOW,
        scenario: 'first-launch',
        ...options,
      });
      const app = new AppPage(await openPhonePage(browser, options));
      try {
        await app.launch(url.href);
        const result = await use(app);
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
