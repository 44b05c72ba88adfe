import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type { TimeRange, UnixSeconds } from './time';

/** A calendar date in the fleet's time zone, as YYYY-MM-DD. */
export type LogDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';

export function getLogDate(instant: UnixSeconds, timezone: string): LogDate {
  return moment.tz(instant * 1000, timezone).format(DATE_FORMAT);
}

export function addDays(date: LogDate, dayCount: number): LogDate {
  const midnight = new Date(date);
  midnight.setUTCDate(midnight.getUTCDate() + dayCount);
  return midnight.toISOString().slice(0, DATE_FORMAT.length);
}

/** Returns the `dayCount` dates that end with `lastDate`, oldest first. */
export function listDatesEndingAt(lastDate: LogDate, dayCount: number): LogDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}

/** Returns the instant at which the wall clock in `timezone` shows `time` (HH:mm) on `date`. */
export function getInstantAt(date: LogDate, time: string, timezone: string): UnixSeconds {
  return moment.tz(`${date}T${time}`, timezone).unix();
}

/** Returns the wall-clock time of `instant` in `timezone`, as HH:mm. */
export function getWallTime(instant: UnixSeconds, timezone: string): string {
  return moment.tz(instant * 1000, timezone).format('HH:mm');
}

// The hours calculation asks for the same 14 ranges on every clock tick.
const rangeCache = new Map<string, TimeRange>();

/** Returns the bounds of a log day, which has 23 or 25 hours on a daylight-saving change. */
export function getDayRange(date: LogDate, timezone: string): TimeRange {
  const key = `${timezone} ${date}`;
  const range = rangeCache.get(key) ?? {
    start: getInstantAt(date, '00:00', timezone),
    end: getInstantAt(addDays(date, 1), '00:00', timezone),
  };
  rangeCache.set(key, range);
  return range;
}
