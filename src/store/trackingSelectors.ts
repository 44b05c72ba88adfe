import type { Position } from '../domain/geo/position';
import { sumDistanceKm } from '../domain/logbook/distance';
import type { LogDate } from '../domain/logDay';
import type { RootState } from '.';
import { createItemsSelector } from './recordSelectors';

export const selectDistanceItems = createItemsSelector('distance');

/** The latest accurate fix, while GPS runs. */
export function selectPosition(state: RootState): Position | undefined {
  return state.tracking.position;
}

/** Whether the vehicle is under way. A short stop, as at a traffic light, does not end it. */
export function selectIsMoving(state: RootState): boolean {
  return state.tracking.isMoving;
}

/** The GPS distance of a log day, summed over the driver's phones. */
export function selectDistanceKm(state: RootState, date: LogDate): number {
  return sumDistanceKm(selectDistanceItems(state), date);
}
