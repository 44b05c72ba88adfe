import { observeStore } from '../../store/observeStore';
import type { BackgroundService } from '../types';

/** Flushes the outbox at start, on reconnection, on resume and after signing in again. */
export const startSyncTriggers: BackgroundService = ({ store, native, outbox }) => {
  const flushIf = (condition: boolean): void => {
    if (condition) {
      outbox.flush();
    }
  };
  const subscriptions = [
    observeStore(store, state => state.device.isOnline, flushIf),
    observeStore(
      store,
      state => state.session.account?.status,
      status => flushIf(status !== undefined),
    ),
    native.lifecycle.subscribe(flushIf),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
