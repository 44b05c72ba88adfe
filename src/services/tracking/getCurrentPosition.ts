import type { Position } from '../../domain/geo/position';
import { MINUTE_SECONDS } from '../../domain/time';
import { selectPosition } from '../../store/trackingSelectors';
import type { UserServices } from '../types';

/** An older fix no longer says where the vehicle is. */
export const MAXIMUM_POSITION_AGE_SECONDS = 2 * MINUTE_SECONDS;

const DEFAULT_TIMEOUT_MS = 1000;
const MAXIMUM_ERROR_METERS = 1000;

/** Resolves to a recent position within `timeoutMs`, or to undefined. It never rejects. */
export async function getCurrentPosition(
  { store, native }: UserServices,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Position | undefined> {
  const state = store.getState();
  const trackedPosition = selectPosition(state);
  if (trackedPosition || state.device.permissions.location !== 'granted') {
    return trackedPosition;
  }
  const maximumAgeMs = MAXIMUM_POSITION_AGE_SECONDS * 1000;
  // The library's own timeout starts only after Android has checked the location settings.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const reading = await Promise.race([
    native.location.getReading({ maximumAgeMs, timeoutMs }),
    new Promise<undefined>(resolve => (timer = setTimeout(() => resolve(undefined), timeoutMs))),
  ]);
  clearTimeout(timer);
  return reading && reading.accuracyMeters <= MAXIMUM_ERROR_METERS
    ? { lat: reading.lat, lon: reading.lon }
    : undefined;
}
