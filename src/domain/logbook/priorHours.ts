import { addDays, getDayRange, getLogDate, listDatesEndingAt, type LogDate } from '../logDay';
import { MINUTE_SECONDS, toUnixSeconds, type UnixSeconds } from '../time';

/** 49 CFR 395.8(j)(2) asks a new driver for the on-duty totals of the preceding 7 days. */
const PRIOR_DAY_COUNT = 7;

/** Lists the days before joining, oldest first. */
export function listPriorDates(joinedAt: string, timezone: string): LogDate[] {
  return listDatesEndingAt(
    addDays(getLogDate(toUnixSeconds(joinedAt), timezone), -1),
    PRIOR_DAY_COUNT,
  );
}

/** Reports whether a day before joining can still be part of the cycle. */
export function canEnterPriorHours(joinedAt: string, timezone: string, now: UnixSeconds): boolean {
  return (
    getLogDate(now, timezone) <
    addDays(getLogDate(toUnixSeconds(joinedAt), timezone), PRIOR_DAY_COUNT)
  );
}

/** Parses typed hours and minutes, either of which may be blank. The result is undefined unless it fits in the day. */
export function parseOnDutyMinutes(
  typed: { hours: string; minutes: string },
  date: LogDate,
  timezone: string,
): number | undefined {
  const [hours, minutes] = [typed.hours, typed.minutes].map(text =>
    /^\d*$/.test(text.trim()) ? Number(text) : NaN,
  );
  const { start, end } = getDayRange(date, timezone);
  const totalMinutes = hours * 60 + minutes;
  return minutes < 60 && totalMinutes * MINUTE_SECONDS <= end - start ? totalMinutes : undefined;
}
