import type { RouteStop } from '../../api/generated/endpoints';
import { getDistanceKm, type Position } from '../geo/position';
import { findNextStop } from './progress';

const ARRIVAL_RADIUS_KM = 0.15;
/** Twice the arrival radius, so that GPS noise at its edge does not count as leaving. */
const DEPARTURE_RADIUS_KM = 0.3;

export function isAwayFrom(stop: Position, position: Position): boolean {
  return getDistanceKm(stop, position) > DEPARTURE_RADIUS_KM;
}

/**
 * Returns the stop without an arrival that is within 150 m of `position`. Stops may be reached in
 * any order, except that a second visit to a site, as on a round trip, waits until it is next.
 */
export function findReachedStop(stops: RouteStop[], position: Position): RouteStop | undefined {
  const nextStop = findNextStop(stops);
  const isFirstVisit = (stop: RouteStop): boolean =>
    stops.every(other => other.sequence >= stop.sequence || isAwayFrom(other, stop));
  return stops.find(
    stop =>
      !stop.arrivedAt &&
      getDistanceKm(stop, position) <= ARRIVAL_RADIUS_KM &&
      (stop === nextStop || isFirstVisit(stop)),
  );
}
