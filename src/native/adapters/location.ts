import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { Location, LocationReading, LocationServices } from '../types/location';
import { createForegroundService } from './foregroundService';

const KMH_PER_METER_PER_SECOND = 3.6;
const UPDATE_INTERVAL_MS = 2000;

function toReading({ coords, timestamp }: GeoPosition): LocationReading {
  const { speed } = coords;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS marks an invalid coordinate with a negative accuracy.
    accuracyMeters: coords.accuracy < 0 ? Infinity : coords.accuracy,
    speedKmh: speed === null || speed < 0 ? undefined : speed * KMH_PER_METER_PER_SECOND,
    deviceTimeMs: timestamp,
  };
}

const location: Location = {
  watch(listener) {
    const watchId = Geolocation.watchPosition(
      position => listener(toReading(position)),
      error => console.warn(`Location error ${error.code}: ${error.message}`),
      {
        accuracy: { android: 'high', ios: 'bestForNavigation' },
        // The default filter of 100 m would give a stopped truck no fixes.
        distanceFilter: 0,
        interval: UPDATE_INTERVAL_MS,
        fastestInterval: UPDATE_INTERVAL_MS,
        forceRequestLocation: true,
        showsBackgroundLocationIndicator: true,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
  getReading: ({ maximumAgeMs, timeoutMs }) =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(toReading(position)),
        () => resolve(undefined),
        {
          accuracy: { android: 'high', ios: 'hundredMeters' },
          distanceFilter: 0,
          maximumAge: maximumAgeMs,
          timeout: timeoutMs,
          showLocationDialog: false,
        },
      ),
    ),
};

export function createLocationServices(): LocationServices {
  return { location, foregroundService: createForegroundService() };
}
