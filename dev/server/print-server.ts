import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

import type { PrintJob } from '@/platform/printer';

import { launchChromium } from './chromium';
import { printPdf } from './print-pdf';

async function printRequest(request: IncomingMessage): Promise<Uint8Array> {
  const job = (await json(request)) as PrintJob;
  const browser = await launchChromium();
  try {
    return await printPdf(browser, job);
  } finally {
    await browser.close();
  }
}

/** Answers a POST of a JSON `PrintJob` with its PDF, for pages of `allowedOrigins` only. */
export function createPrintServer(allowedOrigins: string[]): Server {
  return createServer((request, response) => {
    const { origin = '' } = request.headers;
    if (request.method !== 'POST' || !allowedOrigins.includes(origin)) {
      response.writeHead(403).end(`Expected a POST from ${allowedOrigins.join(' or ')}.`);
      return;
    }
    response.setHeader('Access-Control-Allow-Origin', origin);
    printRequest(request).then(
      (pdf) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });
}
