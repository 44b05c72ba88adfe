import type { Fleet } from '../../api/generated/endpoints';
import { calculateHours } from '../hos/calculateHours';
import type { Violation } from '../hos/types';
import { getLogDate } from '../logDay';
import { clipRanges, type TimeRange } from '../time';
import type { LogRecords } from './logRecords';
import { buildTimeline } from './timeline';

/** Calculates the violations in any past `range`, which should begin a full cycle before the days of interest. */
export function listViolationsInRange(
  records: LogRecords,
  fleet: Fleet,
  range: TimeRange,
): Violation[] {
  const firstDate = getLogDate(range.start, fleet.timezone);
  const priorDays =
    records.priorHours.at(-1)?.payload.days.filter(day => day.date >= firstDate) ?? [];
  return calculateHours({
    segments: clipRanges(buildTimeline([...records.statusChanges, ...records.edits]), range),
    cycleRule: fleet.cycleRule,
    timezone: fleet.timezone,
    now: range.end,
    priorOnDutyMinutesByDate: Object.fromEntries(
      priorDays.map(day => [day.date, day.onDutyMinutes]),
    ),
  }).violations;
}
