import type { JobProgress } from '@/models/job-progress';

/** How the caller of a long job observes and cancels it. */
export interface JobControl {
  signal: AbortSignal;
  onProgress: (progress: JobProgress) => void;
}

export class JobCancelledError extends Error {
  override name = 'JobCancelledError';
}

/** Reports `progress`, lets the UI paint and take input, and throws if the job was cancelled. */
export async function reportProgress(control: JobControl, progress: JobProgress): Promise<void> {
  control.onProgress(progress);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (control.signal.aborted) throw new JobCancelledError('The job was cancelled.');
}
