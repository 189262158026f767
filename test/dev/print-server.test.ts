import type { PrintJob } from '@/platform/printer';

import { listenOnLoopback } from '../../dev/server/loopback';
import { createPrintServer } from '../../dev/server/print-server';

const PREVIEW_ORIGIN = 'http://localhost:8082';
const JOB: PrintJob = {
  html: '<html><head></head><body>Text</body></html>',
  pageSize: { width: 595, height: 842 },
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
};

const server = createPrintServer([PREVIEW_ORIGIN]);
let serverUrl: string;

beforeAll(async () => {
  serverUrl = await listenOnLoopback(server);
});
afterAll(() => {
  server.close();
});

function postJob(origin: string, body = JSON.stringify(JOB)): Promise<Response> {
  return fetch(serverUrl, { method: 'POST', headers: { Origin: origin }, body });
}

test('a job from the preview is answered with a PDF', async () => {
  const response = await postJob(PREVIEW_ORIGIN);
  expect(await response.text()).toMatch(/^%PDF-/);
});

test('a job from another origin is refused', async () => {
  expect((await postJob('http://localhost:9999')).status).toBe(403);
});

test('a body that is not JSON is answered with the parse error', async () => {
  const response = await postJob(PREVIEW_ORIGIN, 'text');
  expect([response.status, await response.text()]).toEqual([500, expect.stringContaining('JSON')]);
});
