import { useCallback } from 'react';

import { getUserMessage } from '@/models/user-error';
import { useServices } from '@/providers/services-context';
import { useShowToast } from '@/providers/toast-provider';
import type { Services } from '@/services/services';

export const WRITE_FAILURE_MESSAGE = 'That could not be saved. Your data is unchanged. Try again.';

type RunWrite = (write: (services: Services) => unknown, failureMessage?: string) => Promise<void>;

/** Returns a function that runs `write` at once and shows a toast if it throws or rejects. */
export function useWrite(): RunWrite {
  const services = useServices();
  const showToast = useShowToast();
  return useCallback(
    async (write, failureMessage = WRITE_FAILURE_MESSAGE) => {
      try {
        await write(services);
      } catch (error) {
        services.logger.logError('write', error);
        showToast({ message: getUserMessage(error, failureMessage), isError: true });
      }
    },
    [services, showToast],
  );
}
