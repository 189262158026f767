import { useEffect, useRef, useState } from 'react';

import type { JobProgress } from '@/models/job-progress';
import { getUserMessage } from '@/models/user-error';
import { useServices } from '@/providers/services-context';
import type { JobControl } from '@/services/job';
import type { Services } from '@/services/services';

export interface Job {
  /** Null unless the job is running. */
  progress: JobProgress | null;
  /** Why the last run failed. A cancelled run leaves it null. */
  errorMessage: string | null;
  /** Resolves to the result, or to null after a failure or a cancellation, or while running. */
  start<Result>(
    run: (services: Services, control: JobControl) => Promise<Result>,
  ): Promise<Result | null>;
  cancel(): void;
}

/** Runs one long job at a time, and cancels it when the screen unmounts. */
export function useJob(failureMessage: string): Job {
  const services = useServices();
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const runningController = useRef<AbortController | null>(null);
  useEffect(() => () => runningController.current?.abort(), []);

  return {
    progress,
    errorMessage,
    cancel: () => runningController.current?.abort(),
    async start(run) {
      if (runningController.current !== null) return null;
      const controller = new AbortController();
      runningController.current = controller;
      setErrorMessage(null);
      setProgress({ label: 'Starting', fraction: 0 });
      try {
        return await run(services, { signal: controller.signal, onProgress: setProgress });
      } catch (error) {
        if (!controller.signal.aborted) {
          services.logger.logError('job', error);
          setErrorMessage(getUserMessage(error, failureMessage));
        }
        return null;
      } finally {
        runningController.current = null;
        setProgress(null);
      }
    },
  };
}
