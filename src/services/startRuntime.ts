import axios from 'axios';
import { persistStore } from 'redux-persist';
import type { AppConfig } from '../config';
import { createI18n, resolveLocale } from '../i18n';
import type { NativeServices } from '../native/NativeServices';
import type { Unsubscribe } from '../native/types/device';
import { createStore } from '../store';
import { observeStore } from '../store/observeStore';
import { Clock } from './Clock';
import { SessionManager } from './SessionManager';
import { startDeviceListeners } from './startDeviceListeners';
import type { AppServices } from './types';
import { UserScope } from './UserScope';

const REQUEST_TIMEOUT_MS = 15_000;

export type Runtime = AppServices & { userScope: UserScope; stop(): void };

/**
 * Starts everything except the user interface. It runs outside React, because Android destroys
 * the screen while recording continues in the background.
 */
export function startRuntime(native: NativeServices, config: AppConfig): Runtime {
  const http = axios.create({
    baseURL: config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: native.httpAdapter,
    paramsSerializer: { indexes: null },
  });
  const store = createStore(native.storage, { http });
  const clock = new Clock(store);
  const session = new SessionManager({ native, store, http, clock });
  const i18n = createI18n();
  const services: AppServices = { native, config, store, http, clock, i18n, session };
  const userScope = new UserScope(services);

  const subscriptions: Unsubscribe[] = [
    observeStore(
      store,
      state => state.preferences.locale,
      locale => i18n.changeLanguage(locale ?? resolveLocale(native.device.getLanguageCode())),
    ),
  ];
  const persistor = persistStore(store, null, async () => {
    await session.load();
    subscriptions.push(userScope.start(), startDeviceListeners(services));
  });
  const stop = (): void => {
    persistor.pause();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
  return { ...services, userScope, stop };
}
