import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { getPageLayout } from '@/report/page-layout';
import { JobCancelledError } from '@/services/job';
import {
  ABANDONED_PRINT_GRACE_MS,
  PRINT_TIMEOUT_MS,
  printToBytes,
} from '@/services/report/print-queue';

import { createTestServices, type TestServices } from '../support/test-services';

const JOB = { ...getPageLayout('GB'), html: '<head></head>' };

let services: TestServices;
let controller: AbortController;
let stalledPrint: Promise<Uint8Array>;
let finishStalledPrint: () => void;

function startPrint(signal = new AbortController().signal): Promise<Uint8Array> {
  return printToBytes(services, JOB, signal);
}

function advanceClock(durationMs: number): void {
  services.clock.setTime(services.clock.getTime() + durationMs);
}

async function expectTimeout(): Promise<void> {
  advanceClock(PRINT_TIMEOUT_MS);
  await expect(stalledPrint).rejects.toThrow('took too long');
}

beforeEach(async () => {
  services = await createTestServices();
  controller = new AbortController();
  services.printer.onPrint = () => new Promise((resolve) => (finishStalledPrint = resolve));
  stalledPrint = startPrint(controller.signal);
  await waitForTimeout(0);
  services.printer.onPrint = async () => undefined;
});

test('a print that ends just before the timeout succeeds', async () => {
  advanceClock(PRINT_TIMEOUT_MS - 1);
  finishStalledPrint();
  await expect(stalledPrint).resolves.toBeInstanceOf(Uint8Array);
});

test('a cancel does not wait for the printer', async () => {
  controller.abort();
  await expect(stalledPrint).rejects.toThrow(JobCancelledError);
});

test('a retry waits for the print that timed out', async () => {
  await expectTimeout();
  const retry = startPrint();
  await waitForTimeout(0);
  expect(services.printer.jobs).toHaveLength(1);

  finishStalledPrint();

  await expect(retry).resolves.toBeInstanceOf(Uint8Array);
});

test('the late file of a print that timed out is removed', async () => {
  await expectTimeout();
  finishStalledPrint();
  await startPrint();
  expect(services.files.listFileUris()).toEqual([]);
});

test('a print that never ends stops blocking after the grace period', async () => {
  await expectTimeout();
  const retry = startPrint();
  advanceClock(ABANDONED_PRINT_GRACE_MS);
  await expect(retry).resolves.toBeInstanceOf(Uint8Array);
});

test('a retry that is cancelled while waiting never prints', async () => {
  await expectTimeout();
  const retry = startPrint(controller.signal);
  controller.abort();
  await expect(retry).rejects.toThrow(JobCancelledError);
  expect(services.printer.jobs).toHaveLength(1);
});
