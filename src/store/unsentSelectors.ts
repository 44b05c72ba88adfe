import type { RootState } from '.';
import { selectQueuedFiles } from './fileSelectors';
import { selectQueuedRecords, selectRejectedRecords } from './recordSelectors';

/** Counts the records and files that are waiting for a connection. */
export function selectQueuedCount(state: RootState): number {
  return selectQueuedRecords(state).length + selectQueuedFiles(state).length;
}

/** Counts what is queued, and the records that the server rejected. */
export function selectUnsentCount(state: RootState): number {
  return selectQueuedCount(state) + selectRejectedRecords(state).length;
}
