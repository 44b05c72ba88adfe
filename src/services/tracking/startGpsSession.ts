import throttle from 'lodash.throttle';
import type { Fix } from '../../domain/drivingDetection/motion';
import type { Unsubscribe } from '../../native/types/device';
import type { LocationReading } from '../../native/types/location';
import type { Clock } from '../Clock';
import type { UserServices } from '../types';
import type { DrivingDetector } from './DrivingDetector';
import { startOngoingNotification } from './startOngoingNotification';
import { startPositionReports } from './startPositionReports';

/** iOS reports every second. This is under Android's interval, so that jitter drops no fix there. */
const FIX_THROTTLE_MS = 1500;
const DEADLINE_CHECK_INTERVAL_MS = 5000;

function toFix({ lat, lon, deviceTimeMs, ...measurements }: LocationReading, clock: Clock): Fix {
  const ageMs = Math.max(0, Date.now() - deviceTimeMs);
  return {
    ...measurements,
    position: { lat, lon },
    time: Math.floor((clock.getNowMs() - ageMs) / 1000),
  };
}

/** Runs GPS, and everything that lasts as long as it does. */
export function startGpsSession(services: UserServices, detector: DrivingDetector): Unsubscribe {
  const { native, clock } = services;
  // A trailing call would need a timer, and timers can stop in the background.
  const handleReading = throttle(
    (reading: LocationReading) => detector.update(toFix(reading, clock)),
    FIX_THROTTLE_MS,
    { trailing: false },
  );
  const timer = setInterval(() => detector.update(), DEADLINE_CHECK_INTERVAL_MS);
  const subscriptions = [
    startOngoingNotification(services),
    startPositionReports(services),
    native.location.watch(handleReading),
    native.lifecycle.subscribe(() => detector.update()),
  ];
  detector.update();
  return () => {
    clearInterval(timer);
    handleReading.cancel();
    subscriptions.forEach(unsubscribe => unsubscribe());
    detector.reset();
  };
}
