import type { AxiosInstance } from 'axios';
import { v7 as createUuid } from 'uuid';
import { toApiError } from '../../api/apiError';
import type { SyncItem, SyncRequest, SyncResponse } from '../../api/generated/endpoints';
import {
  listExpiredRecords,
  type ItemKind,
  type ItemOfKind,
  type LocalRecord,
} from '../../domain/records';
import { selectQueuedRecords } from '../../store/recordSelectors';
import {
  loadStatusChanged,
  recordRemoved,
  recordsStored,
  syncFailed,
  syncSucceeded,
} from '../../store/recordsSlice';
import { getBackoffDelayMs } from '../backoff';
import type { Clock } from '../Clock';
import type { LocalValueKey, LocalValues } from '../LocalValues';
import type { UserStore } from '../types';
import type { UserStorage } from '../UserStorage';
import { listChangedRecords } from './listChangedRecords';
import { isUrgentItem, URGENT_REQUEST_TIMEOUT_MS, UrgentLane } from './UrgentLane';

const BATCH_SIZE = 50;
const SYNC_CURSOR: LocalValueKey<number> = { name: 'syncCursor' };

type OutboxDependencies = {
  userId: string;
  deviceId: string;
  storage: UserStorage<LocalRecord>;
  localValues: LocalValues;
  store: UserStore;
  http: AxiosInstance;
  clock: Clock;
};

/**
 * Stores one user's records and exchanges them with the server. A record stays in one row from
 * `queued` to `synced`, so no crash can lose it between an outbox and a logbook.
 */
export class Outbox {
  private activeFlush?: Promise<boolean>;
  private isFlushRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly urgentLane = new UrgentLane({
    listItems: () =>
      this.canSend() ? this.listQueuedItems().filter(isUrgentItem).slice(0, BATCH_SIZE) : [],
    sendItems: items => this.sendUrgentItems(items),
    onFailure: error => this.dependencies.store.dispatch(syncFailed(toApiError(error))),
  });

  constructor(private readonly dependencies: OutboxDependencies) {}

  async load(): Promise<void> {
    const { storage, store, clock, localValues } = this.dependencies;
    const recordsById = await storage.readAll();
    const expiredIds = listExpiredRecords(Object.values(recordsById), clock.getNowMs()).map(
      record => record.item.id,
    );
    expiredIds.forEach(id => delete recordsById[id]);
    await storage.remove(expiredIds);
    store.dispatch(recordsStored(Object.values(recordsById)));
    store.dispatch(loadStatusChanged(localValues.get(SYNC_CURSOR) ? 'ready' : 'restoring'));
  }

  /** Resolves once the item is on disk; sending follows. Pass `id` to make a repeated call harmless. */
  async enqueue<Kind extends ItemKind>(
    kind: Kind,
    payload: ItemOfKind<Kind>['payload'],
    id: string = createUuid(),
  ): Promise<ItemOfKind<Kind>> {
    const { userId, deviceId, clock } = this.dependencies;
    const occurredAt = new Date(clock.getNowMs()).toISOString();
    const item = { id, kind, userId, deviceId, occurredAt, payload } as ItemOfKind<Kind>;
    await this.requeue(item);
    return item;
  }

  /** Queues an item, or a rejected one again. */
  async requeue(item: SyncItem): Promise<void> {
    await this.storeRecords([{ item, state: 'queued' }]);
    this.flush();
  }

  async discard(itemId: string): Promise<void> {
    await this.dependencies.storage.remove([itemId]);
    this.dependencies.store.dispatch(recordRemoved(itemId));
  }

  /**
   * Sends the queue, SOS items first, and downloads changes.
   * Resolves to whether that succeeded, and never rejects.
   */
  flush(): Promise<boolean> {
    this.urgentLane.flush();
    return this.flushRegularItems();
  }

  stop(): void {
    this.isStopped = true;
    this.urgentLane.stop();
    clearTimeout(this.retryTimer);
  }

  private canSend(): boolean {
    return (
      !this.isStopped && this.dependencies.store.getState().session.account?.status !== 'expired'
    );
  }

  private listQueuedItems(): SyncItem[] {
    return selectQueuedRecords(this.dependencies.store.getState()).map(record => record.item);
  }

  private flushRegularItems(): Promise<boolean> {
    this.isFlushRequested = true;
    this.activeFlush ??= Promise.resolve().then(() => this.drainQueue());
    return this.activeFlush;
  }

  private async drainQueue(): Promise<boolean> {
    const { store } = this.dependencies;
    clearTimeout(this.retryTimer);
    try {
      while (this.isFlushRequested && this.canSend()) {
        this.isFlushRequested = false;
        await this.exchangeItems(this.listQueuedItems().filter(item => !isUrgentItem(item)));
      }
      this.failureCount = 0;
      return this.canSend() && !this.listQueuedItems().some(isUrgentItem);
    } catch (error) {
      store.dispatch(syncFailed(toApiError(error)));
      this.failureCount += 1;
      if (this.canSend()) {
        this.retryTimer = setTimeout(
          () => this.flushRegularItems(),
          getBackoffDelayMs(this.failureCount),
        );
      }
      return false;
    } finally {
      this.activeFlush = undefined;
    }
  }

  /** Stores only the items' results. The cursor and its downloads belong to `exchangeBatch`. */
  private async sendUrgentItems(items: SyncItem[]): Promise<void> {
    const { http, localValues } = this.dependencies;
    const request: SyncRequest = { cursor: localValues.get(SYNC_CURSOR) ?? 0, items };
    const { data } = await http.post<SyncResponse>('/sync', request, {
      timeout: URGENT_REQUEST_TIMEOUT_MS,
    });
    if (!this.isStopped) {
      await this.storeRecords(listChangedRecords(items, { ...data, records: [] }, {}));
    }
  }

  /** Each batch reaches the disk at once, but the store changes once, because its selectors read every record. */
  private async exchangeItems(items: SyncItem[]): Promise<void> {
    const { store } = this.dependencies;
    const changedBatches: LocalRecord[][] = [];
    try {
      do {
        await this.urgentLane.waitUntilIdle();
        // After a sign-out, the request would carry the next user's token.
        if (!this.canSend()) {
          return;
        }
        changedBatches.push(await this.exchangeBatch(items.splice(0, BATCH_SIZE)));
      } while (items.length > 0);
    } finally {
      store.dispatch(recordsStored(changedBatches.flat()));
    }
    store.dispatch(syncSucceeded());
  }

  /** Returns the records that it wrote to disk. */
  private async exchangeBatch(items: SyncItem[]): Promise<LocalRecord[]> {
    const { http, clock, localValues, store } = this.dependencies;
    const request: SyncRequest = { cursor: localValues.get(SYNC_CURSOR) ?? 0, items };
    const requestStartMs = Date.now();
    const { data } = await http.post<SyncResponse>('/sync', request);
    if (this.isStopped) {
      // The items stay queued, and the server reports them as duplicates at the next sign-in.
      return [];
    }
    const records = listChangedRecords(items, data, store.getState().records.byId);
    await this.writeRecords(records);
    if (data.cursor !== request.cursor) {
      await localValues.set(SYNC_CURSOR, data.cursor);
    }
    clock.synchronize(data.serverTime, requestStartMs);
    return records;
  }

  private writeRecords(records: LocalRecord[]): Promise<void> {
    return this.dependencies.storage.write(records.map(record => [record.item.id, record]));
  }

  private async storeRecords(records: LocalRecord[]): Promise<void> {
    await this.writeRecords(records);
    this.dependencies.store.dispatch(recordsStored(records));
  }
}
