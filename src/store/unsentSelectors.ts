import type { RootState } from '.';
import { selectQueuedFiles, selectRejectedFiles } from './fileSelectors';
import { selectQueuedRecords, selectRejectedRecords } from './recordSelectors';

/** Counts the records and files that are waiting for a connection. */
export function selectQueuedCount(state: RootState): number {
  return selectQueuedRecords(state).length + selectQueuedFiles(state).length;
}

/** Counts the records and files that the server rejected. */
export function selectRejectedCount(state: RootState): number {
  return selectRejectedRecords(state).length + selectRejectedFiles(state).length;
}

export function selectUnsentCount(state: RootState): number {
  return selectQueuedCount(state) + selectRejectedCount(state);
}
