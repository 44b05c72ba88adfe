import type { DriverStatus, DutyStatus } from '../api/generated/endpoints';
import { DRIVE_LIMIT_SECONDS, isRest } from './hos/limits';
import { HOUR_SECONDS } from './time';

const NEAR_LIMIT_SECONDS = HOUR_SECONDS;

export const STATUSES_BY_ACTIVITY: DutyStatus[] = ['D', 'ON', 'SB', 'OFF'];

export type TimeLeft = {
  state: 'available' | 'nearLimit' | 'exhausted';
  seconds: number;
  /** `seconds` as a fraction of the 11-hour driving limit. */
  fraction: number;
};

/** Returns how long a driver may drive. The break counts only once it is less than an hour away. */
export function getTimeLeft({ status, remaining, limitingClock }: DriverStatus): TimeLeft {
  const limitingSeconds = remaining[limitingClock];
  if (limitingSeconds === 0) {
    return { state: 'exhausted', seconds: 0, fraction: 0 };
  }
  const isNearLimit = !isRest(status) && limitingSeconds <= NEAR_LIMIT_SECONDS;
  const seconds = isNearLimit
    ? limitingSeconds
    : Math.min(remaining.drive, remaining.window, remaining.cycle);
  return {
    state: isNearLimit ? 'nearLimit' : 'available',
    seconds,
    fraction: seconds / DRIVE_LIMIT_SECONDS,
  };
}

/** Orders drivers by status, Driving first, and then by name. */
export function sortByActivity(drivers: DriverStatus[]): DriverStatus[] {
  return [...drivers].sort(
    (a, b) =>
      STATUSES_BY_ACTIVITY.indexOf(a.status) - STATUSES_BY_ACTIVITY.indexOf(b.status) ||
      a.displayName.localeCompare(b.displayName),
  );
}
