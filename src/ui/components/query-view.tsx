import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

interface Props<Data> {
  query: UseQueryResult<Data>;
  errorTitle: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, its error state with Retry, or its data. */
export function QueryView<Data>({ query, errorTitle, children }: Props<Data>): ReactNode {
  if (query.isError) return <ErrorState title={errorTitle} onRetry={() => void query.refetch()} />;
  return query.isPending ? <LoadingState /> : children(query.data);
}
