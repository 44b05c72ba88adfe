import type { SyncItem } from '../../api/generated/endpoints';

const RETRY_INTERVAL_MS = 10_000;
/** Shorter than the retry interval, so that a request with no answer cannot delay the next attempt. */
export const URGENT_REQUEST_TIMEOUT_MS = 9000;

export function isUrgentItem({ kind }: SyncItem): boolean {
  return kind === 'sosFlag' || kind === 'sosCancellation';
}

type Dependencies = {
  /** The urgent items that can be sent now, oldest first. */
  listItems(): SyncItem[];
  sendItems(items: SyncItem[]): Promise<void>;
  onFailure(error: unknown): void;
};

/** Sends SOS items in a request of their own, and retries at a fixed interval instead of backing off. */
export class UrgentLane {
  private activeFlush?: Promise<void>;
  private isFlushRequested = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly dependencies: Dependencies) {}

  flush(): void {
    this.isFlushRequested = true;
    this.activeFlush ??= Promise.resolve().then(() => this.drainQueue());
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeFlush;
  }

  stop(): void {
    clearTimeout(this.retryTimer);
  }

  private async drainQueue(): Promise<void> {
    const { listItems, sendItems, onFailure } = this.dependencies;
    while (this.isFlushRequested && listItems().length > 0) {
      this.isFlushRequested = false;
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.flush(), RETRY_INTERVAL_MS);
      await sendItems(listItems()).catch(onFailure);
    }
    this.activeFlush = undefined;
  }
}
