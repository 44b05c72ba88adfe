import { isFileExpired } from '../../domain/files';
import type { RootState } from '../../store';
import { FILE_KEY_PREFIX, selectLocalFiles, selectQueuedFiles } from '../../store/fileSelectors';
import { observeStore } from '../../store/observeStore';
import { selectQueuedRecords } from '../../store/recordSelectors';
import { runInBackground } from '../runInBackground';
import type { BackgroundService, UserServices } from '../types';
import { queueUploads } from './fileActions';
import { removeFile } from './localFiles';
import { UploadQueue } from './UploadQueue';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function collectIds(value: unknown): Set<string> {
  return new Set(JSON.stringify(value).match(UUID_PATTERN));
}

/** Queues drafts whose record was saved just before the app was killed, and deletes expired files. */
async function reconcileFiles(services: UserServices): Promise<void> {
  const state = services.store.getState();
  const files = selectLocalFiles(state);
  if (files.length === 0) {
    return;
  }
  const idsInRecords = collectIds(state.records.byId);
  const idsInDrafts = collectIds(
    Object.entries(state.localValues).filter(([name]) => !name.startsWith(FILE_KEY_PREFIX)),
  );
  for (const file of files) {
    if (idsInRecords.has(file.id)) {
      await queueUploads(services, file.state === 'draft' ? [file.id] : []);
    } else if (!idsInDrafts.has(file.id) && isFileExpired(file, services.clock.getNowMs())) {
      await removeFile(services, file);
    }
  }
}

/** Drains the upload queue when it grows, after the outbox empties, on reconnection and on resume. */
export const startUploads: BackgroundService = services => {
  const queue = new UploadQueue(services);
  const triggers: ((state: RootState) => unknown)[] = [
    state => selectQueuedFiles(state).length,
    state => selectQueuedRecords(state).length === 0,
    state => state.device.isOnline,
    state => state.session.account?.status,
  ];
  const subscriptions = [
    ...triggers.map(selectTrigger =>
      observeStore(services.store, selectTrigger, () => queue.drain()),
    ),
    services.native.lifecycle.subscribe(() => queue.drain()),
  ];
  runInBackground('reconcile local files', reconcileFiles(services));
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    queue.stop();
  };
};
