import type { DutyContext } from '../domain/drivingDetection/decideStatus';
import type { Position } from '../domain/geo/position';
import { sumDistanceKm } from '../domain/logbook/distance';
import { getLogDate, type LogDate } from '../domain/logDay';
import { toUnixSeconds, type UnixSeconds } from '../domain/time';
import type { RootState } from '.';
import { selectDutyStatus, selectFleet, selectLogbook, selectVehicleId } from './logbookSelectors';
import { selectCoDriver } from './logDaySelectors';
import { createItemsSelector } from './recordSelectors';
import { selectHasActiveRoute } from './routeSelectors';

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

export function selectStopDeadline(state: RootState): UnixSeconds | undefined {
  return state.tracking.stopDeadline;
}

export function selectIsOnDuty(state: RootState): boolean {
  const status = selectDutyStatus(state);
  return status === 'D' || status === 'ON';
}

function selectIsOnDutyOrInVehicle(state: RootState): boolean {
  return selectIsOnDuty(state) || selectVehicleId(state) !== undefined;
}

export function selectShouldRunGps(state: RootState): boolean {
  return (
    state.device.permissions.location === 'granted' &&
    state.session.account?.status !== 'deactivated' &&
    (selectIsOnDutyOrInVehicle(state) || selectHasActiveRoute(state))
  );
}

export function selectDutyContext(state: RootState, now: UnixSeconds): DutyContext {
  const status = selectDutyStatus(state);
  const change = selectLogbook(state).lastStatusChange?.payload;
  const isCoDriverAtWheel =
    status === 'SB' && Boolean(selectCoDriver(state, getLogDate(now, selectFleet(state).timezone)));
  return {
    status,
    statusStart: change ? toUnixSeconds(change.start) : 0,
    // GPS that runs only for a route detects arrivals: the driver can be in a private car.
    isSuspended:
      isCoDriverAtWheel || Boolean(change?.specialCategory) || !selectIsOnDutyOrInVehicle(state),
    confirmedAt: state.tracking.confirmedAt,
  };
}
