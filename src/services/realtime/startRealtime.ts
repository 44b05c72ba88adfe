import { communicationApi } from '../../api/communication';
import { api, type RealtimeEvent } from '../../api/generated/endpoints';
import type { Unsubscribe } from '../../native/types/device';
import { observeStore } from '../../store/observeStore';
import { selectIsOfficerLocked } from '../../store/officerLockSelectors';
import { requestPermission } from '../permissions';
import { runInBackground } from '../runInBackground';
import type { BackgroundService, UserServices } from '../types';
import { applyEventToCache } from './applyEventToCache';
import { PushPresenter } from './PushPresenter';
import { RealtimeConnection } from './RealtimeConnection';

/** Flags also reach a manager with no socket, or on another replica while Redis is down. */
const SOS_POLLING_INTERVAL_MS = 10_000;

function startConnection(services: UserServices, pushes: PushPresenter): Unsubscribe[] {
  const { native, config, store, session, outbox, deviceId } = services;
  const handleEvent = (event: RealtimeEvent): void => {
    applyEventToCache(store, event);
    if (event.type === 'push') {
      runInBackground('show a push', pushes.showPush(event.payload));
    } else if (event.type === 'ready') {
      outbox.flush();
      runInBackground('show the missed pushes', pushes.showMissedPushes());
    } else if (event.type === 'data:changed' && event.payload.tags.includes('Fleet')) {
      // The clocks and the report read the fleet's rules and address from the session.
      runInBackground('read the changed fleet', session.refresh());
    }
  };
  const connection = new RealtimeConnection({
    openSocket: options => native.openSocket(options),
    url: `${config.apiUrl.replace(/^http/, 'ws')}/socket?pushToken=${encodeURIComponent(deviceId)}`,
    getToken: () =>
      store.getState().session.account?.status === 'active' ? session.getToken() : undefined,
    onEvent: handleEvent,
    // The server closes the socket of a revoked or changed account, and only REST reports which.
    onInterruption: () => session.refresh().catch(() => undefined),
  });
  return [
    observeStore(
      store,
      ({ session: { account }, device }) => `${account?.status} ${device.isOnline}`,
      () => connection.connect(),
    ),
    native.lifecycle.subscribe(isForeground => isForeground && connection.checkConnection()),
    () => connection.disconnect(),
  ];
}

function startNotificationCleanup({ store }: UserServices, pushes: PushPresenter): Unsubscribe[] {
  return [
    observeStore(store, selectIsOfficerLocked, (isLocked, wasLocked) => {
      if (isLocked) {
        runInBackground('hide the notifications', pushes.cancelAll());
      } else if (wasLocked) {
        runInBackground('show the missed pushes', pushes.showMissedPushes());
      }
    }),
    observeStore(
      store,
      state => state.realtime.visibleConversationId,
      driverId =>
        driverId && runInBackground('hide a notification', pushes.cancelVisibleConversation()),
    ),
    () => runInBackground('hide the notifications', pushes.stop()),
  ];
}

/** Keeps the conversation loaded, so that a driver can read it with no signal. */
function startConversationCache({ store, userId }: UserServices): Unsubscribe[] {
  return [
    store.dispatch(
      communicationApi.endpoints.listMessagePages.initiate(userId, { forceRefetch: true }),
    ).unsubscribe,
  ];
}

function startSosMonitoring(services: UserServices): Unsubscribe[] {
  const { store } = services;
  const options = {
    forceRefetch: true,
    subscriptionOptions: { pollingInterval: SOS_POLLING_INTERVAL_MS },
  };
  return [
    store.dispatch(api.endpoints.listOpenSosFlags.initiate(undefined, options)).unsubscribe,
    observeStore(
      store,
      state => state.device.permissions.notifications === 'requestable',
      isRequestable =>
        isRequestable &&
        runInBackground('ask to notify', requestPermission(services, 'notifications')),
    ),
  ];
}

/** Keeps the socket open, and turns its events into fresh data and notifications. */
export const startRealtime: BackgroundService = services => {
  const pushes = new PushPresenter(services);
  const isManager = services.store.getState().session.account?.user.role === 'manager';
  const subscriptions = [
    ...startConnection(services, pushes),
    ...startNotificationCleanup(services, pushes),
    ...(isManager ? startSosMonitoring(services) : startConversationCache(services)),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
