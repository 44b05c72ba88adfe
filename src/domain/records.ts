import type { ErrorBody, SyncItem } from '../api/generated/endpoints';

export type ItemKind = SyncItem['kind'];
export type ItemOfKind<Kind extends ItemKind> = Extract<SyncItem, { kind: Kind }>;

/** An item on this phone: made here or downloaded. The outbox is the records that are `queued`. */
export type LocalRecord<Item extends SyncItem = SyncItem> = {
  item: Item;
  state: 'queued' | 'rejected' | 'synced';
  error?: ErrorBody;
};

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function compareIds(a: SyncItem, b: SyncItem): number {
  return Number(a.id > b.id) - Number(a.id < b.id);
}

/** Orders items by when they occurred. Ties are broken by ID, as on the server. */
export function compareItems(a: SyncItem, b: SyncItem): number {
  return Date.parse(a.occurredAt) - Date.parse(b.occurredAt) || compareIds(a, b);
}

/**
 * Lists the synced records that are older than 30 days. The latest such record of each kind is
 * left out, because it can still be in force: a status, or a vehicle selection.
 */
export function listExpiredRecords(records: LocalRecord[], nowMs: number): LocalRecord[] {
  const getGroup = ({ item }: LocalRecord): string =>
    item.kind === 'dutyEvent' && item.payload.end ? 'dutyEdit' : item.kind;
  const oldRecords = records
    .filter(
      ({ item, state }) => state === 'synced' && Date.parse(item.occurredAt) < nowMs - RETENTION_MS,
    )
    .sort((a, b) => compareItems(a.item, b.item));
  const latestByGroup = new Map(oldRecords.map(record => [getGroup(record), record]));
  return oldRecords.filter(record => latestByGroup.get(getGroup(record)) !== record);
}
