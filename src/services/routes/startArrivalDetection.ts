import type { Route, RouteStop } from '../../api/generated/endpoints';
import type { Position } from '../../domain/geo/position';
import { findReachedStop, isAwayFrom } from '../../domain/routes/arrival';
import { findLatestArrival, listRoutesUnderWay } from '../../domain/routes/progress';
import { observeStore } from '../../store/observeStore';
import { selectIsOfficerLocked } from '../../store/officerLockSelectors';
import { selectRoutes, selectStopArrivals } from '../../store/routeSelectors';
import { selectPosition } from '../../store/trackingSelectors';
import { runInBackground } from '../runInBackground';
import type { BackgroundService } from '../types';

/** Records an arrival on each fix near a stop. It uses no timer, so it also runs in the background. */
export const startArrivalDetection: BackgroundService = ({
  store,
  outbox,
  clock,
  native,
  i18n,
}) => {
  // An undo blocks detection at its stop until a fix is seen away from that stop.
  const expiredUndoIds = new Set<string>();
  let isSaving = false;

  const findBlockingUndoId = (route: Route, stop: RouteStop): string | undefined => {
    const item = findLatestArrival(selectStopArrivals(store.getState()), route.id, stop.sequence);
    return item && !item.payload.arrived && !expiredUndoIds.has(item.id) ? item.id : undefined;
  };

  const expireUndos = (route: Route, position: Position): void => {
    for (const stop of route.stops) {
      const undoId = findBlockingUndoId(route, stop);
      if (undoId && isAwayFrom(stop, position)) {
        expiredUndoIds.add(undoId);
      }
    }
  };

  const announceArrival = async (route: Route, stop: RouteStop): Promise<void> => {
    if (selectIsOfficerLocked(store.getState())) {
      return;
    }
    if (native.lifecycle.isForeground()) {
      native.playHaptic('success');
      return;
    }
    await native.notifications.display({
      id: 'route-arrival',
      channel: { id: 'arrivals', name: i18n.t('routes.arrivalNotification.channel') },
      title: i18n.t('routes.arrivedAt', { name: stop.name }),
      body: i18n.t('routes.arrivalNotification.body'),
      data: { screen: 'RouteDetail', params: JSON.stringify({ routeId: route.id }) },
    });
  };

  const saveArrival = async (route: Route, stop: RouteStop): Promise<void> => {
    isSaving = true;
    try {
      await outbox.enqueue('stopArrival', {
        routeId: route.id,
        sequence: stop.sequence,
        arrived: true,
      });
      runInBackground('announce an arrival', announceArrival(route, stop));
    } finally {
      isSaving = false;
    }
  };

  return observeStore(store, selectPosition, position => {
    if (!position || isSaving) {
      return;
    }
    for (const route of listRoutesUnderWay(selectRoutes(store.getState()), clock.getNow())) {
      expireUndos(route, position);
      const stop = findReachedStop(route.stops, position);
      if (stop && !findBlockingUndoId(route, stop)) {
        runInBackground('save an arrival', saveArrival(route, stop));
        return;
      }
    }
  });
};
