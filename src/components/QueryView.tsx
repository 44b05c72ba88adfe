import type { ReactNode } from 'react';
import { ErrorState, Skeleton } from './States';

/** The part of an RTK Query result that the kit reads. */
export type QueryResult<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
};

type Props<Data> = { query: QueryResult<Data>; children(data: Data): ReactNode };

/** Renders cached data whenever there is any, and otherwise the loading, error or offline state. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <Skeleton />;
}
