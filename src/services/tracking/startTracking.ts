import type { Unsubscribe } from '../../native/types/device';
import { observeStore } from '../../store/observeStore';
import { selectShouldRunGps } from '../../store/trackingSelectors';
import type { BackgroundService } from '../types';
import { DrivingDetector } from './DrivingDetector';
import { startGpsSession } from './startGpsSession';
import { startQuestionNotifications } from './startQuestionNotifications';

/** Runs GPS while the driver is on duty, in a vehicle or on a route. */
export const startTracking: BackgroundService = services => {
  const { store, native } = services;
  const detector = new DrivingDetector(services);
  let stopGpsSession: Unsubscribe | undefined;

  const updateGpsSession = (): void => {
    if (!selectShouldRunGps(store.getState())) {
      stopGpsSession?.();
      stopGpsSession = undefined;
    } else if (native.lifecycle.isForeground()) {
      // Both platforms let location continue in the background, but not start there.
      stopGpsSession ??= startGpsSession(services, detector);
    }
  };
  // Records the distance that a restart left unsent.
  detector.reset();
  const subscriptions = [
    observeStore(store, selectShouldRunGps, updateGpsSession),
    native.lifecycle.subscribe(updateGpsSession),
    startQuestionNotifications(services),
  ];
  return () => {
    detector.stop();
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopGpsSession?.();
  };
};
