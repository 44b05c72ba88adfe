import { toApiError } from '../../api/apiError';
import type { LocalFile } from '../../domain/files';
import { selectQueuedFiles } from '../../store/fileSelectors';
import { selectQueuedRecords } from '../../store/recordSelectors';
import { getBackoffDelayMs } from '../backoff';
import type { UserServices } from '../types';
import { findLocalFile, getFileSource, updateFile } from './localFiles';
import { uploadFile } from './transfers';

/** These refuse the file itself, so repeating the request cannot succeed. */
const REJECTION_STATUSES = [400, 409, 413, 415];

/** Uploads queued files one at a time, and starts none while a record waits for the connection. */
export class UploadQueue {
  private readonly abortController = new AbortController();
  private isDraining = false;
  private isDrainRequested = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: UserServices) {}

  /** Never rejects: a failure schedules the next attempt. */
  async drain(): Promise<void> {
    this.isDrainRequested = this.isDraining;
    if (this.isDraining) {
      return;
    }
    this.isDraining = true;
    clearTimeout(this.retryTimer);
    try {
      for (let file = this.findNextFile(); file; file = this.findNextFile()) {
        await this.upload(file);
        this.failureCount = 0;
      }
    } catch {
      this.failureCount += 1;
      if (!this.abortController.signal.aborted) {
        // A request during the failed upload, such as a reconnection, skips the delay.
        const delayMs = this.isDrainRequested ? 0 : getBackoffDelayMs(this.failureCount);
        this.retryTimer = setTimeout(() => this.drain(), delayMs);
      }
    } finally {
      this.isDraining = false;
    }
  }

  /** Cancels the upload in progress, so that none is sent with the next user's token. */
  stop(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
  }

  private findNextFile(): LocalFile | undefined {
    const state = this.services.store.getState();
    const canSend =
      !this.abortController.signal.aborted &&
      state.session.account?.status !== 'expired' &&
      selectQueuedRecords(state).length === 0;
    return canSend ? selectQueuedFiles(state)[0] : undefined;
  }

  private async upload(file: LocalFile): Promise<void> {
    const { services } = this;
    if (!(await findLocalFile(services, file.id))) {
      return updateFile(services, { ...file, state: 'rejected', errorCode: 'file_missing' });
    }
    try {
      await uploadFile(services, file.id, await getFileSource(services, file), {
        signal: this.abortController.signal,
      });
    } catch (error) {
      const { status = 0, code } = toApiError(error);
      if (!REJECTION_STATUSES.includes(status)) {
        throw error;
      }
      return updateFile(services, { ...file, state: 'rejected', errorCode: code });
    }
    return updateFile(services, { ...file, state: 'synced' });
  }
}
