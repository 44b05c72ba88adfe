import type { TFunction } from 'i18next';
import type { DriverStatus, HoursClockName } from '../../../api/generated/endpoints';
import { getTimeLeft } from '../../../domain/driverStatus';
import { formatDuration, type UnixSeconds } from '../../../domain/time';
import type { Formatters } from '../../../i18n/formatters';

export function describeNearLimit(t: TFunction, clock: HoursClockName, seconds: number): string {
  if (seconds === 0) {
    return t(`hours.exhausted.${clock}`);
  }
  return t(clock === 'break' ? 'drivers.breakIn' : 'drivers.stopIn', {
    duration: formatDuration(seconds),
  });
}

export function describeTimeLeft(
  t: TFunction,
  format: Formatters,
  driver: DriverStatus,
  now: UnixSeconds,
): string {
  if (driver.readyAt) {
    return t('drivers.readyAt', { time: format.nearbyTime(driver.readyAt, now) });
  }
  const { state, seconds } = getTimeLeft(driver);
  return state === 'available'
    ? t('drivers.toDrive', { duration: formatDuration(seconds) })
    : describeNearLimit(t, driver.limitingClock, seconds);
}
