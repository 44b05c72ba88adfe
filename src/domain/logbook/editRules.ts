import type { DutyStatus } from '../../api/generated/endpoints';
import { getDayRange, getInstantAt, getWallTime, type LogDate } from '../logDay';
import type { TimeRange, UnixSeconds } from '../time';
import type { Remarks } from './logEntries';

export type DutyEdit = TimeRange & { status: DutyStatus };

export type EditViolation = 'endBeforeStart' | 'endInFuture';

export function findEditViolation(
  { start, end }: TimeRange,
  now: UnixSeconds,
): EditViolation | undefined {
  if (end > now) {
    return 'endInFuture';
  }
  return end <= start ? 'endBeforeStart' : undefined;
}

/** Moves a picked wall-clock time onto `date`. As an end, midnight is the end of that day. */
export function resolveTimeOnDate(
  picked: UnixSeconds,
  bound: 'start' | 'end',
  date: LogDate,
  timezone: string,
): UnixSeconds {
  const wallTime = getWallTime(picked, timezone);
  const day = getDayRange(date, timezone);
  if (bound === 'end' && wallTime === '00:00') {
    return day.end;
  }
  // A time that is already on the date keeps its offset, which matters in the repeated hour of autumn.
  return picked >= day.start && picked < day.end ? picked : getInstantAt(date, wallTime, timezone);
}

/** Filling in a blank on today's log needs no reason. Every other change of a location or a note does. */
export function needsNoteReason(previous: Remarks, next: Remarks, isToday: boolean): boolean {
  const isOverwritten = (field: keyof Remarks): boolean =>
    previous[field] !== undefined && previous[field] !== next[field];
  return !isToday || isOverwritten('locationName') || isOverwritten('note');
}
