import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Services } from '@/services/services';

import { useDataQuery } from './use-data-query';

const FIRST_PAGE_SIZE = 60;

interface PagedQuery<Data> {
  query: UseQueryResult<Data>;
  /** Pass it to the list's `onEndReached`. */
  loadMore: () => void;
}

/** Reads the first rows of a list of records, and twice as many each time its end is reached. */
export function usePagedQuery<Data>(
  name: string,
  load: (services: Services, limit: number) => Data,
  countRows: (data: Data) => number,
): PagedQuery<Data> {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useDataQuery(['records', name, limit], (services) => load(services, limit));
  const hasMore = query.data !== undefined && countRows(query.data) >= limit;
  return { query, loadMore: () => setLimit(hasMore ? 2 * limit : limit) };
}
