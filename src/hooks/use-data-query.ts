import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';
import type { DataTopic, Services } from '@/services/services';

/**
 * Reads through a service function, and reads again after each write to the key's topic. The key
 * must name every value that `load` depends on. When the key changes, the previous data stays
 * until the new data is in. `load` returns null, never undefined, for a missing record.
 */
export function useDataQuery<Data>(
  queryKey: readonly [topic: DataTopic, name: string, ...parameters: unknown[]],
  load: (services: Services) => Data,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => load(services), placeholderData: keepPreviousData });
}
