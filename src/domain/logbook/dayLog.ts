import type { DutyStatus, LogDayDetails } from '../../api/generated/endpoints';
import { getDayRange, type LogDate } from '../logDay';
import type { TimeRange, UnixSeconds } from '../time';
import { getSigning, type Signing } from './certification';
import { getDayDetails } from './dayDetails';
import { listLogEntries, type LogEntry } from './logEntries';
import { listDayEvents, type LogRecords } from './logRecords';
import { buildTimeline, getDaySegments, getGridTotals, type TimelineSegment } from './timeline';

/** Everything that the record of duty status shows for one log day (49 CFR 395.8(d)). */
export type DayLog = {
  date: LogDate;
  range: TimeRange;
  segments: TimelineSegment[];
  entries: LogEntry[];
  totals: Record<DutyStatus, number>;
  details: LogDayDetails;
  /** The typed distance, or else the GPS distance. */
  distanceKm: number;
  vehicleIds: string[];
  /** The total that a new driver entered for a day before joining. */
  priorOnDutyMinutes?: number;
  signing: Signing;
};

type DayLogInput = {
  records: LogRecords;
  date: LogDate;
  timezone: string;
  now: UnixSeconds;
  gpsDistanceKm: number;
};

export function buildDayLog({ records, date, timezone, now, gpsDistanceKm }: DayLogInput): DayLog {
  const range = getDayRange(date, timezone);
  const { statusChanges, edits } = listDayEvents(records, range);
  const segments = getDaySegments(buildTimeline([...statusChanges, ...edits]), range, now);
  const notes = records.notes.filter(note => note.payload.date === date);
  const details = getDayDetails(records, date);
  const priorDay = records.priorHours.at(-1)?.payload.days.find(day => day.date === date);
  return {
    date,
    range,
    segments,
    entries: listLogEntries(segments, { statusChanges, edits, notes }, range),
    totals: getGridTotals(segments, range),
    details,
    distanceKm: details.distanceKm ?? gpsDistanceKm,
    vehicleIds: [...new Set(segments.flatMap(segment => segment.event.payload.vehicleId ?? []))],
    priorOnDutyMinutes: priorDay?.onDutyMinutes,
    signing: getSigning(records, date, timezone),
  };
}

/** Names the day's trucks: the fleet's vehicles that were used, and any that the driver typed. */
export function listTruckNames(day: DayLog, vehicles: { id: string; unitNo: string }[]): string[] {
  const unitNumbers = day.vehicleIds.flatMap(
    id => vehicles.find(vehicle => vehicle.id === id)?.unitNo ?? [],
  );
  return [...new Set([...unitNumbers, ...(day.details.truck ? [day.details.truck] : [])])];
}
