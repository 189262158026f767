import { deleteAllData } from '@/services/delete-all-data';
import { reportProgress } from '@/services/job';

import { useJob } from './use-job';

const DELETE_FAILURE_MESSAGE = 'Your data could not be deleted. Try again.';

export interface DataDeletion {
  isDeleting: boolean;
  errorMessage: string | null;
  /** On success the root layout replaces every screen with the first launch. */
  start(): void;
}

export function useDataDeletion(): DataDeletion {
  const job = useJob(DELETE_FAILURE_MESSAGE);
  return {
    isDeleting: job.progress !== null,
    errorMessage: job.errorMessage,
    start: () =>
      void job.start(async (services, control) => {
        // Lets the busy state paint before the synchronous transaction.
        await reportProgress(control, { label: 'Deleting', fraction: 0 });
        await deleteAllData(services);
      }),
  };
}
