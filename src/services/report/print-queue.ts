import { UserError } from '@/models/user-error';
import type { Printer, PrintJob } from '@/platform/printer';

import { removeIfExists } from '../file-paths';
import { JobCancelledError } from '../job';
import type { Services } from '../services';

export const PRINT_TIMEOUT_MS = 60_000;
/** A print that runs this long past its timeout is presumed dead, and no longer blocks the next. */
export const ABANDONED_PRINT_GRACE_MS = 15_000;

const TIMEOUT_MESSAGE = 'Making the PDF took too long. Your data is safe. Try again.';

/** A print cannot be stopped, so one that timed out or was cancelled still occupies its printer. */
const runningPrints = new WeakMap<Printer, Promise<void>>();

/** Settles like `promise`, or rejects as soon as `signal` aborts. */
function raceWithAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new JobCancelledError('The print was cancelled.'));
    if (signal.aborted) rejectAsCancelled();
    signal.addEventListener('abort', rejectAsCancelled);
    void promise
      .then(resolve, reject)
      .then(() => signal.removeEventListener('abort', rejectAsCancelled));
  });
}

/** Settles like `promise`, or rejects after `timeoutMs`. */
function raceWithTimeout<Result>(
  { clock }: Services,
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(clock.getTime() + timeoutMs, () =>
      reject(new UserError(TIMEOUT_MESSAGE)),
    );
    void promise.then(resolve, reject).then(cancelTimer);
  });
}

/** Removes the printed file even if the caller has stopped waiting for it. */
async function printAndRead({ printer, files }: Services, job: PrintJob): Promise<Uint8Array> {
  const uri = await printer.printToFile(job);
  try {
    return await files.readBytes(uri);
  } finally {
    removeIfExists(files, uri);
  }
}

/** Prints `job` once the printer is free, and returns the PDF. It leaves no file behind. */
export async function printToBytes(
  services: Services,
  job: PrintJob,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { printer } = services;
  await raceWithAbort(runningPrints.get(printer) ?? Promise.resolve(), signal);

  const print = printAndRead(services, job);
  const releasePrinter = (): void => undefined;
  runningPrints.set(
    printer,
    raceWithTimeout(services, print, PRINT_TIMEOUT_MS + ABANDONED_PRINT_GRACE_MS).then(
      releasePrinter,
      releasePrinter,
    ),
  );
  return raceWithAbort(raceWithTimeout(services, print, PRINT_TIMEOUT_MS), signal);
}
