import type { Position } from '../domain/geo/position';
import type { LogDate } from '../domain/logDay';
import type { RootState } from '.';

/** The latest accurate fix, while GPS runs. */
export function selectPosition(_state: RootState): Position | undefined {
  return undefined; // UNIMPLEMENTED
}

/** The GPS distance of a log day, summed over the driver's phones. */
export function selectDistanceKm(_state: RootState, _date: LogDate): number {
  return 0;
}
