import type { DutyEventSyncItem, DutyStatus, Fleet, PriorDay } from '../../api/generated/endpoints';
import { calculateHours } from '../hos/calculateHours';
import { CLOCK_NAMES, getDrivableSeconds } from '../hos/limits';
import { getDeadlines, getRecoveryTime, type Deadlines } from '../hos/projectHours';
import type { ClockName, HoursInput, HoursResult } from '../hos/types';
import { addDays, getDayRange, getLogDate } from '../logDay';
import { clipRanges, toUnixSeconds, type UnixSeconds } from '../time';
import { buildTimeline, listStatusChanges, type TimelineSegment } from './timeline';

const HISTORY_DAY_COUNT = 14;

/** Everything about a driver's log that does not depend on the current time. */
export type Logbook = {
  fleet: Fleet;
  timeline: TimelineSegment[];
  lastStatusChange?: DutyEventSyncItem;
  priorDays: PriorDay[];
};

export type HoursSummary = HoursResult & {
  now: UnixSeconds;
  status: DutyStatus;
  /** Undefined before the driver's first event. */
  statusSeconds?: number;
  deadlines: Deadlines;
  /** The clock that would reach zero first. */
  limitingClock: ClockName;
  /** Set only while a clock is at zero. */
  recoveryTime?: UnixSeconds;
};

export function buildLogbook(
  fleet: Fleet,
  events: DutyEventSyncItem[],
  priorDays: PriorDay[] = [],
): Logbook {
  const lastStatusChange = listStatusChanges(events).at(-1);
  return { fleet, timeline: buildTimeline(events), lastStatusChange, priorDays };
}

export function getCurrentStatus(logbook: Logbook): DutyStatus {
  return logbook.lastStatusChange?.payload.status ?? 'OFF';
}

/** Selects the last 14 log days, as the server does. */
export function buildHoursInput(logbook: Logbook, now: UnixSeconds): HoursInput {
  const { timezone, cycleRule } = logbook.fleet;
  const firstDate = addDays(getLogDate(now, timezone), 1 - HISTORY_DAY_COUNT);
  const start = getDayRange(firstDate, timezone).start;
  const priorDays = logbook.priorDays.filter(day => day.date >= firstDate);
  return {
    segments: clipRanges(logbook.timeline, { start, end: now }),
    cycleRule,
    timezone,
    now,
    priorOnDutyMinutesByDate: Object.fromEntries(
      priorDays.map(day => [day.date, day.onDutyMinutes]),
    ),
  };
}

export function summarizeHours(logbook: Logbook, now: UnixSeconds): HoursSummary {
  const input = buildHoursInput(logbook, now);
  const result = calculateHours(input);
  const deadlines = getDeadlines(input, result.remaining);
  const status = getCurrentStatus(logbook);
  const statusStart = logbook.lastStatusChange?.payload.start;
  return {
    ...result,
    now,
    status,
    statusSeconds: statusStart ? now - toUnixSeconds(statusStart) : undefined,
    deadlines,
    // On a tie the later clock wins, because it needs the longer rest.
    limitingClock: CLOCK_NAMES.reduce((a, b) => (deadlines[b] <= deadlines[a] ? b : a)),
    recoveryTime:
      getDrivableSeconds(result.remaining) === 0 ? getRecoveryTime(input, status) : undefined,
  };
}
