import { api } from '../../api/generated/endpoints';
import type { ItemKind } from '../../domain/records';
import type { RootState } from '../../store';
import { observeStore } from '../../store/observeStore';
import { selectQueuedRecords } from '../../store/recordSelectors';
import { selectOpenRoutes } from '../../store/routeSelectors';
import type { BackgroundService } from '../types';
import { startArrivalDetection } from './startArrivalDetection';

const ETA_REFRESH_INTERVAL_MS = 5 * 60 * 1000;

const KINDS_THAT_CHANGE_ETAS: ItemKind[] = ['dutyEvent', 'priorHours', 'routeStart', 'stopArrival'];

function selectHasUnsentEtaInput(state: RootState): boolean {
  return selectQueuedRecords(state).some(({ item }) => KINDS_THAT_CHANGE_ETAS.includes(item.kind));
}

/** Keeps the driver's routes loaded for offline use, refreshes their ETAs and detects arrivals. */
export const startRouteProgress: BackgroundService = services => {
  const { store } = services;
  const subscription = store.dispatch(
    api.endpoints.listOwnRoutes.initiate(undefined, {
      forceRefetch: true,
      subscriptionOptions: { pollingInterval: ETA_REFRESH_INTERVAL_MS },
    }),
  );
  const stopRefreshing = observeStore(store, selectHasUnsentEtaInput, (hasUnsent, hadUnsent) => {
    if (hadUnsent && !hasUnsent && selectOpenRoutes(store.getState()).length > 0) {
      store.dispatch(api.util.invalidateTags(['Routes']));
    }
  });
  const stopDetecting = startArrivalDetection(services);
  return () => {
    stopDetecting();
    stopRefreshing();
    subscription.unsubscribe();
  };
};
