import type { Browser } from 'playwright-core';

import type { FileStore } from '@/platform/file-store';
import type { ImageProcessor } from '@/platform/image-processor';
import type { Printer } from '@/platform/printer';

import type { SampleImageSource } from '../scenarios/sample-images';
import {
  createCanvasImageProcessor,
  createCanvasImageSource,
  type JpegEncoder,
} from '../stand-ins/canvas-images';
import { encodeCanvasJpeg } from '../stand-ins/encode-canvas-jpeg';
import { createFilePrinter } from '../stand-ins/file-printer';
import { printPdf } from './print-pdf';

// Real PDFs and JPEGs for code that runs in Node. `browser` comes from `launchChromium`.

function createChromiumEncoder(browser: Browser): JpegEncoder {
  let pagePromise: ReturnType<Browser['newPage']> | undefined;
  return async (request) => {
    const page = await (pagePromise ??= browser.newPage());
    return page.evaluate(encodeCanvasJpeg, request);
  };
}

export function createChromiumPrinter(browser: Browser, files: FileStore): Printer {
  return createFilePrinter(files, (job) => printPdf(browser, job));
}

export function createChromiumImageProcessor(browser: Browser, files: FileStore): ImageProcessor {
  return createCanvasImageProcessor(files, createChromiumEncoder(browser));
}

/** Pass the result to `seedScenario` as `getImage`. */
export function createChromiumImageSource(browser: Browser): SampleImageSource {
  return createCanvasImageSource(createChromiumEncoder(browser));
}
