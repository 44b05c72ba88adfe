import { baseApi } from '../api/baseApi';
import type { Unsubscribe } from '../native/types/device';
import { connectivityChanged } from '../store/deviceSlice';
import { refreshPermissions } from './permissions';
import { runInBackground } from './runInBackground';
import type { AppServices } from './types';

/** Mirrors the network, the foreground state and the permissions into the store. */
export function startDeviceListeners(services: AppServices): Unsubscribe {
  const { native, store, session } = services;
  const { onFocus, onFocusLost, onOnline, onOffline } = baseApi.internalActions;
  // Without a connection the current token stays valid, and the next resume tries again.
  const renewSession = (): Promise<void> => session.refresh().catch(() => undefined);
  const handleResume = (): void => {
    runInBackground('read the permissions', refreshPermissions(services));
    renewSession();
  };
  handleResume();
  const subscriptions = [
    native.connectivity.subscribe(isOnline => {
      if (isOnline !== store.getState().device.isOnline) {
        store.dispatch(connectivityChanged(isOnline));
        store.dispatch(isOnline ? onOnline() : onOffline());
        renewSession();
      }
    }),
    native.lifecycle.subscribe(isForeground => {
      store.dispatch(isForeground ? onFocus() : onFocusLost());
      if (isForeground) {
        handleResume();
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
