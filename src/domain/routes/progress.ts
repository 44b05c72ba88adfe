import type { Route, RouteStop } from '../../api/generated/endpoints';
import type { ItemOfKind } from '../records';
import { HOUR_SECONDS, MINUTE_SECONDS, toUnixSeconds, type UnixSeconds } from '../time';

/** A driver may set out this long before a route's start time. */
const EARLY_START_SECONDS = 2 * HOUR_SECONDS;
const RECENT_ARRIVAL_SECONDS = 15 * MINUTE_SECONDS;

type ArrivalItem = ItemOfKind<'stopArrival'>;

/** Returns the arrival or undo that holds for a stop. `arrivals` is ordered oldest first. */
export function findLatestArrival(
  arrivals: ArrivalItem[],
  routeId: string,
  sequence: number,
): ArrivalItem | undefined {
  return arrivals
    .filter(({ payload }) => payload.routeId === routeId && payload.sequence === sequence)
    .at(-1);
}

/** Applies the items on this phone to a route from the server, which may not have them yet. */
export function applyProgress(
  route: Route,
  starts: ItemOfKind<'routeStart'>[],
  arrivals: ArrivalItem[],
): Route {
  if (![...starts, ...arrivals].some(({ payload }) => payload.routeId === route.id)) {
    return route;
  }
  const stops = route.stops.map(stop => {
    const arrival = findLatestArrival(arrivals, route.id, stop.sequence);
    return arrival
      ? { ...stop, arrivedAt: arrival.payload.arrived ? arrival.occurredAt : undefined }
      : stop;
  });
  return { ...route, stops, status: findNextStop(stops) ? 'active' : 'done' };
}

export function findNextStop(stops: RouteStop[]): RouteStop | undefined {
  return stops.find(stop => !stop.arrivedAt);
}

export function countArrivals(stops: RouteStop[]): number {
  return stops.filter(stop => stop.arrivedAt).length;
}

/** Returns the unfinished routes in driving order: active ones first, then by start time. */
export function listOpenRoutes(routes: Route[]): Route[] {
  const getRank = (route: Route): number => Number(route.status !== 'active');
  return routes
    .filter(route => route.status !== 'done')
    .sort((a, b) => getRank(a) - getRank(b) || Date.parse(a.startsAt) - Date.parse(b.startsAt));
}

/** Returns the routes whose stops GPS can mark: the active ones, or else the first that is due. */
export function listRoutesUnderWay(routes: Route[], now: UnixSeconds): Route[] {
  const openRoutes = listOpenRoutes(routes);
  const activeRoutes = openRoutes.filter(route => route.status === 'active');
  return activeRoutes.length > 0
    ? activeRoutes
    : openRoutes
        .filter(route => toUnixSeconds(route.startsAt) <= now + EARLY_START_SECONDS)
        .slice(0, 1);
}

/** Returns the stop with the latest arrival, if that was within the last 15 minutes. */
export function findRecentArrival(stops: RouteStop[], now: UnixSeconds): RouteStop | undefined {
  const getArrivalMs = (stop: RouteStop): number =>
    stop.arrivedAt ? Date.parse(stop.arrivedAt) : 0;
  return stops
    .filter(stop => getArrivalMs(stop) > (now - RECENT_ARRIVAL_SECONDS) * 1000)
    .sort((a, b) => getArrivalMs(a) - getArrivalMs(b))
    .at(-1);
}
