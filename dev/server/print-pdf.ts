import type { Browser } from 'playwright-core';

import type { PrintJob } from '@/platform/printer';

const POINTS_PER_INCH = 72;

function toInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Prints `job` in a page that has neither scripts nor a network. */
export async function printPdf(browser: Browser, job: PrintJob): Promise<Uint8Array> {
  const { html, pageSize, margins } = job;
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    const pdf = await page.pdf({
      width: toInches(pageSize.width),
      height: toInches(pageSize.height),
      margin: {
        top: toInches(margins.top),
        right: toInches(margins.right),
        bottom: toInches(margins.bottom),
        left: toInches(margins.left),
      },
      printBackground: true,
    });
    return new Uint8Array(pdf);
  } finally {
    await page.close();
  }
}
