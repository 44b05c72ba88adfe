import type { DutyStatus } from '../../api/generated/endpoints';
import { DUTY_STATUSES } from '../hos/limits';
import { getWallTime } from '../logDay';
import { HOUR_SECONDS, type TimeRange, type UnixSeconds } from '../time';

export type HourMark = { instant: UnixSeconds; label?: string };

/** Lists each hour line of a log day: 24 to 26 lines, labelled every third wall-clock hour. */
export function listHourMarks(day: TimeRange, timezone: string): HourMark[] {
  const hourCount = Math.round((day.end - day.start) / HOUR_SECONDS);
  return Array.from({ length: hourCount + 1 }, (_, index) => {
    const instant = day.start + index * HOUR_SECONDS;
    const hour = Number(getWallTime(instant, timezone).slice(0, 2));
    const label = { 0: 'M', 12: 'N' }[hour] ?? String(hour % 12);
    return { instant, label: hour % 3 === 0 ? label : undefined };
  });
}

/** Returns how far `instant` lies across the day, from 0 to 1. */
export function getDayFraction(instant: UnixSeconds, day: TimeRange): number {
  return (instant - day.start) / (day.end - day.start);
}

/** Returns the middle of the status's row, in row heights from the top of the grid. */
export function getRowCenter(status: DutyStatus): number {
  return DUTY_STATUSES.indexOf(status) + 0.5;
}
