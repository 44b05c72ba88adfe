import { toRadians } from '../../src/domain/geo/position';
import type { LocationReading, LocationServices } from '../../src/native/types/location';
import type { Simulator } from '../Simulator';
import type { FakeEnvironment } from './device';

const UPDATE_INTERVAL_MS = 2000;
const HOUR_MS = 3_600_000;
const KM_PER_DEGREE = 111.195;

function readGps({ state }: Simulator): LocationReading | undefined {
  const { hasSignal, ...reading } = state.gps;
  const isAvailable = hasSignal && state.permissions.location === 'granted';
  return isAvailable ? { ...reading, deviceTimeMs: Date.now() } : undefined;
}

/** The simulated truck heads due west. */
function moveTruck(simulator: Simulator, elapsedMs: number): void {
  const { speedKmh, lat, lon } = simulator.state.gps;
  if (speedKmh > 0) {
    const distanceKm = (speedKmh * elapsedMs) / HOUR_MS;
    simulator.setGps({ lon: lon - distanceKm / (KM_PER_DEGREE * Math.cos(toRadians(lat))) });
  }
}

export function createFakeLocationServices({ simulator }: FakeEnvironment): LocationServices {
  return {
    location: {
      watch(listener) {
        let previousTimeMs = Date.now();
        const emitReading = (): void => {
          moveTruck(simulator, Date.now() - previousTimeMs);
          previousTimeMs = Date.now();
          const reading = readGps(simulator);
          if (reading) {
            listener(reading);
          }
        };
        const timer = setInterval(emitReading, UPDATE_INTERVAL_MS);
        emitReading();
        return () => clearInterval(timer);
      },
      getReading: async () => readGps(simulator),
    },
    foregroundService: {
      show: async ongoingNotification => simulator.update({ ongoingNotification }),
      stop: async () => simulator.update({ ongoingNotification: undefined }),
    },
  };
}
