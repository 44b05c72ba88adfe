import type { ReactNode } from 'react';
import { ErrorState, Skeleton } from './States';

/** The part of an RTK Query infinite query that a list reads. */
export type Pagination = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  error?: unknown;
  fetchNextPage(): unknown;
};

/** Ends a list while its next page loads, or after that has failed. */
export function NextPageState({ pagination }: { pagination: Pagination }): ReactNode {
  if (pagination.isFetchingNextPage) {
    return <Skeleton rowCount={1} />;
  }
  return pagination.isFetchNextPageError ? (
    <ErrorState error={pagination.error} onRetry={pagination.fetchNextPage} />
  ) : null;
}
