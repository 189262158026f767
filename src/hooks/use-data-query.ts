import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';
import type { DataTopic, Services } from '@/services/services';

/**
 * Reads through a service function, and reads again after each write to the key's topic. The key
 * must name every value that `load` depends on. `load` returns null, never undefined, for a
 * missing record.
 */
export function useDataQuery<Data>(
  queryKey: readonly [topic: DataTopic, name: string, ...parameters: unknown[]],
  load: (services: Services) => Data,
): UseQueryResult<Data> {
  const services = useServices();

  // Reads are synchronous, so the first frame already has the data. After a failure here, the
  // query runs `queryFn`, which turns a second failure into its error state.
  function loadInitialData(): Data | undefined {
    try {
      return load(services);
    } catch (error) {
      services.logger.logError(queryKey[1], error);
      return undefined;
    }
  }

  return useQuery({ queryKey, queryFn: () => load(services), initialData: loadInitialData });
}
