import type { SyncItem, SyncResponse } from '../../api/generated/endpoints';
import type { LocalRecord } from '../../domain/records';

/** Lists the records to store after a sync. The server's copy of an item replaces the phone's. */
export function listChangedRecords(
  sentItems: SyncItem[],
  response: SyncResponse,
  storedById: Record<string, LocalRecord>,
): LocalRecord[] {
  const changedById = new Map<string, LocalRecord>();
  sentItems.forEach((item, index) => {
    const { outcome, error } = response.results[index];
    changedById.set(
      item.id,
      outcome === 'rejected' ? { item, state: 'rejected', error } : { item, state: 'synced' },
    );
  });
  for (const item of response.records) {
    // Records are immutable on the server, so one that is already synced has not changed.
    if (storedById[item.id]?.state !== 'synced') {
      changedById.set(item.id, { item, state: 'synced' });
    }
  }
  return [...changedById.values()];
}
