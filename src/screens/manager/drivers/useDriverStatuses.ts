import { useListDriverStatusesQuery, type DriverStatus } from '../../../api/generated/endpoints';
import type { QueryResult } from '../../../components/QueryView';
import { usePollingOptions, useRefetchOnReturn } from '../polling';

/** Loads the active drivers' statuses, and keeps them current while the screen is visible. */
export function useDriverStatuses(): QueryResult<DriverStatus[]> {
  const query = useListDriverStatusesQuery(undefined, usePollingOptions());
  useRefetchOnReturn(query.refetch);
  return query;
}
